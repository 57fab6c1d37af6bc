import 'react-native-gesture-handler/jestSetup';
import { act, screen } from '@testing-library/react-native';
import { player, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Dimensions, Vibration } from 'react-native';
import { toast } from '@/store/feedback';
import { fakeServer, refuse, returnToApp, settle } from '../../../test/fakeServer';
import { nativeFaults } from '../../../test/nativeTree';
import { aPlan, servePlans } from '../../../test/plans';
import { aSession, hugo } from '../../../test/records';
import { fakeSchedule, openApp, tap } from '../../../test/schedule';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const server = fakeServer();
const schedule = fakeSchedule(server);
const plan = aPlan();
const session = aSession({
  planId: plan.id,
  planSummary: { title: plan.title, format: '', blockMinutes: [10, 35] },
});
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

const leadButton = () => screen.queryByRole('button', { name: 'Lead' });

/** The app sleeps, with no timer running, until this time at the gym. */
async function wakeAt(time) {
  jest.setSystemTime(new Date(`2027-01-12T${time}+01:00`));
  await returnToApp();
}

function expectShown(title, countdown, header) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(countdown);
  if (header) expect(screen.getByText(header)).toBeOnTheScreen();
}

async function startClass() {
  await wakeAt('18:00:00');
  await openApp();
  await tap('Lead');
  await tap('Start');
}

beforeEach(() => {
  [vibrate, player.play, activateKeepAwakeAsync, deactivateKeepAwake].forEach((mock) =>
    mock.mockClear(),
  );
  schedule.sessions = [session];
  server.on('GET /sessions/:id', () => ({
    ...schedule.sessions[0],
    plan: schedule.sessions[0].planId && plan,
  }));
  servePlans(server, plan);
});

test.each([[[]], [['Session', { id: session.id }]]])(
  'Lead is offered from 30 minutes before until the end, on %j',
  async (destination) => {
    await wakeAt('17:29:59');
    await openApp(...destination);
    expect(leadButton()).toBeNull();
    await wakeAt('17:30:00');
    expect(leadButton()).toBeOnTheScreen();
    await wakeAt('18:44:00');
    expect(leadButton()).toBeOnTheScreen();
    await wakeAt('18:45:00');
    expect(leadButton()).toBeNull();
  },
);

test('start, pause, next and previous move the countdown and the end', async () => {
  await wakeAt('17:50:00');
  await openApp('Lead', { id: session.id });
  expectShown('Warm-up', '10:00', 'Block 1 of 2 · ends 18:45');
  expect(screen.getByText('Easy spin')).toBeOnTheScreen();
  expect(screen.getByText('Climbs')).toBeOnTheScreen();

  await wakeAt('18:02:00');
  await tap('Start');
  await settle(3_000);
  expectShown('Warm-up', '9:57', 'Block 1 of 2 · ends 18:47');
  await tap('Pause');
  await wakeAt('18:05:03');
  expectShown('Warm-up', '9:57', 'Block 1 of 2 · ends 18:50');

  await tap('Resume');
  await tap('Next block');
  expectShown('Climbs', '35:00', 'Block 2 of 2 · ends 18:40');
  await wakeAt('18:06:03');
  await tap('Previous block');
  expectShown('Climbs', '35:00');
  await tap('Previous block');
  expectShown('Warm-up', '10:00');

  await wakeAt('18:52:00');
  expectShown('Well done!', '0:00', 'Block 2 of 2');
  await tap('Start over');
  expectShown('Warm-up', '10:00');
});

test('the position survives a rotation, and a restart with no connection', async () => {
  await startClass();
  await wakeAt('18:12:20');
  const upright = Dimensions.get('window');
  act(() => Dimensions.set({ window: { ...upright, width: 844, height: 390 } }));
  expectShown('Climbs', '32:40');
  expect(nativeFaults()).toEqual([]);
  act(() => Dimensions.set({ window: upright }));

  await server.restartApp();
  server.state = 'down';
  await wakeAt('18:30:00');
  await openApp();
  await tap('Lead');
  expectShown('Climbs', '15:00', 'Block 2 of 2 · ends 18:45');
});

