import ICAL from 'ical.js';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { inDays, makeChain, password, timezone } from '../../../test/chain';
import { secretsSeen } from '../../../test/client';
import { addPlan } from '../../../test/plans';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';

const server = useServer();

function fetchLink({ url }: { url: string }) {
  const { pathname, search, searchParams } = new URL(url);
  secretsSeen.add(searchParams.get('token')!);
  return server.client().send('GET', pathname + search);
}
const statusOf = async (link: { url: string }) => (await fetchLink(link)).status;

async function read(link: { url: string }) {
  const { body, headers } = await fetchLink(link);
  expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  for (const line of String(body).split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThan(76);
  return new ICAL.Component(ICAL.parse(String(body))).getAllSubcomponents('vevent').map((part) => {
    const { uid, summary, location, description, sequence, startDate, endDate } = new ICAL.Event(
      part,
    );
    const [start, end] = [startDate, endDate].map((time) => time.toJSDate().toISOString());
    return { uid, summary, location, description, sequence, start, end };
  });
}

test('a series keeps its local time across a clock change, and its text stays text', async () => {
  const chain = await makeChain(server);
  const maja = await chain.addMember('Maja Lind');
  const change = Temporal.PlainDate.from(inDays(7))
    .toZonedDateTime(timezone)
    .getTimeZoneTransition('next')!
    .toPlainDate();
  const room = 'Sal Å; övre, bakom C:\\nya';
  const sessions = await chain.addSessions({
    coachId: maja.id,
    room,
    date: change.subtract({ days: 3 }).toString(),
    repeatUntil: change.add({ days: 4 }).toString(),
  });
  const title = `Backar, 🚴 ${'å'.repeat(60)}`;
  const plan = await addPlan(maja, { title });
  await maja.put(`/sessions/${sessions[0].id}/plan`, { planId: plan.id });
  await server.db.run(
    sql`update gyms set name = ${'Söder\r\nEND:VEVENT'} where id = ${chain.gym.id}`,
  );
  const link = await maja.post('/me/calendar-link');

  const events = await read(link);

  expect(events).toMatchObject(
    sessions.map(({ id, start, end }, index) => ({
      uid: `${id}@inhopp`,
      start,
      end,
      summary: 'Spinning',
      location: `Söder\nEND:VEVENT, ${room}`,
      description: `${index ? '' : `${title}\n`}${new URL(link.url).origin}/app/sessions/${id}`,
    })),
  );
  const starts = events.map(({ start }) =>
    Temporal.Instant.from(start).toZonedDateTimeISO(timezone),
  );
  expect(starts.map(({ hour }) => hour)).toEqual([18, 18]);
  expect(starts[0].offset).not.toBe(starts[1].offset);
});

test('a moved session keeps its id, and one that is cancelled or given away leaves', async () => {
  const chain = await makeChain(server);
  const maja = await chain.addMember('Maja Lind', { language: 'sv' });
  const hugo = await chain.addMember('Hugo Ek');
  const [moved, cancelled, given, asked] = await chain.addSessions({
    coachId: maja.id,
    repeatUntil: inDays(28),
  });
  const link = await maja.post('/me/calendar-link');
  const before = await read(link);
  expect(before).toHaveLength(4);

  const [{ start }] = await chain.admin.patch(`/sessions/${moved.id}`, { startTime: '17:30' });
  await chain.admin.post(`/sessions/${cancelled.id}/cancel`);
  for (const { id } of [given, asked]) await maja.post(`/sessions/${id}/swap`);
  await hugo.post(`/sessions/${given.id}/take`);

  const after = await read(link);
  expect(after).toMatchObject([
    { uid: before[0].uid, start },
    { uid: before[3].uid, summary: 'Spinning · Vikarie söks' },
  ]);
  expect(after[0].sequence).toBeGreaterThan(before[0].sequence);
  expect(await read(await hugo.post('/me/calendar-link'))).toMatchObject([{ uid: before[2].uid }]);
});

test('it reaches from 30 days back to a year ahead', async () => {
  const chain = await makeChain(server);
  const maja = await chain.addMember('Maja Lind');
  const uids = [];
  for (const days of [-32, -29, 365, 368]) {
    const { id } = await chain.addSession({ coachId: maja.id });
    const shift = sql`make_interval(days => ${days - 7})`;
    await server.db.run(sql`
      update sessions set local_date = ${inDays(days)}, starts_at = starts_at + ${shift},
        ends_at = ends_at + ${shift} where id = ${id}`);
    uids.push(`${id}@inhopp`);
  }

  const events = await read(await maja.post('/me/calendar-link'));

  expect(events.map(({ uid }) => uid)).toEqual(uids.slice(1, 3));
});

test('a link is the same until it is ended, and the export leaves its secret out', async () => {
  const { admin, gym } = await makeChain(server);
  const [link, again] = await Promise.all([1, 2].map(() => admin.post('/me/calendar-link')));
  const gyms = await admin.post('/me/calendar-link', { gymId: gym.id });
  expect(again).toEqual(link);
  expect(await admin.get('/me/calendar-links')).toEqual([link, gyms]);
  expect((await admin.get('/me/export')).calendarLinks).toEqual(
    [link, gyms].map(({ gymId, createdAt }) => ({ gymId, createdAt })),
  );

  await admin.delete('/me/calendar-link');
  const next = await admin.post('/me/calendar-link');

  expect(await Promise.all([link, next, gyms].map(statusOf))).toEqual([404, 200, 200]);
  await admin.delete('/me/calendar-link', { gymId: gym.id });
  expect(await Promise.all([next, gyms].map(statusOf))).toEqual([200, 404]);
});

test("a gym that is named in the query ends that gym's link, and not one's own", async () => {
  const { admin, gym } = await makeChain(server);
  const own = await admin.post('/me/calendar-link');
  const gyms = await admin.post('/me/calendar-link', { gymId: gym.id });

  await admin.delete(`/me/calendar-link?gymId=${gym.id}`);

  expect(await Promise.all([own, gyms].map(statusOf))).toEqual([200, 404]);
});

test('a link dies for good when the account is deactivated or deleted', async () => {
  const chain = await makeChain(server);
  const [maja, hugo] = [await chain.addMember('Maja Lind'), await chain.addMember('Hugo Ek')];
  const links = [await maja.post('/me/calendar-link'), await hugo.post('/me/calendar-link')];
  expect(await Promise.all(links.map(statusOf))).toEqual([200, 200]);

  for (const active of [false, true])
    await chain.admin.patch(`/admin/coaches/${maja.id}`, { active });
  await hugo.delete('/me', { password, confirmation: 'DELETE' });

  expect(await Promise.all(links.map(statusOf))).toEqual([404, 404]);
});

test("a gym's link shows who leads by first name, and dies with its admin's rights", async () => {
  const { admin, gym, otherGym, addMember, addSession } = await makeChain(server);
  const maja = await addMember('Maja Lind');
  const sara = await addMember('Sara Berg', {
    gymIds: [gym.id, otherGym.id],
    adminGymIds: [gym.id],
  });
  const { id } = await addSession({ coachId: maja.id });
  await maja.put(`/sessions/${id}/plan`, { planId: (await addPlan(maja, { title: 'Backar' })).id });
  await addSession({ date: inDays(8) });
  await addSession({ gymId: otherGym.id });
  const ask = (who: typeof maja, gymId: string) =>
    who.refusal('POST', '/me/calendar-link', { gymId });
  expect(await ask(maja, gym.id)).toMatchObject({ code: 'admin_only' });
  expect(await ask(sara, otherGym.id)).toMatchObject({ code: 'not_found' });

  const link = await sara.post('/me/calendar-link', { gymId: gym.id });
  const own = await sara.post('/me/calendar-link');
  const events = await read(link);
  expect(events.map(({ summary }) => summary)).toEqual([
    'Spinning · Maja',
    'Spinning · Needs coach',
  ]);
  expect(JSON.stringify(events)).not.toMatch(/Lind|Backar/);

  for (const role of ['coach', 'admin']) await admin.patch(`/admin/coaches/${sara.id}`, { role });
  expect(await Promise.all([link, own].map(statusOf))).toEqual([404, 200]);
});

test('a fault in the feed is logged without the link', async () => {
  const link = await (await makeChain(server)).admin.post('/me/calendar-link');

  await server.db.run(sql`alter table calendar_links rename to away`);
  const status = await statusOf(link);
  await server.db.run(sql`alter table away rename to calendar_links`);

  const logged = server.logs.splice(0).join();
  expect(status).toBe(500);
  expect(logged).toContain('GET /calendar.ics');
  expect(logged).not.toContain(new URL(link.url).searchParams.get('token'));
});
