import { planningApi } from '@/api/services/planning';
import { capacity } from '@/config/capacity';
import { newerOf, seeksCoach } from '@/utils/sessionRules';
import { defineResource } from './loader';
import { onScheduleChange } from './sessions';
import { heldSessions } from './sessions/table';

/** An admin's unstaffed sessions and open swaps, soonest first. */
export const attention = defineResource({
  name: 'attention',
  load: planningApi.attention,
  storedPart: (list) => list.slice(0, capacity.storedOpenings),
});

// What is settled goes at once. Only the server knows what is new, and who is still free.
onScheduleChange(() => {
  attention.patch((list) =>
    list.filter(({ session }) => seeksCoach(newerOf(session, heldSessions().get(session.id)))),
  );
  attention.invalidate();
});
