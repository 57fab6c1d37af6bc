import type { Gym } from '@inhopp/contract/directory';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { changeSchedule, type Actor } from './change';
import { resolveClashes } from './clashes';
import { toPeriod, toSlot } from './localTime';
import { edited, isMoved, saveEdits, standingAfter } from './save';
import { notStarted, sessionsWhere } from './storedSessions';
import { retagSwaps } from './swaps';

/** Moves a gym's coming sessions so that they show the same times in its new time zone. */
export function keepLocalTimes(
  tx: Transaction,
  actor: Actor,
  gym: Gym,
  newTimezone: string,
): Promise<void> {
  return changeSchedule(tx, actor, async (change) => {
    const coming = await sessionsWhere(tx, sql`s.gym_id = ${gym.id} and ${notStarted}`);
    const edits = coming
      .map((session) => edited(session, toPeriod(toSlot(session, gym.timezone), newTimezone)))
      .filter(isMoved);
    await resolveClashes(tx, standingAfter(edits));
    await saveEdits(change, edits);
    await retagSwaps(change, edits);
  });
}