test('a class that overruns can be opened again', async () => {
  await wakeAt('18:10:00');
  await openApp();
  await tap('Lead');
  await tap('Start');
  await wakeAt('18:50:00');
  await tap('Close');
  await tap('Lead');
  expectShown('Climbs', '5:00', 'Block 2 of 2 · ends 18:55');

  await tap('Close');
  await wakeAt('18:56:00');
  expect(leadButton()).toBeNull();
});

test('a change of block is silent unless a signal is chosen, and a sound mixes with the music', async () => {
  async function runIntoSecondBlock() {
    await tap('Previous block');
    jest.setSystemTime(Date.now() + 599_000);
    await settle(2_000);
    expectShown('Climbs', /^3/);
    return [player.play.mock.calls.length, vibrate.mock.calls.length];
  }
  await startClass();
  expect(await runIntoSecondBlock()).toEqual([0, 0]);

  // Choosing a signal gives a sample of it.
  await tap(/^Signal.*none/);
  expect(await runIntoSecondBlock()).toEqual([2, 0]);
  expect(setAudioModeAsync.mock.calls).toMatchObject([[{ interruptionMode: 'mixWithOthers' }]]);
  await tap(/^Signal.*sound/);
  expect(await runIntoSecondBlock()).toEqual([2, 2]);
});

test('the screen stays awake, and a toast waits, until the view is closed', async () => {
  await startClass();
  const [[tag]] = activateKeepAwakeAsync.mock.calls;
  act(() => toast.error('A plan was not synced'));
  expect(screen.queryByText('A plan was not synced')).toBeNull();
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);

  await tap('Close');
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
  expect(screen.getByText('A plan was not synced')).toBeOnTheScreen();
});

test('the warning of a dark screen goes once the screen is kept awake', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('The page is hidden'));
  await openApp('Lead', { id: session.id });
  expect(screen.getByText(/may go dark/)).toBeOnTheScreen();
  await returnToApp();
  expect(screen.queryByText(/may go dark/)).toBeNull();
});

test('the view stays up when the signal goes just as its plan is renamed', async () => {
  await startClass();
  server.on('GET /sessions/:id', () => refuse('server_error'));
  const planSummary = { ...session.planSummary, title: 'Renamed' };
  await server.emit({
    type: 'sessions_changed',
    sessions: [{ ...session, revision: session.revision + 1, planSummary }],
  });
  expectShown('Warm-up', '10:00');
});

test('a session without a plan is led as one block', async () => {
  schedule.sessions = [aSession()];
  await startClass();
  expectShown('Spinning', '45:00', 'Block 1 of 1 · ends 18:45');
});

test('a rehearsal that was left running does not start the class', async () => {
  await wakeAt('17:20:00');
  await openApp('Session', { id: session.id });
  await tap('Rehearse');
  await tap('Start');
  await wakeAt('17:35:00');
  expectShown('Climbs', '30:00', 'Rehearsal · Block 2 of 2 · ends 18:05');

  await tap('Close');
  await tap('Lead');
  expectShown('Warm-up', '10:00', 'Block 1 of 2 · ends 18:45');
});

test.each(['Session', 'BankPlan', 'PlanEditor'])(
  'a plan can be rehearsed from %s',
  async (name) => {
    const shared = aPlan({ ownerId: hugo.id, shared: true });
    server.on('GET /plans/:id', () => shared);
    schedule.sessions = [{ ...session, coachId: hugo.id }];
    await wakeAt('17:45:00');
    await openApp(name, { id: { Session: session, BankPlan: shared, PlanEditor: plan }[name].id });
    expect(leadButton()).toBeNull();

    await tap('Rehearse');
    expectShown('Warm-up', '10:00', 'Rehearsal · Block 1 of 2 · ends 18:30');
  },
);
