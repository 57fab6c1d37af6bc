import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { enterFullScreen } from '@/store/feedback';
import { signOut } from '@/store/signIn';
import { fakeServer, refuse, settle } from '../../../../../test/fakeServer';
import {
  aNotice,
  aPush,
  fromSystem,
  LocalPush,
  openWithPush,
  system,
} from '../../../../../test/push';
import { gym, maja, spinning } from '../../../../../test/records';

const server = fakeServer();
const banner = () => screen.queryByTestId('push-banner');
const registered = () => server.calls('POST /devices').map(({ body }) => body.token);
const unasked = { granted: false, canAskAgain: true };

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle(1000);
}

async function reconnect() {
  await server.closeSocket();
  await settle(1000);
}

beforeEach(async () => {
  system.reset();
  server.on('POST /devices', () => undefined);
  server.on('DELETE /devices', () => undefined);
  await server.signIn({ ...maja, role: 'admin', adminGymIds: maja.gymIds });
});

describe('permission', () => {
  test('the question waits until a class is over', async () => {
    system.permission = unasked;
    const endClass = enterFullScreen();
    await openWithPush();
    const question = () => screen.queryByRole('button', { name: 'Turn on notifications' });
    expect(question()).toBeNull();

    act(endClass);
    await settle(1000);

    expect(question()).not.toBeNull();
  });

  test('the reason comes before the system asks, and a yes registers the phone', async () => {
    system.permission = unasked;
    await openWithPush();
    expect(screen.getByText(/when a colleague asks for a swap/)).toBeTruthy();
    expect(system.timesAsked).toBe(0);

    await press('Turn on notifications');

    expect(server.calls('POST /devices')).toMatchObject([
      { body: { token: 'device-token', platform: Platform.OS } },
    ]);
    expect(screen.queryByText(/when a colleague asks for a swap/)).toBeNull();
    expect(system.channels.swaps).toBe(Platform.select({ android: 'Help and swap requests' }));
  });

  test('"Not now" is remembered, and the settings can still ask', async () => {
    system.permission = unasked;
    await openWithPush();
    await press('Not now');

    await server.restartApp();
    await openWithPush('NotificationSettings');
    expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
    await press('Turn on notifications');

    expect(registered()).toEqual(['device-token']);
  });

  test("a refusal links to the system's settings until it is lifted there", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    system.permission = unasked;
    system.answer = { granted: false, canAskAgain: Platform.OS === 'android' };
    await openWithPush('NotificationSettings');
    await press('Not now');
    await press('Turn on notifications');

    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    expect(registered()).toEqual([]);

    system.permission = { granted: true };
    await reconnect();
    expect(screen.queryByText('Notifications are blocked')).toBeNull();
    expect(registered()).toEqual(['device-token']);
  });
});

describe('registration', () => {
  test('is tried again after a failure, and then left alone until the token changes', async () => {
    server.on('POST /devices', () => refuse('server_error'));
    await openWithPush();
    server.on('POST /devices', () => undefined);

    await reconnect();
    await reconnect();
    system.newToken.emit({ data: 'renewed' });
    await settle();

    expect(registered()).toEqual(['device-token', 'device-token', 'renewed']);
  });

  test('ends when permission is taken away', async () => {
    const gateway = new LocalPush();
    await openWithPush('Tabs', gateway);
    expect(gateway.token).toBe('device-token');

    system.permission = { granted: false, canAskAgain: false };
    await reconnect();

    expect(gateway.token).toBeUndefined();
  });

  test('a build with no push service still shows banners', async () => {
    system.token = null;
    await openWithPush();

    await server.emit({ type: 'push', push: aPush({ channelId: gym.id }) });

    expect(banner()).toBeTruthy();
    expect(registered()).toEqual([]);
  });

  test('signing out empties the tray and leaves the push service, also with no server', async () => {
    await openWithPush();
    screen.unmount();
    server.state = 'down';

    await signOut();

    expect(system).toMatchObject({ cleared: true, unregistered: true });
  });
});

describe('the banner', () => {
  test('goes by itself, and a push that comes both ways is shown once', async () => {
    await openWithPush();
    const push = aPush({ channelId: gym.id });

    await act(async () => system.arrived.emit(fromSystem(push)));
    expect(banner()).toHaveTextContent(/Something happened/);
    await settle(5000);
    await server.emit({ type: 'push', push });

    expect(banner()).toBeNull();
  });

  test('is left out for the open channel, my own take and a request that is listed', async () => {
    const gateway = new LocalPush();
    const navigation = await openWithPush('Tabs', gateway);
    await act(async () => navigation.navigate('Channel', { id: spinning.id }));

    await gateway.raise(aPush({ channelId: spinning.id }));
    await gateway.raise(aPush({ notice: aNotice({ kind: 'tagged' }) }));
    await gateway.raise(aPush({ notice: aNotice({ actorId: maja.id }) }));
    expect(banner()).toBeNull();

    await gateway.raise(aPush({ channelId: gym.id }));
    await press(/Something happened/);
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Channel', params: { id: gym.id } });
    expect(banner()).toBeNull();

    await act(async () => navigation.navigate('Openings'));
    await gateway.raise(aPush({ notice: aNotice({ kind: 'tagged' }) }));
    expect(banner()).toBeNull();
  });
});

describe('a tap', () => {
  test('that starts the app opens its session once, and marks the notice as read', async () => {
    const notice = aNotice();
    system.launchedBy = { notification: fromSystem(aPush({ notice })) };

    const navigation = await openWithPush();

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Session',
      params: { id: notice.session!.id },
    });
    expect(server.calls('POST /notifications/:id/read')).toMatchObject([
      { params: { id: notice.id } },
    ]);
    await server.restartApp();
    expect((await openWithPush()).getCurrentRoute()?.name).toBe('Tabs');
  });

  test.each([
    [{ kind: 'tagged', count: 3 }, { name: 'Openings' }],
    [{ kind: 'uncovered', count: 3 }, { name: 'Notice' }],
    [
      { kind: 'assigned', count: 3, id: 'three' },
      { name: 'Notice', params: { id: 'three' } },
    ],
    [{ kind: 'removed' }, { name: 'Notice' }],
    [{ kind: 'unassigned' }, { name: 'Notice' }],
    [{ session: { ...aNotice().session!, gymId: 'a gym that I have left' } }, { name: 'Notice' }],
    [{ kind: 'two_step_off', session: null }, { name: 'Account' }],
  ] as const)('on %j opens the fitting screen', async (fields, route) => {
    const navigation = await openWithPush();

    await act(async () =>
      system.tapped.emit({ notification: fromSystem(aPush({ notice: aNotice(fields) })) }),
    );

    expect(navigation.getCurrentRoute()).toMatchObject(route);
  });

  test("on a push that is not our server's only opens the app", async () => {
    system.launchedBy = { notification: { request: { content: { data: null } } } };
    expect((await openWithPush()).getCurrentRoute()?.name).toBe('Tabs');
  });
});
