import type { SignedIn } from '@inhopp/contract/auth';
import { addDays } from '@inhopp/contract/days';
import type { Directory } from '@inhopp/contract/directory';
import type { PasswordDelivery } from '@inhopp/contract/staff';
import { createSetupLink } from '../../server/src/features/auth/setupCodes';
import type { Queries } from '../../server/src/platform/database/queries';
import { toWallClock } from '../../server/src/platform/localTime';
import { callerFor, setupCodeIn, type Caller } from '../caller';
import { passwordIn } from '../mailedPassword';
import type { MailSink } from '../mailSink';
import {
  chainName,
  conceptNames,
  demoPassword,
  emailOf,
  gymNames,
  profiles,
  timezone,
  type ConceptName,
  type FirstName,
  type GymName,
  type Profile,
} from './content/people';

export interface DemoServer {
  url: string;
  db: Queries;
  mail: MailSink;
}

export interface Coach extends Profile {
  id: string;
  firstName: FirstName;
  token: string;
  api: Caller;
}

export interface DemoChain {
  /** Those who are active and have signed in. */
  coaches: Coach[];
  coach(firstNameOrId: FirstName | (string & {}) | null): Coach;
  admin: Coach;
  idOf(name: GymName | ConceptName): string;
  /** The date so many days from today. */
  day(offset: number): string;
}

export function required<T>(value: T | undefined, what: string): T {
  if (value === undefined) throw new Error(`The demo has no ${what}`);
  return value;
}

function signedIn(url: string, firstName: FirstName, { token, user }: SignedIn): Coach {
  return { ...profiles[firstName], id: user.id, firstName, token, api: callerFor(url, token) };
}

async function setUp({ url, db }: DemoServer): Promise<Coach> {
  const [gymName, ...otherGyms] = gymNames;
  const answer = await callerFor(url)<SignedIn>('POST /setup', {
    code: setupCodeIn(await createSetupLink(db, url)),
    chainName,
    gymName,
    timezone,
    name: `Maja ${profiles.Maja.surname}`,
    email: emailOf('Maja'),
    password: demoPassword,
    language: 'en',
    concepts: conceptNames,
  });
  const admin = signedIn(url, 'Maja', answer);
  for (const name of otherGyms) await admin.api('POST /admin/gyms', { name, timezone });
  return admin;
}

async function acceptInvite({ url, mail }: DemoServer, firstName: FirstName): Promise<Coach> {
  const email = emailOf(firstName);
  const password = passwordIn(await mail.waitFor(email));
  const coach = signedIn(
    url,
    firstName,
    await callerFor(url)('POST /auth/login', { email, password }),
  );
  await coach.api('POST /me/password', { currentPassword: password, newPassword: demoPassword });
  return coach;
}

export async function seedChain(server: DemoServer): Promise<DemoChain> {
  const today = toWallClock(new Date().toISOString(), timezone).date;
  const admin = await setUp(server);
  const { gyms, concepts } = await admin.api<Directory>('GET /directory');
  const idOf = (name: string): string =>
    required(
      [...gyms, ...concepts].find((each) => each.name === name),
      name,
    ).id;
  await admin.api(`PATCH /admin/coaches/${admin.id}`, { conceptIds: admin.concepts.map(idOf) });

  async function hire(firstName: FirstName): Promise<Coach[]> {
    const profile: Profile = profiles[firstName];
    const { user } = await admin.api<PasswordDelivery>('POST /admin/coaches', {
      name: `${firstName} ${profile.surname}`,
      email: emailOf(firstName),
      role: profile.role,
      language: profile.language,
      gymIds: profile.gyms.map(idOf),
      conceptIds: profile.concepts.map(idOf),
    });
    if (profile.status === 'deactivated') {
      await admin.api(`PATCH /admin/coaches/${user.id}`, { active: false });
    }
    return profile.status ? [] : [await acceptInvite(server, firstName)];
  }

  const others = (Object.keys(profiles) as FirstName[]).filter((name) => name !== admin.firstName);
  const coaches = [admin, ...(await Promise.all(others.map(hire))).flat()];
  return {
    admin,
    coaches,
    coach: (key) =>
      required(
        coaches.find(({ id, firstName }) => key === id || key === firstName),
        `coach ${key}`,
      ),
    idOf,
    day: (offset) => addDays(today, offset),
  };
}
