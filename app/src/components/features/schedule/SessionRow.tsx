import type { Session } from '@inhopp/contract/sessions';
import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Caption, Card, IconCircle, Pill, Row, Stack, Text } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { useOpenSession } from '@/hooks/navigation/useOpenSession';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { useNow } from '@/hooks/time/useNow';
import { useCanUndoTake } from '@/store/recentTakes';
import { useMe } from '@/store/signIn';
import { sizes, spacing } from '@/theme';
import { timeIn } from '@/utils/days';
import { dotted } from '@/utils/dotted';
import { canTake, isCancelled } from '@/utils/sessionRules';
import { AnswerButtons } from './AnswerButtons';
import { InReturn } from './InReturn';
import { StatusPill } from './StatusPill';
import { UndoButton } from './UndoButton';

interface Props {
  session: Session;
  /** For a list that spans gyms. */
  showGym?: boolean;
  /** More pills, after the status. */
  marks?: ReactNode;
  footer?: ReactNode;
}

/** A session in a list. It opens the session, and has Take for whoever may take it. */
export const SessionRow = memo(function SessionRow({
  session,
  showGym,
  marks,
  footer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const open = useOpenSession();
  const narrow = useNarrowLayout();
  const { personName } = useDirectory();
  const { concept, place, zone, when } = useSessionWords()(session);
  const { coachId, status } = session;
  const mine = coachId === me.id;
  const staffed = status === 'staffed';
  const cancelled = isCancelled(session);
  const coach = mine ? !staffed && t('common.you') : coachId && personName(coachId);

  const details = showGym && me.gymIds.length > 1 ? [coach, place] : [dotted(coach, session.room)];

  const takeable = canTake(session, me, now);
  const undoable = useCanUndoTake(session.id);
  const [wasTakeable, setWasTakeable] = useState(takeable);
  if (takeable && !wasTakeable) setWasTakeable(true);
  const justTaken = staffed && (undoable || (wasTakeable && !mine));
  // A row that loses its Take keeps its height, so that the rows below stay where they are.
  const [minHeight, setMinHeight] = useState<number>();

  const named = { concept: concept.name, when };
  const control = takeable ? (
    <AnswerButtons
      compact
      stacked
      sessionId={session.id}
      start={session.start}
      swapId={session.swap?.id}
      inReturnId={session.swap?.inReturnId}
      named={named}
    />
  ) : (
    undoable && (
      <Stack style={styles.whereTakeStood}>
        <UndoButton compact sessionId={session.id} aria-label={t('take.undoNamed', named)} />
      </Stack>
    )
  );
  // Nobody should accept a trade without seeing what they give.
  const terms = takeable && session.swap?.inReturnId && (
    <InReturn id={session.swap.inReturnId} requesterId={coachId} />
  );

  return (
    <Card
      compact
      tint={undoable ? 'green' : undefined}
      onPress={() => open(session)}
      action={control}
      footer={footer ?? terms}
      onLayout={takeable ? ({ nativeEvent }) => setMinHeight(nativeEvent.layout.height) : undefined}
      style={!takeable && minHeight !== undefined && { minHeight }}
    >
      <Row>
        <Stack gap="none" style={styles.times}>
          <Text variant="strong" tone={cancelled ? 'muted' : 'default'}>
            {timeIn(session.start, zone)}
          </Text>
          <Caption>{timeIn(session.end, zone)}</Caption>
        </Stack>
        {!narrow && <IconCircle icon={concept.icon} hue={cancelled ? 'grey' : concept.color} />}
        <Row gap="xs" wrap grow>
          <Stack
            gap="none"
            style={control || marks || justTaken ? styles.textsAbove : styles.textsBeside}
          >
            <Text
              variant="strong"
              tone={cancelled ? 'muted' : 'default'}
              style={cancelled && styles.struck}
            >
              {concept.name}
            </Text>
            {details.map((line, index) => (
              <Caption key={index} numberOfLines={2}>
                {line}
              </Caption>
            ))}
          </Stack>
          <StatusPill status={status} />
          {justTaken && (
            <Pill solid={mine} hue="green" label={t(mine ? 'take.mine' : 'take.taken')} />
          )}
          {staffed && mine && !justTaken && <Pill solid hue="blue" label={t('common.you')} />}
          {marks}
        </Row>
        {staffed && !mine && !narrow && coachId && (
          <Avatar id={coachId} name={personName(coachId)} />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  whereTakeStood: { paddingBottom: sizes.touch - spacing.list },
  times: { minWidth: sizes.chip },
  // A lone pill stands beside the texts where it fits, but always under them next to a button.
  textsBeside: { flexGrow: 1, flexShrink: 1 },
  textsAbove: { width: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
