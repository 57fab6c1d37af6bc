import { expect, test } from 'vitest';
import { inDays, type TestMember } from '../../../../test/chain';
import { ask, makeTeam } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';

const server = useServer();

async function expectSameAnswerTwice(member: TestMember, method: string, path: string, body = {}) {
  const send = () => member.send(method, path, body, { 'Idempotency-Key': 'answer lost' });
  const [first, retry] = [await send(), await send()];
  expect(first.status).toBeLessThan(300);
  expect([retry.status, retry.body]).toEqual([first.status, first.body]);
}

test('a retry of a withdrawal, or of an end to time away, is not refused', async () => {
  const { anna, addSession } = await makeTeam(server);
  const session = await addSession({ coachId: anna.id });
  await ask(anna, session);
  await expectSameAnswerTwice(anna, 'DELETE', `/sessions/${session.id}/swap`);

  const away = await anna.post('/me/time-away', { from: inDays(40), to: inDays(41) });
  await expectSameAnswerTwice(anna, 'DELETE', `/me/time-away/${away.id}`);
});

test('a retry of a cancellation, or of closing days, still says what was cancelled', async () => {
  const { admin, gym, addSession } = await makeTeam(server);
  const session = await addSession();
  await expectSameAnswerTwice(admin, 'POST', `/sessions/${session.id}/cancel`);

  const { date } = await addSession();
  await expectSameAnswerTwice(admin, 'POST', '/admin/closures', {
    gymId: gym.id,
    from: date,
    to: date,
  });
});
