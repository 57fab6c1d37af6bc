import type { Session } from '@inhopp/contract/sessions';
import { swapsApi } from '@/api/services/swaps';
import { capacity } from '@/config/capacity';
import { withItem } from '@/utils/lists';
import { canTake, isMyRequest } from '@/utils/sessionRules';
import { defineResource } from './loader';
import { loadRows } from './sessions/lists';
import { currentUser } from './signIn';

const slotOf = ({ gymId, start, end, swap }: Session): string =>
  [gymId, start, end, swap?.inReturnId].join();

/** What I can take or have declined, soonest first, each with the slot that the server checked. */
export const openings = defineResource({
  name: 'openings',
  load: () =>
    loadRows(async () =>
      (await swapsApi.openings()).map((row) => ({ ...row, slot: slotOf(row.session) })),
    ),
  storedPart: (list) => list.slice(0, capacity.storedOpenings),
});

/** My sessions with an open swap request. */
export const myRequests = defineResource({
  name: 'myRequests',
  live: true,
  load: () => loadRows(async () => (await swapsApi.mine()).map((session) => ({ session }))),
});

export function invalidateOpenings(): void {
  openings.invalidate();
  myRequests.invalidate();
}

/** Adds to both lists what the changed sessions call for, and asks the server only when it must. */
export function updateOpenings(changed: Session[] | undefined): void {
  const me = currentUser();
  if (!me || !changed) return invalidateOpenings();

  for (const { id } of changed.filter((session) => isMyRequest(session, me)))
    myRequests.patch((rows) => withItem(rows, { id }));

  const slots = new Map(openings.peek()?.map(({ id, slot, declined }) => [id, !declined && slot]));
  // Only the server can tell whether my no still holds, and whether I am free for a new slot or
  // after my own schedule changed.
  const needsServer = changed.some(
    (session) =>
      session.coachId === me.id ||
      (canTake(session, me, Date.now()) && slots.get(session.id) !== slotOf(session)),
  );
  if (needsServer) openings.invalidate();
}
