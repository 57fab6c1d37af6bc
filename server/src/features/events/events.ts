import { addDays, daysBetween } from '@inhopp/contract/days';
import type { Gym } from '@inhopp/contract/directory';
import type { EventEdit, EventInput, GymEvent } from '@inhopp/contract/events';
import { requireGym, type Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { anyOf, jsonb, prepared, sql, type Sql } from '../../platform/database/sql';
import { toInstant, toWallClock } from '../../platform/localTime';
import { found, Problem } from '../../platform/problem';
import { checkRowQuota } from '../../platform/quota';
import { afterLock } from '../directory/chainLock';

/** A GymEvent, from `events e`. */
const eventColumns = sql`
  e.id, e.gym_id, e.title, e.starts_at as start, e.ends_at as "end", e.place, e.description`;

const upcomingAt = (gymIds: string[]): Sql => prepared`
  select ${eventColumns} from events e
  where e.gym_id = ${anyOf(gymIds)} and e.ends_at > now() order by e.starts_at, e.id`;

export const upcomingEvents = (db: Queries, gymIds: string[]): Promise<GymEvent[]> =>
  db.all(upcomingAt(gymIds));

function announce(tx: Transaction, chainId: string, event: GymEvent): GymEvent {
  tx.publish({ chainId, gymId: event.gymId }, { type: 'event_changed', event });
  return event;
}

async function periodOf(
  tx: Transaction,
  caller: Member,
  { gymId, date, startTime, endDate = date, endTime }: EventInput,
): Promise<Pick<GymEvent, 'start' | 'end'>> {
  requireGym(caller, gymId);
  // The lock keeps the time zone from changing before the event is stored.
  const { timezone, now } = found(
    await tx.optional<{ timezone: string; now: string }>(prepared`
      select timezone, now() from gyms where id = ${gymId} for share`),
  );
  const start = toInstant({ date, time: startTime }, timezone);
  const end = toInstant({ date: endDate, time: endTime }, timezone);
  if (end <= start) throw new Problem('end_before_start');
  // It would be hidden at once, with no way back to correct the date.
  if (end <= now) throw new Problem('range_in_past');
  return { start, end };
}

export async function postEvent(
  tx: Transaction,
  caller: Member,
  input: EventInput,
): Promise<GymEvent> {
  const { start, end } = await periodOf(tx, caller, input);
  const event = await tx.one<GymEvent>(prepared`
    insert into events as e (gym_id, title, starts_at, ends_at, place, description)
    values (${input.gymId}, ${input.title}, ${start}, ${end}, ${input.place}, ${input.description})
    returning ${eventColumns}`);
  await checkRowQuota(
    tx,
    'events',
    sql`from events where gym_id = ${event.gymId} and ends_at > now()`,
  );
  return announce(tx, caller.chainId, event);
}

/** An event of several days keeps its length when only its first day is given. */
function withEdit(event: GymEvent, timezone: string, edit: EventEdit): EventInput {
  const start = toWallClock(event.start, timezone);
  const end = toWallClock(event.end, timezone);
  const { date = start.date, endDate = addDays(date, daysBetween(start.date, end.date)) } = edit;
  const times = { startTime: start.time, endTime: end.time };
  return { ...event, ...times, ...edit, date, endDate: endDate ?? date };
}

export async function editEvent(
  tx: Transaction,
  caller: Member,
  id: string,
  edit: EventEdit,
): Promise<GymEvent> {
  const { chainId, gymIds } = caller;
  const stored = found(
    await afterLock(tx, chainId, () =>
      tx.optional<GymEvent & { timezone: string }>(prepared`
      select ${eventColumns}, g.timezone from events e join gyms g on g.id = e.gym_id
      where e.id = ${id} and e.gym_id = any(${gymIds}) for update of e`),
    ),
  );
  const input = withEdit(stored, stored.timezone, edit);
  const { start, end } = await periodOf(tx, caller, input);
  if (stored.gymId !== input.gymId) {
    const leftBehind = { chainId, gymId: stored.gymId, outsideGymId: input.gymId };
    tx.publish(leftBehind, { type: 'event_removed', id });
  }
  const event = await tx.one<GymEvent>(prepared`
    update events e set
      gym_id = ${input.gymId}, title = ${input.title}, starts_at = ${start}, ends_at = ${end},
      place = ${input.place}, description = ${input.description}
    where e.id = ${id} returning ${eventColumns}`);
  return announce(tx, chainId, event);
}

export async function deleteEvent(tx: Transaction, caller: Member, id: string): Promise<void> {
  const [gymId] = await tx.column<string>(prepared`
    delete from events where id = ${id} and gym_id = any(${caller.gymIds}) returning gym_id`);
  tx.publish({ chainId: caller.chainId, gymId: found(gymId) }, { type: 'event_removed', id });
}

/** Moves a gym's upcoming events so that they show the same local times in its new time zone. */
export async function keepEventTimes(
  tx: Transaction,
  gymBefore: Gym,
  timezone: string,
): Promise<void> {
  const move = (instant: string): string =>
    toInstant(toWallClock(instant, gymBefore.timezone), timezone);
  const events = await tx.all<GymEvent>(prepared`${upcomingAt([gymBefore.id])} for update`);
  const periods = events.map(({ id, start, end }) => ({ id, start: move(start), end: move(end) }));
  const moved = await tx.all<GymEvent>(prepared`
    update events e set starts_at = p.start, ends_at = p."end"
    from jsonb_to_recordset(${jsonb(periods)}) as p (id uuid, start timestamptz, "end" timestamptz)
    where e.id = p.id returning ${eventColumns}`);
  for (const event of moved) announce(tx, gymBefore.chainId, event);
}
