import type { Concept, Directory, Gym, User } from '@inhopp/contract/directory';
import type { Session } from '@inhopp/contract/sessions';
import { randomUUID } from 'node:crypto';

const chainId = randomUUID();

export const gym: Gym = {
  id: randomUUID(),
  chainId,
  name: 'Södermalm',
  timezone: 'Europe/Stockholm',
};

export const spinning: Concept = {
  id: randomUUID(),
  chainId,
  name: 'Spinning',
  chatChannelId: randomUUID(),
  color: 'blue',
  icon: 'riding',
  retired: false,
};

const aUser = (fields: Partial<User> = {}): User => ({
  id: randomUUID(),
  email: 'maja@example.com',
  name: 'Maja Lind',
  phone: null,
  sharesPhone: false,
  language: 'en',
  chainId,
  role: 'coach',
  gymIds: [gym.id],
  adminGymIds: [],
  conceptIds: [spinning.id],
  active: true,
  createdAt: '2027-01-01T00:00:00.000Z',
  twoStep: false,
  passwordIsTemporary: false,
  hasSignedIn: true,
  ...fields,
});

export const maja = aUser();
export const hugo = aUser({ name: 'Hugo Ek', email: 'hugo@example.com' });

export const chainDirectory: Directory = {
  chain: { id: chainId, name: 'Puls' },
  gyms: [gym],
  concepts: [spinning],
  people: [maja, hugo].map(({ id, name }) => ({ id, name })),
};

/** Maja's spinning on Tuesday 12 January 2027, at 18:00 in Stockholm. */
export const aSession = (fields: Partial<Session> = {}): Session => ({
  id: randomUUID(),
  gymId: gym.id,
  conceptId: spinning.id,
  room: 'Studio 1',
  date: '2027-01-12',
  start: '2027-01-12T17:00:00.000Z',
  end: '2027-01-12T17:45:00.000Z',
  coachId: maja.id,
  planId: null,
  status: 'staffed',
  createdBy: hugo.id,
  seriesId: null,
  swap: null,
  planSummary: null,
  revision: 1,
  ...fields,
});
