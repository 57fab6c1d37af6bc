import type { Message } from '@inhopp/contract/chat';
import { useMemo, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Blank, IconButton, Loading, Notice } from '@/components/common';
import { useChannelVisit } from '@/hooks/chat/useChannelVisit';
import { useAction } from '@/hooks/forms/useAction';
import { useChannel } from '@/store/chat/channels';
import { loadEarlier } from '@/store/chat/messages';
import { useOutbox } from '@/store/chat/outbox';
import { firstUnread } from '@/store/chat/rules';
import { useMe } from '@/store/signIn';
import { colors, radii, shadows, spacing } from '@/theme';
import { ImageViewer } from './ImageViewer';
import { MessageRow, type Opened } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { Scroller } from './Scroller';
import type { ScrollerHandle } from './Scroller/types';

interface Props {
  channelId: string;
  messages: Message[];
  scroller: RefObject<ScrollerHandle | null>;
}

export function Conversation({ channelId, messages, scroller }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const unread = useChannel(channelId)?.unread ?? 0;
  const outgoing = useOutbox();
  const [atEnd, setAtEnd] = useState(true);
  const [opened, setOpened] = useState<Opened>();
  const missed = useChannelVisit(channelId, atEnd ? messages.at(-1)?.position : undefined);
  const earlier = useAction(() => loadEarlier(channelId), { inline: true });

  const lines = useMemo(
    () => [...messages, ...outgoing.filter((line) => line.channelId === channelId)],
    [messages, outgoing, channelId],
  );
  const firstUnreadId = missed && firstUnread(messages, missed, me.id)?.id;
  // The line is scrolled to when it appears, unless that would move someone who is reading history.
  const [unreadLine, setUnreadLine] = useState({ id: firstUnreadId, reveal: true });
  if (unreadLine.id !== firstUnreadId) setUnreadLine({ id: firstUnreadId, reveal: atEnd });

  const hasEarlier = (messages[0]?.position ?? 1) > 1;
  const openedMessage = opened && messages.find(({ id, erased }) => id === opened.id && !erased);
  const Overlay = opened?.view === 'image' ? ImageViewer : MessageSheet;

  if (lines.length === 0) {
    return (
      <Blank
        icon="chat-fill"
        hue="green"
        title={t('chat.empty.title')}
        text={t('chat.empty.text')}
      />
    );
  }

  const earlierState = earlier.error ? (
    <Notice
      kind="neutral"
      title={t('chat.earlierFailed')}
      text={earlier.error}
      action={{ label: t('common.retry'), onPress: earlier.run }}
    />
  ) : (
    <Loading spinner />
  );

  return (
    <>
      <Scroller
        ref={scroller}
        label={t('chat.conversation')}
        lines={lines}
        renderLine={(line, previous) => (
          <MessageRow
            line={line}
            previous={previous}
            isFirstUnread={line.id === firstUnreadId}
            onOpen={setOpened}
          />
        )}
        header={<View>{hasEarlier && earlierState}</View>}
        revealId={unreadLine.reveal ? firstUnreadId : undefined}
        onNearStart={() => hasEarlier && !earlier.error && earlier.run()}
        onAtEndChange={setAtEnd}
      />
      {!atEnd && (
        <View style={styles.toEnd}>
          <IconButton
            plain
            hue="blue"
            icon="arrow-down"
            label={unread > 0 ? t('chat.toUnread', { count: unread }) : t('chat.toLatest')}
            count={unread}
            onPress={() => scroller.current?.toEnd()}
          />
        </View>
      )}
      {openedMessage && <Overlay message={openedMessage} onClose={() => setOpened(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  toEnd: {
    position: 'absolute',
    bottom: spacing.list,
    right: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
});
