import { screen } from '@testing-library/react-native';
import { fakeServer, settle } from '../../../test/fakeServer';
import { aSession, maja } from '../../../test/records';
import { fakeSchedule, on, openApp, tap, unstaffed, upForSwap } from '../../../test/schedule';

const server = fakeServer();
const schedule = fakeSchedule(server);
const planSummary = { title: 'Hill intervals', format: '4 × 4 min', blockMinutes: [10, 35] };

test('a return visit shows the day at once, with a server that never answers', async () => {
  schedule.sessions = [aSession({ planSummary }), aSession(on('2027-01-14'))];
  await openApp();
  await settle(5_000);

  await server.restartApp();
  server.state = 'silent';
  await openApp();

  expect(screen.getByText('2 sessions this week · 1 h 30 min')).toBeTruthy();
  expect(screen.getByText('18:00–18:45 · Södermalm · Studio 1')).toBeTruthy();
  expect(screen.getByText('Hill intervals · 4 × 4 min')).toBeTruthy();
  expect(screen.getByText('In 8 h')).toBeTruthy();
});

test('"No upcoming sessions" gives way to a session that is months ahead', async () => {
  await openApp();
  expect(screen.getByText('No upcoming sessions')).toBeTruthy();

  schedule.sessions = [aSession(on('2027-11-02'))];
  await server.emit({ type: 'sessions_changed', sessions: schedule.sessions });
  expect(screen.queryByText('No upcoming sessions')).toBeNull();
  expect(screen.getByText('Tue 2 Nov · 18:00–18:45')).toBeTruthy();
});

const comingDays = () =>
  screen.queryAllByText(/ · 18:00–18:45$/).map((row) => row.children.join('').split(' · ')[0]);

test('my coming sessions stand under the chosen day, five at first', async () => {
  schedule.sessions = [
    ...['12', '13', '15', '18', '20', '22', '25'].map((day) => aSession(on(`2027-01-${day}`))),
    aSession({ ...on('2027-01-14'), status: 'cancelled' }),
    upForSwap(on('2027-02-03')),
  ];
  await openApp();
  expect(comingDays()).toEqual([
    'Tomorrow',
    'Fri 15 Jan',
    'Mon 18 Jan',
    'Wed 20 Jan',
    'Fri 22 Jan',
  ]);

  await tap('Show more');
  expect(comingDays().slice(5)).toEqual(['Mon 25 Jan', 'Wed 3 Feb']);
  expect(screen.getByText('Swap requested')).toBeTruthy();

  await tap(/^Friday 15 January/, 'radio');
  expect(comingDays()[0]).toBe('Mon 18 Jan');
  await tap(/^Mon 18 Jan/);
  expect(screen.getByText(/Monday 18 January/)).toBeTruthy();
});

test('the coming sessions go on past the end of a later month', async () => {
  schedule.sessions = ['2027-02-27', '2027-03-02'].map((day) => aSession(on(day)));
  await openApp('MySessions', { date: '2027-02-25' });
  expect(comingDays()).toEqual(['Sat 27 Feb', 'Tue 2 Mar']);
});

test('an admin sees the day at the gyms that they run, until they have a class', async () => {
  const atGym = [unstaffed(), unstaffed({ ...on('2027-01-13'), room: 'Terrace' })];
  server.on('GET /sessions', ({ query }) =>
    atGym.filter(
      ({ gymId, date }) => gymId === query.gymId && date >= query.from && date <= query.to,
    ),
  );
  await openApp();
  expect(screen.queryByText('Needs coach')).toBeNull();

  const user = { ...maja, role: 'admin', adminGymIds: [atGym[0].gymId] };
  server.on('GET /me', () => user);
  await server.emit({ type: 'me_changed', user });
  await settle();
  expect(screen.queryByText('No upcoming sessions')).toBeNull();
  expect(screen.getByRole('button', { name: '18:00–18:45 · Spinning' })).toHaveTextContent(
    /Needs coach/,
  );
  expect(screen.queryByText('Terrace')).toBeNull();

  await tap('Wednesday 13 January', 'radio');
  expect(screen.getByText('Terrace')).toBeTruthy();

  await server.emit({ type: 'sessions_changed', sessions: [aSession(on('2027-01-20'))] });
  expect(screen.queryByText('Terrace')).toBeNull();
});

test('the next month is there without the server, with what has changed since', async () => {
  const session = aSession(on('2027-02-01'));
  schedule.sessions = [session, aSession(on('2027-02-26'))];
  await openApp();
  await tap('Month', 'radio');
  await server.emit({
    type: 'sessions_changed',
    sessions: [{ ...session, room: 'Terrace', revision: 9 }],
  });

  server.state = 'silent';
  await tap('Next month');
  expect(screen.getByRole('radio', { name: 'Friday 26 February, 1 session' })).toBeTruthy();
  expect(screen.getByText('18:00–18:45 · Södermalm · Terrace')).toBeTruthy();
});

test('the month marks the days that I lead, and is still chosen after a restart', async () => {
  schedule.sessions = [
    aSession(on('2027-01-28')),
    aSession({ ...on('2027-01-29'), status: 'cancelled' }),
  ];
  await openApp();
  await tap('Month', 'radio');
  await tap('Friday 29 January', 'radio');
  expect(screen.getByText('Cancelled')).toBeTruthy();
  await settle(5_000);

  await server.restartApp();
  await openApp();
  expect(screen.getByRole('radio', { name: 'Thursday 28 January, 1 session' })).toBeTruthy();
});

test("a card follows the clock, and the calendar moves on at the gym's midnight", async () => {
  schedule.sessions = [aSession(), aSession(on('2027-01-15'))];
  await openApp();
  const at = (time: string) => {
    jest.setSystemTime(new Date(`2027-01-12T${time}:00Z`));
    return settle(5_000);
  };

  await at('17:00');
  expect(screen.getByText('In progress')).toBeTruthy();
  expect(screen.getByText('No plan attached')).toBeTruthy();

  await at('17:45');
  expect(screen.getByText('Finished')).toBeTruthy();
  expect(screen.queryByText('No plan attached')).toBeNull();

  await at('23:00');
  expect(screen.getByRole('radio', { name: 'Today, Wednesday 13 January' })).toBeChecked();
});
