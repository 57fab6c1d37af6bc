// A file with a row for each session, such as an export, changes a series by changing its weeks.
import type { Aspect } from '@inhopp/contract/planning';
import { groupBy, sortBy, takeRightWhile, uniq } from 'es-toolkit';
import type { Queries } from '../../../platform/database/queries';
import { sql } from '../../../platform/database/sql';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { differencesOf, differIn, SeriesEdit, valuesFor } from '../../schedule/seriesEdit';
import { idsOf } from '../../schedule/storedSessions';
import { plannedSessions, type PlannedSession } from '../plannedSessions';
import type { RowChange } from './rowChanges';

/** Makes a value regular if several weeks get it, and no later week is left with the old one. */
function makeRegular(
  aspect: Aspect,
  weeks: PlannedSession[],
  changes: Map<string, RowChange>,
): void {
  function changeOf({ id, own }: PlannedSession): RowChange | undefined {
    const change = changes.get(id);
    return change?.row.date && differIn(aspect, own, change.becomes.own) ? change : undefined;
  }
  // A cancelled week, or one with a substitute or a time of its own, says nothing either way.
  const telling = weeks
    .filter(
      (week) => changeOf(week) ?? !(week.cancelled || differIn(aspect, week.own, week.regular)),
    )
    .map(changeOf);
  const last = telling.at(-1);
  if (!last) return;

  const given = valuesFor([aspect], last.becomes.own);
  const edit = new SeriesEdit({ ...given, scope: 'following' }, last.was);
  // Concepts that are yet to be created all have the same id, and are known by their row.
  const namesTheSame = ({ row }: RowChange): boolean =>
    aspect !== 'concept' ||
    !!last.row.conceptId ||
    nameKey(row.concept) === nameKey(last.row.concept);
  const run = takeRightWhile(
    telling,
    (one) =>
      !!one &&
      namesTheSame(one) &&
      !differIn(aspect, one.becomes.own, edit.newRegular(one.was.regular)),
  );
  const [first, second] = run;
  if (!first || !second || !differIn(aspect, last.was.regular, last.becomes.own)) return;

  for (const one of run) if (one?.row.change) one.row.change.lasting = true;
  for (const { id, own, regular, cancelled } of weeks.slice(idsOf(weeks).indexOf(first.id))) {
    const was = { own, regular };
    const change = changes.get(id) ?? { id, was, becomes: was, row: last.row };
    if (!namesTheSame(change)) continue;
    const edited = edit.applyTo(change.becomes, false);
    const becomes = { own: (cancelled ? edited : change.becomes).own, regular: edited.regular };
    changes.set(id, { ...change, becomes });
  }
}

/** The changes, with what they mean for the regular values of their series. */
export async function withLastingChanges(db: Queries, all: RowChange[]): Promise<RowChange[]> {
  const dated = all.filter(({ row }) => row.date);
  if (dated.length < 2) return all;
  const inSeries = await plannedSessions(
    db,
    sql`s.series_id = any(array(
      select series_id from sessions where id = any(${idsOf(dated)})
      group by series_id having count(*) > 1))`,
  );
  const coming = sortBy(inSeries, [({ regular }) => regular.date]).filter(
    ({ started, own, regular }) => !started && own.gymId === regular.gymId,
  );
  const changes = new Map(all.map((change) => [change.id, change]));
  const aspects = uniq(dated.flatMap(({ was, becomes }) => differencesOf(was.own, becomes.own)));
  for (const weeks of Object.values(groupBy(coming, ({ seriesId }) => String(seriesId))))
    for (const aspect of aspects) makeRegular(aspect, weeks, changes);
  return [...changes.values()];
}
