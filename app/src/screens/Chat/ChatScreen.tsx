import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/common';
import { Page } from '@/components/features/frame';
import { Bell } from '@/components/features/inbox/Bell';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { channelList } from '@/store/chat/channels';
import { BesideChannels } from './BesideChannels';
import { ChannelList } from './ChannelList';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const wide = useWideLayout();

  return (
    <BesideChannels>
      <Page actions={<Bell />} onRefresh={() => channelList.refresh()}>
        {wide ? <Blank icon="chat-fill" hue="green" title={t('chat.choose')} /> : <ChannelList />}
      </Page>
    </BesideChannels>
  );
}
