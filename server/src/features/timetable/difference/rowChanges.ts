// What a row would change in the sessions that it stands for. Nothing here reads or writes.
import type { Aspect, WeekValues } from '@inhopp/contract/planning';
import type { Decision } from '@inhopp/contract/timetableReview';
import { uniq } from 'es-toolkit';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import {
  differencesOf,
  differIn,
  SeriesEdit,
  valuesFor,
  type Week,
} from '../../schedule/seriesEdit';
import type { ReadRow } from '../parsing/rows';
import type { Pair } from './pairing';

/** A session's own and regular values, before an import and after it. */
export interface WeekChange {
  id: string;
  was: Week;
  becomes: Week;
}

export interface RowChange extends WeekChange {
  row: ReadRow;
}

interface Comparison extends WeekChange {
  /** What the row was compared with. */
  held: WeekValues;
  aspects: Aspect[];
  /** Its day, if it keeps something of its own. */
  kept: string[];
}

/** A week that another gym's series holds here once is no series of this gym's. */
export const isInOwnSeries = ({ occurrence, session }: Pair): boolean =>
  !!session.seriesId && session.regular.gymId === occurrence.values.gymId;

/** A weekly row speaks of its series' regular values, and any other of the session as it is. */
export const sideOf = (pair: Pair): keyof Week =>
  !pair.occurrence.row.date && isInOwnSeries(pair) ? 'regular' : 'own';

/** The row's values, with the schedule's wherever the row says nothing new. */
function wantedBy(pair: Pair, isCoachChosen: boolean): WeekValues {
  const { row, values } = pair.occurrence;
  const side = sideOf(pair);
  const held = pair.session[side];
  const gaveItAway = side === 'own' && pair.session.giverIds.includes(values.coachId ?? '');
  const namesCoach = isCoachChosen || (values.coachId && !gaveItAway);
  // Found by its key under a name that no concept has: the concept has been renamed since.
  const namesConcept = row.conceptId || pair.moved;
  return {
    ...values,
    gymId: held.gymId,
    conceptId: namesConcept ? values.conceptId : held.conceptId,
    room: values.room && nameKey(values.room) !== nameKey(held.room) ? values.room : held.room,
    coachId: namesCoach ? values.coachId : held.coachId,
  };
}

function compare(pair: Pair, isCoachChosen: boolean): Comparison {
  const { id, own, regular } = pair.session;
  const was = { own, regular };
  const held = was[sideOf(pair)];
  const wanted = wantedBy(pair, isCoachChosen);
  const differing = differencesOf(held, wanted);
  const given = valuesFor(differing, wanted);
  const { differences, ...becomes } =
    sideOf(pair) === 'regular' && differing.length > 0
      ? new SeriesEdit({ ...given, scope: 'following' }, was).applyTo(was, false)
      : { own: { ...own, ...given }, regular, differences: [] };
  const aspects = differing.filter((aspect) => differIn(aspect, own, wanted));
  return { id, was, becomes, held, aspects, kept: differences.length > 0 ? [own.date] : [] };
}

/** Sets the row's `change`, and returns what applying it makes of each of these sessions. */
export function changesOf(
  row: ReadRow,
  pairs: Pair[],
  { decision, isCoachChosen }: { decision: Decision; isCoachChosen: boolean },
): WeekChange[] {
  const compared = pairs.map((pair) => ({ ...pair, ...compare(pair, isCoachChosen) }));
  const differing = compared.filter(({ session, aspects }) => !session.cancelled && aspects[0]);
  const [first] = differing;
  if (!first) return [];
  const changes = compared.filter((one) => differencesOf(one.held, one.becomes[sideOf(one)])[0]);
  row.change = {
    aspects: uniq(differing.flatMap(({ aspects }) => aspects)),
    was: differing.reduceRight(
      (was, { aspects, held }) => ({ ...was, ...valuesFor(aspects, held) }),
      first.held,
    ),
    sessions: changes.length,
    kept: differing.flatMap(({ kept }) => kept),
    moved: differing.some(({ moved }) => moved),
    decision,
  };
  return changes.map(({ id, was, becomes }) => ({ id, was, becomes }));
}
