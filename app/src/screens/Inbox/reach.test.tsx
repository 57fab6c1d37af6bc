import { fireEvent, screen } from '@testing-library/react-native';
import { useFeedback } from '@/store/feedback';
import { signOut } from '@/store/signIn';
import { fakeServer, returnToApp, settle } from '../../../test/fakeServer';
import { aNotice, aPush, fromSystem, openWithPush, system } from '../../../test/push';
import { gym, maja } from '../../../test/records';

const server = fakeServer();
const byEmail = { reach: 'email', devices: 0, thisDevice: false, email: 'on' };
const allOn = { userId: maja.id, chat: true, swaps: true, assigned: true, email: true };
const unreachable = () => screen.queryByText(/We cannot reach you/);

async function press(role: string, name: RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle(1000);
}

beforeEach(async () => {
  system.reset();
  server.on('POST /devices', () => undefined);
  server.on('GET /me/notification-prefs', () => allOn);
  server.on('GET /me/reach', () => byEmail);
  await server.signIn();
});

test('switching email off with no device says plainly that I am not reached', async () => {
  server.on('PATCH /me/notification-prefs', ({ body }) => {
    server.on('GET /me/reach', () => ({ ...byEmail, reach: 'none', email: 'off' }));
    return { ...allOn, ...body };
  });
  await openWithPush('NotificationSettings');
  expect(unreachable()).toBeNull();

  await press('switch', /Email/);

  expect(server.calls('PATCH /me/notification-prefs')[0].body).toEqual({ email: false });
  expect(unreachable()).toBeOnTheScreen();
});

test.each([
  ['unavailable', allOn, /ask your admin/],
  ['failing', allOn, /check your email address/],
  ['down', allOn, /tell your admin that email is not working/],
  ['on', { ...allOn, swaps: false, assigned: false }, /Both switches/],
])('someone unreachable with email %s is told what to do', async (email, prefs, advice) => {
  server.on('GET /me/notification-prefs', () => prefs);
  server.on('GET /me/reach', () => ({ ...byEmail, reach: 'none', email }));

  await openWithPush('NotificationSettings');

  expect(screen.getByText(advice)).toBeOnTheScreen();
});

test('a test says which way it went, and a phone that it missed can register afresh', async () => {
  server.on('POST /me/reach/test', () => ({ sentBy: 'email' }));
  await openWithPush('NotificationSettings');
  await press('button', /Send me a test/);
  expect(useFeedback.getState().toast?.text).toContain(maja.email);

  server.on('GET /me/reach', () => ({ ...byEmail, reach: 'push', devices: 3, thisDevice: true }));
  await press('button', /Press to try again/);

  expect(server.calls('POST /devices')).toHaveLength(2);
  expect(screen.getByText('Also when Inhopp is closed')).toBeOnTheScreen();
  expect(screen.getByText('2 other devices')).toBeOnTheScreen();
});

test("the app's icon counts what is unread, until sign-out", async () => {
  server.on('GET /notifications/unread', () => ({ unread: 2 }));
  server.on('GET /channels', () => [{ id: gym.id, unread: 3 }]);
  await openWithPush();
  await returnToApp();
  expect(system.badge).toBe(5);

  system.badge = 9;
  await returnToApp();
  expect(system.badge).toBe(5);

  screen.unmount();
  await signOut();
  expect(system.badge).toBe(0);
});

test('what is read elsewhere, or taken back, leaves the lock screen', async () => {
  const [read, removed, unread] = [aNotice(), aNotice(), aNotice()];
  const pushes = [
    ...[read, removed, unread].map((notice) => aPush({ notice })),
    ...[4, 5].map((position) => aPush({ channelId: gym.id, position })),
  ];
  system.shown = pushes.map(fromSystem);

  await server.emit({ type: 'notifications_read', ids: [read.id] });
  await server.emit({ type: 'notifications_removed', ids: [removed.id] });
  await server.emit({ type: 'unread', channelId: gym.id, seq: 5, unread: 1, readPosition: 4 });

  expect(system.shown).toEqual([pushes[2], pushes[4]].map(fromSystem));
});

test('a deleted message leaves the lock screen', async () => {
  const [deleted, other] = [4, 5].map((position) => aPush({ channelId: gym.id, position }));
  system.shown = [deleted, other].map(fromSystem);
  const message = { type: 'message', channelId: gym.id, seq: 6 };

  await server.emit({ ...message, id: other.id, position: 5, erased: false });
  await server.emit({ ...message, id: deleted.id, position: 4, erased: true });

  expect(system.shown).toEqual([fromSystem(other)]);
});
