// The warnings before a save. The form and the import both get theirs from here.
import { addDays } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import { groupBy, sortBy, uniq, windowed } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
import { closuresOf } from './closedDays';
import { checkCoaches, type CoachCheck } from './coachChecks';
import { worksAtGym } from './eligibility';
import { hoursOf, idsOf, type SessionDraft } from './storedSessions';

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
  const stored = await db.all<Booking>(sql`
    select id, gym_id, room, starts_at as start, ends_at as end from sessions
    where gym_id = any(${uniq(inRooms.map(({ gymId }) => gymId))}) and not cancelled
      and local_date = any(${dates.flatMap((date) => [-1, 0, 1].map((days) => addDays(date, days)))})
      and tstzrange(starts_at, ends_at) && ${hoursOf(inRooms)}::tstzmultirange`);
  const ids = new Set(idsOf(drafts));
  const bookings = [...inRooms, ...stored.filter(({ id }) => !ids.has(id))];

  const sharing = new Set<string>();
  const lastToEnd = new Map<string, Booking>();
  for (const booking of sortBy(bookings, ['start'])) {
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
  const staffed = sortBy(
    drafts.filter(({ coachId, cancelled }) => coachId && !cancelled),
    ['coachId', 'start'],
  );
  const pairs = (windowed(staffed, 2) as [SessionDraft, SessionDraft][]).filter(([first, next]) => {
    const minutes = (Date.parse(next.start) - Date.parse(first.end)) / 60_000;
    const travels = first.coachId === next.coachId && first.gymId !== next.gymId;
    return travels && minutes >= 0 && minutes < limits.travelMinutes;
  });
  return new Set(idsOf(pairs.flat()));
}

/** Checks sessions as they are about to be saved, with their own coach or with all at their gym. */
export async function checkSessions(
  db: Queries,
  caller: Member,
  drafts: SessionDraft[],
  coaches: 'own' | 'all',
): Promise<SessionCheck[]> {
  const closureOf = await closuresOf(db, drafts);
  const sharing = await inSharedRooms(db, drafts);
  const tight = tightAmong(drafts);
  const checks = await (coaches === 'all'
    ? checkCoaches(db, caller, drafts, worksAtGym)
    : checkCoaches(
        db,
        caller,
        drafts.filter(({ coachId }) => coachId),
        sql`u.id = s.coach_id`,
      ));
  const bySession = groupBy(checks, ({ sessionId }) => sessionId);

  return drafts.map((session) => ({
    session,
    closed: !!closureOf(session),
    roomInUse: sharing.has(session.id),
    coaches: (bySession[session.id] ?? []).map((check) =>
      check.userId === session.coachId && tight.has(session.id) ? { ...check, tight: true } : check,
    ),
  }));
}
