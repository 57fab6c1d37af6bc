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
import { notify } from '../notifications/notify';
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

/** Concepts apply at all of a coach's gyms, so the admins of the other gyms are told too. */
async function tellOfLostConcepts(
  tx: Transaction,
  admin: Member,
  coach: User,
  conceptIds: string[],
): Promise<void> {
  if (conceptIds.length === 0 || !coach.active) return;
  // The change is made at no one gym, so with several, each counts as another.
  const otherGymIds =
    coach.gymIds.length > 1 ? coach.gymIds : difference(coach.gymIds, admin.gymIds);
  const otherAdmins = await tx.column<string>(sql`
    select id from users
    where chain_id = ${admin.chainId} and admin_gym_ids && ${otherGymIds}`);
  const told = difference(union([coach.id], otherAdmins), [admin.id]);
  await notify(
    tx,
    told.map((userId) => ({
      userIds: [userId],
      kind: userId === coach.id ? 'concepts_lost' : 'coach_lost_concepts',
      actorId: admin.id,
      removal: { coachId: coach.id, conceptIds },
      session: null,
      count: 1,
    })),
  );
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
  const coach = await saveMembership(tx, admin, before, { ...after, active }, edit.successors);
  await tellOfLostConcepts(tx, admin, coach, difference(before.conceptIds, coach.conceptIds));
  // Sign-ins outlive deactivation so that devices can say why they stopped. They must not revive.
  if (active && !before.active) await endSignIns(tx, coachId);
  return coach;
}
