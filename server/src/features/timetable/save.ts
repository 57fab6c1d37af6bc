import { hasDoubts } from '@inhopp/contract/doubts';
import { limits } from '@inhopp/contract/limits';
import type { ImportTotals } from '@inhopp/contract/timetable';
import type { Member } from '../../platform/callers';
import { found, Problem } from '../../platform/problem';
import { addConcepts } from '../directory/concepts';
import { addSessions } from '../schedule/add';
import type { ScheduleChange } from '../schedule/change';
import { draftImport, type Upload } from './draft';
import { nameKey } from './parsing/cells';

/** Adds the file's new concepts and sessions, or nothing. */
export async function saveImport(
  change: ScheduleChange,
  caller: Member,
  upload: Upload,
): Promise<ImportTotals> {
  const { term, skipProblems, leaveClashesUnstaffed } = upload.choices;
  const { preview, additions } = await draftImport(change.tx, caller, upload);
  const { rows, needsTerm, totals } = preview;

  if (needsTerm && !term) throw new Problem('term_needed');
  const faulty = rows.find(({ problems }) => problems.length > 0);
  if (faulty && !skipProblems) {
    throw new Problem('rows_have_problems', { line: faulty.line, problems: faulty.problems });
  }
  if (hasDoubts(preview) && !upload.choices.skipDoubtful) throw new Problem('doubtful_cells');
  if (totals.newConcepts.length > limits.timetableNewConcepts) {
    throw new Problem('too_many_concepts', { limit: limits.timetableNewConcepts });
  }

  const wanted = totals.newConcepts.map((name) => ({ name }));
  const created = await addConcepts(change.tx, caller.chainId, wanted);
  const createdIds = new Map(created.map(({ id, name }) => [nameKey(name), id]));
  for (const { session, row } of additions) {
    session.conceptId = row.conceptId ?? found(createdIds.get(nameKey(row.concept)));
  }
  await addSessions(
    change,
    additions.map(({ session }) => session),
    leaveClashesUnstaffed,
  );
  return totals;
}
