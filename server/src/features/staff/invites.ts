import type { User } from '@inhopp/contract/directory';
import type { Invite, Membership, PasswordDelivery, Successor } from '@inhopp/contract/staff';
import { intersection, uniq } from 'es-toolkit';
import { requireGym, type Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { prepared, sql } from '../../platform/database/sql';
import { eraseStoredAnswers } from '../../platform/http/idempotency';
import { found, Problem } from '../../platform/problem';
import type { Services } from '../../platform/services';
import { clearFailures, deleteAttempts } from '../auth/lock';
import { temporaryPasswordUntil } from '../auth/passwords';
import { composePasswordMail } from '../auth/temporaryPassword';
import { requireConcepts } from '../directory/concepts';
import { publishToAdmins, userColumns } from '../directory/users';
import { sendToUser } from '../notifications/mail/send';
import { followArrivals } from '../schedule/people';
import { editCoach } from './editCoach';
import { addMembers, extendMemberships } from './members';
import { findCoach, lockAsAdmin } from './permissions';
import { markMailFailed } from './waitingInvites';

type ListedInvite = Invite & { phone?: string | null };

function membershipOf(admin: Member, invite: Invite): Membership {
  const { gymIds, conceptIds, role, adminGymIds = role === 'admin' ? gymIds : [] } = invite;
  for (const gymId of [...gymIds, ...adminGymIds]) requireGym(admin, gymId);
  return { gymIds, conceptIds, adminGymIds: intersection(adminGymIds, gymIds) };
}

/** One invite or a team's, to distinct emails. A colleague only gains gyms, rights and concepts. */
export async function inviteCoaches(
  tx: Transaction,
  caller: Member,
  invites: ListedInvite[],
  passwordHash: string,
): Promise<{ added: User[]; joined: User[] }> {
  const admin = await lockAsAdmin(tx, caller);
  const { chainId } = admin;
  const wanted = new Map(
    invites.map((invite) => {
      const { name, email, phone, language = admin.language } = invite;
      return [email, { name, email, phone, language, ...membershipOf(admin, invite) }];
    }),
  );
  await requireConcepts(tx, chainId, uniq(invites.flatMap(({ conceptIds }) => conceptIds)));

  const colleagues = await tx.all<User>(prepared`
    select ${userColumns} from users u
    where u.email = any(${[...wanted.keys()]}) and u.chain_id = ${chainId}`);
  const joined = await extendMemberships(
    tx,
    colleagues.map((before) => ({ before, added: found(wanted.get(before.email)) })),
  );

  for (const { email } of colleagues) wanted.delete(email);
  const account = { chainId, passwordHash, passwordUntil: temporaryPasswordUntil };
  const added = await addMembers(tx, account, [...wanted.values()]);
  // They may have tried to sign in before they had an account.
  await clearFailures(tx, ...wanted.keys());

  const strangers = added.map(({ id }) => ({ id, gymIds: [], conceptIds: [] }));
  await followArrivals(tx, admin, [...colleagues, ...strangers]);
  return { added, joined };
}

/** Another gym's invite to the same person stands. Without one, nothing of them is kept. */
export async function removeInvite(
  tx: Transaction,
  caller: Member,
  id: string,
  successors?: Successor[],
): Promise<void> {
  const admin = await lockAsAdmin(tx, caller);
  if ((await findCoach(tx, admin, id)).hasSignedIn) throw new Problem('invite_used');
  const { gymIds, email } = await editCoach(tx, admin, id, { gymIds: [], successors });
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
  if (!services.mailer) return { user, delivery: 'no_mail', temporaryPassword: password };
  const mail = await composePasswordMail(services, user, password);
  if (await sendToUser(services, user.id, mail)) return { user, delivery: 'mailed' };
  await services.db.transaction(async (tx) => {
    await markMailFailed(tx, user.id);
    publishToAdmins(tx, user);
  });
  return { user, delivery: 'mail_failed', temporaryPassword: password };
}
