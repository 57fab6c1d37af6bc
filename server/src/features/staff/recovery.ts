import type { User } from '@inhopp/contract/directory';
import type { PasswordDelivery } from '@inhopp/contract/staff';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { Problem } from '../../platform/problem';
import type { Services } from '../../platform/services';
import { twoStepOffMail } from '../auth/mails/templates';
import { trySending } from '../auth/mails/send';
import { makeTemporaryPassword, setTemporaryPassword } from '../auth/temporaryPassword';
import { turnOffTwoStep } from '../auth/twoStep';
import { notify } from '../notifications/notify';
import { findCoach, lockAsAdmin, requireAllGyms } from './permissions';
import { sendPassword } from './invites';
import { correctEmail } from './members';

/** Not the caller: on their own account, these would be a way round the password check. */
async function findLockedOutCoach(tx: Transaction, caller: Member, id: string): Promise<User> {
  if (id === caller.id) throw new Problem('own_account');
  const admin = await lockAsAdmin(tx, caller);
  const coach = await findCoach(tx, admin, id);
  requireAllGyms(admin, coach);
  return coach;
}

export async function renewPassword(
  services: Services,
  caller: Member,
  coachId: string,
  email?: string,
): Promise<PasswordDelivery> {
  const { password, hash } = await makeTemporaryPassword();
  const coach = await services.db.transaction(async (tx) => {
    const before = await findLockedOutCoach(tx, caller, coachId);
    if (email && email !== before.email) await correctEmail(tx, coachId, email);
    return setTemporaryPassword(tx, coachId, hash);
  });
  return sendPassword(services, coach, password);
}

export async function removeTwoStep(
  services: Services,
  caller: Member,
  coachId: string,
): Promise<User> {
  const before = await services.db.transaction(async (tx) => {
    const coach = await findLockedOutCoach(tx, caller, coachId);
    if (coach.twoStep) {
      await turnOffTwoStep(tx, coachId);
      await notify(tx, [
        { userId: coachId, kind: 'two_step_off', actorId: caller.id, session: null, count: 1 },
      ]);
    }
    return coach;
  });
  if (before.twoStep) await trySending(services, twoStepOffMail(before));
  return { ...before, twoStep: false };
}
