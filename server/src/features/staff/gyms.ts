import type { Gym } from '@inhopp/contract/directory';
import type { GymInput } from '@inhopp/contract/staff';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { addGym, gymsOf } from '../directory/gyms';
import { lockAsAdmin } from './authority';
import { extendMembership } from './members';
import { requireFreeName } from './names';

export async function createGym(tx: Transaction, caller: Member, input: GymInput): Promise<Gym> {
  const admin = await lockAsAdmin(tx, caller);
  requireFreeName(await gymsOf(tx, admin.chainId), input.name);
  const gym = await addGym(tx, { chainId: admin.chainId, ...input });
  await extendMembership(tx, admin, { gymIds: [gym.id], conceptIds: [] });
  return gym;
}
