import { randomUUID } from 'node:crypto';
import type { ImportChoices } from '@inhopp/contract/timetable';
import type { RowChoice } from '@inhopp/contract/timetableReview';
import type { Queries } from '../../../platform/database/queries';
import { forEachYielding } from '../../../platform/forEachYielding';
import type { SessionDraft } from '../../schedule/storedSessions';
import type { Directory } from '../names';
import type { Occurrence } from '../occurrences';
import { rowProblem, type ReadRow } from '../parsing/rows';
import { candidatesFor } from './candidates';
import { withLastingChanges } from './lastingChanges';
import { leftAsItIs } from './leftAsItIs';
import { missingFrom, type Missing } from './missing';
import type { Pair } from './pairing';
import { pairUp } from './pairUp';
import { changesOf, isInOwnSeries, type RowChange } from './rowChanges';

export interface Addition extends Pick<Occurrence, 'row' | 'values'> {
  session: SessionDraft;
}

interface Difference {
  additions: Addition[];
  changes: RowChange[];
  missing: Missing[];
}

interface Timetable {
  rows: ReadRow[];
  occurrences: Occurrence[];
  choices: ImportChoices;
  rowChoices: Map<ReadRow, RowChoice>;
}

/** What has started stays, nothing is moved into the past, and another gym's week is its own. */
const canChange = ({ occurrence, session }: Pair, now: string): boolean =>
  !session.started && occurrence.start > now && session.own.gymId === occurrence.values.gymId;

/** Compares the rows with the schedule, and writes in each what it adds, finds and changes. */
export async function compareWithSchedule(
  db: Queries,
  { concepts }: Directory,
  { rows, occurrences, choices, rowChoices }: Timetable,
): Promise<Difference> {
  const { additions, changes }: Difference = { additions: [], changes: [], missing: [] };
  if (occurrences.length === 0) return { additions, changes, missing: [] };

  const now = new Date().toISOString();
  const retired = new Map(concepts.filter((one) => one.retired).map(({ id, name }) => [id, name]));
  const { sessions, span, identities, takeKey } = await candidatesFor(db, occurrences);
  const period = (occurrences.some(({ row }) => !row.date) && choices.term) || span;
  const allPairs = pairUp(occurrences, sessions, identities, period);
  const isNewEdition = allPairs.some(({ moved }) => !moved);
  /** With no change for the admin to judge, a likeness must not swallow a coming session. */
  const isSurely = (pair: Pair): boolean =>
    canChange(pair, now)
      ? !pair.session.cancelled
      : isNewEdition && pair.session.started && pair.occurrence.start <= now;
  const byRow = new Map(rows.map((row) => [row, { all: [] as Occurrence[], alike: [] as Pair[] }]));
  for (const occurrence of occurrences) byRow.get(occurrence.row)?.all.push(occurrence);
  for (const pair of allPairs) byRow.get(pair.occurrence.row)?.alike.push(pair);
  const kept: Pair[] = [];

  await forEachYielding([...byRow], ([row, { all, alike }]) => {
    if (alike.length > 0) row.problems.length = 0;
    if (row.problems.length > 0) return;
    if (row.leftOut) return void kept.push(...alike);

    const choice = rowChoices.get(row);
    const decision = choice?.changed ?? choices.changed ?? 'add';
    const changeable = alike.filter((pair) => canChange(pair, now));
    const isCoachChosen = choice?.coachId !== undefined;
    const possible = changesOf(row, changeable, { decision, isCoachChosen });
    const pairs = alike.filter(
      (pair) => !pair.moved || (decision !== 'add' && (row.change ?? isSurely(pair))),
    );
    const applied = decision === 'apply' ? possible : [];
    const found = new Set(pairs.map(({ occurrence }) => occurrence));
    const lacking = all.filter((occurrence) => !found.has(occurrence));
    kept.push(...pairs);

    const retiredName = retired.get(row.conceptId ?? '');
    if (retiredName && (lacking[0] || (applied[0] && row.change?.aspects.includes('concept')))) {
      row.change = undefined;
      return void row.problems.push(rowProblem('retired_concept', retiredName));
    }

    row.sessions = lacking.length;
    row.existing = pairs.length - applied.length;
    Object.assign(row, leftAsItIs(pairs));
    changes.push(...applied.map((change) => ({ ...change, row })));
    // A longer term continues the series that the row began.
    const begun = pairs.findLast(isInOwnSeries)?.session.seriesId;
    const seriesId = begun ?? (lacking.length > 1 ? randomUUID() : null);
    for (const { values, identity, date, start, end } of lacking) {
      const { gymId, conceptId, room, coachId } = values;
      const id = randomUUID();
      const importKey = takeKey(identity);
      const session = {
        id,
        gymId,
        conceptId,
        room,
        coachId,
        seriesId,
        date,
        start,
        end,
        importKey,
      };
      additions.push({ row, values, session });
    }
  });

  return {
    additions,
    changes: await withLastingChanges(db, changes),
    missing: missingFrom({ rows, occurrences }, kept, sessions, period),
  };
}
