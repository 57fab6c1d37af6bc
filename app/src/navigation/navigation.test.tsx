import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';
import { Layer } from '@/components/common/Sheet/Layer';
import { timing } from '@/config/timing';
import { confirm, toast } from '@/store/feedback';
import { completeSignIn, currentUser, signOut } from '@/store/signIn';
import { channelId, echoSocket } from '../../test/echoSocket';
import { fakeServer, refuse, settle } from '../../test/fakeServer';
import { aPush, fromSystem, system } from '../../test/push';
import { aSession, hugo, maja } from '../../test/records';
import { aCandidate, fakeSchedule, openApp, tap } from '../../test/schedule';
import { navigationRef, openScreen } from './ref';

const server = fakeServer();
echoSocket(server);
const schedule = fakeSchedule(server);
const session = aSession();
const stack = () => navigationRef.getRootState().routes;
const stackNames = () => stack().map(({ name }) => name);
const onBack = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(() => {
  schedule.sessions = [session];
  server.on('GET /sessions/:id/candidates', () => [aCandidate(hugo)]);
});

async function after(step) {
  await act(async () => void step());
  await settle(timing.beforePreload);
}

const openLink = (url) => after(() => Linking.addEventListener.mock.lastCall[1]({ url }));
const tapChatPush = () =>
  after(() => system.tapped.emit({ notification: fromSystem(aPush({ channelId })) }));

/** Android's back button, or a swipe that iOS has been told to hold back. */
function goBackBySystem() {
  if (Platform.OS === 'android') return after(onBack.mock.lastCall[1]);
  const [held] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  return after(() => held.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
}

test('another record gets its own screen, and the screens behind keep their order', async () => {
  await openApp('Session', { id: session.id });
  await after(() => openScreen('Session', { id: session.id }));
  await after(() => openScreen('Session', { id: aSession().id }));
  const behind = stack();
  expect(stackNames()).toEqual(['Tabs', 'Session', 'Session']);

  await after(() => openScreen('Session', { id: session.id }));
  expect(stack().slice(0, -1)).toEqual(behind);
});

test('Planning is ready before it is opened, and a change of tab fetches no sessions', async () => {
  await openApp();
  await settle(timing.beforePreload + timing.socketWait);
  expect(screen.queryByRole('button', { name: 'Filter' })).toBeNull();
  const fetched = server.calls('GET /sessions').length;

  await tap('Planning', 'tab');
  expect(screen.getByRole('button', { name: 'Filter' })).toBeTruthy();
  await tap('My sessions', 'tab');
  expect(server.calls('GET /sessions')).toHaveLength(fetched);
});

test('without a socket, a return to a tab fetches what has changed', async () => {
  server.on('POST /auth/socket-ticket', () => refuse('too_many_requests'));
  await server.restartApp();
  await openApp('More');
  await settle(timing.socketWait);

  schedule.sessions = [aSession({ room: 'Terrace' })];
  await tap('My sessions', 'tab');
  await settle(timing.socketWait);
  expect(screen.getByText(/Terrace/)).toBeTruthy();
});

test("the system's way back asks before it drops what was typed", async () => {
  await openApp('ChangePassword');
  fireEvent.changeText(screen.getByLabelText('New password'), 'burpees before breakfast');

  await goBackBySystem();
  await tap('Keep editing');
  expect(stackNames()).toEqual(['Tabs', 'ChangePassword']);

  await goBackBySystem();
  await tap('Discard');
  expect(stackNames()).toEqual(['Tabs']);
});

test('a tapped push opens over a sheet, which waits with what was typed in it', async () => {
  await openApp('Session', { id: session.id });
  await settle(timing.beforePreload);
  await tap('Request swap');
  fireEvent.changeText(screen.getByLabelText(/^Message/), 'I have a cold');

  await tapChatPush();
  expect(stackNames()).toEqual(['Tabs', 'Session', 'Channel']);
  expect(screen.queryByDisplayValue('I have a cold', { includeHiddenElements: true })).toBeNull();

  await tap('Back');
  expect(screen.getByDisplayValue('I have a cold')).toBeOnTheScreen();
});

test('a tapped push answers no to a question that was left open', async () => {
  const answered = jest.fn();
  await openApp();
  await after(() => confirm({ title: 'Delete?', confirmLabel: 'Delete' }).then(answered));

  await tapChatPush();
  expect(answered).toHaveBeenCalledWith(false);
  expect(screen.queryByText('Delete?')).toBeNull();
});

test('a toast stands in the topmost sheet, and stays when the sheets close', async () => {
  const toastsByLayer = () =>
    screen
      .UNSAFE_getAllByType(Layer)
      .map(
        (layer) => within(layer).queryAllByText('Copied', { includeHiddenElements: true }).length,
      );
  await openApp('Session', { id: session.id });
  await tap('Request swap');
  await after(() => confirm({ title: 'Delete?', confirmLabel: 'Delete' }));
  await after(() => toast.success('Copied'));
  expect(toastsByLayer()).toEqual([0, 1]);

  await tap('Cancel');
  expect(toastsByLayer()).toEqual([1]);

  await tap('Close');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('a link opens its screen, with My sessions to go back to', async () => {
  await openApp();
  await openLink(`inhopp://app/sessions/${session.id}`);
  expect(stack()).toMatchObject([
    { name: 'Tabs' },
    { name: 'Session', params: { id: session.id } },
  ]);
});

if (Platform.OS === 'android') {
  test('the back button goes one step back in a screen that has steps', async () => {
    server.on('POST /setup/check', () => undefined);
    await signOut();
    await openApp('Setup', { code: 'a-code' });
    fireEvent.changeText(screen.getByLabelText('Gym name'), 'Solna');
    await tap('Continue');

    await goBackBySystem();
    expect(screen.getByDisplayValue('Solna')).toBeOnTheScreen();
  });
}

describe('a set-up link that is opened while signed in', () => {
  const link = 'inhopp://app/setup#code=a-code';

  test('leads through sign-out and set-up to the new gym', async () => {
    server.on('POST /setup/check', () => undefined);
    await openApp();
    await openLink(link);
    await tap('Sign out first');
    await tap('Sign out');
    expect(screen.getByLabelText('Gym name')).toBeOnTheScreen();

    await after(() => completeSignIn({ token: 'a new token', user: hugo }));
    expect(stackNames()).toEqual(['Tabs']);
  });

  test('signs nobody out once it is spent', async () => {
    server.on('POST /setup/check', () => refuse('setup_code_invalid'));
    await openApp();
    await openLink(link);
    await settle(60_000);
    expect(server.calls('POST /setup/check')).toHaveLength(1);
    await tap('Go to My sessions');
    expect(stackNames()).toEqual(['Tabs']);
    expect(currentUser()).toEqual(maja);
  });
});
