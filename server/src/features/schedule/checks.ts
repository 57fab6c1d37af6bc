// The warnings before a save. The form and the import both get theirs from here.
import { addDays } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import { uniq } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import { atOnce } from '../../platform/database/atOnce';
import type { Queries } from '../../platform/database/queries';
import { anyOf, isLongList, prepared, sql } from '../../platform/database/sql';
import { closuresOf } from './closedDays';
import { checkCoaches, type CoachCheck, type Whom } from './coachChecks';
import { byStart, hoursOf, idsOf, type SessionDraft } from './storedSessions';

export interface SessionCheck {
  session: SessionDraft;
  closed: boolean;
  roomInUse: boolean;
  coaches: CoachCheck[];
}

type Booking = Pick<SessionDraft, 'id' | 'gymId' | 'room' | 'start' | 'end'>;

/** The ids of all that share a room with a stored session, or with one another. */
async function inSharedRooms(db: Queries, drafts: SessionDraft[]): Promise<Set<string>> {
  const inRooms = drafts.filter(({ room, cancelled }) => room && !cancelled);
  if (inRooms.length === 0) return new Set();
  const dates = uniq(inRooms.map(({ date }) => date));
  const nearDates = uniq(dates.flatMap((date) => [-1, 0, 1].map((days) => addDays(date, days))));
  // So many drafts leave few of their days' sessions out.
  const mayOverlap = isLongList(inRooms)
    ? sql`true`
    : sql`tstzrange(starts_at, ends_at) && ${hoursOf(inRooms)}::tstzmultirange`;
  const stored = await db.all<Booking>(prepared`
    select id, gym_id, room, starts_at as start, ends_at as end from sessions
    where gym_id = ${anyOf(uniq(inRooms.map(({ gymId }) => gymId)))} and not cancelled
      and local_date = any(${nearDates}) and ${mayOverlap}`);
  const ids = new Set(idsOf(drafts));
  const bookings = [...inRooms, ...stored.filter(({ id }) => !ids.has(id))];

  const sharing = new Set<string>();
  const lastToEnd = new Map<string, Booking>();
  for (const booking of bookings.sort(byStart)) {
    // Compared here, as the database may not know that Å and å are one letter.
    const room = booking.gymId + booking.room.toLowerCase();
    const last = lastToEnd.get(room);
    if (last && booking.start < last.end) sharing.add(last.id).add(booking.id);
    if (!last || booking.end > last.end) lastToEnd.set(room, booking);
  }
  return sharing;
}

/** The ids of drafts that leave their coach too little time to reach another draft's gym. */
function tightAmong(drafts: SessionDraft[]): Set<string> {
  const tight = new Set<string>();
  const latest = new Map<string | null, SessionDraft>();
  for (const next of drafts
    .filter(({ coachId, cancelled }) => coachId && !cancelled)
    .sort(byStart)) {
    const first = latest.get(next.coachId);
    latest.set(next.coachId, next);
    if (!first || first.gymId === next.gymId) continue;
    const minutes = (Date.parse(next.start) - Date.parse(first.end)) / 60_000;
    if (minutes >= 0 && minutes < limits.travelMinutes) tight.add(first.id).add(next.id);
  }
  return tight;
}

/** Checks sessions as they are about to be saved, with their own coach or with all at their gym. */
export async function checkSessions(
  db: Queries,
  caller: Member,
  drafts: SessionDraft[],
  whom: Whom,
): Promise<SessionCheck[]> {
  const [checks, sharing, closureOf] = await atOnce(
    checkCoaches(db, caller, drafts, whom),
    inSharedRooms(db, drafts),
    closuresOf(db, drafts),
  );
  const tight = tightAmong(drafts);

  return drafts.map((session) => ({
    session,
    closed: !!closureOf(session),
    roomInUse: sharing.has(session.id),
    coaches: (checks.get(session.id) ?? []).map((check) =>
      check.userId === session.coachId && tight.has(session.id) ? { ...check, tight: true } : check,
    ),
  }));
}
