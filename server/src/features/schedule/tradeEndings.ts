import { anyOf, sql } from '../../platform/database/sql';
import type { Change } from './changeInProgress';
import { changesConcept, isMoved, type Difference } from './differences';
import { idsOf, sessionsWhere, withoutRequest, type StoredSession } from './storedSessions';
import { closeSwaps } from './storedSwaps';
import { updateSessions } from './updateSessions';

/** Ends the sessions' trade offers. Both coaches keep what they had. */
export async function endOffers(
  change: Change,
  offers: StoredSession[],
  reason: 'trade_declined' | 'trade_lapsed',
): Promise<void> {
  if (offers.length === 0) return;
  const swapIds = offers.flatMap(({ swapId }) => swapId ?? []);
  const kept = offers.map((before) => {
    const after = { ...before, ...withoutRequest };
    change.record(after, 'trade_ended');
    change.edited({ before, after, cause: 'offer_ended' });
    return after;
  });
  for (const id of swapIds) change.swapIds.add(id);
  await closeSwaps(
    change.tx,
    swapIds.map((id) => ({ id, status: 'withdrawn', reason })),
  );
  change.announce(await updateSessions(change.tx, kept));
}

/** The session is no longer the one that a trade was offered for. */
const isAltered = (edit: Difference): boolean =>
  edit.before.coachId !== edit.after.coachId ||
  edit.after.cancelled ||
  isMoved(edit) ||
  changesConcept(edit);

async function outdatedOffers({ tx, differences }: Change): Promise<StoredSession[]> {
  const altered = [...differences.edited.values()].filter(isAltered).map(({ before }) => before);
  const staffed = [...altered, ...differences.removed].filter(({ coachId }) => coachId);
  if (staffed.length === 0) return [];
  const offered = staffed.filter(({ inReturnId }) => inReturnId);
  const isOffered = offered.length > 0 ? sql`s.id = ${anyOf(idsOf(offered))}` : sql`false`;
  const offers = await sessionsWhere(
    tx,
    sql`s.in_return_id = ${anyOf(idsOf(staffed))} or ${isOffered}`,
  );
  // An undone trade changes hands too, but back to how it was offered.
  return offers.filter(
    ({ id, inReturnId }) => inReturnId && differences.edited.get(id)?.cause !== 'undone',
  );
}

/** The offers, as they were, that the action has ended in any way but by the trade itself. */
function unfulfilledOffers({ differences: { edited, removed } }: Change): StoredSession[] {
  const wasTraded = (id: string): boolean => edited.get(id)?.cause === 'traded';
  const ended = [...edited.values()].filter(({ before, after }) => before.swapId !== after.swapId);
  return [...ended.map(({ before }) => before), ...removed].filter(
    ({ id, inReturnId }) => inReturnId && !(wasTraded(id) && wasTraded(inReturnId)),
  );
}

/** Ends each offer whose sessions the action has altered, and tells both coaches of every ending. */
export async function reviewOffers(change: Change): Promise<void> {
  const { tx, outbox, differences } = change;
  await endOffers(change, await outdatedOffers(change), 'trade_lapsed');

  const isIntact = ({ id }: StoredSession): boolean => {
    const edit = differences.edited.get(id);
    return edit ? !isAltered(edit) : !idsOf(differences.removed).includes(id);
  };
  for (const offer of unfulfilledOffers(change)) {
    const [inReturn = offer] = await sessionsWhere(tx, sql`s.id = ${offer.inReturnId}`);
    const wasWithdrawn = isIntact(offer) && !differences.edited.get(offer.id)?.cause;
    const details = { alsoToActor: !wasWithdrawn };
    // A notice says one thing of each session, and an altered one has news of its own.
    outbox.tell([offer.coachId], 'trade_ended', isIntact(offer) ? offer : inReturn, details);
    outbox.tell(offer.chosenIds, 'trade_ended', isIntact(inReturn) ? inReturn : offer, details);
  }
}
