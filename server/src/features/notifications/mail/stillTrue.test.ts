import { expect, test } from 'vitest';
import { inDays, type TestMember } from '../../../../test/chain';
import { useMailClock, useRoutes } from '../../../../test/reach';
import { ask, makeTeam, take } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';

const { env, mailsTo } = useRoutes();
const passTime = useMailClock();
const server = useServer(env);

/** Anna has a session, and knows of it. */
async function setUp() {
  const team = await makeTeam(server);
  const session = await team.addSession({ coachId: team.anna.id });
  const [{ id }] = await team.anna.get('/notifications');
  await team.anna.post(`/notifications/${id}/read`);
  const edit = (fields: object) => team.admin.patch(`/sessions/${session.id}`, fields);
  return { ...team, session, edit };
}

async function subjectsTo(member: TestMember) {
  await passTime('1 minute', server);
  return mailsTo(member).map(({ subject }) => subject);
}

test('a session that is moved twice is told from the time that its coach knows', async () => {
  const { anna, edit } = await setUp();
  await edit({ startTime: '17:00' });
  await edit({ startTime: '16:00' });
  expect(await subjectsTo(anna)).toEqual([expect.stringMatching(/ 16:00 .*\(was 18:00\)$/)]);
});

test('a session that is moved and then cancelled is named by the time that its coach knows', async () => {
  const { admin, anna, session, edit } = await setUp();
  await edit({ date: inDays(9), startTime: '17:00' });
  await admin.post(`/sessions/${session.id}/cancel`);
  expect(await subjectsTo(anna)).toEqual([
    expect.stringMatching(/^Your session is cancelled: .* 18:00 · Södermalm$/),
  ]);
});

test('a move does not hide that the request was withdrawn', async () => {
  const { admin, anna, session, edit } = await setUp();
  await ask(anna, session);
  await admin.delete(`/sessions/${session.id}/swap`);
  await edit({ startTime: '17:00' });
  expect(await subjectsTo(anna)).toHaveLength(1);
  expect(mailsTo(anna)[0].text).toMatch(/changed your session.*The session stays yours/s);
});

test('the stand-in is named as it is now', async () => {
  const { anna, bo, cia, session, edit } = await setUp();
  await ask(anna, session);
  await take(bo, session);
  await edit({ coachId: cia.id });
  expect(await subjectsTo(anna)).toEqual([expect.stringMatching(/^Cia .*steps in for you/)]);
});

test('a stand-in who is taken off again is not named, and the requester stays free', async () => {
  const { anna, bo, session, edit } = await setUp();
  await ask(anna, session);
  await take(bo, session);
  await edit({ coachId: null });
  expect(await subjectsTo(anna)).toEqual([expect.stringMatching(/^You no longer need a swap/)]);
});

test('a concept that is given back is not mailed as removed', async () => {
  const { admin, bo, spinning } = await setUp();
  for (const conceptIds of [[], [spinning.id]])
    await admin.patch(`/admin/coaches/${bo.id}`, { conceptIds });
  expect(await bo.get('/notifications')).toMatchObject([{ kind: 'concepts_lost' }]);
  expect(await subjectsTo(bo)).toEqual([]);
});

test('time away that an admin ends is mailed as ended, with the requests that it withdrew', async () => {
  const { admin, anna } = await setUp();
  const days = { from: inDays(1), to: inDays(9) };
  const { id } = await admin.post(`/admin/coaches/${anna.id}/time-away`, days);
  await admin.delete(`/admin/time-away/${id}`);
  expect(await subjectsTo(anna)).toEqual([expect.stringMatching(/withdrew your request/)]);
  expect(mailsTo(anna)[0].text).toMatch(/no longer marked as away/i);
  expect(mailsTo(anna)[0].text).not.toMatch(/are marked as away/i);
});
