import type { Message } from '@inhopp/contract/chat';
import type { SwapCard } from '@inhopp/contract/swaps';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Card, IconButton, IconCircle, Pill, Row, Stack, Text } from '@/components/common';
import { AnswerButtons } from '@/components/features/schedule/AnswerButtons';
import { InReturn } from '@/components/features/schedule/InReturn';
import { UndoButton } from '@/components/features/schedule/UndoButton';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { useChannel } from '@/store/chat/channels';
import { catchUp } from '@/store/chat/messages';
import { asksMe, mayDelete } from '@/store/chat/rules';
import { useCanUndoTake } from '@/store/recentTakes';
import { reportSeen } from '@/store/seenRequests';
import { useMe } from '@/store/signIn';
import { spacing } from '@/theme';
import { dayIn } from '@/utils/days';
import { dotted } from '@/utils/dotted';
import { isPutTo } from '@/utils/sessionRules';
import { Ask } from './Ask';
import { SwapLine } from './SwapLine';
import { useStanding } from './useStanding';

interface Props {
  message: Message;
  swap: SwapCard;
  onOptions: () => void;
}

export function SwapMessage({ message, swap, onOptions }: Props): ReactElement {
  const { session, sessionId, requesterId, inReturnId } = swap;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const words = useDateWords();
  const names = useDirectory();
  const today = useToday(session.gymId);
  const { name: gym, timezone } = names.gym(session.gymId);
  const concept = names.concept(session.conceptId).name;
  const requester = names.personName(requesterId);
  const day = words.day(dayIn(session.start, timezone), today);
  const hours = words.timeSpan(session, timezone);
  const { outcome, canAct } = useStanding(swap);
  const undoable = useCanUndoTake(swap.takenBy === me.id ? sessionId : undefined);
  const isRead = message.position <= (useChannel(message.channelId)?.readPosition ?? 0);
  const seenSeq = isRead && asksMe(swap, me.id) && message.seq;
  const refresh = (): void => void catchUp(message.channelId);
  const openSession = me.gymIds.includes(session.gymId)
    ? (): void => navigation.navigate('Session', { id: sessionId })
    : undefined;

  useEffect(() => {
    if (seenSeq) reportSeen([{ id: sessionId, revision: seenSeq }]);
  }, [sessionId, seenSeq]);

  return (
    <View role="group" aria-label={t('chat.swap.request')}>
      {canAct ? (
        <Card
          gap="sm"
          onPress={openSession}
          footer={
            !outcome && (
              <AnswerButtons
                compact
                wide
                sessionId={sessionId}
                start={session.start}
                swapId={swap.id}
                inReturnId={inReturnId}
                onSettled={refresh}
              />
            )
          }
        >
          <Row>
            <IconCircle icon="swap" hue="orange" />
            <Stack gap="none" grow>
              <Row gap="sm" align="start">
                <Row wrap grow gap="none">
                  <Text variant="heading">{`${day}, `}</Text>
                  <Text variant="heading">{hours}</Text>
                </Row>
                <Pill hue="orange" label={t('chat.swap.open')} />
              </Row>
              <Caption numberOfLines={2}>{dotted(concept, gym, session.room)}</Caption>
            </Stack>
          </Row>
          <Ask swap={swap} />
          {!!inReturnId && (requesterId === me.id || isPutTo({ swap }, me)) && (
            <InReturn id={inReturnId} requesterId={requesterId} />
          )}
          <Caption>{outcome && t(`chat.swap.${outcome}`, { gym, concept, requester })}</Caption>
        </Card>
      ) : (
        <SwapLine swap={swap} outcome={outcome} onPress={openSession}>
          {undoable && (
            <View style={styles.undo}>
              <UndoButton compact sessionId={sessionId} onSettled={refresh} />
            </View>
          )}
          {mayDelete(me, message) && (
            <IconButton
              plain
              hue="grey"
              icon="menu"
              label={t('chat.options', { name: requester, time: hours })}
              onPress={onOptions}
            />
          )}
        </SwapLine>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ undo: { padding: spacing.sm, paddingLeft: 0 } });
