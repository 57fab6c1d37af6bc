import { weekdayOf } from '@inhopp/contract/days';
import type { Opening } from '@inhopp/contract/swaps';
import { groupBy } from 'es-toolkit/array/groupBy';
import { isPutTo, type Viewer } from './sessionRules';

type Section = 'putToMe' | 'usual' | 'usuallyBusy' | 'declined';

/** A session, or the weeks of a series, soonest first. */
export type OpeningCard<Row extends Opening> = [Row, ...Row[]];

function sectionOf({ session, declined, usuallyBusy }: Opening, me: Viewer): Section {
  if (declined) return 'declined';
  if (isPutTo(session, me)) return 'putToMe';
  return usuallyBusy ? 'usuallyBusy' : 'usual';
}

/**
 * The cards of each section. A week that differs from its series in anything that the card says has
 * a card of its own, so that Take all takes nothing unseen.
 */
export function cardsBySection<Row extends Opening>(
  rows: Row[],
  me: Viewer,
  hoursOf: (session: Row['session']) => string,
): Partial<Record<Section, OpeningCard<Row>[]>> {
  const cards = groupBy(rows, (row) => {
    const { session, away } = row;
    const { id, seriesId, gymId, conceptId, coachId, date } = session;
    if (!seriesId || session.swap?.inReturnId) return id;
    return [
      seriesId,
      sectionOf(row, me),
      gymId,
      conceptId,
      coachId,
      weekdayOf(date),
      hoursOf(session),
      away,
    ].join();
  });
  return groupBy(Object.values(cards) as OpeningCard<Row>[], ([first]) => sectionOf(first, me));
}
