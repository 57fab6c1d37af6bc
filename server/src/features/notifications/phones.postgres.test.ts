import { describe, expect, test, vi } from 'vitest';
import { makeChain, type TestMember } from '../../../test/chain';
import { jobDelays, jobsDone, noticeFor, say, tell, waitingJobs } from '../../../test/notices';
import { usePushServices, type StandInPhone } from '../../../test/pushServices';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';

const services = usePushServices();
const server = useServer(() => services.env);

/** Runs `meanwhile` between a first try that fails and its retry. */
async function betweenTries(
  phone: StandInPhone,
  cause: () => Promise<any>,
  meanwhile: (caused: any) => Promise<unknown>,
) {
  let fail;
  phone.upcoming.push(new Promise((resolve) => (fail = () => resolve('down'))));
  const caused = await cause();
  await expect.poll(() => phone.tries).toBe(1);
  await meanwhile(caused);
  fail();
  await jobsDone(server);
}

async function setUp(platform = 'ios') {
  const chain = await makeChain(server);
  const [maja, erik] = [await chain.addMember('Maja Lind'), await chain.addMember('Erik Berg')];
  async function register(member: TestMember, phone = services.addPhone()) {
    await member.post('/devices', { token: phone.token, platform });
    return phone;
  }
  const assign = (...members: TestMember[]) =>
    tell(server, ...members.map((member) => noticeFor(chain, member)));
  return { chain, maja, erik, phone: await register(maja), register, assign };
}

test('APNs gets the payload that expo-notifications reads', async () => {
  const { chain, phone } = await setUp('ios');

  await say(chain.admin, chain.gym, 'Hej');
  await jobsDone(server);

  expect(phone.payloads).toEqual([
    {
      aps: {
        alert: { title: 'Södermalm', body: 'Astrid Admin: Hej' },
        sound: 'default',
        badge: 1,
        'thread-id': chain.gym.id,
      },
      body: { channelId: chain.gym.id, position: 1 },
    },
  ]);
});

test('FCM gets the payload that expo-notifications reads, and one sign-in serves many', async () => {
  const { chain, erik, phone, register } = await setUp('android');
  await register(erik);

  const id = await say(chain.admin, chain.gym, 'Hej');
  await jobsDone(server);

  expect(phone.payloads).toEqual([
    {
      token: phone.token,
      android: { priority: 'high', ttl: '86400s' },
      data: {
        title: 'Södermalm',
        message: 'Astrid Admin: Hej',
        body: `{"channelId":"${chain.gym.id}","position":1}`,
        channelId: 'chat',
        tag: id,
        badge: '1',
      },
    },
  ]);
  expect(services.accessTokens).toHaveLength(1);
});

test('60 pushes on a new connection to APNs, which allows it one stream, need no retry', async () => {
  const { maja, phone, assign } = await setUp('ios');
  await server.stop();
  await server.start();
  const logged = server.logs.length;

  await assign(...Array(60).fill(maja));
  await jobsDone(server);

  expect(phone.shown).toHaveLength(60);
  expect(server.logs.slice(logged).filter((line) => line.includes('A job failed'))).toEqual([]);
});

test.each([
  ['too many', 60],
  ['back in two minutes', 120],
] as const)('after "%s" from FCM, the next try waits %i seconds', async (mishap, seconds) => {
  const { maja, phone, assign } = await setUp('android');
  phone.upcoming.push(mishap);

  await assign(maja);

  await expect.poll(() => jobDelays(server)).toEqual([seconds]);
  await jobsDone(server);
  expect(phone).toMatchObject({ tries: 2, shown: { length: 1 } });
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('a notice arrives with what a tap needs', async () => {
    const { maja, phone, assign } = await setUp(platform);

    await assign(maja);
    await jobsDone(server);

    const [notice] = await maja.get('/notifications');
    expect(phone.shown).toMatchObject([
      { id: notice.id, title: 'Astrid Admin assigned you a session', data: { notice } },
    ]);
  });

  test.each([
    ['dead token', 'is dropped', 1],
    ['bad token', 'is kept, since a wrong setting gives the same answer', 2],
  ] as const)('a %s %s', async (mishap, _, tries) => {
    const { maja, phone, assign } = await setUp(platform);
    phone.upcoming.push(mishap);

    await assign(maja);
    await jobsDone(server);
    await assign(maja);
    await jobsDone(server);

    expect(phone.tries).toBe(tries);
  });

  test('429, 5xx and an expired sign-in are retried, for that phone alone', async () => {
    const { chain, phone, register } = await setUp(platform);
    const phones = [phone];
    for (const mishap of ['too many', 'down', 'expired sign-in'] as const) {
      phones.push(await register(await chain.addMember(mishap)));
      phones.at(-1).upcoming.push(mishap);
    }

    await say(chain.admin, chain.gym, 'Hej');
    await expect.poll(() => phones.slice(2).map(({ tries }) => tries)).toEqual([2, 2]);
    await jobsDone(server);

    expect(phones.map(({ tries }) => tries)).toEqual([1, 2, 2, 2]);
    expect(phones.map(({ shown }) => shown.length)).toEqual([1, 1, 1, 1]);
  });

  test('a lost connection is made again', async () => {
    const { maja, phone, assign } = await setUp(platform);
    phone.upcoming.push('hang up');

    await assign(maja);
    await jobsDone(server);

    expect(phone).toMatchObject({ tries: 2, shown: { length: 1 } });
  });

  test('a phone with no answer holds up neither others nor a restart, and loses nothing', async () => {
    const { maja, erik, phone, register, assign } = await setUp(platform);
    const eriksPhone = await register(erik);
    phone.upcoming.push(...Array(20).fill('no answer'));

    await assign(...Array(20).fill(maja));
    await assign(erik);

    await expect.poll(() => [eriksPhone.shown.length, phone.tries]).toEqual([1, 20]);
    await server.stop();
    expect(phone.shown).toEqual([]);
    await server.start();
    await jobsDone(server);
    expect(phone.shown).toHaveLength(20);
  });

  test.each(['å', '🚴', '\u0001'])('the longest text of %j is cut to fit', async (character) => {
    const { chain, phone } = await setUp(platform);
    const longest = (limit: number) => character.repeat(limit / character.length);
    await server.db.run(sql`update gyms set name = ${longest(80)} where id = ${chain.gym.id}`);

    await say(await chain.addMember(longest(80)), chain.gym, longest(4000));
    await jobsDone(server);

    expect(phone.shown).toMatchObject([{ body: `${longest(80)}: ${character.repeat(400)}…` }]);
  });
});

