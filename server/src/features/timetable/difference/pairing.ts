// Which session each occurrence stands for. Nothing here reads or writes.
import { addDays, weekdayOf } from '@inhopp/contract/days';
import type { WeekValues } from '@inhopp/contract/planning';
import { groupBy, memoize } from 'es-toolkit';
import { cleanCell } from '../../../platform/spreadsheet/lines';
import type { Occurrence } from '../occurrences';
import { nameKey } from '../parsing/cells';
import { isCalledOff, type PlannedSession } from '../plannedSessions';

export interface Pair {
  occurrence: Occurrence;
  session: PlannedSession;
  /** They only resemble each other, so the row may be another class. */
  moved: boolean;
}

type Trait = keyof WeekValues | 'week';

/** Occurrences and sessions with the same key are paired, where they also fit. */
interface Rule {
  ofOccurrence(occurrence: Occurrence): string;
  ofSession(session: PlannedSession): string;
  fits?(occurrence: Occurrence, session: PlannedSession): boolean;
}

const slot: Trait[] = ['date', 'startTime', 'conceptId', 'room'];

/** What a class that has moved may still have in common with its row, the surest first. */
const likenesses: Trait[][] = [
  ['date', 'startTime', 'conceptId'],
  ['date', 'conceptId', 'coachId'],
  ['week', 'startTime', 'conceptId', 'coachId'],
  ['date', 'startTime', 'room', 'coachId'],
  ['date', 'conceptId', 'room'],
  ['week', 'conceptId', 'room', 'coachId'],
];

/** Of several that are alike, the nearest in time is the one that moved. */
const reachesInMinutes = [30, 120, Infinity];

// Keeps a file of thousands of alike rows from taking quadratic time.
const candidatesTried = 30;

export const mondayOf = (day: string): string => addDays(day, 1 - weekdayOf(day));

export const minutesOfDay = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

class Pairing {
  readonly pairs: Pair[] = [];
  private readonly paired = new Set<Occurrence | PlannedSession>();
  private readonly roomKey = memoize((room: string) => nameKey(cleanCell(room)));
  readonly weekOf = memoize(mondayOf);

  unpaired<Item extends Occurrence | PlannedSession>(items: Item[]): Item[] {
    return items.filter((item) => !this.paired.has(item));
  }

  sharing(traits: Trait[], side: 'own' | 'regular'): Rule {
    const keyOf = (values: WeekValues): string =>
      values.gymId +
      traits
        .map((trait) => {
          if (trait === 'week') return this.weekOf(values.date);
          return trait === 'room' ? this.roomKey(values.room) : values[trait];
        })
        .join();
    return { ofOccurrence: ({ values }) => keyOf(values), ofSession: (one) => keyOf(one[side]) };
  }

  pair(occurrences: Occurrence[], sessions: PlannedSession[], rule: Rule, moved = false): void {
    const [waiting, free] = [this.unpaired(occurrences), this.unpaired(sessions)];
    if (waiting.length === 0 || free.length === 0) return;
    const byKey = groupBy(free, rule.ofSession);
    for (const occurrence of waiting) {
      const alike = byKey[rule.ofOccurrence(occurrence)] ?? [];
      const session = alike
        .slice(0, candidatesTried)
        .find((candidate) => rule.fits?.(occurrence, candidate) ?? true);
      if (!session) continue;
      alike.splice(alike.indexOf(session), 1);
      this.paired.add(occurrence).add(session);
      this.pairs.push({ occurrence, session, moved });
    }
  }
}

/** A weekly row also stands for the other weeks of the series that it was found in. */
function pairBySeries(pairing: Pairing, weekly: Occurrence[], sessions: PlannedSession[]): void {
  const inSeries = pairing.pairs.filter(({ session }) => session.seriesId);
  const seriesOf = new Map(inSeries.map((pair) => [pair.occurrence.row, pair.session.seriesId]));
  pairing.pair(weekly, sessions, {
    ofOccurrence: ({ row, date }) => `${seriesOf.get(row)} ${pairing.weekOf(date)}`,
    ofSession: ({ seriesId, regular }) => `${seriesId} ${pairing.weekOf(regular.date)}`,
  });
}

function pairByLikeness(
  pairing: Pairing,
  occurrences: Occurrence[],
  sessions: PlannedSession[],
  side: 'own' | 'regular',
): void {
  const [waiting, free] = [pairing.unpaired(occurrences), pairing.unpaired(sessions)];
  if (free.length === 0) return;
  for (const traits of likenesses) {
    for (const reach of reachesInMinutes) {
      const fits: Rule['fits'] = ({ values }, session) =>
        Math.abs(minutesOfDay(values.startTime) - minutesOfDay(session[side].startTime)) <= reach;
      pairing.pair(waiting, free, { ...pairing.sharing(traits, side), fits }, true);
    }
  }
}

/** Whether a weekly timetable speaks of the session. One that was added by hand for a day is extra. */
export const isTimetabled = ({ seriesId, importKey }: PlannedSession): boolean =>
  !!(seriesId ?? importKey);

/** `identities` gives the occurrence that each import key was made for. */
export function pairUp(
  occurrences: Occurrence[],
  sessions: PlannedSession[],
  identities: Map<string | null, string>,
): Pair[] {
  const pairing = new Pairing();
  const valid = occurrences.filter(({ row }) => row.problems.length === 0);
  const weekly = valid.filter(({ row }) => !row.date);
  const dated = valid.filter(({ row }) => row.date);
  const held = sessions.filter((session) => !isCalledOff(session));
  const inSeries = sessions.filter(({ seriesId }) => seriesId);

  /** Classes at the same time are told apart by their coach and their end. */
  function pairParallel(
    some: Occurrence[],
    among: PlannedSession[],
    side: 'own' | 'regular',
  ): void {
    for (const more of [['coachId', 'endTime'], ['coachId'], []] as const)
      pairing.pair(some, among, pairing.sharing([...slot, ...more], side));
  }
  pairParallel(
    weekly,
    inSeries.filter((session) => !isCalledOff(session)),
    'regular',
  );
  pairParallel(
    valid,
    held.filter(({ cancelled }) => !cancelled),
    'own',
  );
  pairParallel(valid, held, 'own');
  pairing.pair(occurrences, held, {
    ...pairing.sharing([...slot, 'endTime'], 'own'),
    fits: ({ values }, { own }) => !values.coachId || values.coachId === own.coachId,
  });

  // What has been moved or cancelled in Planning is still there.
  pairParallel(valid, inSeries, 'regular');
  const byKey: Rule = {
    ofOccurrence: ({ identity }) => identity,
    ofSession: ({ importKey }) => String(identities.get(importKey)),
  };
  pairing.pair(valid, sessions, {
    ...byKey,
    fits: ({ row }, { own }) => row.coachId === own.coachId,
  });
  pairing.pair(valid, sessions, byKey);
  pairBySeries(pairing, weekly, inSeries);

  const found = pairing.pairs.filter(({ occurrence }) => !occurrence.row.date);
  const foundRows = new Set(
    found.map(({ occurrence, session }) => session.seriesId && occurrence.row),
  );
  const foundSeries = new Set(found.flatMap(({ session }) => session.seriesId ?? []));
  pairByLikeness(
    pairing,
    weekly.filter(({ row }) => !foundRows.has(row)),
    sessions.filter((one) => isTimetabled(one) && !foundSeries.has(one.seriesId ?? '')),
    'regular',
  );
  pairByLikeness(
    pairing,
    dated,
    sessions.filter(({ cancelled }) => !cancelled),
    'own',
  );
  return pairing.pairs;
}
