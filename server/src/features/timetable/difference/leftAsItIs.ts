import type { Aspect } from '@inhopp/contract/planning';
import type { TimetableRow } from '@inhopp/contract/timetable';
import { isEqual } from 'es-toolkit';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { differencesOf, differIn } from '../../schedule/seriesEdit';
import { isCalledOff } from '../plannedSessions';
import type { Pair } from './pairing';
import { sideOf } from './rowChanges';

/** Where the session differs from its row in something that the row's `change` does not tell of. */
function untold(pair: Pair): Aspect[] {
  const { row, values } = pair.occurrence;
  const held = pair.session[sideOf(pair)];
  return differencesOf(held, values).filter(
    (aspect) =>
      differIn(aspect, pair.session.own, values) &&
      !row.change?.aspects.includes(aspect) &&
      (aspect !== 'room' || nameKey(held.room) !== nameKey(values.room)),
  );
}

const datesOf = (pairs: Pair[]): string[] => pairs.map(({ session }) => session.own.date);

/** What the row would otherwise misstate, when it says that its sessions are in the schedule. */
export function leftAsItIs(pairs: Pair[]): Pick<TimetableRow, 'keeps' | 'cancelled'> {
  // Another gym's week is its own business, and a weekly row speaks of the weeks to come.
  const meant = pairs
    .filter(({ occurrence, session }) => session.own.gymId === occurrence.values.gymId)
    .filter(({ occurrence, session }) => occurrence.row.date ?? !session.started);
  const cancelled = meant.filter(({ occurrence, session }) =>
    occurrence.row.date ? session.cancelled : isCalledOff(session),
  );
  const standing = meant.filter(({ session }) => !session.cancelled);
  const first = standing.find((pair) => untold(pair).length > 0);
  const aspects = first ? untold(first) : [];
  const alike = first ? standing.filter((pair) => isEqual(untold(pair), aspects)) : [];
  return {
    keeps: first && {
      aspects,
      values: first.session[sideOf(first)],
      dates: alike.length < standing.length ? datesOf(alike) : [],
    },
    cancelled: cancelled.length > 0 ? datesOf(cancelled) : undefined,
  };
}
