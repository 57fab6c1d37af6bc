import type { Channel } from '@inhopp/contract/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '@/components/common';
import { Loaded, Page } from '@/components/features/frame';
import { Bell } from '@/components/features/inbox/Bell';
import { channelList } from '@/store/chat/channels';
import { useResource } from '@/store/loader';
import { sortedByName } from '@/utils/lists';
import { ChannelRow } from './ChannelRow';

function Section({ title, channels }: { title: string; channels: Channel[] }): ReactElement | null {
  if (channels.length === 0) return null;

  return (
    <>
      <SectionTitle title={title} />
      {sortedByName(channels).map((channel) => (
        <ChannelRow key={channel.id} channel={channel} />
      ))}
    </>
  );
}

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useResource(channelList);

  return (
    <Page actions={<Bell />} onRefresh={query.refresh}>
      <Loaded
        query={query}
        empty={{
          icon: 'chat-fill',
          hue: 'green',
          title: t('chat.none.title'),
          text: t('chat.none.text'),
        }}
      >
        {(channels) => (
          <>
            <Section title={t('chat.gyms')} channels={channels.filter(({ gymId }) => gymId)} />
            <Section title={t('chat.concepts')} channels={channels.filter(({ gymId }) => !gymId)} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
