import type { Gym, User } from '@inhopp/contract/directory';
import type { GymInput } from '@inhopp/contract/staff';
import { requireGym, type Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { found } from '../../platform/problem';
import { addGym, gymsOf } from '../directory/gyms';
import { keepEventTimes } from '../events/events';
import { keepLocalTimes } from '../schedule/timezone';
import { findCoach, lockAsAdmin } from './permissions';
import { extendMembership } from './members';
import { requireFreeName } from './names';

async function becomeAdminOf(tx: Transaction, admin: Member, gymId: string): Promise<User> {
  const added = { gymIds: [gymId], adminGymIds: [gymId], conceptIds: [] };
  return extendMembership(tx, admin, await findCoach(tx, admin, admin.id), added);
}

export async function createGym(tx: Transaction, caller: Member, input: GymInput): Promise<Gym> {
  const admin = await lockAsAdmin(tx, caller);
  requireFreeName(await gymsOf(tx, admin.chainId), input.name);
  const gym = await addGym(tx, { chainId: admin.chainId, ...input });
  await becomeAdminOf(tx, admin, gym.id);
  return gym;
}

export async function editGym(
  tx: Transaction,
  caller: Member,
  gymId: string,
  edit: Partial<GymInput>,
): Promise<Gym> {
  const admin = await lockAsAdmin(tx, caller);
  requireGym(admin, gymId);
  const gyms = await gymsOf(tx, admin.chainId);
  const before = found(gyms.find(({ id }) => id === gymId));
  const gym = { ...before, ...edit };
  requireFreeName(gyms, gym.name, gymId);

  await tx.run(
    sql`update gyms set name = ${gym.name}, timezone = ${gym.timezone} where id = ${gymId}`,
  );
  tx.publish({ chainId: gym.chainId }, { type: 'gym_changed', gym });
  if (gym.timezone !== before.timezone) {
    await keepLocalTimes(tx, admin, before, gym.timezone);
    await keepEventTimes(tx, before, gym.timezone);
  }
  return gym;
}
