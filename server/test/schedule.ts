import { Temporal } from 'temporal-polyfill';
import { followUp } from '../src/features/schedule/followUp';
import { sql } from '../src/platform/database/sql';
import { inDays, makeChain, timezone, type TestChain, type TestMember } from './chain';
import type { TestServer } from './server';

/** A chain with three spinning coaches, and Dina, who only has yoga. */
export async function makeTeam(server: Pick<TestServer, 'db' | 'client'>) {
  const chain = await makeChain(server);
  return {
    ...chain,
    anna: await chain.addMember('Anna Alm'),
    bo: await chain.addMember('Bo Berg'),
    cia: await chain.addMember('Cia Cederberg'),
    dina: await chain.addMember('Dina Dahl', { conceptIds: [chain.yoga.id] }),
  };
}

type Known = { id: string };

export const take = (member: TestMember, { id }: Known, swapId?: string) =>
  member.post(`/sessions/${id}/take`, { swapId });
export const refusedTake = (member: TestMember, { id }: Known, swapId?: string) =>
  member.refusal('POST', `/sessions/${id}/take`, { swapId });
export const ask = (member: TestMember, { id }: Known, body?: object) =>
  member.post(`/sessions/${id}/swap`, body);
export const decline = (member: TestMember, { id }: Known) =>
  member.post(`/sessions/${id}/decline`);
export const openingIds = async (member: TestMember): Promise<string[]> =>
  (await member.get('/me/openings')).map(({ session }) => session.id);
export const reread = (member: TestMember, { id }: Known) => member.get(`/sessions/${id}`);

export const gymSessions = ({ admin, gym }: TestChain, gymId = gym.id): Promise<any[]> =>
  admin.get(`/sessions?gymId=${gymId}&from=${inDays(-30)}&to=${inDays(365)}`);

/** A member's notifications, oldest first, as `kind` or `kind ×count`. */
export async function inbox(member: TestMember) {
  const notices: any[] = await member.get('/notifications');
  return notices.map(({ kind, count }) => (count > 1 ? `${kind} ×${count}` : kind)).reverse();
}

export const lastNotice = async (member: TestMember) => (await member.get('/notifications'))[0];

export async function cardsIn(member: TestMember, concept: { chatChannelId: string }) {
  const messages: any[] = await member.get(`/channels/${concept.chatChannelId}/messages`);
  return messages.flatMap(({ swap }) => swap ?? []);
}

/** Half an hour that starts about so many hours from now, but never while the clocks change. */
export function slotIn(hours: number) {
  const start = Temporal.Now.zonedDateTimeISO(timezone).add({ hours });
  const hour = String(start.hour === 2 ? 3 : start.hour).padStart(2, '0');
  return { date: start.toPlainDate().toString(), startTime: `${hour}:00`, endTime: `${hour}:30` };
}

/** Moves the sessions' gyms to a time zone in which it is now that hour of the day. */
export async function setHourAtGym(
  server: Pick<TestServer, 'db'>,
  sessions: Known[],
  hour: number,
) {
  const hoursWest = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  await server.db.run(sql`
    update gyms set timezone = ${`Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`}
    where id in (select gym_id from sessions where id = any(${sessions.map(({ id }) => id)}))`);
}

/**
 * Shifts sessions and their swaps back in time, until the first starts in so many hours. Reminders
 * depend on the time of day, so the gym of a coming session gets the hour `hourAtGym`.
 */
export async function placeInTime(
  server: Pick<TestServer, 'db'>,
  sessions: Known[],
  hours: number,
  hourAtGym = 12,
) {
  const ids = sessions.map(({ id }) => id);
  if (hours > 0) await setHourAtGym(server, sessions, hourAtGym);
  await server.db.run(sql`
    with shift as (
      select make_interval(secs => extract(epoch from min(starts_at) - now()) - ${hours * 3600}) as by
      from sessions where id = any(${ids})
    ), asked as (
      update swaps set told_at = told_at - shift.by, created_at = created_at - shift.by
      from shift where session_id = any(${ids})
    )
    update sessions set starts_at = starts_at - shift.by, ends_at = ends_at - shift.by,
      local_date = (starts_at - shift.by) at time zone 'Europe/Stockholm'
    from shift where id = any(${ids})`);
}

/** As if time had passed and the server's timer had then fired, here on two servers at once. */
export async function passTimeUntil(server: TestServer, sessions: Known[], hoursBefore: number) {
  await placeInTime(server, sessions, hoursBefore);
  await Promise.all([followUp(server), followUp(server)]);
}
