import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { timing } from '@/config/timing';
import { reportServer } from '@/services/connectivity';
import { putMe } from '@/store/signIn';
import { fakeServer, refuse, settle } from '../../../test/fakeServer';
import { aFit } from '../../../test/planning';
import { aSession, chainDirectory, gym, hugo, maja } from '../../../test/records';
import {
  aCandidate,
  fakeSchedule,
  on,
  openApp,
  takenBy,
  tap,
  unstaffed,
} from '../../../test/schedule';

const server = fakeServer();
const schedule = fakeSchedule(server);
const solna = { ...gym, id: randomUUID(), name: 'Solna' };
const admin = {
  ...maja,
  role: 'admin',
  gymIds: [gym.id, solna.id],
  adminGymIds: [gym.id, solna.id],
};
const bodiesOf = (call) => server.calls(call).map(({ body }) => body);
const fitting = (...coaches) => ({ count: 1, roomInUseDates: [], coaches });

beforeEach(async () => {
  server.on('GET /me', () => admin);
  server.on('GET /directory', () => ({ ...chainDirectory, gyms: [gym, solna] }));
  server.on('GET /sessions', ({ query }) =>
    schedule.sessions.filter(
      ({ gymId, coachId, date }) =>
        (query.gymId ? gymId === query.gymId : coachId === maja.id) &&
        date >= query.from &&
        date <= query.to,
    ),
  );
  server.on('POST /admin/availability', () => fitting(aFit(maja), aFit(hugo)));
  server.on('POST /sessions/:id/availability', () => fitting(aFit(maja), aFit(hugo)));
  await act(async () => putMe(admin));
  await settle();
});

describe('the week', () => {
  test('opens at today, with the earlier days one tap away', async () => {
    const monday = ['A', 'B', 'C'].map((room) => aSession({ ...on('2027-01-11'), room }));
    schedule.sessions = [...monday, aSession({ room: 'Loft' })];
    await openApp('Planning');
    expect(screen.getByText('Loft')).toBeTruthy();
    expect(screen.queryByText('Yesterday')).toBeNull();

    await tap('Earlier in the week');

    expect(screen.getByText('Yesterday')).toBeTruthy();
  });

  test('the next one shows without waiting for the server', async () => {
    schedule.sessions = [aSession({ ...on('2027-01-19'), coachId: hugo.id })];
    await openApp('Planning');
    server.hold('GET /sessions');

    await tap('Next week');
    expect(screen.getByText('Hugo Ek · Studio 1')).toBeTruthy();

    await tap(/Back to today/);
    expect(screen.getByText('Nothing planned this week')).toBeTruthy();
  });

  test('the chosen gym is remembered when the app is opened again', async () => {
    await openApp('Planning');
    await tap('Gym: Södermalm');
    await tap('Solna', 'radio');
    await settle(timing.toast);

    await server.restartApp();
    await openApp('Planning');

    expect(screen.getByRole('button', { name: 'Gym: Solna' })).toBeTruthy();
  });
});

describe('the form', () => {
  test('sends only what was changed, so a take made meanwhile stands', async () => {
    const session = unstaffed();
    schedule.sessions = [session];
    server.on('PATCH /sessions/:id', () => [takenBy(hugo, session)]);
    await openApp('SessionForm', { id: session.id });

    fireEvent.changeText(screen.getByLabelText('Room'), 'Loft');
    await server.emit({ type: 'sessions_changed', sessions: [takenBy(hugo, session)] });
    await tap('Save');

    expect(bodiesOf('PATCH /sessions/:id')).toEqual([{ room: 'Loft', scope: 'one' }]);
  });

  test('warns before saving, and saves all the same', async () => {
    const dates = ['2027-01-12'];
    const fit = aFit(hugo, { qualified: false, awayDates: dates, tightDates: dates });
    server.on('POST /admin/availability', () => ({ ...fitting(fit), roomInUseDates: dates }));
    server.on('POST /sessions', () => (schedule.sessions = [aSession({ coachId: hugo.id })]));
    await openApp('SessionForm');

    await tap(/Hugo Ek/, 'radio');
    expect(screen.getByText(/Hugo Ek does not have the concept Spinning/)).toBeTruthy();
    expect(screen.getByText(/Hugo Ek is away on Tue 12 Jan/)).toBeTruthy();
    expect(screen.getByText(/under 30 min between two gyms/)).toBeTruthy();
    expect(screen.getByText(/Another session has this room/)).toBeTruthy();
    await tap('Add session');

    expect(bodiesOf('POST /sessions')).toMatchObject([{ coachId: hugo.id, date: '2027-01-12' }]);
    expect(screen.getByText('Hugo Ek · Studio 1')).toBeTruthy();
  });

  test('a save that may have reached the server is repeated under the same key', async () => {
    server.on('POST /sessions', () => refuse('server_error'));
    await openApp('SessionForm');
    await tap(/Repeat weekly/, 'switch');

    await tap('Add 20 sessions');
    await tap('Add 20 sessions');

    const keys = server.calls('POST /sessions').map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });
});

test('an assigned session leaves Needs attention before the list is fetched again', async () => {
  const session = unstaffed();
  server.on('GET /admin/attention', () => [
    { session, candidates: [aCandidate(hugo)], whyNobody: null },
  ]);
  server.on('PATCH /sessions/:id', () => [takenBy(hugo, session)]);
  await openApp('Attention');
  server.hold('GET /admin/attention');

  await tap('Hugo Ek');
  await tap('Assign Hugo Ek');

  expect(bodiesOf('PATCH /sessions/:id')).toEqual([{ coachId: hugo.id, scope: 'one' }]);
  expect(screen.getByText('Every class has a coach')).toBeTruthy();
});

test("the admin's actions need a connection", async () => {
  schedule.sessions = [aSession({ coachId: hugo.id })];
  await openApp('Session', { id: schedule.sessions[0].id });
  expect(screen.getByRole('button', { name: 'Take coach off' })).toBeEnabled();

  server.state = 'down';
  act(() => reportServer(false));

  expect(screen.getByRole('button', { name: 'Take coach off' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeTruthy();
});
