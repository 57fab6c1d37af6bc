import { addDays } from '@inhopp/contract/days';
import type { Session } from '@inhopp/contract/sessions';
import { useNow } from '@/hooks/time/useNow';
import { useHeldSessions } from '@/store/sessions';
import { isStillToLead } from '@/utils/sessionRules';

/** My own, or a gym's, that began yesterday and are still going on. The device always has that day. */
export function useOvernightSessions(today: string, gymId?: string): Session[] {
  const now = useNow();
  const yesterday = addDays(today, -1);
  return useHeldSessions({ gymId, from: yesterday, to: yesterday }).filter((session) =>
    isStillToLead(session, now),
  );
}