test("a token that A and then B register gets only B's pushes, once each", async () => {
  const { chain, maja, erik, phone, register, assign } = await setUp();
  await Promise.all([register(erik, phone), register(erik, phone)]);

  await assign(maja, erik);
  const messageId = await say(chain.admin, chain.gym, 'Hej');
  await jobsDone(server);

  const [notice] = await erik.get('/notifications');
  expect(phone.shown.map(({ id }) => id).sort()).toEqual([notice.id, messageId].sort());
});

test("a sign-in's new token replaces its old one", async () => {
  const { maja, phone, register, assign } = await setUp();
  const renewed = await register(maja);

  await assign(maja);
  await jobsDone(server);

  expect([phone.tries, renewed.tries]).toEqual([0, 1]);
});

test.each([
  ['POST', '/auth/logout'],
  ['DELETE', '/devices'],
])('%s %s ends the pushes', async (method, path) => {
  const { maja, phone, assign } = await setUp();

  expect((await maja.send(method, path)).status).toBe(204);
  await assign(maja);
  await jobsDone(server);

  expect(phone.tries).toBe(0);
});

test.each([
  { token: '../1/apps', platform: 'ios' },
  { token: '', platform: 'ios' },
  { token: 'a'.repeat(1025), platform: 'android' },
  { token: 'abc', platform: 'pager' },
])('a malformed device is refused (%#)', async (device) => {
  const { admin } = await makeChain(server);
  expect(await admin.refusal('POST', '/devices', device)).toMatchObject({
    status: 400,
    code: 'invalid_input',
  });
});

test.each<[string, (world: any, messageId: string) => Promise<unknown>]>([
  ['the phone has changed hands', ({ erik, phone, register }) => register(erik, phone)],
  ['chat is switched off', ({ maja }) => maja.patch('/me/notification-prefs', { chat: false })],
  ['the message is deleted', ({ chain }, id) => chain.admin.delete(`/messages/${id}`)],
  [
    'the reader has lost the concept',
    ({ chain, maja }) => chain.admin.patch(`/admin/coaches/${maja.id}`, { conceptIds: [] }),
  ],
  [
    'the reader is deactivated',
    ({ chain, maja }) => chain.admin.patch(`/admin/coaches/${maja.id}`, { active: false }),
  ],
])('a message is not retried once %s', async (_, change) => {
  const world = await setUp();
  const { chain, maja, phone } = world;
  // Losing a concept is itself news, which would be pushed.
  await maja.patch('/me/notification-prefs', { assigned: false });

  await betweenTries(
    phone,
    () => say(chain.admin, chain.spinning, 'Hej'),
    (id) => change(world, id),
  );

  expect(phone.tries).toBe(1);
});

test('a notice is not retried once it is read', async () => {
  const { maja, phone, assign } = await setUp();

  await betweenTries(
    phone,
    () => assign(maja).then(() => maja.get('/notifications')),
    ([{ id }]) => maja.post(`/notifications/${id}/read`),
  );

  expect(phone.tries).toBe(1);
});

test('a message queues one job however many phones there are, and jobs hold only ids', async () => {
  const { chain, erik, phone, register } = await setUp();
  await register(erik);
  const add = vi.spyOn(server.db.queue, 'add');

  await betweenTries(
    phone,
    () => say(chain.admin, chain.gym, 'Hej'),
    async (messageId) => {
      expect(add.mock.calls[0][1]).toEqual([{ kind: 'push to a channel', data: { messageId } }]);
      expect((await waitingJobs(server))[0].data).toEqual({
        messageId,
        signInId: expect.any(String),
      });
    },
  );

  expect(phone.shown).toHaveLength(1);
});
