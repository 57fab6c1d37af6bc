import type { User } from '@inhopp/contract/directory';
import type { CoachEdit } from '@inhopp/contract/staff';
import { requireGym, type Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { rescopeSockets } from '../../platform/socket/scope';
import { endSignIns } from '../auth/signIns';
import { requireConcepts } from '../directory/concepts';
import { publishUser, userColumns } from '../directory/users';
import { followCoachChange } from '../schedule/people';
import { findCoach, lockAsAdmin, requireAllGyms } from './permissions';
import { requireAnotherAdmin } from './lastAdmin';

/** The coach keeps every gym that is not the admin's, whether `wanted` lists it or not. */
function gymsAfterEdit(admin: Member, coach: User, wanted = coach.gymIds): string[] {
  const kept = coach.gymIds.filter((id) => wanted.includes(id) || !admin.gymIds.includes(id));
  const added = wanted.filter((id) => !coach.gymIds.includes(id));
  for (const gymId of added) requireGym(admin, gymId);
  return [...kept, ...added];
}

export async function editCoach(
  tx: Transaction,
  caller: Member,
  coachId: string,
  edit: CoachEdit,
): Promise<User> {
  const admin = await lockAsAdmin(tx, caller);
  const before = await findCoach(tx, admin, coachId);
  const { active = before.active, role = before.role, conceptIds = before.conceptIds } = edit;
  const gymIds = gymsAfterEdit(admin, before, edit.gymIds);
  const gymsLeft = before.gymIds.filter((id) => !active || !gymIds.includes(id));

  if (active !== before.active || role !== before.role) requireAllGyms(admin, before);
  await requireConcepts(tx, admin.chainId, conceptIds);
  await requireAnotherAdmin(tx, before, role === 'admin' ? gymsLeft : before.gymIds);

  const coach = await tx.one<User>(sql`
    update users u
    set active = ${active}, role = ${role}, gym_ids = ${gymIds}, concept_ids = ${conceptIds}
    where u.id = ${coachId} returning ${userColumns}`);
  await rescopeSockets(tx, sql`u.id = ${coachId}`);
  publishUser(tx, coach);
  await followCoachChange(tx, admin, before, coach);
  // Sign-ins outlive deactivation so that devices can say why they stopped. They must not revive.
  if (active && !before.active) await endSignIns(tx, coachId);
  return coach;
}
