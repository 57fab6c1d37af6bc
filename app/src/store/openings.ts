import type { Session } from '@inhopp/contract/sessions';
import type { Opening } from '@inhopp/contract/swaps';
import { swapsApi } from '@/api/services/swaps';
import { capacity } from '@/config/capacity';
import { onServerEvent } from '@/services/socket';
import { byStart, canTake, newerOf, type Viewer } from '@/utils/sessionRules';
import { defineResource } from './loader';
import { onScheduleChange } from './sessions';
import { heldSessions } from './sessions/table';
import { currentUser } from './signIn';

/** What I can take, soonest first. */
export const openings = defineResource({
  name: 'openings',
  load: swapsApi.openings,
  storedPart: (list) => list.slice(0, capacity.storedOpenings),
});

/** My sessions with an open swap request, soonest first. */
export const myRequests = defineResource({ name: 'myRequests', load: swapsApi.mine });

type SessionsById = ReadonlyMap<string, Session>;

const isSameSlot = (a: Session, b: Session | undefined): boolean =>
  a.start === b?.start && a.end === b.end && a.gymId === b.gymId;

function followInOpenings(changed: SessionsById, me: Viewer): void {
  const isOpen = (session: Session): boolean => canTake(session, me, Date.now());
  const listed = new Map(openings.peek()?.map(({ session }) => [session.id, session]));
  // Only the server can tell whether I am free for a new slot, or after my own schedule changed.
  const needsServer = [...changed.values()].some(
    (session) =>
      session.coachId === me.id ||
      (isOpen(session) && !isSameSlot(session, listed.get(session.id))),
  );

  openings.patch((list) =>
    list.flatMap((opening): Opening[] => {
      const session = newerOf(opening.session, changed.get(opening.session.id));
      if (session === opening.session) return [opening];
      return isOpen(session) ? [{ ...opening, session }] : [];
    }),
  );
  if (needsServer) openings.invalidate();
}

function followInRequests(changed: SessionsById, me: Viewer): void {
  myRequests.patch((list) => {
    const all = new Map(changed);
    list.forEach((session) => all.set(session.id, newerOf(session, changed.get(session.id))));
    return [...all.values()].filter(({ coachId, swap }) => swap && coachId === me.id).sort(byStart);
  });
}

/** Brings both lists up to date with changed sessions, and asks the server only when it must. */
function followSessions(sessions: Session[]): void {
  const me = currentUser();
  if (!me) return;
  // An action's answer can arrive after the event of a later change.
  const changed = new Map(
    sessions.map((session) => [session.id, newerOf(session, heldSessions().get(session.id))]),
  );
  followInOpenings(changed, me);
  followInRequests(changed, me);
}

export function invalidateOpenings(): void {
  openings.invalidate();
  myRequests.invalidate();
}

onScheduleChange((sessions) => (sessions ? followSessions(sessions) : invalidateOpenings()));
// A session that passes from me to another frees its time, which only the notification tells.
onServerEvent('notification', ({ notification: { kind } }) => {
  if (kind === 'swap_taken' || kind === 'unassigned') openings.invalidate();
});
