import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { AnswerButtons } from '@/components/features/schedule/AnswerButtons';
import { LeadButton } from '@/components/features/schedule/LeadButton';
import { UndoButton } from '@/components/features/schedule/UndoButton';
import { WithdrawButton } from '@/components/features/schedule/WithdrawButton';
import { useTimeToLead } from '@/hooks/lead/useTimeToLead';
import { useNow } from '@/hooks/time/useNow';
import { useCanUndoTake } from '@/store/recentTakes';
import { useMe } from '@/store/signIn';
import { canTake, isMineToChange } from '@/utils/sessionRules';
import { RequestSwapButton } from './RequestSwapButton';

/** The buttons at the foot of a session, if it has any for me. */
export function useMainActions(session: Session | undefined): ReactElement | undefined {
  const me = useMe();
  const now = useNow();
  const leadable = useTimeToLead(session);
  const undoable = useCanUndoTake(session?.id);
  if (!session) return undefined;
  if (canTake(session, me, now))
    return (
      <AnswerButtons
        sessionId={session.id}
        start={session.start}
        swapId={session.swap?.id}
        inReturnId={session.swap?.inReturnId}
      />
    );

  const changeable = isMineToChange(session, me, now);
  if (!changeable && !leadable) return undefined;
  const SwapButton = session.swap ? WithdrawButton : RequestSwapButton;

  // Undo stands where Take stood, and ignores the second tap of a double tap.
  return (
    <>
      {leadable && <LeadButton session={session} />}
      {changeable && <SwapButton session={session} />}
      {changeable && undoable && <UndoButton sessionId={session.id} />}
    </>
  );
}
