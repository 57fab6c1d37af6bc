import { limits } from '@inhopp/contract/limits';
import type { Chore } from '../../platform/chores';
import type { Database } from '../../platform/database/database';
import { sql, type Sql } from '../../platform/database/sql';
import { changeSchedule, type ScheduleChange } from './change';
import { coachesToAsk } from './eligibility';
import { openToEveryone } from './openToEveryone';
import { isNightAtGym, maxHoursEarly, reminderTime } from './quietHours';
import { alertAdmins, alertHours, edited, reminderHours, saveEdits } from './save';
import {
  inChain,
  notStarted,
  sessionsWhere,
  uncovered,
  type StoredSession,
} from './storedSessions';
import { endOffers } from './tradeEndings';

const hasOpenSwap = (condition: Sql): Sql => sql`
  s.status = 'swap_requested' and exists (select from swaps w where w.id = s.swap_id and ${condition})`;

const startsWithin = (hours: number): Sql =>
  sql`${notStarted} and s.starts_at <= now() + make_interval(hours => ${hours})`;

// The first condition follows from the second, and lets the search use an index.
const isTimeFor = (hours: number): Sql =>
  sql`${startsWithin(hours + maxHoursEarly)} and ${reminderTime(hours)} <= now()`;

const untoldSince = (hours: number): Sql =>
  sql`(${isTimeFor(hours)} and w.told_at < ${reminderTime(hours)})`;

const [firstReminderHours, lastReminderHours] = reminderHours;

const isOffer = sql`(s.in_return_id is not null)`;

const expiryDue = sql`s.status = 'swap_requested' and s.starts_at <= now() and not ${isOffer}`;
const lapseDue = sql`s.status = 'swap_requested' and ${isOffer}
  and least(s.starts_at, (select starts_at from sessions where id = s.in_return_id)) <= now()`;
const openingDue = sql`s.chosen_ids <> '{}' and not ${isOffer} and ${startsWithin(limits.chosenUntilHours)}
  and ${hasOpenSwap(sql`w.created_at < s.starts_at - make_interval(hours => ${limits.chosenUntilHours})`)}`;
const alertDue = sql`${uncovered} and not ${isOffer} and not s.admins_alerted and ${isTimeFor(alertHours)}`;
// A reminder that a stopped server missed in the evening waits for the morning.
const reminderDue = sql`not ${isNightAtGym(sql`now()`)} and ${hasOpenSwap(
  sql`(${untoldSince(firstReminderHours)} or ${untoldSince(lastReminderHours)})`,
)}`;
const followUpDue = sql`${uncovered} and ${startsWithin(firstReminderHours + maxHoursEarly)} and (${alertDue} or ${reminderDue} or ${openingDue})`;

function dueIn({ tx, actor }: ScheduleChange, due: Sql): Promise<StoredSession[]> {
  return sessionsWhere(tx, sql`${inChain(actor.chainId)} and ${due}`);
}

async function expireSwaps(change: ScheduleChange): Promise<void> {
  const sessions = await dueIn(change, expiryDue);
  for (const session of sessions) {
    change.record(session, 'expired', { coachId: session.coachId });
    change.outbox.tell(await change.adminsOf(session.gymId), 'swap_expired', session);
  }
  await saveEdits(
    change,
    sessions.map((session) => edited(session, { coachId: null })),
    'expired',
  );
}

async function remindAndAlert(change: ScheduleChange): Promise<void> {
  const { tx, actor, outbox } = change;
  const sessions = await dueIn(change, reminderDue);
  const toAsk = await coachesToAsk(tx, actor.chainId, sessions);
  for (const session of sessions) outbox.tell(toAsk(session), 'swap_reminder', session);
  await tx.run(
    sql`update swaps set told_at = now() where id = any(${sessions.map(({ swapId }) => swapId)})`,
  );
  // After the reminders, so that those who are asked only now are not also reminded.
  await openToEveryone(change, await dueIn(change, openingDue));
  const edits = (await dueIn(change, alertDue)).map((session) => edited(session));
  for (const { after } of edits) await alertAdmins(change, after);
  await saveEdits(change, edits);
}

/** What is due is read again under the lock, so of several servers only one acts on it. */
async function inChainsWith(
  db: Database,
  due: Sql,
  work: (change: ScheduleChange) => Promise<void>,
): Promise<void> {
  const chainIds = await db.column<string>(sql`
    select distinct g.chain_id from gyms g
    where exists (select from sessions s where s.gym_id = g.id and ${due})`);
  for (const chainId of chainIds) {
    await db.transaction((tx) => changeSchedule(tx, { id: null, chainId }, work));
  }
}

export async function followUp({ db }: { db: Database }): Promise<void> {
  await inChainsWith(db, lapseDue, async (change) =>
    endOffers(change, await dueIn(change, lapseDue), 'trade_lapsed'),
  );
  await inChainsWith(db, expiryDue, expireSwaps);
  await inChainsWith(db, followUpDue, remindAndAlert);
}

export const followUpChore: Chore = { name: 'follow up swaps', everySeconds: 5, run: followUp };
