import type { User } from '@inhopp/contract/directory';
import type { PasswordDelivery, Invite } from '@inhopp/contract/staff';
import { requireGym, type Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import type { Services } from '../../platform/services';
import { clearFailures } from '../auth/lock';
import { temporaryPasswordUntil } from '../auth/passwords';
import { deliverTemporaryPassword } from '../auth/temporaryPassword';
import { requireConcepts } from '../directory/concepts';
import { userColumns } from '../directory/users';
import { followCoachChange } from '../schedule/people';
import { lockAsAdmin } from './permissions';
import { addMember, extendMembership } from './members';

export async function inviteCoach(
  tx: Transaction,
  caller: Member,
  invite: Invite,
  passwordHash: string,
): Promise<{ id: string; isNew: boolean }> {
  const admin = await lockAsAdmin(tx, caller);
  for (const gymId of invite.gymIds) requireGym(admin, gymId);
  await requireConcepts(tx, admin.chainId, invite.conceptIds);

  const colleague = await tx.optional<User>(sql`
    select ${userColumns} from users u
    where u.email = ${invite.email} and u.chain_id = ${admin.chainId}`);
  if (colleague) {
    await followCoachChange(tx, admin, colleague, await extendMembership(tx, colleague, invite));
    return { id: colleague.id, isNew: false };
  }

  const coach = await addMember(tx, {
    ...invite,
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
