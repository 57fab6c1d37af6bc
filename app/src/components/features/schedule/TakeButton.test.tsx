import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { timing } from '@/config/timing';
import { fakeServer, refuse, settle } from '../../../../test/fakeServer';
import { hugo, maja } from '../../../../test/records';
import {
  aimAndTap,
  fakeSchedule,
  on,
  openApp,
  takenBy,
  tap,
  unstaffed,
  upForSwap,
} from '../../../../test/schedule';

const server = fakeServer();
const schedule = fakeSchedule(server);
const takes = () => server.calls('POST /sessions/:id/take').map(({ params }) => params.id);
const place = jest.spyOn(View.prototype, 'getBoundingClientRect');

function store(session) {
  schedule.sessions = schedule.sessions.map((each) => (each.id === session.id ? session : each));
  return session;
}
const announce = (session) => server.emit({ type: 'sessions_changed', sessions: [store(session)] });

beforeEach(() => {
  place.mockReturnValue({ top: 0 });
  server.on('POST /sessions/:id/take', ({ params }) =>
    store(
      takenBy(
        maja,
        schedule.sessions.find(({ id }) => id === params.id),
      ),
    ),
  );
});

async function openGap() {
  const gap = unstaffed();
  schedule.sessions = [gap];
  await openApp('Session', { id: gap.id });
  return gap;
}

describe('Take ignores a press', () => {
  const surprises = {
    'just after it has appeared': async () => {},
    'at the moment that it moves': async () => {
      await settle(timing.aim);
      place.mockReturnValue({ top: 90 });
    },
    'just after it has moved': async () => {
      await settle(timing.aim);
      place.mockReturnValue({ top: 90 });
      await settle(300);
    },
    'just after its session got another time': async (gap) => {
      await settle(timing.aim);
      await announce({ ...gap, ...on('2027-01-14'), revision: 2 });
    },
  };

  test.each(Object.keys(surprises))('%s, and answers the next', async (surprise) => {
    const gap = await openGap();
    await surprises[surprise](gap);

    await tap('Take session');
    expect(takes()).toEqual([]);
    await aimAndTap('Take session');
    expect(takes()).toEqual([gap.id]);
  });
});

test.each([
  [/^Needs coach/, unstaffed],
  [/^Swaps/, (fields) => upForSwap({ ...fields, coachId: 'someone' })],
])('under the filter %s, a taken row keeps its place and says who has it', async (filter, make) => {
  const [first, second, third] = ['12', '13', '14'].map((day) =>
    make({ ...on(`2027-01-${day}`), room: `Room ${day}` }),
  );
  schedule.sessions = [first, second, third];
  await openApp('Planning');
  await tap(filter, 'radio');

  await aimAndTap(/^Take Spinning, today/);
  await announce(takenBy(hugo, second));

  const rows = () => screen.getAllByRole('button', { name: /Room/ });
  expect(rows()).toHaveLength(3);
  expect(rows()[0]).toHaveTextContent(/Room 12.*It’s yours/);
  expect(rows()[1]).toHaveTextContent(/Hugo Ek · Room 13.*Taken/);

  await tap(/^All/, 'radio');
  await tap(filter, 'radio');
  expect(rows()).toHaveLength(1);
});

describe('Undo', () => {
  const undo = () => screen.queryByRole('button', { name: 'Undo' });

  test('ignores the second tap of a double tap, and then gives the session back', async () => {
    const gap = await openGap();
    server.on('DELETE /sessions/:id/take', () => store({ ...gap, revision: 3 }));
    await aimAndTap('Take session');
    await settle(300);
    await tap('Undo');
    expect(server.calls('DELETE /sessions/:id/take')).toEqual([]);

    await aimAndTap('Undo');
    expect(screen.getByText('You no longer lead Spinning today 18:00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take session' })).toBeOnTheScreen();
    expect(undo()).toBeNull();
  });

  test('goes after a minute', async () => {
    await openGap();
    await aimAndTap('Take session');
    await settle(59_000);
    expect(undo()).toBeOnTheScreen();
    await settle(1_000);
    expect(undo()).toBeNull();
  });

  test('goes when someone changes the session', async () => {
    await openGap();
    await aimAndTap('Take session');
    await announce({ ...schedule.sessions[0], room: 'Loft', revision: 3 });
    expect(undo()).toBeNull();
  });

  test('that is refused says why, and leaves the session mine', async () => {
    await openGap();
    server.on('DELETE /sessions/:id/take', () => refuse('undo_too_late'));
    await aimAndTap('Take session');
    await aimAndTap('Undo');
    expect(screen.getByText(/too late|no longer be undone/i)).toBeOnTheScreen();
    expect(screen.getByText('You lead')).toBeOnTheScreen();
  });
});
