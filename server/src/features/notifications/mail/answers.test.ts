import { expect, test } from 'vitest';
import { inDays, type TestMember } from '../../../../test/chain';
import { jobsDone } from '../../../../test/notices';
import { useMailClock, useRoutes } from '../../../../test/reach';
import { ask, decline, makeTeam, passTimeUntil, slotIn, take } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';

const routes = useRoutes();
const passTime = useMailClock();
const server = useServer(routes.env);

const pass = (interval: string) => passTime(interval, server);
const subjectsTo = (member: TestMember) =>
  routes.mailsTo(member).map(({ subject }) => subject.split(': ')[0]);

/** Anna and Bo have a session each, and nothing unread. */
async function setUp(fields: object = {}) {
  const team = await makeTeam(server);
  const { addSession, anna, bo } = team;
  const annas = await addSession({ coachId: anna.id, ...fields });
  const bos = await addSession({ coachId: bo.id, date: inDays(8) });
  for (const coach of [anna, bo]) {
    const [{ id }] = await coach.get('/notifications');
    await coach.post(`/notifications/${id}/read`, { andOlder: true });
  }
  return {
    ...team,
    annas,
    bos,
    offer: () => ask(anna, annas, { toUserIds: [bo.id], inReturnId: bos.id }),
    withdraw: () => anna.delete(`/sessions/${annas.id}/swap`),
  };
}

test('a request to a chosen colleague alerts nobody else by any route, nor does its reminder', async () => {
  const { anna, bo, cia, annas } = await setUp(slotIn(30));
  const browsers = [await routes.subscribe(bo), await routes.subscribe(cia)];
  const socket = await cia.socket();

  await ask(anna, annas, { toUserIds: [bo.id] });
  await jobsDone(server);
  await passTimeUntil(server, [annas], 11);
  await jobsDone(server);
  await pass('15 minutes');
  socket.send({ type: 'ping' });
  await socket.waitFor('pong');

  expect(browsers.map(({ pushes }) => pushes.map(({ title }) => title))).toEqual([
    ['Anna Alm asks for a swap', 'A swap is still open'],
    [],
  ]);
  expect([bo, cia].map(subjectsTo)).toEqual([['Anna Alm asks for a swap'], []]);
  expect([...socket.received('notification'), ...socket.received('push')]).toEqual([]);
  expect((await cia.get('/channels')).filter(({ unread }) => unread)).toEqual([]);
});

test('a request is not mailed to someone who has said no to it', async () => {
  const { anna, bo, cia, annas } = await setUp();
  await ask(anna, annas);
  await decline(bo, annas);

  await pass('30 seconds');

  expect([bo, cia].map(subjectsTo)).toEqual([[], ['Anna Alm asks for a swap']]);
});

test('the last no is not mailed to the requester once it is taken back', async () => {
  const { anna, bo, cia, annas } = await setUp();
  await ask(anna, annas);
  for (const coach of [bo, cia]) await decline(coach, annas);
  await cia.delete(`/sessions/${annas.id}/decline`);

  await pass('30 seconds');

  expect(subjectsTo(anna)).toEqual([]);
});

test.each([
  ['accepted', take, 'Bo Berg accepted your trade (and other news)'],
  ['declined', decline, 'The trade is off'],
])('a trade that is %s is mailed as that, and its offer is not', async (_, answer, subject) => {
  const { anna, bo, annas, offer } = await setUp();
  await offer();
  await answer(bo, annas);

  await pass('30 seconds');

  expect([anna, bo].map(subjectsTo)).toEqual([[subject], []]);
});

test.each([
  ['offered again', false, ['Anna Alm offers you a trade']],
  ['made after all', true, []],
])('a trade is not called off once it is %s', async (_, accepted, subjects) => {
  const { bo, annas, offer, withdraw } = await setUp();
  await offer();
  await withdraw();
  await offer();
  if (accepted) await take(bo, annas);

  await pass('30 seconds');

  expect(subjectsTo(bo)).toEqual(subjects);
});

test('the end of a trade does not hide a new request for its session', async () => {
  const { admin, anna, bo, annas, bos, offer } = await setUp();
  await offer();
  await admin.post(`/sessions/${bos.id}/cancel`);
  await ask(anna, annas);

  await pass('30 seconds');

  expect(routes.mailsTo(bo)[0].text).toContain('Anna Alm asks for a swap');
});

test('news of a request to everyone is not mailed once an offer has replaced it', async () => {
  const { admin, anna, bo, cia, annas, offer, withdraw } = await setUp();
  await ask(anna, annas, { toUserIds: [cia.id] });
  for (const coach of [cia, bo]) await decline(coach, annas);
  await withdraw();
  await offer();

  await pass('30 seconds');

  expect([admin, anna, cia].flatMap(subjectsTo)).toEqual([]);
  expect(subjectsTo(bo)).toEqual(['Anna Alm offers you a trade']);
});
