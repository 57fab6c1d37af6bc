import { switchOf } from '@inhopp/contract/pushSwitches';
import { expect, test } from 'vitest';
import { makeChain, type TestChain, type TestMember } from '../../../test/chain';
import { jobsDone, noticeFor, say, tell } from '../../../test/notices';
import { usePushServices } from '../../../test/pushServices';
import { useServer } from '../../../test/server';

const services = usePushServices();
const server = useServer(() => services.env);

/** Returns the function that gives every banner since. */
async function watchBanners(chain: TestChain, member: TestMember) {
  const socket = await member.socket();
  return async () => {
    // Events come in order, so once this one is here, all before it are.
    await tell(server, noticeFor(chain, member, { kind: 'two_step_off', session: null, count: 0 }));
    await socket.waitFor('push', ({ push }) => push.subject.notice?.count === 0);
    return socket
      .received('push')
      .map(({ push }) => push)
      .slice(0, -1);
  };
}

test('everything is on at first, and a change leaves the other switches alone', async () => {
  const { admin } = await makeChain(server);
  const otherDevice = await admin.socket();
  const allOn = { userId: admin.id, chat: true, swaps: true, assigned: true, email: true };
  expect(await admin.get('/me/notification-prefs')).toEqual(allOn);

  await Promise.all([
    admin.patch('/me/notification-prefs', { chat: false }),
    admin.patch('/me/notification-prefs', { swaps: false }),
  ]);

  expect(await admin.get('/me/notification-prefs')).toEqual({
    ...allOn,
    chat: false,
    swaps: false,
  });
  await otherDevice.waitFor(
    'notification_prefs_changed',
    ({ prefs }) => !prefs.chat && !prefs.swaps,
  );
  expect(await admin.refusal('PATCH', '/me/notification-prefs', { chat: 'no' })).toMatchObject({
    status: 400,
  });
});

test("admins' open lists follow a coach's reach, and not each opening of the app", async () => {
  const chain = await makeChain(server);
  const maja = await chain.addMember('Maja Lind');
  const socket = await chain.admin.socket();
  const device = { token: services.addPhone().token, platform: 'android' };

  await maja.post('/devices', device);
  await maja.post('/devices', device);
  await maja.delete('/devices');
  await maja.delete('/devices');
  await maja.patch('/me/notification-prefs', { email: false });

  await say(maja, chain.gym, 'Hej');
  await socket.waitFor('message');
  expect(socket.received('coaches_stale')).toHaveLength(3);
});

test.each([
  ['chat', ['message']],
  [
    'assigned',
    [
      'assigned',
      'unassigned',
      'moved',
      'moved_without_plan',
      'cancelled',
      'restored',
      'restored_without_you',
      'removed',
      'excused',
      'given_back',
      'swap_withdrawn',
      'plan_removed',
      'concepts_lost',
      'away_entered',
      'away_ended',
    ],
  ],
  [
    'swaps',
    [
      'swap_taken',
      'traded_away',
      'trade_offered',
      'trade_ended',
      'all_declined',
      'swap_opened',
      'request_moved',
      'tagged',
      'coach_needed',
      'swap_reminder',
      'uncovered',
      'swap_expired',
      'coach_left',
      'coach_lost_concepts',
      'coach_away',
      'coach_back',
    ],
  ],
])(
  'switching off %s stops its own pushes only, and nothing in the inbox',
  async (name, stopped) => {
    const chain = await makeChain(server);
    const maja = await chain.addMember('Maja Lind');
    const phone = services.addPhone();
    await maja.post('/devices', { token: phone.token, platform: 'android' });
    await maja.patch('/me/notification-prefs', { [name]: false });
    const banners = await watchBanners(chain, maja);
    const kinds = Object.keys(switchOf);

    await tell(server, ...kinds.map((kind) => noticeFor(chain, maja, { kind })));
    await say(chain.admin, chain.gym, 'Hej');
    await jobsDone(server);

    const wanted = [...kinds, 'message'].filter((kind) => !stopped.includes(kind)).sort();
    const kindsOf = (subjects) => subjects.map(({ notice }) => notice?.kind ?? 'message').sort();
    expect(kindsOf(phone.shown.map(({ data }) => data))).toEqual(wanted);
    expect(await maja.get('/notifications')).toHaveLength(kinds.length);
    expect(await maja.get('/channels')).toContainEqual(
      expect.objectContaining({ id: chain.gym.id, unread: 1 }),
    );
    expect(kindsOf((await banners()).map(({ subject }) => subject))).toEqual(wanted);
  },
);

test("a message's banner goes to its channel's members, and not to its sender", async () => {
  const chain = await makeChain(server);
  const otherChain = await makeChain(server);
  const sender = await chain.addMember('Maja Lind');
  const colleague = await chain.addMember('Erik Berg', { gymIds: [chain.otherGym.id] });
  const yogi = await chain.addMember('Sara Ek', { conceptIds: [chain.yoga.id] });
  const watches = await Promise.all(
    [colleague, chain.admin, sender, yogi, otherChain.admin].map((member) =>
      watchBanners(chain, member),
    ),
  );

  const id = await say(sender, chain.spinning, 'New bikes on {day}!');

  const push = {
    id,
    title: 'Spinning',
    body: 'Maja Lind: New bikes on {day}!',
    subject: { channelId: chain.spinning.id, position: 1 },
  };
  expect(await Promise.all(watches.map((banners) => banners()))).toEqual([
    [push],
    [push],
    [],
    [],
    [],
  ]);
});

test("a banner is in its reader's language and the gym's time", async () => {
  const chain = await makeChain(server);
  const readers = [
    await chain.addMember('Maja Lind'),
    await chain.addMember('Erik Berg', { language: 'sv' }),
  ];
  const [english, swedish] = await Promise.all(
    readers.map((reader) => watchBanners(chain, reader)),
  );

  await tell(server, ...readers.map((reader) => noticeFor(chain, reader, { kind: 'tagged' })));

  expect(await english()).toMatchObject([
    {
      title: 'Astrid Admin asks for a swap',
      body: 'Spinning · Tue 12 Jan 18:00 · Södermalm',
    },
  ]);
  expect(await swedish()).toMatchObject([
    {
      title: 'Astrid Admin söker vikarie',
      body: 'Spinning · tis 12 jan 18:00 · Södermalm',
    },
  ]);
});
