import { randomUUID } from 'node:crypto';
import type { User } from '@inhopp/contract/directory';
import { hash } from '@node-rs/argon2';
import { Temporal } from 'temporal-polyfill';
import { startSignIn } from '../src/features/auth/signIns';
import { addConcepts } from '../src/features/directory/concepts';
import { addGym } from '../src/features/directory/gyms';
import { sql } from '../src/platform/database/sql';
import type { TestServer } from './server';

export const timezone = 'Europe/Stockholm';
export const password = 'kettlebell-at-dawn';
const passwordHash = await hash(password);

/** The gym-local date so many days from today. */
export const inDays = (days: number) =>
  Temporal.Now.plainDateISO(timezone).add({ days }).toString();

export type TestChain = Awaited<ReturnType<typeof makeChain>>;
export type TestMember = TestChain['admin'];

/** A chain with two gyms, two concepts and an admin of both gyms. Make one a test. */
export async function makeChain(server: Pick<TestServer, 'db' | 'client'>) {
  const { chainId, gym, otherGym, spinning, yoga } = await server.db.transaction(async (tx) => {
    const [chainId] = await tx.column<string>(
      sql`insert into chains (name) values ('Puls') returning id`,
    );
    const gym = await addGym(tx, { chainId, name: 'Södermalm', timezone });
    const otherGym = await addGym(tx, { chainId, name: 'Solna', timezone });
    const [spinning, yoga] = await addConcepts(tx, chainId, [
      { name: 'Spinning' },
      { name: 'Yoga' },
    ]);
    return { chainId, gym, otherGym, spinning, yoga };
  });

  /** Signed in. Unless told otherwise, an English-speaking spinning coach at the first gym. */
  async function addMember(name: string, traits: Partial<User> = {}) {
    const {
      role = 'coach',
      language = 'en',
      gymIds = [gym.id],
      adminGymIds = role === 'admin' ? gymIds : [],
      conceptIds = [spinning.id],
    } = traits;
    const email = traits.email ?? `${randomUUID()}@example.com`;
    const { token, user } = await server.db.transaction(async (tx) => {
      const [id] = await tx.column<string>(sql`
        insert into users (chain_id, email, name, language, admin_gym_ids, gym_ids, concept_ids, password_hash)
        values (${chainId}, ${email}, ${name}, ${language}, ${adminGymIds}, ${gymIds}, ${conceptIds}, ${passwordHash})
        returning id`);
      return startSignIn(tx, id);
    });
    return Object.assign(server.client(token), user);
  }

  const admin = await addMember('Astrid Admin', {
    role: 'admin',
    gymIds: [gym.id, otherGym.id],
    conceptIds: [],
  });

  /** Unless told otherwise, unstaffed spinning at the first gym, 18:00–19:00 in a week. */
  const sessionInput = (fields: object = {}) => ({
    gymId: gym.id,
    conceptId: spinning.id,
    room: 'Studio 1',
    date: inDays(7),
    startTime: '18:00',
    endTime: '19:00',
    ...fields,
  });
  const addSessions = (fields?: object): Promise<any[]> =>
    admin.post('/sessions', sessionInput(fields));
  const addSession = async (fields?: object) => (await addSessions(fields))[0];

  return {
    id: chainId,
    gym,
    otherGym,
    spinning,
    yoga,
    admin,
    addMember,
    sessionInput,
    addSession,
    addSessions,
  };
}
