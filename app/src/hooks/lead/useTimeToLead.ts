import type { Session } from '@inhopp/contract/sessions';
import { useNow } from '@/hooks/time/useNow';
import { stopwatchIdOf, useStopwatch } from '@/store/lead';
import { useMe } from '@/store/signIn';
import { minutesBetween } from '@/utils/days';
import { hasEnded, isCancelled } from '@/utils/sessionRules';
import { elapsedAt, positionIn } from '@/utils/stopwatch';

const marginMinutes = 30;

/** From half an hour before my session until it ends, or for a while after if it overruns. */
export function useTimeToLead(session: Session | undefined): boolean {
  const me = useMe();
  const now = useNow();
  const stopwatch = useStopwatch(session && stopwatchIdOf(session), now);
  if (session?.coachId !== me.id || isCancelled(session)) return false;
  if (!hasEnded(session, now)) return minutesBetween(now, session.start) <= marginMinutes;

  if (!stopwatch || minutesBetween(session.end, now) > marginMinutes) return false;
  const minutes = session.planSummary?.blockMinutes ?? [minutesBetween(session.start, session.end)];
  return !positionIn(minutes, elapsedAt(stopwatch, now)).finished;
}
