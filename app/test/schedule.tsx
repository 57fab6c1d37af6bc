import type { Session } from '@inhopp/contract/sessions';
import type { Candidate, Opening, SwapRequest } from '@inhopp/contract/swaps';
import { beforeEach } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { timing } from '@/config/timing';
import { Navigation } from '@/navigation';
import { openScreen } from '@/navigation/ref';
import { type fakeServer, refuse, settle } from './fakeServer';
import { renderOnPhone } from './phone';
import { aSession, maja } from './records';

const unremarkable = { away: false, usuallyBusy: false, atGymUntil: null, atGymFrom: null };

/** The fields that put a session on a day, at 18:00 in a Stockholm winter. */
export const on = (date: string) => ({
  date,
  start: `${date}T17:00:00.000Z`,
  end: `${date}T17:45:00.000Z`,
});

export const unstaffed = (fields: Partial<Session> = {}) =>
  aSession({ coachId: null, status: 'unstaffed', ...fields });

export const upForSwap = (fields: Partial<Session> = {}) =>
  aSession({ ...fields, status: 'swap_requested', swap: { id: randomUUID(), asked: 1 } });

export const takenBy = ({ id }: { id: string }, session: Session): Session => ({
  ...session,
  coachId: id,
  status: 'staffed',
  swap: null,
  revision: session.revision + 1,
});

export const anOpening = (session: Session, fields: Partial<Opening> = {}): Opening => ({
  session,
  declined: false,
  ...unremarkable,
  ...fields,
});

export const aCandidate = ({ id }: { id: string }, fields: Partial<Candidate> = {}): Candidate => ({
  userId: id,
  ...unremarkable,
  ...fields,
});

export const requestOf = (session: Session, fields: Partial<SwapRequest> = {}): SwapRequest => ({
  id: session.swap!.id,
  sessionId: session.id,
  requesterId: session.coachId!,
  taggedUserIds: [],
  toUserIds: [],
  inReturnId: null,
  reason: null,
  status: 'open',
  takenBy: null,
  messageId: randomUUID(),
  note: '',
  includePlan: true,
  createdAt: '2027-01-12T08:00:00.000Z',
  ...fields,
});

/** Answers Maja's reads of the schedule from `sessions`, which starts empty in each test. */
export function fakeSchedule(server: ReturnType<typeof fakeServer>) {
  const schedule = { sessions: [] as Session[] };
  const mine = () => schedule.sessions.filter(({ coachId }) => coachId === maja.id);

  beforeEach(() => {
    schedule.sessions = [];
    server.on('GET /sessions', ({ query }) =>
      schedule.sessions
        .filter(({ gymId, coachId }) => (query.gymId ? gymId === query.gymId : coachId === maja.id))
        .filter(({ date }) => date >= query.from && date <= query.to),
    );
    server.on('GET /sessions/:id', ({ params }) => {
      const session = schedule.sessions.find(({ id }) => id === params.id);
      return session ? { ...session, plan: null } : refuse('not_found');
    });
    server.on('GET /me/swaps', () => mine().filter(({ swap }) => swap));
    server.on('GET /me/openings', () =>
      schedule.sessions
        .filter(({ coachId, swap }) => coachId !== maja.id && (swap || !coachId))
        .map((session) => anOpening(session)),
    );
    server.on('GET /sessions/:id/trades', () => []);
    server.on('GET /sessions/:id/asked', () => ({ askedAt: null, coaches: [] }));
    server.on('GET /me/time-away', () => []);
    return server.signIn();
  });

  return schedule;
}

/** Starts the app on My sessions, and goes on to another screen if one is named. */
export async function openApp(...destination: Parameters<typeof openScreen> | []) {
  await renderOnPhone(<Navigation />);
  await settle();
  if (destination.length) await act(async () => openScreen(...destination));
  // Its code may have to load before its data.
  await settle();
  await settle();
}

/** Take and Undo answer only once they have stood still for a moment. */
export async function aimAndTap(name: string | RegExp) {
  await settle(timing.aim);
  await tap(name);
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}
