// What sick leave does to requests: the coach's own, and those that colleagues have put to them.
import type { DateRange } from '@inhopp/contract/sessions';
import { partition, without } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import { anyOf, sql, type Sql } from '../../platform/database/sql';
import type { ScheduleChange } from './change';
import { openToEveryone } from './openToEveryone';
import { ledBy } from './records';
import { idsOf, notStarted, sessionsWhere } from './storedSessions';
import { openSwaps, withdrawSwaps } from './swaps';
import { coachIsAway, couldTake, ledDuring } from './timeAway';
import { endOffers } from './tradeEndings';
import { updateSessions } from './updateSessions';

/** Puts each of their sessions to everyone who can take it. Returns how many got a new request. */
export async function askForCover(
  change: ScheduleChange,
  coach: Member,
  days: DateRange,
): Promise<number> {
  const { tx } = change;
  // A trade is no request for cover, and may even give them a session on those days.
  const offers = await sessionsWhere(
    tx,
    sql`${ledBy(coach)} and ${notStarted} and s.in_return_id is not null and exists (
      select from sessions o
      where o.id in (s.id, s.in_return_id) and o.local_date between ${days.from} and ${days.to})`,
  );
  await withdrawSwaps(change, offers);
  change.gapsToReview.push(sql`s.id = ${anyOf(idsOf(offers))}`);

  const missed = await sessionsWhere(tx, ledDuring(coach, days));
  const unasked = missed.filter(({ swapId }) => !swapId);
  await openToEveryone(
    change,
    missed.filter(({ chosenIds }) => chosenIds.length > 0),
  );
  await openSwaps(change, unasked, { note: '', includePlan: true, byAdmin: true });
  return unasked.length;
}

/** A colleague who has asked the coach by name must not go on waiting for their answer. */
export async function stopAsking(
  change: ScheduleChange,
  coach: Member,
  days: DateRange,
): Promise<void> {
  const { tx } = change;
  change.gapsToReview.push(couldTake(coach, days));
  const named = await sessionsWhere(
    tx,
    sql`${couldTake(coach, days)} and ${notStarted} and ${coach.id} = any(s.chosen_ids)`,
  );
  const [offers, requests] = partition(named, ({ inReturnId }) => !!inReturnId);
  const [alone, shared] = partition(requests, ({ chosenIds }) => chosenIds.length === 1);
  await endOffers(change, offers, 'trade_lapsed');
  await openToEveryone(change, alone);
  if (shared.length === 0) return;
  for (const session of shared) session.chosenIds = without(session.chosenIds, coach.id);
  await tx.run(sql`
    update swaps set to_user_ids = array_remove(to_user_ids, ${coach.id})
    where id = any(${shared.map(({ swapId }) => swapId)})`);
  change.announce(await updateSessions(tx, shared));
}

const askedByAdmin = sql`(
  select coach_id is not null from session_history
  where session_id = s.id and action = 'asked' order by id desc limit 1)`;

/** An admin asked for cover for `s`, on a day when the coach is no longer away. */
export const isNeedless = (coach: Member): Sql => sql`
  ${ledBy(coach)} and ${notStarted} and s.swap_id is not null
  and ${askedByAdmin} and not ${coachIsAway}`;

/** A request that the coach made for a reason of their own stays open. */
export async function withdrawNeedless(
  change: ScheduleChange,
  coach: Member,
  days?: DateRange,
): Promise<void> {
  const during = days ? ledDuring(coach, days) : sql`true`;
  await withdrawSwaps(
    change,
    await sessionsWhere(change.tx, sql`${isNeedless(coach)} and ${during}`),
  );
}
