import type { Channel } from '@inhopp/contract/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { channelList } from '@/store/chat/channels';
import { useResource } from '@/store/loader';
import { sortedByName } from '@/utils/lists';
import { ChannelRow } from './ChannelRow';

/** `openId` is the channel whose conversation stands beside the list. */
export function ChannelList({ openId }: { openId?: string }): ReactElement {
  const { t } = useTranslation();

  const section = (title: string, channels: Channel[]): ReactElement | false =>
    channels.length > 0 && (
      <>
        <SectionTitle title={title} />
        {sortedByName(channels).map((channel) => (
          <ChannelRow key={channel.id} channel={channel} openId={openId} />
        ))}
      </>
    );

  return (
    <Loaded
      query={useResource(channelList)}
      empty={{
        icon: 'chat-fill',
        hue: 'green',
        title: t('chat.none.title'),
        text: t('chat.none.text'),
      }}
    >
      {(channels) => (
        <>
          {section(
            t('chat.gyms'),
            channels.filter(({ gymId }) => gymId),
          )}
          {section(
            t('chat.concepts'),
            channels.filter(({ gymId }) => !gymId),
          )}
        </>
      )}
    </Loaded>
  );
}
