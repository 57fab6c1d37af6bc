import { addDays } from '@inhopp/contract/days';
import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../test/fakeServer';
import { nativeFaults } from '../../../test/nativeTree';
import { aSession, hugo, maja } from '../../../test/records';
import {
  aimAndTap,
  anOpening,
  fakeSchedule,
  on,
  openApp,
  takenBy,
  tap,
  unstaffed,
  upForSwap,
} from '../../../test/schedule';

const server = fakeServer();
const schedule = fakeSchedule(server);
const takeButtons = () => screen.queryAllByLabelText(/^Take Spinning/);

test('a session that a colleague takes keeps its place, without Take', async () => {
  const [first, second] = [unstaffed(), unstaffed(on('2027-01-13'))];
  schedule.sessions = [first, second];
  await openApp('Openings');
  expect(takeButtons()).toHaveLength(2);

  await server.emit({ type: 'sessions_changed', sessions: [takenBy(hugo, first)] });

  expect(screen.getByText('Taken by Hugo Ek')).toBeTruthy();
  expect(takeButtons()).toHaveLength(1);
});

test('of 1,500 openings, only the first are drawn', async () => {
  schedule.sessions = Array.from({ length: 1_500 }, (_, index) =>
    unstaffed(on(addDays('2027-01-13', Math.floor(index / 5)))),
  );
  await openApp();
  await tap(/99\+ sessions you can take/);

  expect(takeButtons().length).toBeGreaterThan(0);
  expect(takeButtons().length).toBeLessThan(50);
});

test('a series counts as one', async () => {
  schedule.sessions = ['15', '22'].map((day) =>
    unstaffed({ ...on(`2027-01-${day}`), seriesId: 'fridays' }),
  );
  await openApp();

  expect(screen.getByText('1 session you can take')).toBeTruthy();
});

test('with nothing to take, the card leads to my own requests', async () => {
  schedule.sessions = [upForSwap()];
  await openApp();
  await tap(/1 open swap request/);

  expect(screen.getByRole('button', { name: 'Withdraw Spinning, today 18:00' })).toBeEnabled();
});

test('what is put to me comes first, and what is outside my week or declined is folded away', async () => {
  const mine = aSession(on('2027-01-21'));
  const offer = upForSwap({ ...on('2027-01-20'), coachId: hugo.id, room: 'Room C' });
  Object.assign(offer.swap!, { toUserIds: [maja.id], inReturnId: mine.id });
  schedule.sessions = [mine];
  const list = [
    anOpening(unstaffed({ room: 'Room A' }), { usuallyBusy: true }),
    anOpening(unstaffed({ ...on('2027-01-13'), room: 'Room B' })),
    anOpening(unstaffed({ ...on('2027-01-14'), room: 'Room D' }), { declined: true }),
    anOpening(offer, { usuallyBusy: true }),
  ];
  server.on('GET /me/openings', () => list);
  const rooms = () => screen.getAllByText(/Room/).map(({ props }) => props.children.at(-1));
  await openApp();
  await tap(/2 sessions you can take/);

  expect(rooms()).toEqual(['C', 'B']);
  expect(screen.getByText('Spinning · Thu 21 Jan 18:00 · Södermalm')).toBeTruthy();
  await tap('1 outside your usual week');
  await tap('1 that you can’t make');
  expect(rooms()).toEqual(['C', 'B', 'A', 'D']);
  expect(screen.getAllByText('Undo my no')).toHaveLength(1);
  expect(nativeFaults()).toEqual([]);
});

test('a series is one card without its odd week, and says which weeks it could not take', async () => {
  const weeks = ['15', '22', '29'].map((day) =>
    unstaffed({ ...on(`2027-01-${day}`), seriesId: 'fridays' }),
  );
  schedule.sessions = [...weeks, unstaffed({ ...on('2027-02-04'), seriesId: 'fridays' })];
  server.on('POST /me/openings/take', () => ({
    taken: [takenBy(maja, weeks[0])],
    refused: [
      { id: weeks[1].id, code: 'already_taken' },
      { id: weeks[2].id, code: 'overlap' },
    ],
  }));
  await openApp('Openings');
  expect(takeButtons()).toHaveLength(1);
  await tap(/^Choose weeks/);
  expect(nativeFaults()).toEqual([]);
  await tap('Close');

  await aimAndTap('Take all 3: Spinning, Fridays 18:00–18:45');

  expect(server.calls('POST /me/openings/take')[0].body.sessionIds).toEqual(
    weeks.map(({ id }) => id),
  );
  expect(screen.getByText(/first to Fri\s22\sJan.*that time on Fri\s29\sJan/)).toBeTruthy();
  expect(nativeFaults()).toEqual([]);
});
