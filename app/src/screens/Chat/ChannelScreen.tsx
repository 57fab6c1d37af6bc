import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Page } from '@/components/features/frame';
import type { RouteProps } from '@/navigation/types';
import { useChannel } from '@/store/chat/channels';
import { transcripts } from '@/store/chat/messages';
import { useResource } from '@/store/loader';
import { BesideChannels } from './BesideChannels';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { Members } from './Members';
import type { ScrollerHandle } from './Scroller/types';

export function ChannelScreen({ route }: RouteProps<'Channel'>): ReactElement {
  const { id, position } = route.params;
  const { t } = useTranslation();
  const channel = useChannel(id);
  const query = useResource(transcripts, id);
  const scroller = useRef<ScrollerHandle>(null);

  return (
    <BesideChannels openId={id}>
      <Page
        key={id}
        topLevelWhenWide
        scroll={false}
        title={channel?.name ?? t('titles.Channel')}
        actions={<Members channelId={id} />}
        footer={
          !query.error?.gone && <Composer channelId={id} onSent={() => scroller.current?.toEnd()} />
        }
      >
        <Loaded spinner query={query}>
          {(transcript) => (
            <Conversation
              key={position}
              channelId={id}
              transcript={transcript}
              linked={position}
              scroller={scroller}
            />
          )}
        </Loaded>
      </Page>
    </BesideChannels>
  );
}
