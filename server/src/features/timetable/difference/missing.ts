import type { WeekValues } from '@inhopp/contract/planning';
import type { DateRange } from '@inhopp/contract/sessions';
import type { MissingClass } from '@inhopp/contract/timetableReview';
import { weekdayOf } from '@inhopp/contract/days';
import { groupBy, memoize } from 'es-toolkit';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import type { Occurrence } from '../occurrences';
import type { ReadRow } from '../parsing/rows';
import { isTimetabled, type PlannedSession } from '../plannedSessions';
import type { Pair } from './pairing';

export interface Missing extends MissingClass {
  sessions: PlannedSession[];
}

/** Whether a row with a problem may be meant as the session, as far as the row could be read. */
function faultyRowFinder(rows: ReadRow[]): (session: PlannedSession) => boolean {
  const faulty = new Set(
    rows
      .filter(({ problems }) => problems.some(({ code }) => code !== 'duplicate'))
      .map(({ gymId, conceptId, date, weekday }) => [gymId, conceptId, date ?? weekday].join()),
  );
  return ({ own, regular }) =>
    [own.conceptId, null].some((conceptId) =>
      [own.date, weekdayOf(regular.date), null].some((day) =>
        faulty.has([own.gymId, conceptId, day].join()),
      ),
    );
}

/** Whether the file has any class in the session's room, any of its concept and any on its day. */
function coverageOf(classes: WeekValues[]): (session: PlannedSession) => boolean {
  const roomKey = memoize(nameKey);
  const partsOf = ({ gymId, date, conceptId, room }: WeekValues): string[] => [
    `${gymId} ${date}`,
    `${gymId} ${conceptId}`,
    `${gymId} in ${roomKey(room)}`,
  ];
  const parts = new Set(classes.flatMap(partsOf));
  return ({ own }) => partsOf(own).every((part) => parts.has(part));
}

/**
 * The coming sessions that no row stands for, by series. A file that has nothing in common with a
 * gym's schedule only adds to it, so nothing is missing there.
 */
export function missingFrom(
  { rows, occurrences }: { rows: ReadRow[]; occurrences: Occurrence[] },
  pairs: Pair[],
  sessions: PlannedSession[],
  { from, to }: DateRange,
): Missing[] {
  const gymIds = new Set(pairs.map(({ occurrence }) => occurrence.values.gymId));
  const paired = new Set(pairs.flatMap(({ session }) => [session.id, session.seriesId]));
  const isWeekly = pairs.some(({ occurrence }) => !occurrence.row.date);
  const hasFaultyRow = faultyRowFinder(rows);
  const lacking = sessions
    .filter(({ id, started }) => !paired.has(id) && !started)
    .filter(({ own }) => gymIds.has(own.gymId) && own.date >= from && own.date <= to)
    .filter((session) => (!isWeekly || isTimetabled(session)) && !hasFaultyRow(session));
  if (lacking.length === 0) return [];

  const isCovered = coverageOf([
    ...occurrences.map(({ values }) => values),
    // A row that names no room is in the room of its session.
    ...pairs.map(({ occurrence, session }) => ({
      ...occurrence.values,
      room: session.regular.room,
    })),
  ]);
  return Object.entries(groupBy(lacking, ({ id, seriesId }) => seriesId ?? id)).flatMap(
    ([id, weeks]) => {
      const standing = weeks.filter(({ cancelled }) => !cancelled);
      const [first, second] = standing;
      if (!first) return [];
      return {
        ...(second ? first.regular : first.own),
        id,
        dates: standing.map(({ own }) => own.date),
        covered: standing.every(isCovered),
        // A class that goes takes its cancelled weeks along, or reopening a day would bring one back.
        sessions: paired.has(id) ? standing : weeks,
      };
    },
  );
}
