import { hasDoubts } from '@inhopp/contract/doubts';
import { limits } from '@inhopp/contract/limits';
import type { ImportChoices, SavedImport, TimetablePreview } from '@inhopp/contract/timetable';
import { uniq } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { found, Problem } from '../../platform/problem';
import { nameKey } from '../../platform/spreadsheet/nameKey';
import { addConcepts } from '../directory/concepts';
import { saveAssigned } from '../schedule/add';
import { changeSchedule, type ScheduleChange } from '../schedule/change';
import { changesConcept } from '../schedule/differences';
import { applyEdits } from '../schedule/edit';
import { deleteSessions } from '../schedule/remove';
import { draftImport, type Source } from './draft';
import { sessionsOf, type Effects } from './effects';
import { unsavedConceptId } from './occurrences';
import { insertBatch } from './undo/batches';
import { isOffered, keepForUndo } from './undo/removedSessions';
import { setRegularValues } from './weekEdits';

function refuseOpenQuestions(preview: TimetablePreview, choices: ImportChoices): void {
  const { rows, needsTerm, totals } = preview;
  if (needsTerm && !choices.term) throw new Problem('term_needed');
  const faulty = rows.find(({ problems }) => problems.length > 0);
  if (faulty && !choices.skipProblems) {
    throw new Problem('rows_have_problems', { line: faulty.line, problems: faulty.problems });
  }
  if (hasDoubts(preview) && !choices.skipDoubtful) throw new Problem('doubtful_cells');
  if (totals.newConcepts.length > limits.timetableNewConcepts) {
    throw new Problem('too_many_concepts', { limit: limits.timetableNewConcepts });
  }
  if (totals.clashes > 0 && !choices.leaveClashesUnstaffed) {
    throw new Problem('overlap', { dates: uniq(rows.flatMap(({ clashes }) => clashes)).sort() });
  }
}

/** Creates the concepts, puts their ids wherever one was waited for, and returns those. */
async function createConcepts(
  { tx, actor }: ScheduleChange,
  names: string[],
  { additions, edits }: Effects,
): Promise<string[]> {
  if (names.length === 0) return [];
  const created = await addConcepts(
    tx,
    actor.chainId,
    names.map((name) => ({ name })),
  );
  const ids = new Map(created.map(({ id, name }) => [nameKey(name), id]));
  for (const { row, holders } of [
    ...additions.map((one) => ({ ...one, holders: [one.session, one.values] })),
    ...edits.map((one) => ({ ...one, holders: [one.after, one.becomes.own, one.becomes.regular] })),
  ]) {
    for (const holder of holders.filter(({ conceptId }) => conceptId === unsavedConceptId))
      holder.conceptId = found(ids.get(nameKey(row.concept)));
  }
  return [...ids.values()];
}

/** Sessions go before others change, and change before others come, so that each finds its coach free. */
async function write(
  change: ScheduleChange,
  { additions, edits, removals }: Effects,
): Promise<void> {
  if (removals.length > 0) await deleteSessions(change, removals);
  await setRegularValues(change.tx, [
    ...edits.map(({ after: { id, seriesId }, becomes: { regular } }) => ({
      id,
      seriesId,
      regular,
    })),
    ...additions.map(({ session: { id, seriesId }, values }) => ({
      id,
      seriesId,
      regular: values,
    })),
  ]);
  await applyEdits(change, edits);
  await saveAssigned(
    change,
    additions.map(({ session }) => session),
  );
}

/** Saves all that the review showed, or nothing. */
export async function saveImport(
  tx: Transaction,
  caller: Member,
  source: Source,
): Promise<SavedImport> {
  const { kind, choices } = source;
  const { draft, ...forUndo } = await changeSchedule(tx, caller, async (change) => {
    const drafted = await draftImport(tx, caller, source);
    const { preview, clashing, removals } = drafted;
    if (choices.version && choices.version !== preview.version)
      throw new Problem('review_outdated');
    refuseOpenQuestions(preview, choices);

    const removed = await keepForUndo(tx, removals);
    for (const session of clashing) session.coachId = null;
    const addedConceptIds = await createConcepts(change, preview.totals.newConcepts, drafted);
    await write(change, drafted);
    return { draft: drafted, removed, addedConceptIds };
  });

  const { totals } = draft.preview;
  // Stored after the change's own history, so that all later history is someone else's doing.
  const batchId =
    totals.span &&
    (await insertBatch(tx, caller, {
      kind,
      span: totals.span,
      gymIds: uniq(sessionsOf(draft).map(({ gymId }) => gymId)),
      addedIds: draft.additions.map(({ session }) => session.id),
      changed: draft.edits.map(({ id, was, becomes, before, after }) => ({
        id,
        was,
        becomes: { ...becomes, own: { ...becomes.own, coachId: after.coachId } },
        lostPlanId: changesConcept({ before, after }) && !after.planId ? before.planId : null,
        wasOffered: isOffered(before),
      })),
      ...forUndo,
    }));
  return { ...totals, batchId };
}
