import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Dimensions } from 'react-native';
import { timing } from '@/config/timing';
import { navigationRef, openScreen } from '@/navigation/ref';
import { reportServer } from '@/services/connectivity';
import { putMe } from '@/store/signIn';
import { fakeServer, refuse, settle } from '../../../test/fakeServer';
import { nativeFaults } from '../../../test/nativeTree';
import { aFit, anAvailability } from '../../../test/planning';
import { aSession, chainDirectory, gym, hugo, maja } from '../../../test/records';
import {
  aCandidate,
  aimAndTap,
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

beforeEach(async () => {
  server.on('GET /me', () => admin);
  server.on('GET /directory', () => ({ ...chainDirectory, gyms: [gym, solna] }));
  server.on('POST /admin/availability', () => anAvailability(aFit(maja), aFit(hugo)));
  server.on('POST /sessions/:id/availability', () => anAvailability(aFit(maja), aFit(hugo)));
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

  test('the route follows the arrows, and a link still leads to its own week', async () => {
    await openApp('Planning');

    await tap('Next week');
    expect(navigationRef.getCurrentRoute().params).toMatchObject({ date: '2027-01-18' });

    await act(async () => openScreen('Planning', { date: '2027-02-01' }));
    await settle();
    expect(screen.getByText('Week 5')).toBeTruthy();
  });

  test('a filter narrows it and its counts, follows to the next week, and ends with its pills', async () => {
    schedule.sessions = [
      aSession({ coachId: hugo.id }),
      aSession({ coachId: hugo.id, room: 'Loft' }),
      unstaffed({ room: 'Loft' }),
      aSession({ ...on('2027-01-19'), room: 'Attic' }),
    ];
    await openApp('Planning');

    await tap('Filter');
    await tap('Room: All rooms');
    await tap('Loft', 'radio');
    expect(screen.getByRole('radio', { name: 'All' })).toHaveTextContent('All2');
    await tap('Coach: All coaches');
    await tap('Hugo Ek', 'radio');
    expect(screen.getAllByText('Spinning')).toHaveLength(1);
    expect(nativeFaults()).toEqual([]);

    await tap('Next week');
    expect(screen.getByText('No session this week fits the filter.')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Coach: Hugo Ek' })).toBeTruthy();
    await tap('Stop filtering');
    expect(screen.getByText('Attic')).toBeTruthy();
  });

  describe('a row that is reused for the next week', () => {
    const seriesId = randomUUID();
    const weeksOf = (fields) =>
      ['2027-01-12', '2027-01-19'].map((date) => aSession({ ...on(date), seriesId, ...fields }));

    test('opens that week, but not by a press that began the week before', async () => {
      schedule.sessions = weeksOf({ coachId: hugo.id });
      const opened = () => server.calls('GET /sessions/:id').map(({ params }) => params.id);
      await openApp('Planning');

      fireEvent(screen.getByRole('button', { name: /Hugo Ek/ }), 'pressIn');
      await tap('Next week');
      await tap(/Hugo Ek/);
      expect(opened()).toEqual([]);

      await tap(/Hugo Ek/);
      expect(opened()).toEqual([schedule.sessions[1].id]);
    });

    test('has a Take that must be aimed at afresh', async () => {
      schedule.sessions = weeksOf({ coachId: null, status: 'unstaffed' });
      const next = schedule.sessions[1];
      server.on('POST /sessions/:id/take', () => takenBy(maja, next));
      await openApp('Planning');
      await settle(timing.aim);

      await tap('Next week');
      expect(screen.getByRole('button', { name: /^Take / })).toBeDisabled();
      await aimAndTap(/^Take /);

      expect(server.calls('POST /sessions/:id/take')).toMatchObject([{ params: { id: next.id } }]);
    });

    test('does not call it taken because the week before was open', async () => {
      const [first, second] = weeksOf({ coachId: null, status: 'unstaffed' });
      schedule.sessions = [first, takenBy(hugo, second)];
      await openApp('Planning');

      await tap('Next week');

      expect(screen.getByText('Hugo Ek · Studio 1')).toBeTruthy();
      expect(screen.queryByText('Taken')).toBeNull();
    });
  });

  describe('on the board', () => {
    const window = Dimensions.get('window');
    beforeEach(() => act(() => Dimensions.set({ window: { ...window, width: 1180 } })));
    afterEach(() => act(() => Dimensions.set({ window })));

    test('a screen reader opens a card after a scroll that began on another', async () => {
      schedule.sessions = [aSession({ room: 'Loft' }), aSession({ room: 'Attic' })];
      await openApp('Planning');

      fireEvent(screen.getByRole('button', { name: /Loft/ }), 'pressIn');
      await tap(/Attic/);

      expect(navigationRef.getCurrentRoute().params).toEqual({ id: schedule.sessions[1].id });
    });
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
    server.on('POST /admin/availability', () => ({
      ...anAvailability(fit),
      roomInUseDates: dates,
    }));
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

  test('the repeat switch and the button both leave out a closed day', async () => {
    const checks = { ...anAvailability(), count: 19, skippedDates: ['2027-01-19'] };
    server.on('POST /admin/availability', () => checks);
    await openApp('SessionForm');

    await tap(/Repeat weekly/, 'switch');

    expect(screen.getByText(/^Until .* 19 sessions$/)).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Add 19 sessions' })).toBeTruthy();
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

const noWarnings = { coachIsFree: true, roomInUse: false, unqualified: false, tight: false };

test('closed days are listed as periods, and reopen with their coaches', async () => {
  const days = {
    '01-11': 'Past',
    '03-26': 'Easter',
    '03-27': 'Easter',
    '03-28': 'Floor',
    '03-30': 'Floor',
  };
  server.on('GET /gyms/:id/closed-days', () =>
    Object.entries(days).map(([day, reason]) => ({ date: `2027-${day}`, reason })),
  );
  server.on('GET /admin/closures/reopening', () => [
    {
      ...aSession({ ...on('2027-03-26'), coachId: hugo.id }),
      ...noWarnings,
      coachIsFree: false,
      roomInUse: true,
    },
  ]);
  server.on('DELETE /admin/closures', () => []);
  await openApp('CloseDays', { gymId: gym.id });
  expect(screen.getAllByRole('button', { name: /^Reopen / })).toHaveLength(3);

  await tap('Reopen 26–27 March');
  expect(screen.getByText(/Hugo Ek is no longer free on Fri 26 Mar/)).toBeTruthy();
  expect(screen.getByText(/has this room at that time on Fri 26 Mar/)).toBeTruthy();
  expect(nativeFaults()).toEqual([]);
  await tap('Reopen the days');

  expect(bodiesOf('DELETE /admin/closures')).toEqual([
    { gymId: gym.id, from: '2027-03-26', to: '2027-03-27', withCoach: true },
  ]);
});

test('a cancelled session says why, and can be restored after it has passed', async () => {
  const session = aSession({ ...on('2027-01-11'), coachId: hugo.id });
  schedule.sessions = [{ ...session, status: 'cancelled', cancelReason: 'Power cut' }];
  server.on('GET /sessions/:id/restore/preview', () => [{ ...session, ...noWarnings }]);
  server.on('POST /sessions/:id/restore', () => takenBy(hugo, session));
  await openApp('Session', { id: session.id });
  expect(screen.getByText('Power cut')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Delete session' })).toBeNull();

  await tap('Restore session');
  expect(nativeFaults()).toEqual([]);
  await tap('Restore 1 session');

  expect(bodiesOf('POST /sessions/:id/restore')).toEqual([{ scope: 'one', withCoach: true }]);
});

test("taking a substitute off cannot reach the regular coach's weeks", async () => {
  schedule.sessions = [aSession({ coachId: hugo.id, seriesId: randomUUID() })];
  server.on('POST /sessions/:id/availability', () => ({
    ...anAvailability(),
    regular: { coachId: maja.id },
  }));
  await openApp('Session', { id: schedule.sessions[0].id });

  await tap('Take coach off');

  expect(screen.getByRole('button', { name: 'Take Hugo Ek off' })).toBeEnabled();
  expect(screen.queryByRole('radio', { name: 'This and following' })).toBeNull();
});

test('an assigned session leaves Needs attention before the list is fetched again', async () => {
  const session = unstaffed();
  server.on('GET /admin/attention', () => [
    { session, candidates: [aCandidate(hugo)], whyNobody: null },
  ]);
  server.on('GET /admin/attention/later', () => []);
  server.on('PATCH /sessions/:id', () => [takenBy(hugo, session)]);
  await openApp('Attention');
  server.hold('GET /admin/attention');

  await tap('Hugo Ek');
  await tap('Assign Hugo Ek');

  expect(bodiesOf('PATCH /sessions/:id')).toEqual([{ coachId: hugo.id, scope: 'one' }]);
  expect(screen.getByText('The next 14 days are covered')).toBeTruthy();
});

test('a gap in a series that has a coach later on is assigned for that week alone', async () => {
  const seriesId = randomUUID();
  const weeks = ['2027-07-06', '2027-07-13'].map((date) => unstaffed({ ...on(date), seriesId }));
  server.on('GET /admin/attention', () => []);
  server.on('GET /admin/attention/later', () => [
    { session: weeks[0], weeks, restOfSeries: false },
  ]);
  server.on('PATCH /sessions/:id', () => [takenBy(hugo, weeks[0])]);
  await openApp();

  await tap(/^Gaps further ahead/);
  expect(screen.getByText('2 weeks need a coach')).toBeTruthy();
  expect(nativeFaults()).toEqual([]);
  await tap(/^Assign coach: Spinning, Tuesdays/);
  await tap(/Hugo Ek/, 'radio');
  await tap('Assign Hugo Ek');

  expect(bodiesOf('PATCH /sessions/:id')).toEqual([{ coachId: hugo.id, scope: 'one' }]);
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
