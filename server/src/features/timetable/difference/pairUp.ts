// Which session each occurrence stands for. Nothing here reads or writes.
import type { DateRange } from '@inhopp/contract/sessions';
import { partition } from 'es-toolkit';
import { minutesOfDay } from '../clock';
import type { Occurrence } from '../occurrences';
import { isCalledOff, isTimetabled, type PlannedSession } from '../plannedSessions';
import { Pairing, type Pair, type Rule, type Trait } from './pairing';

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

/** `identities` gives the occurrence that each import key was made for. */
export function pairUp(
  all: Occurrence[],
  sessions: PlannedSession[],
  identities: Map<string | null, string>,
  { from, to }: DateRange,
): Pair[] {
  const pairing = new Pairing();
  // Most of a new term is empty, and needs no rule tried.
  const weeks = new Set(
    sessions.flatMap(({ own, regular }) => [own, regular].map(({ date }) => pairing.weekOf(date))),
  );
  const known = new Set(sessions.map(({ importKey }) => identities.get(importKey)));
  const occurrences = all.filter(
    ({ date, identity }) => weeks.has(pairing.weekOf(date)) || known.has(identity),
  );
  const valid = occurrences.filter(({ row }) => row.problems.length === 0);
  const [weekly, dated] = partition(valid, ({ row }) => !row.date);
  const standing = sessions.filter(({ cancelled }) => !cancelled);
  const held = sessions.filter((session) => !isCalledOff(session));
  const inSeries = sessions.filter(({ seriesId }) => seriesId);
  const heldInSeries = held.filter(({ seriesId }) => seriesId);

  /** Classes at the same time are told apart by their coach and their end. */
  function pairBySlot(some: Occurrence[], among: PlannedSession[], side: 'own' | 'regular'): void {
    for (const more of [['coachId', 'endTime'], ['coachId'], []] as const)
      pairing.pair(some, among, pairing.sharing([...slot, ...more], side));
  }
  pairBySlot(weekly, heldInSeries, 'regular');
  pairBySlot(valid, standing, 'own');
  pairBySlot(valid, held, 'own');
  // A row that seems to have a slip must match in full.
  pairing.pair(occurrences, held, {
    ...pairing.sharing([...slot, 'endTime'], 'own'),
    fits: ({ values }, { own }) => !values.coachId || values.coachId === own.coachId,
  });

  // What has been moved or cancelled in Planning is still there.
  pairBySlot(valid, inSeries, 'regular');
  const byKey: Rule = {
    ofOccurrence: ({ identity }) => identity,
    ofSession: ({ importKey }) => String(identities.get(importKey)),
  };
  const hasCoach: Rule['fits'] = ({ row }, { own }) => row.coachId === own.coachId;
  pairing.pair(valid, sessions, { ...byKey, fits: hasCoach });
  pairing.pair(valid, sessions, byKey);
  pairBySlot(valid, sessions.filter(isTimetabled), 'own');
  // An empty room is not another room.
  const anyRoom = (side: 'own' | 'regular'): Rule => ({
    ...pairing.sharing(['date', 'startTime', 'conceptId'], side),
    fits: ({ values }, one) => !values.room && [null, one[side].coachId].includes(values.coachId),
  });
  pairing.pair(weekly, inSeries, anyRoom('regular'));
  pairing.pair(valid, held, anyRoom('own'));
  pairBySeries(pairing, weekly, inSeries);

  const found = pairing.pairs.filter((pair) => !pair.occurrence.row.date && pair.session.seriesId);
  const foundRows = new Set(found.map(({ occurrence }) => occurrence.row));
  const foundSeries = new Set(found.map(({ session }) => session.seriesId));
  const isInside = ({ date }: { date: string }): boolean => date >= from && date <= to;
  const isNewEdition = pairing.pairs.length > 0;
  pairByLikeness(
    pairing,
    weekly.filter(({ row }) => !foundRows.has(row)),
    sessions.filter(
      (one) => isTimetabled(one) && !foundSeries.has(one.seriesId) && isInside(one.regular),
    ),
    'regular',
  );
  // Moving the first or last row of an edited file leaves its session outside the file's days.
  const movable = standing.filter(({ own }) => isNewEdition || isInside(own));
  pairByLikeness(
    pairing,
    dated,
    movable.filter(({ started }) => !started),
    'own',
  );
  pairByLikeness(pairing, dated, movable, 'own');
  return pairing.pairs;
}
