import type { WeekValues } from '@inhopp/contract/planning';
import type { UndoPreview } from '@inhopp/contract/timetableBatches';
import { isEqual, keyBy, partition } from 'es-toolkit';
import type { Member } from '../../../platform/callers';
import type { Queries } from '../../../platform/database/queries';
import { sql } from '../../../platform/database/sql';
import { digest } from '../../../platform/secrets';
import { conceptsOf } from '../../directory/concepts';
import { dropUnavailableCoaches, resolveClashes } from '../../schedule/clashes';
import type { Edit } from '../../schedule/save';
import { gymClocks } from '../../schedule/series';
import { differencesOf, differIn, valuesFor, type Week } from '../../schedule/seriesEdit';
import { findSessions, idsOf, type StoredSession } from '../../schedule/storedSessions';
import { asVacated } from '../effects';
import { plannedSessions } from '../plannedSessions';
import { withEdits } from '../weekEdits';
import { batchContent, type ChangedSession } from './batches';
import { asReturning, replacedAmong, type Returning } from './removedSessions';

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

function touchedSince(
  db: Queries,
  batchId: string,
  added: string[],
  changed: string[],
): Promise<UndoPreview['touched']> {
  return db.all(sql`
    with since as (
      select session_id as id, bool_or(action in ('took', 'traded')) as taken from session_history
      where session_id = any(${[...added, ...changed]}) and action not in ('asked', 'withdrew', 'undid')
        and at > (select created_at from timetable_batches where id = ${batchId})
      group by session_id
    ), in_use as (
      select id from sessions where id = any(${added}) and (swap_id is not null or plan_id is not null)
    )
    select s.record as session, case
        when since.taken then 'taken' when not since.taken then 'changed'
        when s.swap_id is not null then 'asked' else 'plan'
      end as how
    from since full join in_use using (id) join sessions s using (id)
    order by s.starts_at, s.id`);
}

/** What undoing would do. The preview and the undo both go by this. */
export async function draftUndo(
  db: Queries,
  caller: Member,
  batchId: string,
  now: string,
): Promise<UndoDraft> {
  const { addedIds, changed, removed } = await batchContent(db, caller, batchId);
  const concepts = await conceptsOf(db, caller.chainId);
  const conceptIds = new Set(idsOf(concepts.filter(({ retired }) => !retired)));
  const isComing = ({ start }: { start: string }): boolean => start > now;

  const [deletions, held] = partition(await findSessions(db, caller, addedIds), isComing);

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
  for (const { before, after, wasOffered } of edits)
    if (wasOffered && after.coachId !== before.coachId) after.coachId = null;

  const [due, passed] = partition(
    await asReturning(db, await gymClocks(db, caller.chainId), removed),
    ({ session }) => isComing(session),
  );
  const replaced = await replacedAmong(db, batchId, due);
  const returning = due.filter(
    ({ session }) => !replaced.has(session.id) && conceptIds.has(session.conceptId),
  );

  const sessions = [...edits.map(({ after }) => after), ...returning.map(({ session }) => session)];
  await dropUnavailableCoaches(db, sessions);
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
    superseded: overtaken.length + due.length - returning.length,
  };
  const touched = await touchedSince(db, batchId, idsOf(deletions), idsOf(reversible));
  const seen = touched.map(({ session, how }) => [session.id, session.coachId, session.start, how]);
  const version = digest(JSON.stringify([counts, seen]));
  return { deletions, edits, returning, preview: { ...counts, touched, version } };
}
