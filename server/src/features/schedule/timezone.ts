import type { Gym } from '@inhopp/contract/directory';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { keepNoticeTimes } from '../notifications/storeNotices';
import { changeSchedule, type Actor } from './change';
import { resolveClashes } from './clashes';
import { isMoved } from './differences';
import { asking } from './gaps';
import { toPeriod, toSlot } from './localTime';
import { edited, saveEdits, standingAfter } from './save';
import { idsOf, inChain, notStarted, sessionsWhere } from './storedSessions';
import { swapsWhere } from './storedSwaps';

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
    // By the gym's clock nothing has moved, so no coach is told.
    await saveEdits(
      change,
      edits.map(({ after }) => edited(after)),
    );
    // The sessions may now overlap others at the chain's other gyms.
    change.gapsToReview.push(sql`${inChain(actor.chainId)} and ${asking}`);
    // Ended swaps too.
    for (const { id } of await swapsWhere(tx, sql`w.session_id = any(${idsOf(coming)})`))
      change.swapIds.add(id);
    await keepNoticeTimes(tx, gym, newTimezone);
  });
}
