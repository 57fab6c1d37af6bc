import { randomUUID } from 'node:crypto';
import type { ImportChoices, ImportTotals, TimetablePreview } from '@inhopp/contract/timetable';
import { requireGym, type Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { findClashes } from '../schedule/clashes';
import type { SessionDraft } from '../schedule/storedSessions';
import { compareWithSchedule } from './alreadyThere';
import { groupBy } from './groupBy';
import { knownNames, matchNames, registerOf } from './names';
import { occurrencesOf, type Occurrence } from './occurrences';
import { readWithinBounds } from './reading';
import { fold } from './reading/cells';
import type { ReadRow } from './reading/rows';
import type { Reading } from './reading/timetable';

export interface Upload {
  gymId: string;
  choices: ImportChoices;
  reading: Reading;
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
  const register = await registerOf(db, caller);
  const [timezone, another] = new Set(register.myGyms.map((gym) => gym.timezone));
  const reading = await readWithinBounds(file, {
    known: knownNames(register),
    today: new Date().toISOString().slice(0, 10),
    timezone: another ? undefined : timezone,
    choices,
  });
  return { gymId, choices, reading };
}

async function additionsOf(db: Queries, occurrences: Occurrence[]): Promise<Addition[]> {
  const { held, missing } = await compareWithSchedule(db, occurrences);
  // A longer term continues the series that the row began.
  const seriesIds = new Map<ReadRow, string>();
  for (const [{ row }, { seriesId, importKey }] of held) {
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
  const spellings = groupBy(
    lackingConcept.map(({ concept }) => concept),
    fold,
  );
  return {
    sessions: sessions.length,
    existing: rows.reduce((sum, { existing }) => sum + existing, 0),
    unstaffed: sessions.filter(({ coachId }) => !coachId).length + clashes,
    clashes,
    past: sessions.filter(({ start }) => start <= now).length,
    newConcepts: [...spellings.values()].flatMap((names) => names.slice(0, 1)),
    span: first && last ? { from: first.date, to: last.date, gymId: first.gymId } : null,
  };
}

/** What importing the file would do. The preview and the save both go by this. */
export async function draftImport(
  db: Queries,
  caller: Member,
  { gymId, choices, reading }: Upload,
): Promise<{ preview: TimetablePreview; additions: Addition[] }> {
  const { rows } = reading;
  const needsTerm = rows.some(({ date, weekday, problems }) => !date && weekday && !problems[0]);
  const register = await registerOf(db, caller);
  const unmatched = await matchNames(rows, register, gymId, choices.names);
  const additions = await additionsOf(db, await occurrencesOf(rows, register.myGyms, choices.term));

  const clashes = await findClashes(
    db,
    additions.map(({ session }) => session),
  );
  for (const { session, row } of additions) {
    if (clashes.has(session.id)) row.clashes.push(session.date);
  }
  const preview = {
    ...reading,
    rows: rows.map((row) => ({ ...row, email: undefined })),
    needsTerm,
    unmatched,
    totals: totalsOf(rows, additions, clashes.size),
  };
  return { preview, additions };
}
