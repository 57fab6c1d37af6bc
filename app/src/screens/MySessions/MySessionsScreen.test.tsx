import { screen } from '@testing-library/react-native';
import { fakeServer, settle } from '../../../test/fakeServer';
import { aSession } from '../../../test/records';
import { fakeSchedule, on, openApp, tap } from '../../../test/schedule';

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

  await tap('Show day');
  expect(screen.getByRole('radio', { name: 'Tuesday 2 November, 1 session' })).toBeChecked();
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
  expect(screen.queryByText('Next session')).toBeNull();

  await at('17:45');
  expect(screen.getByText('Finished')).toBeTruthy();
  expect(screen.getByText('Next session')).toBeTruthy();

  await at('23:00');
  expect(screen.getByRole('radio', { name: 'Today, Wednesday 13 January' })).toBeChecked();
});
