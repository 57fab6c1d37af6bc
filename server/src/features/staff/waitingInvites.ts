import type { AnswerOf } from '@inhopp/contract/calls';
import type { Slip } from '@inhopp/contract/invites';
import { difference, limitAsync } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { jsonb, sql, type Sql } from '../../platform/database/sql';
import type { Services } from '../../platform/services';
import { clearFailures } from '../auth/lock';
import { temporaryPasswordUntil } from '../auth/passwords';
import { makeTemporaryPassword } from '../auth/temporaryPassword';
import { publishToAdmins } from '../directory/users';
import { isStaffOf, lockAsAdmin } from './permissions';

// These pieces of SQL speak of `users u` and `waiting_invites w`.

type Mail = Pick<Services, 'mailer'>;

export const isUnusedInvite = sql`u.active and not u.has_signed_in`;

/** The contract's `mayResendInvite`, for an unused one. */
const mayResend = (admin: Member): Sql =>
  sql`${isStaffOf(admin)} and ${isUnusedInvite} and u.admin_gym_ids <@ ${admin.adminGymIds}`;

const state = ({ mailer }: Mail): Sql => sql`case
  when ${!!mailer} and w.mail_at is not null
    then case when w.mail_failed then 'delayed' else 'sending' end
  when w.mail_failed then 'failed'
  else 'needs_slip' end`;

export const inviteStateOf = (mail: Mail): Sql =>
  sql`(select ${state(mail)} from waiting_invites w where w.user_id = u.id and ${isUnusedInvite})`;

/** Argon2 shares Node's four threads with every sign-in, so a whole team's passwords take one. */
export const makePasswordInTurn = limitAsync(makeTemporaryPassword, 1);

/** To every admin of the chain, as a team's invites may concern any of its gyms. */
export const publishInvites = (tx: Transaction, chainId: string): void =>
  publishToAdmins(tx, { chainId, gymIds: [] });

export async function queueInvites(db: Queries, { mailer }: Mail, ids: string[]): Promise<void> {
  await db.run(sql`
    insert into waiting_invites (user_id, mail_at)
    select unnest(${ids}::uuid[]), case when ${!!mailer} then now() end
    on conflict (user_id) do update
    set queued_at = now(), mail_at = excluded.mail_at, mail_failed = false`);
}

export async function markMailFailed(tx: Transaction, id: string): Promise<void> {
  await tx.run(sql`
    insert into waiting_invites (user_id, mail_failed)
    select id, true from users u where id = ${id} and ${isUnusedInvite} for share
    on conflict do nothing`);
}

export const countUnusedInvites = (db: Queries, admin: Member): Promise<number> =>
  db.run(sql`select from users u where ${mayResend(admin)}`);

/** A mail that is on its way is not sent twice. */
export async function remindAll(tx: Transaction, mail: Mail, caller: Member): Promise<string[]> {
  const admin = await lockAsAdmin(tx, caller);
  const ids = await tx.column<string>(sql`
    select id from users u
    where ${mayResend(admin)} and ${inviteStateOf(mail)} is distinct from 'sending'
    order by name for share`);
  await queueInvites(tx, mail, ids);
  publishInvites(tx, admin.chainId);
  return ids;
}

/** Only for unused invites, which have no sign-in to end. Lock their rows first. */
export async function setInvitePasswords(
  tx: Transaction,
  passwords: { id: string; hash: string }[],
): Promise<void> {
  const hashes = passwords.map(({ id, hash }) => ({ id, hash }));
  const emails = await tx.column<string>(sql`
    update users u set password_hash = p.hash, temporary_password_until = ${temporaryPasswordUntil}
    from jsonb_to_recordset(${jsonb(hashes)}) p (id uuid, hash text)
    where u.id = p.id returning u.email`);
  await clearFailures(tx, ...emails);
}

export async function makeSlips(
  services: Services,
  caller: Member,
  coachIds: string[],
): Promise<AnswerOf<'POST /admin/team/slips'>> {
  const { db } = services;
  const waiting = (admin: Member, ids: string[]): Sql => sql`
    select u.id, u.name, u.email, u.language from users u join waiting_invites w on w.user_id = u.id
    where u.id = any(${ids}) and ${mayResend(admin)} and ${state(services)} <> 'sending'`;

  const wanted = new Set(await db.column<string>(waiting(caller, coachIds)));
  const made = await Promise.all(
    [...new Set(coachIds)]
      .filter((id) => wanted.has(id))
      .map(async (id) => ({ id, ...(await makePasswordInTurn()) })),
  );

  return db.transaction(async (tx) => {
    const admin = await lockAsAdmin(tx, caller);
    const coaches = await tx.all<Omit<Slip, 'temporaryPassword'>>(
      sql`${waiting(admin, [...wanted])} for no key update`,
    );
    const given = made.flatMap((password) => {
      const coach = coaches.find(({ id }) => id === password.id);
      return coach ? { ...password, coach } : [];
    });
    const givenIds = given.map(({ id }) => id);
    await setInvitePasswords(tx, given);
    await tx.run(sql`delete from waiting_invites where user_id = any(${givenIds})`);
    publishInvites(tx, admin.chainId);

    const others = difference(coachIds, givenIds);
    const staff = await tx.column<string>(
      sql`select id from users u where id = any(${others}) and ${isStaffOf(admin)}`,
    );
    return {
      slips: given.map(({ coach, password }) => ({ ...coach, temporaryPassword: password })),
      refused: others.map((id) => ({
        id,
        code: staff.includes(id) ? ('already_done' as const) : ('not_found' as const),
      })),
    };
  });
}
