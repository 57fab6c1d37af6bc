import type { Session } from '@inhopp/contract/sessions';
import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useSessionPress } from '@/hooks/navigation/useSessionPress';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { useNow } from '@/hooks/time/useNow';
import { useCanUndoTake } from '@/store/recentTakes';
import { useMe } from '@/store/signIn';
import { sizes, spacing } from '@/theme';
import { timeIn } from '@/utils/days';
import { canTake } from '@/utils/sessionRules';
import { AnswerButtons } from '../AnswerButtons';
import { InReturn } from '../InReturn';
import { UndoButton } from '../UndoButton';
import { RowCard } from './RowCard';

interface Props {
  session: Session;
  /** For a list that spans gyms. */
  showGym?: boolean;
  /** More pills, after the status. */
  marks?: ReactNode;
  footer?: ReactNode;
}

/**
 * A session in a list. It opens the session, and has Take for whoever may take it. A list may give
 * the row another session, so all its state is tied to the session's id.
 */
export const SessionRow = memo(function SessionRow({
  session,
  showGym,
  marks,
  footer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const press = useSessionPress(() => session);
  const { personName } = useDirectory();
  const { concept, place, zone, when } = useSessionWords()(session);
  const { id, coachId, status, swap } = session;
  const mine = coachId === me.id;

  const takeable = canTake(session, me, useNow());
  const undoable = useCanUndoTake(id);
  const [offeredId, setOfferedId] = useState(takeable ? id : undefined);
  const wasTakeable = takeable || offeredId === id;
  if (offeredId !== (wasTakeable ? id : undefined)) setOfferedId(wasTakeable ? id : undefined);

  const named = { concept: concept.name, when };
  const control = takeable ? (
    <AnswerButtons
      compact
      stacked
      sessionId={id}
      start={session.start}
      swapId={swap?.id}
      inReturnId={swap?.inReturnId}
      named={named}
    />
  ) : (
    undoable && (
      <Stack style={styles.whereTakeStood}>
        <UndoButton compact sessionId={id} aria-label={t('take.undoNamed', named)} />
      </Stack>
    )
  );
  // Nobody should accept a trade without seeing what they give.
  const terms = takeable && swap?.inReturnId && (
    <InReturn id={swap.inReturnId} requesterId={coachId} />
  );

  return (
    <RowCard
      // Its buttons and its height belong to one session.
      key={wasTakeable || undoable ? id : undefined}
      {...press}
      starts={timeIn(session.start, zone)}
      ends={timeIn(session.end, zone)}
      concept={concept}
      room={session.room}
      place={showGym && me.gymIds.length > 1 ? place : undefined}
      coachId={coachId}
      coachName={coachId && personName(coachId)}
      status={status}
      mine={mine}
      justTaken={status === 'staffed' && (undoable || (wasTakeable && !mine))}
      undoable={undoable}
      takeable={takeable}
      control={control}
      marks={marks}
      footer={footer ?? terms}
    />
  );
});

const styles = StyleSheet.create({
  whereTakeStood: { paddingBottom: sizes.touch - spacing.list },
});
