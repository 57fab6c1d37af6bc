import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Blank, IconButton, Loading, Notice } from '@/components/common';
import { useReadingPlace } from '@/hooks/chat/useReadingPlace';
import { useOnline } from '@/hooks/common/useOnline';
import { useAction } from '@/hooks/forms/useAction';
import { useChannel } from '@/store/chat/channels';
import { loadAround, loadEarlier, loadLater } from '@/store/chat/messages';
import { useOutbox } from '@/store/chat/outbox';
import { isPosted } from '@/store/chat/rules';
import { lastPositionOf, type Transcript } from '@/store/chat/transcript';
import { colors, radii, shadows, spacing } from '@/theme';
import { ImageViewer } from './ImageViewer';
import { MessageRow, type Opened } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { Scroller } from './Scroller';
import type { ScrollerHandle } from './Scroller/types';

interface Props {
  channelId: string;
  transcript: Transcript;
  /** The position of a message to open at. */
  linked: number | undefined;
  scroller: RefObject<ScrollerHandle | null>;
}

export function Conversation({ channelId, transcript, linked, scroller }: Props): ReactElement {
  const { messages, hasLater = false } = transcript;
  const { t } = useTranslation();
  const unread = useChannel(channelId)?.unread ?? 0;
  const outgoing = useOutbox();
  const [atEnd, setAtEnd] = useState(true);
  const [opened, setOpened] = useState<Opened>();
  const online = useOnline();
  const list = useRef<ScrollerHandle>(null);
  const { firstUnreadId, revealId, missing, goToLatest, markSeen } = useReadingPlace(
    channelId,
    transcript,
    { linked, atEnd },
  );
  const earlier = useAction(() => loadEarlier(channelId), { inline: true });
  const onward = useAction(
    () => (missing ? loadAround(channelId, missing) : loadLater(channelId)),
    { inline: true },
  );
  const canLoadOnward = online && !onward.busy && !onward.error;

  // Asked for once, since a link may name a position that the channel does not have.
  const askedFor = useRef<number>(undefined);
  useEffect(() => {
    if (!canLoadOnward || missing === askedFor.current) return;
    askedFor.current = missing;
    if (missing) void onward.run();
  });

  function toEnd(): void {
    if (hasLater) goToLatest();
    else list.current?.toEnd();
  }
  useImperativeHandle(scroller, () => ({ toEnd }));

  const lines = useMemo(
    () => [...messages, ...outgoing.filter((line) => !hasLater && line.channelId === channelId)],
    [messages, hasLater, outgoing, channelId],
  );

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
        ref={list}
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
        revealId={revealId}
        hasLater={hasLater}
        onNearStart={() => hasEarlier && !missing && !earlier.error && earlier.run()}
        onNearEnd={() => hasLater && !missing && canLoadOnward && onward.run()}
        onSeen={(line) => markSeen?.(isPosted(line) ? line.position : lastPositionOf(transcript))}
        onAtEndChange={setAtEnd}
      />
      {!!onward.error && (
        <View style={styles.failure}>
          <Notice
            kind="neutral"
            title={t('chat.moreFailed')}
            text={onward.error}
            action={{ label: t('common.retry'), onPress: onward.run }}
          />
        </View>
      )}
      {!atEnd && !onward.error && (
        <View style={styles.toEnd}>
          <IconButton
            plain
            hue="blue"
            icon="arrow-down"
            label={unread > 0 ? t('chat.toUnread', { count: unread }) : t('chat.toLatest')}
            count={unread}
            onPress={toEnd}
          />
        </View>
      )}
      {openedMessage && <Overlay message={openedMessage} onClose={() => setOpened(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { padding: spacing.sm },
  toEnd: {
    position: 'absolute',
    bottom: spacing.list,
    right: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
});
