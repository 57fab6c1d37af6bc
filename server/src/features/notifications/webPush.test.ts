import { limits } from '@inhopp/contract/limits';
import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';
import { inDays } from '../../../test/chain';
import { jobDelays, jobsDone, noticeFor, say, tell } from '../../../test/notices';
import { useRoutes } from '../../../test/reach';
import { ask, makeTeam } from '../../../test/schedule';
import { useServer } from '../../../test/server';

const { env, subscribe, newBrowser, mailsTo } = useRoutes();
const server = useServer(env);

async function setUp() {
  const team = await makeTeam(server);
  async function assign(member = team.bo) {
    await tell(server, noticeFor(team, member));
    await jobsDone(server);
  }
  return { ...team, assign, browser: await subscribe(team.bo) };
}

const webPushKey = async () => (await server.client().get('/about')).webPushKey;

/** The claims of a VAPID header (RFC 8292), if the key that browsers subscribe with signed them. */
async function claimsOf(authorization = '') {
  const [, token, key] = /^vapid t=(\S+), k=(\S+)$/.exec(authorization)!;
  expect(key).toBe(await webPushKey());
  const curve = { name: 'ECDSA', namedCurve: 'P-256' };
  const raw = Buffer.from(key, 'base64url');
  const publicKey = await crypto.subtle.importKey('raw', raw, curve, false, ['verify']);
  return (await jwtVerify(token, publicKey)).payload;
}

test('a swap request arrives encrypted and signed, with what a press and the icon need', async () => {
  const { admin, anna, bo, gym, browser, addSession } = await setUp();
  const session = await addSession({ coachId: anna.id });
  await say(admin, gym, 'Hej');
  await jobsDone(server);

  await ask(anna, session);
  await jobsDone(server);

  const [notice] = await bo.get('/notifications');
  const channels: any[] = await bo.get('/channels');
  expect(browser.pushes).toMatchObject([
    { body: 'Astrid Admin: Hej', url: `/app/chat/${gym.id}?position=1`, unread: 1 },
    {
      title: 'Anna Alm asks for a swap',
      body: expect.stringMatching(/^Spinning · .* 18:00 · Södermalm$/),
      url: `/app/sessions/${session.id}`,
      subject: { notice },
      userId: bo.id,
      unread: channels.reduce((sum, { unread }) => sum + unread, 1),
    },
  ]);
  const { headers, body } = browser.accepted[1];
  expect(body.includes('Anna')).toBe(false);
  expect(headers).toMatchObject({ ttl: '86400', urgency: 'high', 'content-encoding': 'aes128gcm' });
  expect(await claimsOf(headers.authorization)).toMatchObject({
    aud: new URL(browser.device.token).origin,
    sub: 'https://puls.example',
  });
});

test('news of 500 sessions and the longest message each fit in one push', async () => {
  const team = await setUp();
  const { admin, bo, gym, browser } = team;
  const many = Array.from({ length: 500 }, () => ({ id: crypto.randomUUID(), kind: 'assigned' }));
  await tell(server, noticeFor(team, bo, { items: many, count: 500 }));
  await say(admin, gym, '\u0001'.repeat(4000));
  await jobsDone(server);

  expect(browser.pushes).toHaveLength(2);
});

test('a repeated ask replaces the earlier push, and another session gets its own', async () => {
  const { anna, bo, browser, addSession } = await setUp();
  const session = await addSession({ coachId: anna.id });
  const other = await addSession({ coachId: anna.id, date: inDays(8) });

  for (const asked of [session, session, other]) {
    await ask(anna, asked);
    await jobsDone(server);
    await bo.post(`/notifications/${browser.pushes.at(-1).id}/read`);
    await anna.delete(`/sessions/${asked.id}/swap`);
  }

  const [first, repeated, another] = browser.pushes.map(({ tag }) => tag);
  expect([first === repeated, first === another, browser.tries]).toEqual([true, false, 3]);
});

test.each([
  ['chat', ['assigned', 'tagged']],
  ['swaps', ['assigned', 'message']],
  ['assigned', ['message', 'tagged']],
])('with %s off, only the others arrive', async (name, kinds) => {
  const team = await setUp();
  const { admin, bo, gym, browser } = team;
  await bo.patch('/me/notification-prefs', { [name]: false });

  await tell(server, noticeFor(team, bo), noticeFor(team, bo, { kind: 'tagged' }));
  await say(admin, gym, 'Hej');
  await jobsDone(server);

  expect(
    browser.pushes.map(({ subject }: any) => subject.notice?.kind ?? 'message').sort(),
  ).toEqual(kinds);
});

test.each([
  [404, 'is forgotten', 1],
  [410, 'is forgotten', 1],
  [403, 'is tried again with the next news', 2],
])('an endpoint that answers %i no longer counts as working, and %s', async (status, _, tries) => {
  const { bo, browser, assign } = await setUp();
  browser.upcoming.push([status]);

  await assign();
  expect(await bo.get('/me/reach')).toMatchObject({ reach: 'email', devices: 0 });
  await assign();

  expect(browser.tries).toBe(tries);
  expect(await bo.get('/me/reach')).toMatchObject({ devices: tries - 1 });
});

test('subscribing again does not make a refusing endpoint count as working', async () => {
  const { bo, browser, assign } = await setUp();
  browser.upcoming.push([403]);
  await assign();

  await subscribe(bo, browser);
  expect(await bo.get('/me/reach')).toMatchObject({ reach: 'email', thisDevice: false });
  await subscribe(bo);
  expect(await bo.get('/me/reach')).toMatchObject({ reach: 'push', thisDevice: true });
});

