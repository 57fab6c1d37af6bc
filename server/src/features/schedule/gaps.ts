import { randomUUID } from 'node:crypto';
import { difference, groupBy, partition } from 'es-toolkit';
import { atOnce } from '../../platform/database/atOnce';
import { anyOf, jsonb, sql, type Sql } from '../../platform/database/sql';
import type { Change } from './changeInProgress';
import {
  changesConcept,
  isGap,
  isMoved,
  isNewGap,
  type Difference,
  type Differences,
} from './differences';
import { coachesToAsk, isQualified } from './eligibility';
import { openToEveryone } from './openToEveryone';
import {
  hoursOf,
  idsOf,
  notStarted,
  sessionsWhere,
  uncovered,
  type SessionDraft,
  type StoredSession,
} from './storedSessions';
import { updateTags, type NewTags } from './storedSwaps';

/** Nobody is asked about a session that was added without a coach: the admin is still planning. */
const isAsking = ({ swapId, askedIds, nobodyLeft }: StoredSession): boolean =>
  !!swapId || askedIds.length > 0 || nobodyLeft;

export const asking = sql`(s.swap_id is not null or s.asked_ids <> '{}' or s.nobody_left)`;

/** Whether the gap is another question to a colleague than it was before. */
const isNewQuestion = (edit: Difference): boolean =>
  isGap(edit.after) && (isNewGap(edit) || isMoved(edit) || changesConcept(edit));

/** The sessions during which a coach has become busy or free. */
function changedHours({ added, edited, removed }: Differences): SessionDraft[] {
  const rebooked = [...edited.values()]
    .filter(
      (edit) =>
        isMoved(edit) ||
        edit.before.coachId !== edit.after.coachId ||
        edit.before.cancelled !== edit.after.cancelled,
    )
    .flatMap(({ before, after }) => [before, after]);
  return [...added, ...removed, ...rebooked].filter(({ coachId }) => coachId);
}

/** `s` overlaps one of the sessions, whose coach is qualified for it, and was not just added. */
function duringAny(sessions: SessionDraft[]): Sql {
  const instants = sessions.flatMap(({ start, end }) => [start, end]).sort();
  const coaches = Object.entries(groupBy(sessions, ({ coachId }) => String(coachId))).map(
    ([id, own]) => ({ id, hours: hoursOf(own) }),
  );
  return sql`
    s.gym_id = any(array(
      select unnest(gym_ids) from users where id = ${anyOf(idsOf(coaches))} and active))
    and s.created_at <> now()
    and s.starts_at between ${instants[0]}::timestamptz - interval '24 hours' and ${instants.at(-1)}
    and exists (
      select from jsonb_to_recordset(${jsonb(coaches)}) as coach (id uuid, hours tstzmultirange)
      join users u on u.id = coach.id
      where coach.hours && tstzrange(s.starts_at, s.ends_at) and ${isQualified} offset 0)`;
}

/** The stored gaps that others may now be able or unable to take. */
export async function affectedGaps({
  tx,
  differences,
  gapsToReview,
}: Change): Promise<StoredSession[]> {
  const hours = changedHours(differences);
  const conditions = hours.length > 0 ? [...gapsToReview, duringAny(hours)] : gapsToReview;
  const reads = conditions.map((each) =>
    sessionsWhere(tx, sql`${uncovered} and ${notStarted} and ${each}`),
  );
  return (await atOnce(...reads)).flat();
}

/** Adds the gaps that the action made, and leaves out the trade offers that have just lapsed. */
function withOwnGaps({ now, differences }: Change, affected: StoredSession[]): StoredSession[] {
  const gaps = new Map(affected.map((gap) => [gap.id, gap]));
  for (const [id, edit] of differences.edited) {
    if (!isGap(edit.after)) gaps.delete(id);
    else if (!gaps.has(id) && isNewQuestion(edit) && edit.after.start > now)
      gaps.set(id, edit.after);
  }
  return [...gaps.values()];
}

/** Those who have just got out of a session at that time. They are free, but hardly available. */
function justExcused(edits: Difference[], gap: StoredSession): (string | null)[] {
  return edits
    .filter(({ before }) => before.start < gap.end && gap.start < before.end)
    .map(({ before }) => before.coachId);
}

