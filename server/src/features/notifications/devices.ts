import type { Device } from '@inhopp/contract/notifications';
import { appUrl } from '../../platform/appUrl';
import type { Caller } from '../../platform/callers';
import { atOnce } from '../../platform/database/atOnce';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql, type Sql } from '../../platform/database/sql';
import { isLoopback } from '../../platform/loopback';
import { Problem } from '../../platform/problem';
import type { PushTarget } from '../../platform/push/sender';
import type { Services } from '../../platform/services';
import { channelsWithReadState } from '../directory/readState';
import { publishToAdmins } from '../directory/users';

type Context = Omit<Services, 'db'> & { tx: Transaction; caller: Caller };

export interface StoredDevice extends PushTarget {
  signInId: string;
  userId: string;
  failing: boolean;
  /** Its user's unread notifications and messages. */
  unread: number;
}

/** The sign-ins of `users u` that have a device to push to. */
export const deviceSignIns = sql`
  select s.id from sign_ins s join device_tokens d on d.sign_in_id = s.id where s.user_id = u.id`;

/** Apple refuses a push whose sender cannot be reached, so a local address will not do. */
async function contactFor({ tx, caller, ...services }: Context): Promise<string> {
  const url = new URL(await appUrl(tx, services, caller.chainId));
  if (url.protocol === 'https:' && !isLoopback(url.hostname)) return url.origin;
  const { email } = await tx.one<{ email: string }>(sql`
    select email from users where chain_id = ${caller.chainId} and active
    order by role = 'admin' desc, created_at limit 1`);
  return `mailto:${email}`;
}

async function targetOf(context: Context, device: Device): Promise<PushTarget> {
  if (device.platform !== 'web') return { ...device, keys: undefined };
  const { web } = context.pushSenders;
  const reason = web ? web.faultIn(device) : 'Web Push is off on this server';
  if (reason) throw new Problem('invalid_input', { reason });
  return { ...device, contact: await contactFor(context) };
}

/** A sign-in has one token, and a token one sign-in: whoever registered it last. */
export async function registerDevice(context: Context, device: Device): Promise<void> {
  const { tx, caller } = context;
  const { signInId } = caller;
  const { token, platform, keys, contact } = await targetOf(context, device);
  const [signedIn, hadDevice] = await atOnce(
    tx.run(prepared`select from sign_ins where id = ${signInId} for no key update`),
    tx.run(prepared`select from device_tokens where sign_in_id = ${signInId}`),
  );
  if (!signedIn) throw new Problem('signed_out');
  if (!hadDevice) publishToAdmins(tx, caller);
  tx.defer(
    prepared`delete from device_tokens where sign_in_id = ${signInId} and token <> ${token}`,
  );
  // Apps register at every opening, which proves nothing, so `failing` stays as it is.
  tx.defer(prepared`
    insert into device_tokens (token, sign_in_id, platform, keys, contact)
    values (${token}, ${signInId}, ${platform}, ${keys}, ${contact})
    on conflict (token) do update
    set sign_in_id = excluded.sign_in_id, platform = excluded.platform, keys = excluded.keys,
      contact = excluded.contact, updated_at = now()`);
}

export async function unregisterDevice(tx: Transaction, caller: Caller): Promise<void> {
  const removed = await tx.run(
    prepared`delete from device_tokens where sign_in_id = ${caller.signInId}`,
  );
  if (removed) publishToAdmins(tx, caller);
}

export async function dropDeadToken(db: Queries, token: string): Promise<void> {
  await db.run(sql`delete from device_tokens where token = ${token}`);
}

export async function setFailing(
  db: Queries,
  device: StoredDevice,
  failing: boolean,
): Promise<void> {
  if (device.failing === failing) return;
  await db.run(sql`update device_tokens set failing = ${failing} where token = ${device.token}`);
}

/** The devices of the `sign_ins s` that meet the condition. */
export function devicesWhere(db: Queries, condition: Sql): Promise<StoredDevice[]> {
  return db.all(sql`
    select d.token, d.platform, d.keys, d.contact, d.failing, d.sign_in_id, s.user_id,
      (select count(*) from notifications where user_id = s.user_id and not read)
      + (select coalesce(sum(state.unread), 0)::bigint from ${channelsWithReadState(sql`s.user_id`)})
      as unread
    from device_tokens d join sign_ins s on s.id = d.sign_in_id where ${condition}`);
}

/** For the user's data export, which holds no token. */
export function exportDevices(
  db: Queries,
  userId: string,
): Promise<{ platform: Device['platform']; updatedAt: string }[]> {
  return db.all(prepared`
    select d.platform, d.updated_at from device_tokens d join sign_ins s on s.id = d.sign_in_id
    where s.user_id = ${userId} order by d.updated_at`);
}
