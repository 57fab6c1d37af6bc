import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { inDays, makeChain, timezone } from '../../../test/chain';
import { useServer } from '../../../test/server';

const server = useServer();

test('an admin joins a gym by creating it, and it gets a channel', async () => {
  const { admin, addMember } = await makeChain(server);
  const colleague = await addMember('Gustav Berg', { role: 'admin' });
  const socket = await admin.socket();

  const gym = await admin.post('/admin/gyms', { name: 'Vasastan', timezone });

  expect((await socket.waitFor('me_changed')).user.gymIds).toContain(gym.id);
  expect(await admin.get('/channels')).toContainEqual(expect.objectContaining({ gymId: gym.id }));
  const rename = await colleague.send('PATCH', `/admin/gyms/${gym.id}`, { name: 'Odenplan' });
  expect(rename.status).toBe(404);
});

test('names are unique within a chain, whatever their case or spacing', async () => {
  const [{ admin, gym, otherGym, yoga }, other] = [
    await makeChain(server),
    await makeChain(server),
  ];

  const refusals = await Promise.all([
    admin.refusal('POST', '/admin/gyms', { name: ' SÖDERMALM ', timezone }),
    admin.refusal('PATCH', `/admin/gyms/${otherGym.id}`, { name: 'So\u0308dermalm' }),
    admin.refusal('POST', '/admin/concepts', { name: 'yoga' }),
    admin.refusal('PATCH', `/admin/concepts/${yoga.id}`, { name: 'SPINNING' }),
  ]);

  for (const refusal of refusals)
    expect(refusal).toMatchObject({ status: 409, code: 'name_taken' });
  expect((await admin.patch(`/admin/gyms/${gym.id}`, { name: 'SÖDERMALM' })).name).toBe(
    'SÖDERMALM',
  );
  await admin.post('/admin/concepts', { name: 'Dans' });
  expect((await other.admin.post('/admin/concepts', { name: 'Dans' })).chainId).toBe(other.id);
});

test("concepts belong to the chain: any of its admins edits them, and everyone's app hears", async () => {
  const [chain, other] = [await makeChain(server), await makeChain(server)];
  const gymAdmin = await chain.addMember('Gustav Berg', { role: 'admin' });
  const socket = await (await chain.addMember('Omar', { gymIds: [chain.otherGym.id] })).socket();
  const dance = await chain.admin.post('/admin/concepts', { name: 'Dans' });
  expect(dance).toMatchObject({ color: 'pink', icon: 'music' });
  const path = `/admin/concepts/${dance.id}`;

  const edited = await gymAdmin.patch(path, { name: 'Zumba', color: 'teal' });

  expect(edited).toEqual({ ...dance, name: 'Zumba', color: 'teal' });
  await socket.waitFor('concept_changed', ({ concept }) => concept.name === 'Zumba');
  expect((await other.admin.send('PATCH', path, { name: 'Salsa' })).status).toBe(404);
  expect((await gymAdmin.send('PATCH', path, { color: 'beige' })).status).toBe(400);
});

test('a new time zone keeps the local times of future sessions and events', async () => {
  const { admin, gym, otherGym, addSession } = await makeChain(server);
  const [past, future] = [await addSession({ date: inDays(-7) }), await addSession()];
  const times = { title: 'Kick-off', date: inDays(7), startTime: '18:00', endTime: '20:00' };
  await admin.post('/events', { ...times, gymId: gym.id });
  const elsewhere = await admin.post('/events', { ...times, gymId: otherGym.id });

  await admin.patch(`/admin/gyms/${gym.id}`, { timezone: 'America/New_York' });

  const local = (instant: string) =>
    Temporal.Instant.from(instant).toZonedDateTimeISO('America/New_York').toString().slice(0, 16);
  const [event] = await admin.get(`/events?gymId=${gym.id}`);
  expect(local((await admin.get(`/sessions/${future.id}`)).start)).toBe(`${future.date}T18:00`);
  expect(local(event.start)).toBe(`${times.date}T18:00`);
  expect(local(event.end)).toBe(`${times.date}T20:00`);
  expect((await admin.get(`/sessions/${past.id}`)).start).toBe(past.start);
  expect(await admin.get(`/events?gymId=${otherGym.id}`)).toEqual([elsewhere]);
});
