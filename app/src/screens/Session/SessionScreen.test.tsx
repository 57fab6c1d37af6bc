import type { Session } from '@inhopp/contract/sessions';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { fakeServer, refuse, settle } from '../../../test/fakeServer';
import { nativeFaults } from '../../../test/nativeTree';
import { aSession, hugo, maja } from '../../../test/records';
import {
  aCandidate,
  aimAndTap,
  fakeSchedule,
  openApp,
  requestOf,
  takenBy,
  tap,
  unstaffed,
  upForSwap,
} from '../../../test/schedule';

const server = fakeServer();
const schedule = fakeSchedule(server);
const message = () => screen.getByLabelText('Message (optional)');

async function open(session: Session) {
  schedule.sessions = [session];
  await openApp('Session', { id: session.id });
  return session;
}

describe('taking', () => {
  test('a double tap sends one take, for the swap that was shown', async () => {
    const answer = server.hold('POST /sessions/:id/take');
    const session = await open(upForSwap({ coachId: hugo.id }));
    expect(screen.getByText('Hugo Ek needs someone to step in')).toBeTruthy();

    await aimAndTap('Take it');
    await tap('Take it');
    await answer(takenBy(maja, session));

    const bodies = server.calls('POST /sessions/:id/take').map(({ body }) => body);
    expect(bodies).toEqual([{ swapId: session.swap!.id }]);
    expect(screen.getByText('You lead')).toBeTruthy();
    expect(screen.getByText('Spinning today 18:00 is yours.')).toBeTruthy();
  });

  test('the loser is told who won, and sees it without any event', async () => {
    server.on('POST /sessions/:id/take', () => refuse('already_taken', { name: hugo.name }));
    const session = await open(unstaffed());
    schedule.sessions = [takenBy(hugo, session)];

    await aimAndTap('Take session');

    expect(screen.getByText('Already taken by Hugo Ek')).toBeTruthy();
    expect(screen.getByText('Hugo Ek')).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Take session' })).toBeNull();
  });

  test('a plan that will not come along is said so beforehand', async () => {
    const session = upForSwap({ coachId: hugo.id });
    server.on('GET /sessions/:id/swap', () => requestOf(session, { includePlan: false }));
    await open(session);

    expect(screen.getByText('The plan does not come along, so bring your own.')).toBeTruthy();
  });

  test('Take goes as the session starts', async () => {
    const session = await open(unstaffed());
    jest.setSystemTime(new Date(session.start));
    await settle(5_000);

    expect(screen.queryByRole('button', { name: 'Take session' })).toBeNull();
    expect(screen.getByText('This session has started, and ends at 18:45.')).toBeTruthy();
  });

  test('Take is disabled once the server is gone', async () => {
    await open(unstaffed());
    server.state = 'down';
    await aimAndTap('Take session');

    expect(screen.getByRole('button', { name: 'Take session' })).toBeDisabled();
    expect(screen.getAllByText('Needs connection')).not.toHaveLength(0);
  });
});

