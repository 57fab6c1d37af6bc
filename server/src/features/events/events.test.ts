import { expect, test } from 'vitest';
import { inDays, makeChain, type TestChain } from '../../../test/chain';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';

const server = useServer();

const kickOff = (chain: TestChain, fields: object = {}) => ({
  gymId: chain.gym.id,
  title: 'Kick-off',
  date: inDays(7),
  startTime: '18:00',
  endTime: '20:00',
  ...fields,
});

test("an admin posts, edits and deletes an event, and the gym's coaches hear of each", async () => {
  const chain = await makeChain(server);
  const hugo = await chain.addMember('Hugo Ek');
  const socket = await hugo.socket();

  const posted = await chain.admin.post(
    '/events',
    kickOff(chain, { description: 'Mat\noch dryck' }),
  );
  expect(await hugo.get('/events')).toEqual([{ ...posted, description: 'Mat\noch dryck' }]);

  const edited = await chain.admin.put(
    `/events/${posted.id}`,
    kickOff(chain, { place: 'Loungen' }),
  );
  expect(edited).toMatchObject({ id: posted.id, place: 'Loungen' });
  await socket.waitFor('event_changed', ({ event }) => event.place === 'Loungen');

  await chain.admin.delete(`/events/${posted.id}`);
  await socket.waitFor('event_removed', ({ id }) => id === posted.id);
  expect(await hugo.get('/events')).toEqual([]);
});

test('events are listed soonest first, stay while under way and are hidden once ended', async () => {
  const chain = await makeChain(server);
  const post = (title: string, fields = {}) =>
    chain.admin.post('/events', kickOff(chain, { title, ...fields }));
  await post('Later', { date: inDays(9) });
  await post('Sooner');
  await post('Under way', { date: inDays(-2), endDate: inDays(2) });
  const over = await post('Over', { date: inDays(-3), endDate: inDays(2) });
  await server.db.run(sql`update events set ends_at = now() where id = ${over.id}`);

  const listed = await chain.admin.get('/events');

  expect(listed.map(({ title }) => title)).toEqual(['Under way', 'Sooner', 'Later']);
});

test("times are the gym's own, also where the clocks change", async () => {
  const chain = await makeChain(server);
  const post = async (date: string, startTime: string) =>
    (await chain.admin.send('POST', '/events', kickOff(chain, { date, startTime }))).body;

  expect((await post('2097-01-15', '18:00')).start).toBe('2097-01-15T17:00:00.000Z');
  expect((await post('2097-07-15', '18:00')).start).toBe('2097-07-15T16:00:00.000Z');
  expect((await post('2097-10-27', '02:30')).start).toBe('2097-10-27T00:30:00.000Z');
  expect((await post('2097-03-31', '02:30')).code).toBe('time_does_not_exist');
});

test.each([
  [{ endTime: '18:00' }, 'end_before_start'],
  [{ endDate: inDays(5) }, 'end_before_start'],
  [{ date: inDays(-2) }, 'range_in_past'],
  [{ title: '  ' }, 'invalid_input'],
  [{ title: 'a'.repeat(101) }, 'invalid_input'],
  [{ description: 'a'.repeat(2001) }, 'invalid_input'],
  [{ date: '2097-02-30' }, 'invalid_input'],
])('bad input %# is refused', async (fields, code) => {
  const chain = await makeChain(server);

  const refusal = await chain.admin.refusal('POST', '/events', kickOff(chain, fields));

  expect(refusal).toMatchObject({ status: 400, code });
});

test("events belong to a gym's members, and only its admins write them", async () => {
  const [chain, other] = [await makeChain(server), await makeChain(server)];
  const hugo = await chain.addMember('Hugo Ek');
  const neighbour = await chain.addMember('Omar', { role: 'admin', gymIds: [chain.otherGym.id] });
  const event = await chain.admin.post('/events', kickOff(chain));
  const path = `/events/${event.id}`;

  for (const [caller, status] of [
    [hugo, 403],
    [neighbour, 404],
    [other.admin, 404],
  ] as const) {
    const toOwnGym = kickOff(chain, { gymId: caller.gymIds[0] });
    expect((await caller.send('POST', '/events', kickOff(chain))).status).toBe(status);
    expect((await caller.send('PUT', path, toOwnGym)).status).toBe(status);
    expect((await caller.send('DELETE', path)).status).toBe(status);
  }
  expect(await neighbour.get('/events')).toEqual([]);
  expect((await neighbour.send('GET', `/events?gymId=${chain.gym.id}`)).status).toBe(404);
  expect(await hugo.get('/events')).toEqual([event]);
});

test('an event moved to another gym leaves the first, without telling it where it went', async () => {
  const chain = await makeChain(server);
  const socket = await (await chain.addMember('Hugo Ek')).socket();
  const { id } = await chain.admin.post('/events', kickOff(chain));

  await chain.admin.put(`/events/${id}`, kickOff(chain, { gymId: chain.otherGym.id }));

  await socket.waitFor('event_removed');
  expect(socket.received('event_changed')).toMatchObject([{ event: { gymId: chain.gym.id } }]);
});

test('an edit changes only its own fields, and a move keeps the length', async () => {
  const chain = await makeChain(server);
  const days = { date: '2090-01-09', endDate: '2090-01-10', place: 'Loungen', description: 'Mat' };
  const posted = await chain.admin.post('/events', kickOff(chain, days));
  const edit = (fields: object) => chain.admin.patch(`/events/${posted.id}`, fields);

  await edit({ date: '2090-01-16' });

  expect(await edit({ title: 'Fest' })).toEqual({
    ...posted,
    title: 'Fest',
    start: '2090-01-16T17:00:00.000Z',
    end: '2090-01-17T19:00:00.000Z',
  });
  expect(await edit({ endDate: null, place: '' })).toMatchObject({
    end: '2090-01-16T19:00:00.000Z',
    place: '',
  });
  await expect(edit({ startTime: '21:00' })).rejects.toThrow('end_before_start');
});
