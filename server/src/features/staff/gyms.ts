import type { Gym, User } from '@inhopp/contract/directory';
import { runsGym } from '@inhopp/contract/rights';
import type { GymInput } from '@inhopp/contract/staff';
import { without } from 'es-toolkit';
import { requireGym, type Member } from '../../platform/callers';
import { atOnce } from '../../platform/database/atOnce';
import type { Transaction } from '../../platform/database/database';
import { prepared, sql, type Sql } from '../../platform/database/sql';
import { found, Problem } from '../../platform/problem';
import { lockChannels } from '../chat/channelLock';
import { deleteChannel, hasMessages } from '../chat/deleteChannel';
import { addGym, gymColumns, gymsOf } from '../directory/gyms';
import { keepEventTimes } from '../events/events';
import { followArrivals } from '../schedule/people';
import { keepLocalTimes } from '../schedule/timezone';
import { isScheduled } from '../schedule/unusedConcepts';
import { findCoach, lockAsAdmin } from './permissions';
import { extendMemberships, saveMembership } from './members';
import { requireFreeName } from './names';

/** A condition on `gyms g`. An admin whose invite has expired is none. */
export const hasNoAdmin = sql`not exists (
  select from users u where u.chain_id = g.chain_id and runs_gym(u, g.id)
    and (u.has_signed_in or u.temporary_password_until > now()))`;

/** A condition on `gyms g`. */
export const isUnusedGym = (admin: Member): Sql => sql`not (
  exists (select from users where gym_ids @> array[g.id] and id <> ${admin.id})
  or ${isScheduled(sql`gym_id`, sql`g.id`)}
  or exists (select from events where gym_id = g.id)
  or ${hasMessages(sql`g.id`)})`;

async function becomeAdminOf(tx: Transaction, before: User, gymId: string): Promise<User> {
  const added = { gymIds: [gymId], adminGymIds: [gymId], conceptIds: [] };
  const [user] = await extendMemberships(tx, [{ before, added }]);
  return found(user);
}

export async function createGym(tx: Transaction, caller: Member, input: GymInput): Promise<Gym> {
  const admin = await lockAsAdmin(tx, caller);
  const [user, gyms] = await atOnce(findCoach(tx, admin, admin.id), gymsOf(tx, admin.chainId));
  requireFreeName(gyms, input.name);
  const gym = await addGym(tx, { chainId: admin.chainId, ...input });
  await becomeAdminOf(tx, user, gym.id);
  return gym;
}

export async function editGym(
  tx: Transaction,
  caller: Member,
  gymId: string,
  edit: Partial<GymInput>,
): Promise<Gym> {
  const [admin, gyms] = await atOnce(lockAsAdmin(tx, caller), gymsOf(tx, caller.chainId));
  requireGym(admin, gymId);
  const before = found(gyms.find(({ id }) => id === gymId));
  const gym = { ...before, ...edit };
  requireFreeName(gyms, gym.name, gymId);

  tx.defer(
    prepared`update gyms set name = ${gym.name}, timezone = ${gym.timezone} where id = ${gymId}`,
  );
  tx.publish({ chainId: gym.chainId }, { type: 'gym_changed', gym });
  if (gym.timezone !== before.timezone) {
    await keepLocalTimes(tx, admin, before, gym.timezone);
    await keepEventTimes(tx, before, gym.timezone);
  }
  return gym;
}

export async function takeOverGym(tx: Transaction, caller: Member, gymId: string): Promise<User> {
  const admin = await lockAsAdmin(tx, caller);
  const gym = await tx.optional<Gym>(sql`
    select ${gymColumns} from gyms g
    where g.id = ${gymId} and g.chain_id = ${admin.chainId} and ${hasNoAdmin}`);
  if (!gym && !runsGym(admin, gymId)) throw new Problem('not_found');
  // Other admins' open screens still offer to take it over.
  if (gym) tx.publish({ chainId: gym.chainId }, { type: 'gym_changed', gym });
  const before = await findCoach(tx, admin, admin.id);
  const user = await becomeAdminOf(tx, before, gymId);
  await followArrivals(tx, admin, [before]);
  return user;
}

export async function deleteGym(tx: Transaction, caller: Member, id: string): Promise<void> {
  const admin = await lockAsAdmin(tx, caller);
  requireGym(admin, id);
  const user = await findCoach(tx, admin, admin.id);
  await lockChannels(tx, sql`c.id = ${id}`);
  const isUnused = await tx.run(sql`select from gyms g where id = ${id} and ${isUnusedGym(admin)}`);
  if (!isUnused) throw new Problem('gym_in_use');
  if (admin.adminGymIds.length === 1) throw new Problem('only_gym');

  await saveMembership(tx, admin, user, { gymIds: without(user.gymIds, id) });
  await deleteChannel(tx, id);
  await tx.run(sql`delete from gyms where id = ${id}`);
  tx.publish({ chainId: admin.chainId }, { type: 'gym_removed', id });
}