describe('asking for a swap', () => {
  test('a failed request keeps the message, and is repeated under the same key', async () => {
    const planSummary = { title: 'Hill intervals', format: '', blockMinutes: [45] };
    const session = await open(aSession({ planSummary }));
    server.on('GET /sessions/:id/candidates', () => [
      aCandidate(hugo, { atGymUntil: '2027-01-12T16:55:00Z' }),
    ]);
    const answer = server.hold('POST /sessions/:id/swap');

    await tap('Request swap');
    expect(screen.getByText('At the gym until 17:55')).toBeTruthy();
    fireEvent.changeText(message(), 'Sore throat');
    await tap(/Include my plan/, 'switch');
    await tap('Ask 1 coach');
    await answer(refuse('server_error'));
    expect(message()).toHaveDisplayValue('Sore throat');

    await tap('Ask 1 coach');
    schedule.sessions = [upForSwap({ ...session, revision: 2 })];
    await answer(requestOf(schedule.sessions[0]));

    const [first, second] = server.calls('POST /sessions/:id/swap');
    expect(second.body).toEqual({ note: 'Sore throat', includePlan: false });
    expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
    expect(screen.getByText('Waiting for someone to step in')).toBeTruthy();
  });

  test('a message that is too long is refused beside its field', async () => {
    server.on('GET /sessions/:id/candidates', () => [aCandidate(hugo)]);
    await open(aSession());
    await tap('Request swap');
    fireEvent.changeText(message(), 'a'.repeat(501));
    await tap('Ask 1 coach');

    expect(screen.getByText(/500 characters/)).toBeTruthy();
    expect(server.calls('POST /sessions/:id/swap')).toEqual([]);
  });

  test('with everyone away, the sheet says that the admins are alerted', async () => {
    server.on('GET /sessions/:id/candidates', () => [aCandidate(hugo, { away: true })]);
    await open(aSession());
    await tap('Request swap');

    expect(screen.getByText('Nobody can take it right now')).toBeTruthy();
    expect(screen.getByText('Away')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Alert the admins' })).toBeEnabled();
  });

  test('a colleague who leads at the same time is offered a trade, and shows as asked', async () => {
    const hugos = aSession({ coachId: hugo.id });
    const session = await open(aSession());
    const choice = { toUserIds: [hugo.id], inReturnId: hugos.id };
    server.on('GET /sessions/:id/candidates', () => []);
    server.on('GET /sessions/:id/trades', () => [hugos]);
    server.on('GET /sessions/:id/asked', () => ({
      askedAt: '2027-01-12T09:00:00.000Z',
      coaches: [
        { userId: hugo.id, answer: null, reachable: false, phone: '070-111 11 11' },
        { userId: session.coachId!, answer: 'seen', reachable: true, phone: '070-222 22 22' },
      ],
    }));
    server.on('POST /sessions/:id/swap', () => {
      const offered = upForSwap({ ...session, revision: 2 });
      schedule.sessions = [{ ...offered, swap: { ...offered.swap!, ...choice } }, hugos];
      return requestOf(offered, choice);
    });

    await tap('Request swap');
    await tap(/Hugo Ek/, 'checkbox');
    expect(nativeFaults()).toEqual([]);
    await tap('Offer Hugo a trade');

    expect(server.calls('POST /sessions/:id/swap')).toMatchObject([{ body: choice }]);
    expect(screen.getByText('Gets no notifications')).toBeTruthy();
    expect(screen.getByRole('button', { name: /^Call / })).toHaveAccessibleName('Call Hugo Ek');
    expect(nativeFaults()).toEqual([]);
  });

  test('an offer that the colleague can no longer take says so, and promises no alert', async () => {
    const hugos = aSession({ coachId: hugo.id });
    const offer = upForSwap();
    Object.assign(offer.swap!, { asked: 0, toUserIds: [hugo.id], inReturnId: hugos.id });
    server.on('GET /sessions/:id/asked', () => ({
      askedAt: '2027-01-12T09:00:00.000Z',
      coaches: [],
    }));
    schedule.sessions = [offer, hugos];

    await openApp('Session', { id: offer.id });

    expect(screen.getByText(/^Your colleague can’t take this session now/)).toBeTruthy();
    expect(screen.queryByText(/admins have been alerted/)).toBeNull();
  });

  test('a request is withdrawn only after a yes', async () => {
    const session = await open(upForSwap());
    server.on('DELETE /sessions/:id/swap', () => {
      schedule.sessions = [takenBy(maja, session)];
      return requestOf(session, { status: 'withdrawn' });
    });

    await tap('Withdraw request');
    await tap('Keep asking');
    expect(server.calls('DELETE /sessions/:id/swap')).toEqual([]);

    await tap('Withdraw request');
    await tap('Withdraw');
    expect(screen.getByText('You lead')).toBeTruthy();
  });
});

test('the history names nobody who has left, and says where a session moved from', async () => {
  const entry = {
    actorId: hugo.id,
    coachId: null,
    previousStart: null,
    at: '2027-01-11T08:00:00Z',
  };
  server.on('GET /sessions/:id/history', () => [
    { ...entry, action: 'moved', previousStart: '2027-01-16T09:00:00Z' },
    { ...entry, action: 'took', actorId: maja.id, coachId: randomUUID() },
  ]);
  await open(aSession());
  await tap('History');

  expect(screen.getByText('Maja Lind took over from Former coach')).toBeTruthy();
  expect(screen.getByText('Before: Sat 16 Jan 10:00')).toBeTruthy();
});

test('a cancelled session offers nothing, and one that is gone says so', async () => {
  const session = await open(aSession({ status: 'cancelled' }));
  expect(screen.getByText('This session is cancelled and will not be held.')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Request swap|Attach plan/ })).toBeNull();

  schedule.sessions = [];
  await server.emit({ type: 'sessions_left', ids: [session.id] });
  expect(screen.getByText('This is no longer available')).toBeTruthy();
});
