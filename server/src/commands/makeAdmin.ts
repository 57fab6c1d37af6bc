import type { Gym, User } from '@inhopp/contract/directory';
import { email as emailSchema } from '@inhopp/contract/fields';
import { union } from 'es-toolkit';
import { endSignIns } from '../features/auth/signIns';
import { lockChain } from '../features/directory/chainLock';
import { userColumns } from '../features/directory/users';
import { hasNoAdmin } from '../features/staff/gyms';
import { saveMembership } from '../features/staff/members';
import type { Transaction } from '../platform/database/database';
import { sql } from '../platform/database/sql';
import { StartupError } from '../platform/startupError';
import type { Settings } from '../settings';
import { withDatabase } from './withDatabase';

type NamedGym = Pick<Gym, 'id' | 'name'>;

async function giveGymsWithoutAdmin(tx: Transaction, email: string): Promise<NamedGym[]> {
  const owner = sql`from users u where u.email = ${emailSchema.safeParse(email).data}`;
  const [chainId] = await tx.column<string>(sql`select u.chain_id ${owner}`);
  if (!chainId) throw new StartupError(`No account has the email ${email}`);
  await lockChain(tx, chainId);
  const user = await tx.one<User>(sql`select ${userColumns} ${owner}`);
  const gyms = await tx.all<NamedGym>(sql`
    select id, name from gyms g where chain_id = ${chainId} and ${hasNoAdmin} order by name`);
  if (gyms.length === 0) throw new StartupError('Every gym in that chain has an admin. Ask them.');

  const ids = gyms.map(({ id }) => id);
  await saveMembership(tx, user, user, {
    active: true,
    gymIds: union(user.gymIds, ids),
    adminGymIds: union(user.adminGymIds, ids),
  });
  if (!user.active) await endSignIns(tx, user.id);
  return gyms;
}

export async function makeAdmin(settings: Settings, email: string): Promise<void> {
  const gyms = await withDatabase(settings, (db) =>
    db.transaction((tx) => giveGymsWithoutAdmin(tx, email)),
  );
  console.log(`${email} now runs ${gyms.map(({ name }) => name).join(', ')}.`);
}
