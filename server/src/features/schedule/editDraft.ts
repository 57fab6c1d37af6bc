import { randomUUID } from 'node:crypto';
import { addDays, daysBetween } from '@inhopp/contract/days';
import type { SessionEdit } from '@inhopp/contract/planning';
import { requireGym, type Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { found, Problem } from '../../platform/problem';
import { requireConcepts } from '../directory/concepts';
import { gymsOf } from '../directory/gyms';
import { toPeriod, toSlot, weeklyDates } from './localTime';
import { timezoneOf } from './members';
import { edited, type Edit } from './save';
import {
  lastDateOfSeries,
  requireSession,
  sessionsInScope,
  type SessionDraft,
  type StoredSession,
} from './storedSessions';

export interface EditDraft {
  edits: Edit[];
  /** The weeks that `repeatUntil` adds. */
  additions: SessionDraft[];
}

function withFields(before: StoredSession, input: SessionEdit): Edit {
  const {
    gymId = before.gymId,
    conceptId = before.conceptId,
    room = before.room,
    coachId = before.coachId,
  } = input;
  if (!before.cancelled) return edited(before, { gymId, conceptId, room, coachId });
  // A cancelled session follows its series, to be right if it is restored, but gets no new coach.
  return edited(before, {
    gymId,
    conceptId,
    room,
    coachId: gymId === before.gymId ? before.coachId : null,
  });
}

/** Each session keeps whichever of its own day, start and end the admin did not change. */
async function retime(
  db: Queries,
  caller: Member,
  edits: Edit[],
  input: SessionEdit,
  days: number,
): Promise<void> {
  const gyms = await gymsOf(db, caller.chainId);
  const zone = ({ gymId }: StoredSession): string =>
    found(gyms.find(({ id }) => id === gymId)).timezone;
  for (const { before, after } of edits) {
    const slot = toSlot(before, zone(before));
    const { startTime = slot.startTime, endTime = slot.endTime } = input;
    const endsNextDay = input.endsNextDay ?? (slot.endsNextDay && endTime <= startTime);
    const date = addDays(slot.date, days);
    Object.assign(after, toPeriod({ date, startTime, endTime, endsNextDay }, zone(after)));
  }
}

/** Copies of the session for each week after `lastDate`, which make it a series if it was none. */
function furtherWeeks(
  session: StoredSession,
  lastDate: string,
  until: string,
  timezone: string,
): SessionDraft[] {
  // Half a week's margin, so that a last session moved within its week is not doubled.
  const dates = weeklyDates(session.date, until).filter((date) => daysBetween(lastDate, date) > 3);
  if (dates.length > 0) session.seriesId ??= randomUUID();
  const slot = toSlot(session, timezone);
  return dates.map((date) => ({
    ...session,
    id: randomUUID(),
    ...toPeriod({ ...slot, date }, timezone),
  }));
}

/** What an admin's edit would make of the sessions. Writes nothing. */
export async function draftEdit(
  db: Queries,
  caller: Member,
  id: string,
  input: SessionEdit,
): Promise<EditDraft> {
  const session = await requireSession(db, caller, id);
  if (session.cancelled) throw new Problem('session_cancelled');
  if (input.gymId) requireGym(caller, input.gymId);
  if (input.conceptId) await requireConcepts(db, caller.chainId, [input.conceptId]);

  const edits = (await sessionsInScope(db, caller, session, input.scope)).map((before) =>
    withFields(before, input),
  );
  const days = daysBetween(session.date, input.date ?? session.date);
  const { gymId, date, startTime, endTime, endsNextDay } = input;
  if ((gymId ?? date ?? startTime ?? endTime ?? endsNextDay) !== undefined) {
    await retime(db, caller, edits, input, days);
  }

  const model = edits.find(({ after }) => !after.cancelled)?.after;
  if (!input.repeatUntil || !model) return { edits, additions: [] };
  const lastMovesToo = input.scope === 'following' || !session.seriesId;
  const lastDate = addDays(await lastDateOfSeries(db, session), lastMovesToo ? days : 0);
  const timezone = await timezoneOf(db, caller, model.gymId);
  const after = lastDate > model.date ? lastDate : model.date;
  return { edits, additions: furtherWeeks(model, after, input.repeatUntil, timezone) };
}
