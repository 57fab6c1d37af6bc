import { anyOf, sql } from '../../platform/database/sql';
import type { Change } from './changeInProgress';
import { idsOf, type StoredSession } from './storedSessions';
import { updateSessions } from './updateSessions';

/** Lets everyone take requests that were put to chosen colleagues. The review then asks them. */
export async function openToEveryone(change: Change, sessions: StoredSession[]): Promise<void> {
  if (sessions.length === 0) return;
  const { tx, outbox } = change;
  const swapIds = sessions.flatMap(({ swapId }) => swapId ?? []);
  for (const session of sessions) {
    session.chosenIds = [];
    change.record(session, 'opened');
    outbox.tell([session.coachId], 'swap_opened', session);
  }
  for (const id of swapIds) change.swapIds.add(id);
  await tx.run(sql`update swaps set to_user_ids = '{}' where id = any(${swapIds})`);
  change.announce(await updateSessions(tx, sessions));
  change.gapsToReview.push(sql`s.id = ${anyOf(idsOf(sessions))}`);
}
