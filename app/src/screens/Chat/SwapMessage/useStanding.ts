import type { SwapCard } from '@inhopp/contract/swaps';
import { useResource } from '@/store/loader';
import { openings } from '@/store/openings';
import { useMe, useRunsGym } from '@/store/signIn';
import { whyNotEligible } from '@/utils/sessionRules';
import type { Outcome } from './SwapLine';

type Obstacle = ReturnType<typeof whyNotEligible> | 'busy';

/** I can act on what I can take or manage. The outcome is how it ended, or why I cannot take it. */
type Standing = { canAct: true; outcome?: Obstacle } | { canAct: false; outcome: Outcome };

export function useStanding(swap: SwapCard): Standing {
  const { session, sessionId, status, reason } = swap;
  const me = useMe();
  const isAdmin = useRunsGym(session.gymId);
  const obstacle = whyNotEligible({ ...session, coachId: swap.requesterId, swap }, me);
  // Someone who is not tagged may still be able to take it, which only their own list tells.
  const inDoubt = status === 'open' && !obstacle && !swap.taggedUserIds.includes(me.id);
  const listed = useResource(openings, inDoubt ? undefined : null).data;

  if (status !== 'open')
    return {
      outcome: reason ?? (status === 'taken' && swap.inReturnId ? 'traded' : status),
      canAct: false,
    };
  const opening = listed?.find(({ id }) => id === sessionId);
  if (opening?.declined) return { outcome: 'declined', canAct: false };
  const outcome = obstacle ?? (listed && !opening ? 'busy' : undefined);
  if (!outcome || outcome === 'ownRequest' || isAdmin) return { outcome, canAct: true };
  return { outcome, canAct: false };
}
