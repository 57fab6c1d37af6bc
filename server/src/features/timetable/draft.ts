import { randomUUID } from 'node:crypto';
import {
  rowWarnings,
  type ImportChoices,
  type ImportTotals,
  type TimetablePreview,
} from '@inhopp/contract/timetable';
import { uniqBy } from 'es-toolkit';
import { requireGym, type Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { found } from '../../platform/problem';
import { checkSessions } from '../schedule/checks';
import { findClashes } from '../schedule/clashes';
import { cancelOnClosedDays } from '../schedule/closedDays';
import type { SessionDraft } from '../schedule/storedSessions';
import { compareWithSchedule } from './existingSessions';
import { knownNames, matchNames, directoryOf } from './names';
import { occurrencesOf, type Occurrence } from './occurrences';
import { parseTimetable } from './parsing';
import { nameKey } from './parsing/cells';
import type { ReadRow } from './parsing/rows';
import type { ParsedTimetable } from './parsing/timetable';

export interface Upload {
  gymId: string;
  choices: ImportChoices;
  parsed: ParsedTimetable;
}

interface Addition {
  session: SessionDraft;
  row: ReadRow;
}

// Stands for a concept until the save has created it.
const unsavedConceptId = '00000000-0000-0000-0000-000000000000';

/** Reading a file is slow, so it is done before any transaction. */
export async function readUpload(
  db: Queries,
  caller: Member,
  file: Buffer,
  { gymId, choices = {} }: { gymId: string; choices?: ImportChoices },
): Promise<Upload> {
  requireGym(caller, gymId);
  const directory = await directoryOf(db, caller);
  const [timezone, another] = new Set(directory.myGyms.map((gym) => gym.timezone));
  const parsed = await parseTimetable(file, {
    known: knownNames(directory),
    today: new Date().toISOString().slice(0, 10),
    timezone: another ? undefined : timezone,
    choices,
  });
  return { gymId, choices, parsed };
}

async function additionsOf(db: Queries, occurrences: Occurrence[]): Promise<Addition[]> {
  const { matched, missing } = await compareWithSchedule(db, occurrences);
  // A longer term continues the series that the row began.
  const seriesIds = new Map<ReadRow, string>();
  for (const [{ row }, { seriesId, importKey }] of matched) {
    row.existing++;
    if (seriesId && importKey) seriesIds.set(row, seriesId);
  }
  for (const { row } of missing.keys()) row.sessions++;

  return [...missing].map(([{ row, gymId, date, start, end }, importKey]) => {
    if (row.sessions > 1 && !seriesIds.has(row)) seriesIds.set(row, randomUUID());
    const session = {
      id: randomUUID(),
      gymId,
      conceptId: row.conceptId ?? unsavedConceptId,
      room: row.room,
      coachId: row.coachId,
      seriesId: seriesIds.get(row) ?? null,
      date,
      start,
      end,
      importKey,
    };
    return { session, row };
  });
}

function totalsOf(rows: ReadRow[], additions: Addition[], clashes: number): ImportTotals {
  const now = new Date().toISOString();
  const sessions = additions
    .map(({ session }) => session)
    .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
  const [first, last] = [sessions[0], sessions.at(-1)];
  const lackingConcept = rows.filter((row) => row.sessions > 0 && !row.conceptId);
  const newConcepts = uniqBy(
    lackingConcept.map(({ concept }) => concept),
    nameKey,
  );
  return {
    sessions: sessions.length,
    existing: rows.reduce((sum, { existing }) => sum + existing, 0),
    unstaffed: sessions.filter(({ coachId, cancelled }) => !coachId && !cancelled).length + clashes,
    clashes,
    closed: sessions.filter(({ cancelled }) => cancelled).length,
    past: sessions.filter(({ start }) => start <= now).length,
    newConcepts,
    span: first && last ? { from: first.date, to: last.date, gymId: first.gymId } : null,
  };
}

/** What importing the file would do. The preview and the save both go by this. */
export async function draftImport(
  db: Queries,
  caller: Member,
  { gymId, choices, parsed }: Upload,
): Promise<{ preview: TimetablePreview; additions: Addition[] }> {
  const { rows } = parsed;
  const needsTerm = rows.some(({ date, weekday, problems }) => !date && weekday && !problems[0]);
  const directory = await directoryOf(db, caller);
  const unmatched = await matchNames(rows, directory, gymId, choices.names);
  const additions = await additionsOf(
    db,
    await occurrencesOf(rows, directory.myGyms, choices.term),
  );

  const drafts = additions.map(({ session }) => session);
  await cancelOnClosedDays(db, drafts);
  const clashes = await findClashes(db, drafts);
  for (const { session, row } of additions) {
    if (clashes.has(session.id)) row.clashes.push(session.date);
  }
  const preview = {
    ...parsed,
    rows: rows.map((row) => ({ ...row, email: undefined })),
    needsTerm,
    unmatched,
    totals: totalsOf(rows, additions, clashes.size),
  };
  return { preview, additions };
}

/** The draft, with the warnings that the form would give for each row. */
export async function previewImport(
  db: Queries,
  caller: Member,
  upload: Upload,
): Promise<TimetablePreview> {
  const { preview, additions } = await draftImport(db, caller, upload);
  const rowOf = new Map(additions.map(({ session, row }) => [session, row]));
  const checks = await checkSessions(db, caller, [...rowOf.keys()], 'own');
  for (const { session, coaches, ...place } of checks) {
    // The preview's copy of the row shares this list.
    const { conceptId, warnings } = found(rowOf.get(session));
    // Nobody has a concept that is yet to be created, and the admin has been told so.
    const flags = { ...place, ...coaches[0], ...(!conceptId && { unqualified: false }) };
    for (const code of flags.closed
      ? (['closed'] as const)
      : rowWarnings.filter((each) => flags[each])) {
      const warning = warnings.find((each) => each.code === code);
      if (warning) warning.dates.push(session.date);
      else warnings.push({ code, dates: [session.date] });
    }
  }
  return preview;
}
