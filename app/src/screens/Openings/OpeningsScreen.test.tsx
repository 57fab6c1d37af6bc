import { addDays } from '@inhopp/contract/days';
import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../test/fakeServer';
import { hugo } from '../../../test/records';
import {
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

  expect(screen.getByText('Hugo Ek · Studio 1')).toBeTruthy();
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

test('with nothing to take, the card leads to my own requests', async () => {
  schedule.sessions = [upForSwap()];
  await openApp();
  await tap(/1 open swap request/);

  expect(screen.getByRole('button', { name: 'Withdraw Spinning, today 18:00' })).toBeEnabled();
});
