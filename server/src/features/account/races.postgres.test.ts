import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { inDays, password } from '../../../test/chain';
import { say } from '../../../test/chat';
import { holdChain } from '../../../test/locks';
import { addPlan, planInput } from '../../../test/plans';
import { ask, gymSessions, makeTeam } from '../../../test/schedule';
import { useServer } from '../../../test/server';

const server = useServer();

const deletion = { password, confirmation: 'DELETE' };
const withKey = () => ({ 'Idempotency-Key': randomUUID() });

/** Anna, and the writes that another of her devices could have under way. */
async function busyCoach() {
  const team = await makeTeam(server);
  const { anna, bo, addSession } = team;
  const own = await addSession({ coachId: anna.id });
  const open = await addSession({ date: inDays(8) });
  const shared = await addPlan(bo, { shared: true });
  const writes = {
    take: () => anna.send('POST', `/sessions/${open.id}/take`),
    swap: () => anna.send('POST', `/sessions/${own.id}/swap`, {}, withKey()),
    copy: () => anna.send('POST', `/plans/${shared.id}/copy`, {}, withKey()),
    plan: () => anna.send('PUT', `/plans/${randomUUID()}`, planInput(anna)),
    holiday: () => anna.send('POST', '/me/time-away', { from: inDays(1), to: inDays(9) }),
    setting: () => anna.send('PATCH', '/me/notification-prefs', { chat: false }),
    device: () => anna.send('POST', '/devices', { token: randomUUID(), platform: 'ios' }),
    name: () => anna.send('PATCH', '/me', { name: 'Anna Ask' }),
  };
  return { ...team, writes };
}

test.each([
  ['take', 'not_qualified'],
  ['swap', 'not_your_session'],
  ['copy', 'signed_out'],
  ['plan', 'signed_out'],
  ['holiday', 'signed_out'],
])('a %s that waits behind the deletion of its account is refused with %s', async (write, code) => {
  const { id, anna, writes } = await busyCoach();
  const lock = await holdChain(server.env.DATABASE_URL, id);
  const deleted = anna.send('DELETE', '/me', deletion);
  await lock.untilWaiting(1);
  const written = writes[write]();
  await lock.untilWaiting(2);
  await lock.release();

  expect([(await deleted).status, (await written).body.code]).toEqual([204, code]);
});

test('a deletion amid all that its user and their colleagues do leaves nothing behind', async () => {
  for (let round = 0; round < 5; round++) {
    const team = await busyCoach();
    const { anna, bo, admin, gym, writes } = team;
    const bos = await team.addSession({ coachId: bo.id, date: inDays(10) });
    const spare = await team.addSession({ date: inDays(11) });
    const [talker, reader] = [await anna.socket(), await anna.socket()];
    const read = () => reader.send({ type: 'read', channelId: gym.id });
    reader.ws.on('message', () => reader.events.at(-1).type === 'unread' && read());
    read();

    let gone = false;
    const statuses = new Set<number>();
    const busy = [
      ...Object.values(writes),
      () => Promise.race([say(talker, gym.id, 'Still here'), talker.closed]),
      () => admin.send('PATCH', `/sessions/${spare.id}`, { coachId: anna.id }),
      () => ask(bo, bos).then(() => bo.send('DELETE', `/sessions/${bos.id}/swap`)),
      () => server.client().send('POST', '/auth/login', { email: anna.email, password }),
    ].map(async (act) => {
      while (!gone) statuses.add((await act()).status);
    });
    await anna.delete('/me', deletion).finally(() => (gone = true));
    await Promise.all(busy);

    expect([...statuses].filter((status) => status >= 500)).toEqual([]);
    expect((await gymSessions(team)).map(({ coachId }) => coachId)).not.toContain(anna.id);
    const messages = await bo.get(`/channels/${gym.id}/messages`);
    expect(messages.filter(({ erased }) => !erased)).toEqual([]);
  }
});
