import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@inhopp/contract/auth';
import type { Directory, User } from '@inhopp/contract/directory';
import type { NewSession } from '@inhopp/contract/planning';
import type { Session } from '@inhopp/contract/sessions';
import { callerFor } from '../../dev/caller';
import { passwordIn } from '../../dev/mailedPassword';
import { setupForm } from '../../server/test/setupForm';
import { nextWeek } from './days';
import type { TestServer } from './server';

export interface Member extends User {
  password: string;
  token: string;
  /** Makes a call as this member: `api('POST /sessions', body)`. Throws on a refusal. */
  api<Answer = any>(call: string, body?: unknown): Promise<Answer>;
}

interface CoachDetails {
  name?: string;
  /** By name. */
  concepts?: string[];
  language?: User['language'];
  gymIds?: string[];
}

type SessionDetails = Partial<NewSession> & { concept?: string; coach?: Member };

export type TestGym = Awaited<ReturnType<typeof createGym>>;

/** A chain of its own with one gym, three concepts and an admin, made through the public calls. */
export async function createGym(server: TestServer) {
  async function enter(call: string, body: { password: string; [field: string]: unknown }) {
    const { token, user } = await callerFor(server.url)<SignedIn>(call, body);
    return { ...user, token, password: body.password, api: callerFor(server.url, token) } as Member;
  }

  const admin = await enter('POST /setup', setupForm(await server.setupCode()));
  const directory = await admin.api<Directory>('GET /directory');
  const gym = directory.gyms[0]!;
  const concepts = Object.fromEntries(directory.concepts.map((each) => [each.name, each]));

  return {
    ...gym,
    admin,
    /** By name: Spinning, Yoga and Strength. */
    concepts,

    /** Invites a coach and signs in with the mailed temporary password. */
    async inviteCoach({
      name = 'Anna Berg',
      concepts: qualified = ['Spinning'],
      language = 'en',
      gymIds = [gym.id],
    }: CoachDetails = {}): Promise<Member> {
      const email = `coach-${randomUUID().slice(0, 8)}@example.com`;
      const conceptIds = qualified.map((concept) => concepts[concept]!.id);
      await admin.api('POST /admin/coaches', { name, email, conceptIds, gymIds, language });
      const password = passwordIn(await server.mail.waitFor(email));
      return enter('POST /auth/login', { email, password });
    },

    /** A coach who has also chosen a password of their own. */
    async addCoach(details?: CoachDetails): Promise<Member> {
      const coach = await this.inviteCoach(details);
      const password = 'burpees before breakfast';
      await coach.api('POST /me/password', {
        currentPassword: coach.password,
        newPassword: password,
      });
      return { ...coach, password, passwordIsTemporary: false };
    },

    /** By default unstaffed Spinning on Tuesday of next week, 18:00–19:00. */
    async addSession({ concept = 'Spinning', coach, ...fields }: SessionDetails = {}) {
      const sessions = await admin.api<Session[]>('POST /sessions', {
        gymId: gym.id,
        conceptId: concepts[concept]!.id,
        coachId: coach?.id,
        room: 'Studio 1',
        date: nextWeek(2),
        startTime: '18:00',
        endTime: '19:00',
        ...fields,
      });
      return sessions[0]!;
    },
  };
}
