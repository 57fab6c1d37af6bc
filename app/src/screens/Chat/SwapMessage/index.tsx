import type { Message } from '@inhopp/contract/chat';
import type { SwapCard } from '@inhopp/contract/swaps';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Caption,
  Card,
  IconButton,
  IconCircle,
  Notice,
  Pill,
  Row,
  Stack,
  Text,
} from '@/components/common';
import { TakeButton } from '@/components/features/schedule/TakeButton';
import { UndoButton } from '@/components/features/schedule/UndoButton';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { catchUp } from '@/store/chat/messages';
import { mayDelete } from '@/store/chat/rules';
import { useCanUndoTake } from '@/store/recentTakes';
import { useMe } from '@/store/signIn';
import { spacing } from '@/theme';
import { dayIn } from '@/utils/days';
import { whyNotEligible } from '@/utils/sessionRules';
import { dotted } from '@/utils/dotted';
import { Ask } from './Ask';

const outcomes = {
  taken: { kind: 'success', icon: 'check-circle' },
  withdrawn: { kind: 'neutral', icon: 'undo' },
  admin_withdrew: { kind: 'neutral', icon: 'undo' },
  assigned: { kind: 'success', icon: 'user-check' },
  unassigned: { kind: 'neutral', icon: 'user-remove' },
  cancelled: { kind: 'neutral', icon: 'calendar-close' },
  expired: { kind: 'neutral', icon: 'hourglass' },
} as const;

interface Props {
  message: Message;
  swap: SwapCard;
  onOptions: () => void;
}

export function SwapMessage({ message, swap, onOptions }: Props): ReactElement {
  const { session, sessionId, status } = swap;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const words = useDateWords();
  const names = useDirectory();
  const today = useToday(session.gymId);
  const { name: gym, timezone } = names.gym(session.gymId);
  const concept = names.concept(session.conceptId).name;
  const day = words.day(dayIn(session.start, timezone), today);
  const hours = words.timeSpan(session, timezone);
  const obstacle = whyNotEligible({ ...session, coachId: swap.requesterId }, me);
  const deletable = mayDelete(me, message);
  const undoable = useCanUndoTake(
    status === 'taken' && swap.takenBy === me.id ? sessionId : undefined,
  );
  const refresh = (): void => void catchUp(message.channelId);
  const openSession = (): void => navigation.navigate('Session', { id: sessionId });

  return (
    <View role="group" aria-label={t('chat.swap.request')}>
      <Card
        gap="sm"
        onPress={me.gymIds.includes(session.gymId) ? openSession : undefined}
        footer={
          status === 'open' && !obstacle ? (
            <TakeButton
              sessionId={sessionId}
              start={session.start}
              swapId={swap.id}
              onSettled={refresh}
            />
          ) : (
            undoable && <UndoButton sessionId={sessionId} onSettled={refresh} />
          )
        }
      >
        <Row style={deletable && styles.clearOfOptions}>
          <IconCircle icon="swap" hue="orange" />
          <Stack gap="none" grow>
            <Row gap="sm" align="start">
              <Row wrap grow gap="none">
                <Text variant="heading">{`${day}, `}</Text>
                <Text variant="heading">{hours}</Text>
              </Row>
              {status === 'open' && <Pill hue="orange" label={t('chat.swap.open')} />}
            </Row>
            <Caption numberOfLines={2}>{dotted(concept, gym, session.room)}</Caption>
          </Stack>
        </Row>
        {status === 'open' ? (
          <>
            <Ask swap={swap} />
            <Caption>{obstacle && t(`chat.swap.${obstacle}`, { gym, concept })}</Caption>
          </>
        ) : (
          <Notice
            {...outcomes[swap.reason ?? status]}
            title={t(`chat.swap.${swap.reason ?? status}`, {
              name: names.personName(swap.takenBy),
              requester: names.personName(swap.requesterId),
            })}
          />
        )}
      </Card>
      {deletable && (
        <View style={styles.options}>
          <IconButton
            plain
            hue="grey"
            icon="menu"
            label={t('chat.options', { name: names.personName(swap.requesterId), time: hours })}
            onPress={onOptions}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { position: 'absolute', top: spacing.list, right: spacing.xs },
  clearOfOptions: { paddingRight: spacing.lg },
});
