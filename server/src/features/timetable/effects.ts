import type { ImportTotals } from '@inhopp/contract/timetable';
import { sumBy, uniqBy } from 'es-toolkit';
import { digest } from '../../platform/secrets';
import { nameKey } from '../../platform/spreadsheet/nameKey';
import type { Edit } from '../schedule/save';
import type { SessionDraft, StoredSession } from '../schedule/storedSessions';
import type { Addition } from './difference';
import type { RowChange } from './difference/rowChanges';
import type { ReadRow } from './parsing/rows';

/** All that an import or a copy does to the schedule. */
export interface Effects {
  additions: Addition[];
  edits: (RowChange & Edit)[];
  removals: StoredSession[];
}

/** A session that is about to be deleted, as the checks must see it: it holds no coach and no room. */
export const asVacated = (session: SessionDraft): SessionDraft => ({
  ...session,
  coachId: null,
  cancelled: true,
});

export const sessionsOf = ({ additions, edits, removals }: Effects): SessionDraft[] => [
  ...additions.map(({ session }) => session),
  ...edits.map(({ after }) => after),
  ...removals,
];

/** The rows that bring a concept which the chain does not have. */
function withNewConcept({ additions, edits }: Effects): ReadRow[] {
  const reconceived = edits.filter(
    ({ was, becomes }) =>
      was.own.conceptId !== becomes.own.conceptId ||
      was.regular.conceptId !== becomes.regular.conceptId,
  );
  const rows = new Set([...additions, ...reconceived].map(({ row }) => row));
  return [...rows].filter(({ conceptId }) => !conceptId);
}

export function totalsOf(rows: ReadRow[], effects: Effects, clashes: number): ImportTotals {
  const now = new Date().toISOString();
  const added = effects.additions.map(({ session }) => session);
  const all = sessionsOf(effects).sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
  const [first, last] = [all[0], all.at(-1)];
  return {
    sessions: added.length,
    existing: sumBy(rows, ({ existing }) => existing),
    changed: effects.edits.length,
    removed: effects.removals.length,
    unstaffed: added.filter(({ coachId, cancelled }) => !coachId && !cancelled).length + clashes,
    clashes,
    closed: added.filter(({ cancelled }) => cancelled).length,
    past: added.filter(({ start }) => start <= now).length,
    newConcepts: uniqBy(
      withNewConcept(effects).map(({ concept }) => concept),
      nameKey,
    ),
    span: first && last ? { from: first.date, to: last.date, gymId: first.gymId } : null,
  };
}

/** The same for two drafts that do the same, and that take sessions from the same coaches. */
export function versionOf(effects: Effects, clashes: Set<string>): string {
  const outcomes = sessionsOf(effects).map(
    ({ id, gymId, conceptId, room, start, end, coachId, cancelled }) =>
      [gymId, conceptId, room, start, end, coachId, !!cancelled, clashes.has(id)].join(),
  );
  const displaced = effects.edits.map(({ before }) => before.coachId);
  return digest([effects.additions.length, ...outcomes, ...displaced].join('\n'));
}
