import type { User } from '@inhopp/contract/directory';
import type { PasswordDelivery, Invite } from '@inhopp/contract/staff';
import { intersection } from 'es-toolkit';
import { requireGym, type Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { eraseStoredAnswers } from '../../platform/http/idempotency';
import { Problem } from '../../platform/problem';
import type { Services } from '../../platform/services';
import { clearFailures, deleteAttempts } from '../auth/lock';
import { temporaryPasswordUntil } from '../auth/passwords';
import { deliverTemporaryPassword } from '../auth/temporaryPassword';
import { requireConcepts } from '../directory/concepts';
import { userColumns } from '../directory/users';
import { followCoachChange } from '../schedule/people';
import { editCoach } from './editCoach';
import { addMember, extendMembership } from './members';
import { findCoach, lockAsAdmin } from './permissions';

export async function inviteCoach(
  tx: Transaction,
  caller: Member,
  invite: Invite,
  passwordHash: string,
): Promise<{ id: string; isNew: boolean }> {
  const admin = await lockAsAdmin(tx, caller);
  const { gymIds, conceptIds, role, adminGymIds = role === 'admin' ? gymIds : [] } = invite;
  const membership = { gymIds, conceptIds, adminGymIds: intersection(adminGymIds, gymIds) };
  for (const gymId of [...gymIds, ...adminGymIds]) requireGym(admin, gymId);
  await requireConcepts(tx, admin.chainId, conceptIds);

  const colleague = await tx.optional<User>(sql`
    select ${userColumns} from users u
    where u.email = ${invite.email} and u.chain_id = ${admin.chainId}`);
  if (colleague) {
    await extendMembership(tx, admin, colleague, membership);
    return { id: colleague.id, isNew: false };
  }

  const coach = await addMember(tx, {
    ...invite,
    ...membership,
    chainId: admin.chainId,
    language: invite.language ?? admin.language,
    passwordHash,
    passwordUntil: temporaryPasswordUntil,
  });
  // They may have tried to sign in before they had an account.
  await clearFailures(tx, invite.email);
  await followCoachChange(tx, admin, null, coach);
  return { id: coach.id, isNew: true };
}

/** Another gym's invite to the same person stands. Without one, nothing of them is kept. */
export async function removeInvite(tx: Transaction, caller: Member, id: string): Promise<void> {
  const admin = await lockAsAdmin(tx, caller);
  if ((await findCoach(tx, admin, id)).hasSignedIn) throw new Problem('invite_used');
  const { gymIds, email } = await editCoach(tx, admin, id, { gymIds: [] });
  if (gymIds.length > 0) return;
  await deleteAttempts(tx, email);
  await eraseStoredAnswers(tx, admin.chainId);
  await tx.run(sql`delete from users where id = ${id}`);
  tx.publish({ chainId: admin.chainId }, { type: 'person_removed', id });
}

/** Mails the password, or gives it to the admin with the reason. Call it after the commit. */
export async function sendPassword(
  services: Services,
  user: User,
  password: string,
): Promise<PasswordDelivery> {
  const { temporaryPassword } = await deliverTemporaryPassword(services, user, password);
  if (!temporaryPassword) return { user, delivery: 'mailed' };
  return { user, delivery: services.mailer ? 'mail_failed' : 'no_mail', temporaryPassword };
}
