import { randomUUID } from 'node:crypto';
import type { SwapAsk, SwapRequest } from '@inhopp/contract/swaps';
import { sql } from '../../platform/database/sql';
import { found, Problem } from '../../platform/problem';
import type { ScheduleChange } from './change';
import { eligibleFor } from './eligibility';
import {
  edited,
  hoursUntil,
  isMoved,
  reminderHours,
  requireUpcoming,
  saveEdits,
  type Edit,
} from './save';
import type { StoredSession } from './storedSessions';
import { findSwap, insertSwaps, swapsWhere, updateTags } from './storedSwaps';

export function requireOwnUpcoming(change: ScheduleChange, session: StoredSession): void {
  if (session.coachId !== change.actor.id) throw new Problem('not_your_session');
  requireUpcoming(change, session);
}

const swapOf = (swaps: SwapRequest[], session: StoredSession): SwapRequest =>
  found(swaps.find(({ sessionId }) => sessionId === session.id));

/** Opens a swap on each of the actor's sessions, and tags everyone eligible. */
export async function openSwaps(
  change: ScheduleChange,
  sessions: StoredSession[],
  ask: SwapAsk,
): Promise<SwapRequest[]> {
  const { tx, actor, outbox } = change;
  const eligible = await eligibleFor(tx, actor.chainId, sessions);
  const tags = sessions.map((session) => ({
    sessionId: session.id,
    taggedUserIds: eligible(session).all,
  }));
  const swaps = await insertSwaps(tx, actor.id, tags, ask);

  const edits: Edit[] = [];
  for (const session of sessions) {
    const { present } = eligible(session);
    change.record(session, 'asked');
    outbox.tell(present, 'tagged', session);
    if (present.length === 0)
      outbox.tell(await change.adminsOf(session.gymId), 'uncovered', session);
    edits.push(edited(session, { swapId: swapOf(swaps, session).id, askedIds: present }));
  }
  await saveEdits(change, edits);
  return swaps;
}

export async function requestSwap(
  change: ScheduleChange,
  session: StoredSession,
  ask: SwapAsk,
): Promise<SwapRequest> {
  requireOwnUpcoming(change, session);
  if (session.swapId) throw new Problem('swap_already_open');
  return swapOf(await openSwaps(change, [session], ask), session);
}

export async function withdrawSwaps(
  change: ScheduleChange,
  sessions: StoredSession[],
): Promise<void> {
  for (const session of sessions) change.record(session, 'withdrew');
  await saveEdits(
    change,
    sessions.map((session) => edited(session, { swapId: null })),
  );
}

export async function withdrawSwap(
  change: ScheduleChange,
  session: StoredSession,
): Promise<SwapRequest> {
  if (!session.swapId) throw new Problem('swap_ended');
  requireOwnUpcoming(change, session);
  await withdrawSwaps(change, [session]);
  return found(await findSwap(change.tx, session.swapId));
}

/** Those who were asked before hear again only if the edit brought a reminder forward to now. */
function tellOfEditedSwap(
  change: ScheduleChange,
  { before, after }: Edit,
  userIds: string[],
  askedBefore: string[],
): void {
  const hoursLeft = hoursUntil(change, after);
  if (hoursLeft <= 0) return;
  const isReminderDue = reminderHours.some(
    (hours) => hoursLeft <= hours && hours < hoursUntil(change, before),
  );
  for (const userId of userIds) {
    if (!askedBefore.includes(userId)) change.outbox.tell([userId], 'tagged', after, after.coachId);
    else if (isReminderDue) change.outbox.tell([userId], 'swap_reminder', after);
  }
}

/** After saved edits: tags whoever is eligible now for the open swaps that moved or changed concept. */
export async function retagSwaps(change: ScheduleChange, saved: Edit[]): Promise<void> {
  const changesConcept = ({ before, after }: Edit): boolean => before.conceptId !== after.conceptId;
  const edits = saved.filter(
    (edit) => edit.after.swapId && (isMoved(edit) || changesConcept(edit)),
  );
  if (edits.length === 0) return;
  const { tx, actor } = change;
  const sessions = edits.map(({ after }) => after);
  const eligible = await eligibleFor(tx, actor.chainId, sessions);
  const swaps = await swapsWhere(tx, sql`w.id = any(${sessions.map(({ swapId }) => swapId)})`);

  const tags = edits.map((edit) => {
    const { id, messageId, taggedUserIds } = swapOf(swaps, edit.after);
    const { all, present } = eligible(edit.after);
    tellOfEditedSwap(change, edit, present, taggedUserIds);
    // Another concept has another channel, which needs a card of its own.
    return { id, taggedUserIds: all, messageId: changesConcept(edit) ? randomUUID() : messageId };
  });
  await updateTags(tx, tags);
  await saveEdits(
    change,
    sessions.map((session) => edited(session, { askedIds: eligible(session).present })),
  );
}
