import type { User } from '@inhopp/contract/directory';
import { managesAccount, runsGym } from '@inhopp/contract/rights';
import type { CoachEdit, Membership } from '@inhopp/contract/staff';
import { difference, intersection, union } from 'es-toolkit';
import { requireGym, type Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { endSignIns } from '../auth/signIns';
import { requireConcepts } from '../directory/concepts';
import { publishPerson } from '../directory/users';
import { requireAnotherAdmin } from './lastAdmin';
import { saveMembership } from './members';
import { findCoach, lockAsAdmin, requireAllGyms } from './permissions';

/** Every gym that is not the admin's stays, whether `wanted` lists it or not. */
function withOwnGymsChanged(admin: Member, held: string[], wanted: string[]): string[] {
  const added = difference(wanted, held);
  for (const gymId of added) requireGym(admin, gymId);
  return [...held.filter((id) => wanted.includes(id) || !runsGym(admin, id)), ...added];
}

function membershipAfter(admin: Member, coach: User, edit: CoachEdit): Membership {
  const wanted = (list: keyof Membership, unedited = coach[list]): string[] =>
    difference(union(edit[list] ?? unedited, edit.add?.[list] ?? []), edit.remove?.[list] ?? []);

  const gymIds = withOwnGymsChanged(admin, coach.gymIds, wanted('gymIds'));
  const byRole =
    edit.role && managesAccount(admin, coach) ? { admin: gymIds, coach: [] }[edit.role] : undefined;
  const adminGymIds = withOwnGymsChanged(admin, coach.adminGymIds, wanted('adminGymIds', byRole));
  return {
    gymIds,
    adminGymIds: intersection(adminGymIds, gymIds),
    conceptIds: wanted('conceptIds'),
  };
}

export async function editCoach(
  tx: Transaction,
  caller: Member,
  coachId: string,
  edit: CoachEdit,
): Promise<User> {
  const admin = await lockAsAdmin(tx, caller);
  const before = await findCoach(tx, admin, coachId);
  const { name, active = before.active, role = before.role } = edit;
  const after = membershipAfter(admin, before, edit);

  if (active !== before.active || role !== before.role) requireAllGyms(admin, before);
  await requireConcepts(tx, admin.chainId, after.conceptIds);
  const givenUp = difference(before.adminGymIds, active ? after.adminGymIds : []);
  await requireAnotherAdmin(tx, before, givenUp);

  if (name) {
    await tx.run(sql`update users set name = ${name} where id = ${coachId}`);
    publishPerson(tx, { ...before, name });
  }
  const coach = await saveMembership(tx, admin, before, { ...after, active });
  // Sign-ins outlive deactivation so that devices can say why they stopped. They must not revive.
  if (active && !before.active) await endSignIns(tx, coachId);
  return coach;
}
