import { randomUUID } from 'node:crypto';
import { addDays, daysBetween } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import type { SeriesException, SessionEdit, WeekValues } from '@inhopp/contract/planning';
import { requireGym, type Member } from '../../platform/callers';
import { atOnce } from '../../platform/database/atOnce';
import type { Queries } from '../../platform/database/queries';
import { Problem } from '../../platform/problem';
import { requireConcepts } from '../directory/concepts';
import { dropUnavailableCoaches } from './clashes';
import { cancelOnClosedDays, followClosedDays } from './closedDays';
import { checkRange } from './localTime';
import { edited, type Edit } from './save';
import { gymClocks, isOvernight, lastWeekOf, regularValues, type GymClocks } from './series';
import { differIn, SeriesEdit, type Week } from './seriesEdit';
import {
  requireSession,
  sessionsInScope,
  type SessionDraft,
  type StoredSession,
} from './storedSessions';

export interface EditDraft {
  edits: Edit[];
  exceptions: SeriesException[];
  /** The series' new regular values, if the edit reaches the following weeks. */
  series?: { seriesId: string; from: string; weeks: WeekValues[] };
  /** The weeks that `repeatUntil` adds. */
  additions: SessionDraft[];
  regular: WeekValues | null;
}

interface WeekEdit {
  session: StoredSession;
  was: Week;
  becomes: Week;
}

export function toEdit(
  clocks: GymClocks,
  { session, was, becomes: { own, regular } }: WeekEdit,
): Edit {
  const { gymId, conceptId, room, coachId } = own;
  const moves = (['gym', 'day', 'time'] as const).some((aspect) => differIn(aspect, was.own, own));
  const edit = edited(session, {
    gymId,
    conceptId,
    room,
    coachId,
    regularDate: session.seriesId && regular.date !== own.date ? regular.date : null,
    ...(moves && clocks.periodOf(own)),
  });
  return { ...edit, handedOver: !!session.seriesId && regular.coachId !== was.regular.coachId };
}

/** The day with the weekday of `like` that is nearest to `day`. */
function nearestWeekday(day: string, like: string): string {
  const days = daysBetween(day, like);
  return addDays(day, days - 7 * Math.round(days / 7));
}

/** A regular week for each one after `last`, up to and including `until`. */
function weeksAfter(
  clocks: GymClocks,
  last: WeekValues,
  until: string,
  seriesId: string,
): SessionDraft[] {
  const { gymId, conceptId, room, coachId } = last;
  const length = Math.floor(daysBetween(last.date, until) / 7);
  if (length > 0) checkRange({ from: last.date, to: until }, limits.repeatDays);
  return Array.from({ length }, (_, week) => ({
    id: randomUUID(),
    gymId,
    conceptId,
    room,
    coachId,
    seriesId,
    ...clocks.periodOf({ ...last, date: addDays(last.date, 7 * (week + 1)) }),
  }));
}

function seriesChange({ seriesId }: StoredSession, weeks: WeekEdit[]): EditDraft['series'] {
  const [from] = weeks
    .flatMap(({ was, becomes }) => [was.regular.date, becomes.regular.date])
    .sort();
  if (!seriesId || !from) return undefined;
  return { seriesId, from, weeks: weeks.map(({ becomes }) => becomes.regular) };
}

/** What an admin's edit would make of the sessions. Writes nothing. */
export async function draftEdit(
  db: Queries,
  caller: Member,
  id: string,
  input: SessionEdit,
): Promise<EditDraft> {
  const [anchor, clocks] = await atOnce(
    requireSession(db, caller, id),
    gymClocks(db, caller.chainId),
  );
  if (anchor.cancelled && !anchor.gymClosed) throw new Problem('session_cancelled');
  if (input.gymId) requireGym(caller, input.gymId);
  if (input.conceptId) await requireConcepts(db, caller.chainId, [input.conceptId]);

  const [regularOf, inScope] = await atOnce(
    regularValues(db, clocks, anchor.seriesId),
    sessionsInScope(db, caller, anchor, input.scope),
  );
  const weekOf = (session: StoredSession): Week => ({
    own: clocks.valuesOf(session),
    regular: regularOf(session),
  });
  const anchorWeek = weekOf(anchor);
  const edit = new SeriesEdit(input, anchorWeek);
  const { wanted } = edit;
  // Refuses an end before the start, unless the session is meant to end on the next day.
  clocks.periodOf(wanted, input.endsNextDay ?? [anchorWeek.own, wanted].every(isOvernight));

  const weeks = inScope.map((session) => {
    const was = weekOf(session);
    return { session, was, becomes: edit.applyTo(was, session.id === id) };
  });
  const edits = weeks.map((week) => toEdit(clocks, week));
  const series = input.scope === 'following' ? seriesChange(anchor, weeks) : undefined;
  await followClosedDays(db, edits, !!series);

  /** The series' last week with the edit's changes, which new weeks continue from. */
  async function lastRegular(): Promise<WeekValues> {
    if (!anchor.seriesId) return wanted;
    const was = regularOf(await lastWeekOf(db, anchor.seriesId));
    const last = edit.newRegular(was);
    requireGym(caller, last.gymId);
    return series ? last : { ...last, date: nearestWeekday(was.date, last.date) };
  }

  let additions: SessionDraft[] = [];
  if (input.repeatUntil) {
    checkRange({ from: wanted.date, to: input.repeatUntil }, limits.repeatDays);
    const seriesId = anchor.seriesId ?? randomUUID();
    additions = weeksAfter(clocks, await lastRegular(), input.repeatUntil, seriesId);
    if (additions.length > 0) for (const { after } of edits) after.seriesId = seriesId;
    if (!input.coachId) await dropUnavailableCoaches(db, additions);
    await cancelOnClosedDays(db, additions);
  }

  const regular = additions[0] ? clocks.valuesOf(additions[0]) : weeks[0]?.becomes.regular;
  return {
    edits,
    exceptions: weeks
      .map(({ session, was, becomes }) => ({
        ...was.own,
        id: session.id,
        differences: becomes.differences,
      }))
      .filter(({ differences }) => differences.length > 0),
    series,
    additions,
    regular: ((anchor.seriesId || additions[0]) && regular) || null,
  };
}
