import type { User } from '@inhopp/contract/directory';
import { mayResendInvite } from '@inhopp/contract/rights';
import type { PasswordDelivery, PasswordRenewal } from '@inhopp/contract/staff';
import type { Member } from '../../platform/callers';
import { Problem } from '../../platform/problem';
import type { Services } from '../../platform/services';
import { twoStepOffMail } from '../auth/mails/templates';
import { trySending } from '../auth/mails/send';
import { makeTemporaryPassword, setTemporaryPassword } from '../auth/temporaryPassword';
import { turnOffTwoStep } from '../auth/twoStep';
import { notify } from '../notifications/notify';
import { replaceEmail } from './emails';
import { findCoach, lockAsAdmin, requireAllGyms } from './permissions';
import { sendPassword } from './invites';

/** On the caller's own account, these calls would be a way round the password check. */
function refuseOwnAccount(caller: Member, coachId: string): void {
  if (coachId === caller.id) throw new Problem('own_account');
}

export async function renewPassword(
  services: Services,
  caller: Member,
  coachId: string,
  { resend, email }: PasswordRenewal,
): Promise<PasswordDelivery> {
  refuseOwnAccount(caller, coachId);
  const { password, hash } = await makeTemporaryPassword();
  const renewed = await services.db.transaction(async (tx) => {
    const admin = await lockAsAdmin(tx, caller);
    const coach = await findCoach(tx, admin, coachId);
    // Sent from a screen that still said Invited, it would destroy the password that they chose.
    if ((resend || email) && coach.hasSignedIn) throw new Problem('invite_used');

    const isNewAddress = email && email !== coach.email;
    if (coach.hasSignedIn || isNewAddress || !mayResendInvite(admin, coach)) {
      requireAllGyms(admin, coach);
    }
    if (isNewAddress) await replaceEmail(tx, coach, email);
    return setTemporaryPassword(tx, coachId, hash);
  });
  return sendPassword(services, renewed, password);
}

export async function removeTwoStep(
  services: Services,
  caller: Member,
  coachId: string,
): Promise<User> {
  refuseOwnAccount(caller, coachId);
  const before = await services.db.transaction(async (tx) => {
    const admin = await lockAsAdmin(tx, caller);
    const coach = await findCoach(tx, admin, coachId);
    requireAllGyms(admin, coach);
    if (coach.twoStep) {
      await turnOffTwoStep(tx, coachId);
      await notify(tx, [
        { userIds: [coachId], kind: 'two_step_off', actorId: caller.id, session: null, count: 1 },
      ]);
    }
    return coach;
  });
  if (before.twoStep) await trySending(services, twoStepOffMail(before));
  return { ...before, twoStep: false };
}
