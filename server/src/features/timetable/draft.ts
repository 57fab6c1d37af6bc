import { rowWarnings, type ImportChoices, type TimetablePreview } from '@inhopp/contract/timetable';
import type { Batch } from '@inhopp/contract/timetableBatches';
import { omit } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import { atOnce } from '../../platform/database/atOnce';
import type { Queries } from '../../platform/database/queries';
import { checkSessions, type SessionCheck } from '../schedule/checks';
import { findClashes } from '../schedule/clashes';
import { cancelOnClosedDays } from '../schedule/closedDays';
import { findSessions, idsOf, type SessionDraft } from '../schedule/storedSessions';
import { compareWithSchedule } from './difference';
import { asVacated, totalsOf, versionOf, type Effects } from './effects';
import { directoryOf, type Directory } from './names';
import { occurrencesOf } from './occurrences';
import type { ReadRow } from './parsing/rows';
import type { ParsedTimetable } from './parsing/timetable';
import { applyRowChoices } from './rowChoices';
import { withEdits } from './weekEdits';

/** Where the rows come from: a file, or a week of the schedule. */
export interface Source {
  kind: Batch['kind'];
  choices: ImportChoices;
  /** The rows with the ids of their gyms, concepts and coaches. A save calls it under the lock. */
  read(
    db: Queries,
    directory: Directory,
  ): Promise<ParsedTimetable & Pick<TimetablePreview, 'unmatched'>>;
}

interface Draft extends Effects {
  preview: TimetablePreview;
  clashing: SessionDraft[];
}

function addWarnings(
  { session, closed, roomInUse, coaches: [fit] }: SessionCheck,
  row?: ReadRow,
): void {
  if (!row) return;
  function applies(code: (typeof rowWarnings)[number]): boolean | undefined {
    if (closed || code === 'closed') return closed && code === 'closed';
    if (code === 'roomInUse') return roomInUse;
    // Nobody has a concept that is yet to be created, and the admin has been told so.
    return fit?.[code] && (code !== 'unqualified' || !!row?.conceptId);
  }
  for (const code of rowWarnings.filter(applies)) {
    const isOwn = code === 'closed' || code === 'roomInUse' || session.coachId === row.coachId;
    const coachId = isOwn ? undefined : session.coachId;
    const warning = row.warnings.find((each) => each.code === code && each.coachId === coachId);
    if (warning) warning.dates.push(session.date);
    else row.warnings.push({ code, coachId, dates: [session.date] });
  }
}

/** What an import or a copy would do. The preview and the save both go by this. */
export async function draftImport(
  db: Queries,
  caller: Member,
  source: Source,
  { withWarnings = false } = {},
): Promise<Draft> {
  const { kind, choices } = source;
  const directory = await directoryOf(db, caller);
  const { rows, ...reading } = await source.read(db, directory);
  const needsTerm = rows.some(({ date, weekday, problems }) => !date && weekday && !problems[0]);
  const rowChoices = applyRowChoices(rows, directory, choices.rows);
  const occurrences = await occurrencesOf(rows, directory.myGyms, choices.term);
  const difference = await compareWithSchedule(db, directory, {
    rows,
    occurrences,
    choices,
    rowChoices,
  });

  const { additions } = difference;
  // A week is copied into a period, and says nothing of what else is there.
  const missing = kind === 'import' ? difference.missing : [];
  const toRemove = new Set(choices.remove);
  const removedIds = missing.flatMap(({ id, sessions }) =>
    toRemove.has(id) ? idsOf(sessions) : [],
  );
  const removals = removedIds.length > 0 ? await findSessions(db, caller, removedIds) : [];
  const edits = await withEdits(db, caller, difference.changes);
  await cancelOnClosedDays(
    db,
    additions.map(({ session }) => session),
  );

  const rowOf = new Map<SessionDraft, ReadRow>([
    ...edits.map(({ after, row }) => [after, row] as const),
    ...additions.map(({ session, row }) => [session, row] as const),
  ]);
  const vacated = removals.map(asVacated);
  const checked = [...rowOf.keys(), ...vacated];
  const [checks, clashes] = await atOnce(
    withWarnings ? checkSessions(db, caller, checked, 'own') : [],
    findClashes(db, checked),
  );
  for (const check of checks) addWarnings(check, rowOf.get(check.session));
  const clashing = [...rowOf.keys()].filter(({ id }) => clashes.has(id));
  for (const session of clashing) rowOf.get(session)?.clashes.push(session.date);

  const effects = { additions, edits, removals };
  const preview = {
    ...reading,
    rows: rows.map((row) => ({ ...row, email: undefined, ...(row.leftOut && { problems: [] }) })),
    needsTerm,
    missing: missing.map((one) => omit(one, ['sessions'])),
    totals: totalsOf(rows, effects, clashes.size),
    version: versionOf(effects, clashes),
  };
  return { ...effects, preview, clashing };
}

/** The draft, with the warnings that the form would give for each row. */
export async function previewImport(
  db: Queries,
  caller: Member,
  source: Source,
): Promise<TimetablePreview> {
  return (await draftImport(db, caller, source, { withWarnings: true })).preview;
}