test('a redirect is not followed', async () => {
  const { browser, assign } = await setUp();
  const elsewhere = newBrowser();
  browser.upcoming.push([307, { location: elsewhere.device.token }]);
  await assign();
  expect([browser.tries, elsewhere.tries]).toEqual([1, 0]);
});

test('a busy service is tried again, after as long as it asks', async () => {
  const team = await setUp();
  const { bo, browser } = team;
  const inAnHour = new Date(Date.now() + 3600_000).toUTCString();
  const waits = [
    ['90', 90],
    [inAnHour, expect.closeTo(3600, -2)],
  ];

  for (const [header, seconds] of waits) {
    browser.upcoming.push([429, { 'retry-after': header }], [503]);
    await tell(server, noticeFor(team, bo));
    await expect.poll(() => jobDelays(server)).toEqual([seconds]);
    await jobsDone(server);
  }

  expect(browser).toMatchObject({ tries: 6, accepted: { length: 2 } });
});

test('a hanging endpoint holds up neither others nor a restart, and the key outlasts that', async () => {
  const team = await setUp();
  const { bo, cia, browser } = team;
  const cias = await subscribe(cia);
  const key = await webPushKey();
  browser.upcoming.push(...Array(20).fill('no answer'));

  await tell(server, ...Array(20).fill(noticeFor(team, bo)));
  await tell(server, noticeFor(team, cia));

  await expect.poll(() => [cias.accepted.length, browser.tries]).toEqual([1, 20]);
  await server.stop();
  await server.start();
  await jobsDone(server);
  expect([browser.pushes.length, await webPushKey()]).toEqual([20, key]);
});

test('a browser follows its sign-in: to the next user, and out', async () => {
  const { bo, cia, browser, assign } = await setUp();
  await subscribe(cia, browser);
  await assign(bo);
  await assign(cia);

  await cia.post('/auth/logout');
  await assign(cia);

  expect(browser.pushes).toMatchObject([{ userId: cia.id }]);
  expect(await bo.get('/me/reach')).toMatchObject({ reach: 'email' });
});

test('a subscription that cannot or may not be pushed to is refused, and the old one stays', async () => {
  const { bo, browser, assign } = await setUp();
  const other = newBrowser();
  const { token, keys } = other.device;
  const faults = [
    { token: token.replace('https', 'http') },
    { token: token.replace('127.0.0.1', 'localhost') },
    { token: token.replace('//', '//user:password@') },
    { token: token + 'x'.repeat(3000) },
    { keys: undefined },
    { keys: { ...keys, auth: 'short' } },
    { keys: { ...keys, p256dh: `B${'A'.repeat(86)}` } },
  ];

  for (const fault of faults) {
    expect(await bo.refusal('POST', '/devices', { ...other.device, ...fault })).toMatchObject({
      status: 400,
      code: 'invalid_input',
    });
  }
  await assign();

  expect([browser.tries, other.tries]).toEqual([1, 0]);
});

test('WEB_PUSH_HOSTS=none turns it off, also for those who have subscribed', async () => {
  const { bo, browser, assign } = await setUp();
  await server.restartWith({ WEB_PUSH_HOSTS: 'none', SMTP_URL: '' });

  await assign();

  expect([await webPushKey(), browser.tries]).toEqual([null, 0]);
  expect(await bo.refusal('POST', '/devices', browser.device)).toMatchObject({ status: 400 });
  expect(await bo.get('/me/reach')).toEqual({
    reach: 'none',
    devices: 0,
    thisDevice: false,
    email: 'unavailable',
  });
  expect(await bo.post('/me/reach/test')).toEqual({ sentBy: 'none' });
});

test('a server with only a local address names an admin as its contact', async () => {
  await server.restartWith({ PUBLIC_URL: '' });
  const { admin, browser, assign } = await setUp();
  await assign();
  expect(await claimsOf(browser.accepted[0].headers.authorization)).toMatchObject({
    sub: `mailto:${admin.email}`,
  });
});

test("admins see each coach's reach", async () => {
  const { admin, anna, bo, cia, dina } = await setUp();
  await cia.patch('/me/notification-prefs', { email: false });
  await subscribe(dina);
  await dina.patch('/me/notification-prefs', { swaps: false, assigned: false });

  const coaches: any[] = await admin.get('/admin/coaches');

  expect(
    [anna, bo, cia, dina].map(({ id }) => coaches.find((coach) => coach.id === id).reach),
  ).toEqual(['email', 'push', 'none', 'none']);
});

test('a test goes by push, else by mail, else says that nothing reaches me', async () => {
  const { bo, browser } = await setUp();
  const sendTest = async () => (await bo.post('/me/reach/test')).sentBy;

  expect(await sendTest()).toBe('push');
  browser.upcoming.push([503], [410]);
  expect(await sendTest()).toBe('email');
  await bo.patch('/me/notification-prefs', { email: false });
  expect(await sendTest()).toBe('none');

  expect(browser.pushes).toMatchObject([
    { title: 'A test from Inhopp', url: '/app/notification-settings' },
  ]);
  expect(mailsTo(bo)).toMatchObject([{ subject: 'A test from Inhopp' }]);
  expect(await bo.get('/notifications')).toEqual([]);
  for (let sent = 3; sent < limits.testNoticesPerHour; sent += 1) await sendTest();
  expect(await bo.refusal('POST', '/me/reach/test')).toMatchObject({ status: 429 });
});
