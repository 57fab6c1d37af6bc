import type { User } from '@inhopp/contract/directory';
import { range } from 'es-toolkit';
import type { Chore } from '../../platform/chores';
import type { Transaction } from '../../platform/database/database';
import { sql, type Sql } from '../../platform/database/sql';
import { isRecipientRefused, type Mailer } from '../../platform/mail';
import type { Services } from '../../platform/services';
import { lockIfUnchanged } from '../auth/passwords';
import { composePasswordMail } from '../auth/temporaryPassword';
import { userColumns } from '../directory/users';
import { recordDelivery } from '../notifications/mail/send';
import {
  isUnusedInvite,
  makePasswordInTurn,
  publishInvites,
  setInvitePasswords,
} from './waitingInvites';

interface Claimed extends User {
  earlierHash: string;
  earlierUntil: string | null;
}

// Mail servers limit how many connections one sender has open.
const concurrency = 3;
// Admins fetch their whole list of coaches after each round.
const roundMs = 1_000;

const due = sql`
  from users u join waiting_invites w on w.user_id = u.id
  where w.mail_at <= now() and ${isUnusedInvite}`;

const retryIn = (minutes: number): Sql => sql`
  case when queued_at > now() - interval '1 day' then now() + make_interval(mins => ${minutes}) end`;

/** If this server dies before it has sent the mail, another sends it a minute later. */
async function claimNext(tx: Transaction, hash: string): Promise<Claimed | undefined> {
  const coach = await tx.optional<Claimed>(sql`
    select ${userColumns}, u.password_hash as earlier_hash, u.temporary_password_until as earlier_until
    ${due} order by w.mail_at limit 1 for no key update skip locked`);
  if (!coach) return undefined;
  await tx.run(sql`
    update waiting_invites set mail_at = now() + interval '1 minute', mail_failed = false
    where user_id = ${coach.id}`);
  await setInvitePasswords(tx, [{ id: coach.id, hash }]);
  return coach;
}

async function recordFailure(tx: Transaction, coach: Claimed, error: Error): Promise<void> {
  // A reminder that never arrived must not cost them the password that did.
  await tx.run(sql`
    update users set password_hash = ${coach.earlierHash}, temporary_password_until = ${coach.earlierUntil}
    where id = ${coach.id} and not has_signed_in`);
  const isFinal = isRecipientRefused(error) && Number(Reflect.get(error, 'responseCode')) >= 500;
  await tx.run(sql`
    update waiting_invites set mail_failed = true, mail_at = ${isFinal ? null : retryIn(5)}
    where user_id = ${coach.id}`);
  if (isRecipientRefused(error)) return recordDelivery(tx, coach.id, coach.email);
  // The mail server is down, or has had enough for now, so the rest wait too.
  await tx.run(sql`
    update waiting_invites set mail_failed = true, mail_at = ${retryIn(1)}
    where user_id in (select u.id ${due} for no key update of w skip locked)`);
}

/** Gives the coach that it tried, or nothing when no invite is due. */
async function mailNext(services: Services, mailer: Mailer): Promise<User | undefined> {
  const { db, log } = services;
  const { password, hash } = await makePasswordInTurn();
  const coach = await db.transaction((tx) => claimNext(tx, hash));
  if (!coach) return undefined;

  const mail = await composePasswordMail(services, coach, password);
  const err = await mailer.send(mail).catch((error: Error) => error);
  if (err) log.warn({ err }, 'An invite could not be mailed');
  await db.transaction(async (tx) => {
    if (!(await lockIfUnchanged(tx, { userId: coach.id, passwordHash: hash }))) return;
    if (err) return recordFailure(tx, coach, err);
    await recordDelivery(tx, coach.id, null);
    await tx.run(sql`delete from waiting_invites where user_id = ${coach.id}`);
  });
  return coach;
}

async function mailRound(services: Services, mailer: Mailer): Promise<boolean> {
  const endsAt = Date.now() + roundMs;
  const chainIds = new Set<string>();
  await Promise.all(
    range(concurrency).map(async () => {
      while (Date.now() < endsAt) {
        const coach = await mailNext(services, mailer);
        if (!coach) return;
        chainIds.add(coach.chainId);
      }
    }),
  );
  await services.db.transaction(async (tx) => chainIds.forEach((id) => publishInvites(tx, id)));
  return chainIds.size > 0;
}

export const mailInvites: Chore = {
  name: 'mail waiting invites',
  everySeconds: 2,
  async run(services, stopping) {
    const { db, mailer } = services;
    while (mailer && !stopping.aborted && (await db.run(sql`select ${due} limit 1`))) {
      if (!(await mailRound(services, mailer))) return;
    }
  },
};
