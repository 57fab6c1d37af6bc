import type { WeekValues } from '@inhopp/contract/planning';
import type { UndoPreview } from '@inhopp/contract/timetableBatches';
import { isEqual, keyBy, partition } from 'es-toolkit';
import type { Member } from '../../../platform/callers';
import type { Queries } from '../../../platform/database/queries';
import { sql } from '../../../platform/database/sql';
import { digest } from '../../../platform/secrets';
import { conceptsOf } from '../../directory/concepts';
import { dropUnavailableCoaches, resolveClashes } from '../../schedule/clashes';
import { standingAfter, type Edit } from '../../schedule/save';
import { gymClocks } from '../../schedule/series';
import { differencesOf, differIn, valuesFor, type Week } from '../../schedule/seriesEdit';
import {
  draftRows,
  findSessions,
  idsOf,
  type SessionDraft,
  type StoredSession,
} from '../../schedule/storedSessions';
import { coachIsAway } from '../../schedule/timeAway';
import { asVacated } from '../effects';
import { plannedSessions } from '../plannedSessions';
import { withEdits } from '../weekEdits';
import { batchContent, type ChangedSession } from './batches';
import { asReturning, replacedAmong, type Returning } from './removedSessions';
import { touchedSince } from './touched';

interface UndoDraft {
  deletions: StoredSession[];
  edits: (ChangedSession & Edit)[];
  returning: Returning[];
  preview: UndoPreview;
}

/** The way back from a change. What someone has changed again since stays as they left it. */
function reversed(change: ChangedSession, now: Week, conceptIds: Set<string>): ChangedSession {
  function back(side: keyof Week): WeekValues {
    const [was, became] = [change.was[side], change.becomes[side]];
    const aspects = differencesOf(was, became)
      .filter((aspect) => !differIn(aspect, became, now[side]))
      .filter((aspect) => aspect !== 'concept' || conceptIds.has(was.conceptId));
    return { ...now[side], ...valuesFor(aspects, was) };
  }
  return { ...change, was: now, becomes: { own: back('own'), regular: back('regular') } };
}

/** Nobody would ask for a substitute for these: their coach went away while they did not have them. */
async function dropCoachesAway(db: Queries, sessions: SessionDraft[]): Promise<void> {
  if (sessions.length === 0) return;
  const away = new Set(
    await db.column<string>(
      sql`select s.id from ${draftRows(sessions)} s where not s.cancelled and ${coachIsAway}`,
    ),
  );
  for (const session of sessions) if (away.has(session.id)) session.coachId = null;
}

const isNewToItsCoach = ({ before, after }: Edit): boolean =>
  after.coachId !== before.coachId || (after.date !== before.date && !before.swapId);

/** What undoing would do. The preview and the undo both go by this. */
export async function draftUndo(
  db: Queries,
  caller: Member,
  batchId: string,
  now: string,
): Promise<UndoDraft> {
  const { addedIds, addedConceptIds, changed, removed } = await batchContent(db, caller, batchId);
  const concepts = await conceptsOf(db, caller.chainId);
  const conceptIds = new Set(idsOf(concepts.filter(({ retired }) => !retired)));
  const isComing = ({ start }: { start: string }): boolean => start > now;

  const [deletions, held] = partition(await findSessions(db, caller, addedIds), isComing);
  // Some may have been moved to a gym that the caller does not run.
  const added = await db.run(sql`select from sessions where id = any(${addedIds})`);
  const elsewhere = added - deletions.length - held.length;

  const current = keyBy(
    await plannedSessions(db, sql`s.id = any(${idsOf(changed)})`),
    ({ id }) => id,
  );
  const reversals = changed.flatMap((change) => {
    const { own, regular } = current[change.id] ?? {};
    return own && regular ? reversed(change, { own, regular }, conceptIds) : [];
  });
  const [reversible, begun] = partition(
    await withEdits(db, caller, reversals),
    ({ before, after }) => isComing(before) && isComing(after),
  );
  const [overtaken, edits] = partition(reversible, ({ was, becomes }) => isEqual(was, becomes));
  for (const edit of edits) {
    const { before, after, becomes, wasOffered } = edit;
    if (wasOffered && after.coachId !== before.coachId) after.coachId = null;
    // A coach who had it only through the import has not given it away.
    if (before.formerCoachIds.every((id) => id === becomes.own.coachId)) edit.handedOver = true;
  }

  const [due, passed] = partition(
    await asReturning(db, await gymClocks(db, caller.chainId), removed),
    ({ session }) => isComing(session),
  );
  const replaced = await replacedAmong(db, batchId, due);
  const returning = due.filter(
    ({ was: { id, own, regular } }) =>
      !replaced.has(id) && conceptIds.has(own.conceptId) && conceptIds.has(regular.conceptId),
  );

  const restored = returning.map(({ session }) => session);
  const sessions = [...edits.map(({ after }) => after), ...restored];
  await dropUnavailableCoaches(db, sessions);
  await dropCoachesAway(db, [...standingAfter(edits.filter(isNewToItsCoach)), ...restored]);
  await resolveClashes(db, [...sessions, ...deletions.map(asVacated)], true);
  const unstaffed = [
    ...edits.filter(({ becomes }) => becomes.own.coachId).map(({ after }) => after),
    ...returning.filter(({ was }) => was.own.coachId).map(({ session }) => session),
  ].filter(({ coachId, cancelled }) => !coachId && !cancelled);

  const counts = {
    deletes: deletions.length,
    reverts: edits.length,
    restores: returning.length,
    unstaffed: unstaffed.length,
    started: held.length + begun.length + passed.length,
    superseded: elsewhere + overtaken.length + due.length - returning.length,
  };
  const touched = await touchedSince(db, batchId, [
    ...deletions.map((before) => ({ before })),
    ...reversible,
  ]);
  const seen = touched.map(({ session, how }) => [session.id, session.coachId, session.start, how]);
  const version = digest(JSON.stringify([counts, seen]));
  const created = idsOf(concepts).filter((id) => addedConceptIds.includes(id));
  return {
    deletions,
    edits,
    returning,
    preview: { ...counts, conceptIds: created, touched, version },
  };
}