/** Asks those who have not yet been asked this question. */
function ask(
  { outbox, answeredIds }: Change,
  gap: StoredSession,
  userIds: string[],
  edit?: Difference,
): void {
  const was = edit && !isNewGap(edit) ? edit.before : undefined;
  const unasked = edit ? userIds : difference(userIds, gap.askedIds);
  const details = { was, alsoToActor: !edit && !answeredIds.has(gap.id) };
  const kind = gap.inReturnId ? 'trade_offered' : 'tagged';
  if (gap.swapId) outbox.tell(unasked, kind, gap, { ...details, actorId: gap.coachId });
  else outbox.tell(unasked, 'coach_needed', gap, details);

  if (edit && was?.gymId === gap.gymId && isMoved(edit))
    outbox.tell(difference(gap.askedIds, userIds), 'request_moved', gap, { was });
}

/** Looks up whom to ask, after opening each request that none of its chosen is left for. */
async function whomToAsk(change: Change, gaps: StoredSession[]): ReturnType<typeof coachesToAsk> {
  const { tx, actor } = change;
  const available = await coachesToAsk(tx, actor.chainId, gaps);
  const stranded = gaps.filter(
    (gap) => gap.chosenIds.length > 0 && !gap.inReturnId && available(gap).length === 0,
  );
  if (stranded.length === 0) return available;
  await openToEveryone(change, stranded);
  return coachesToAsk(tx, actor.chainId, gaps);
}

/**
 * Goes over each gap that the action made or affected. It asks those who can take it, and alerts
 * the admins when the last of them is gone. Returns the gaps that must be saved again.
 */
export async function reviewGaps(
  change: Change,
  affected: StoredSession[],
): Promise<StoredSession[]> {
  const { tx, outbox, differences } = change;
  const gaps = withOwnGaps(change, affected);
  const handedOver = [...differences.edited.values()].filter(
    ({ before, after, cause }) =>
      before.coachId !== after.coachId && !before.cancelled && cause !== 'undone',
  );
  // Where nobody is asked, all that matters is whether anyone is left besides the excused.
  const isQuiet = (gap: StoredSession): boolean =>
    !isAsking(gap) && !differences.edited.has(gap.id);
  const [quiet, others] = partition(gaps, isQuiet);
  const enough = new Set(handedOver.map(({ before }) => before.coachId)).size + 1;
  const [someAvailable, allAvailable] = await atOnce(
    coachesToAsk(tx, change.actor.chainId, quiet, enough),
    whomToAsk(change, others),
  );
  const reviewed: StoredSession[] = [];
  const tags: NewTags[] = [];

  for (const gap of gaps) {
    const edited = differences.edited.get(gap.id);
    const edit = edited && isNewQuestion(edited) ? edited : undefined;
    const excused = justExcused(handedOver, gap);
    const available = isQuiet(gap) ? someAvailable : allAvailable;
    const userIds = available(gap).filter(
      (id) => gap.chosenIds.includes(id) || !excused.includes(id),
    );
    const appeared = edit && isNewGap(edit) && edit.cause !== 'undone';
    const askedIds = appeared || isAsking(gap) ? userIds : [];
    const nobodyLeft = userIds.length === 0 && !gap.inReturnId;

    ask(change, gap, askedIds, edit);
    if (nobodyLeft && !gap.nobodyLeft) {
      outbox.tell(await change.adminsOf(gap.gymId), 'uncovered', gap);
      if (change.answeredIds.has(gap.id)) outbox.tell([gap.coachId], 'all_declined', gap);
    }

    const differs = nobodyLeft !== gap.nobodyLeft || askedIds.join() !== gap.askedIds.join();
    if (differs) reviewed.push({ ...gap, askedIds, nobodyLeft });
    if (!gap.swapId || !(differs || edit)) continue;
    change.swapIds.add(gap.swapId);
    tags.push({
      id: gap.swapId,
      taggedUserIds: askedIds,
      allTold: !!edit,
      // Another concept has another channel, which needs a card of its own.
      messageId: edit && changesConcept(edit) ? randomUUID() : undefined,
    });
  }
  if (tags.length > 0) updateTags(tx, tags);
  return reviewed;
}
