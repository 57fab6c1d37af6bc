import type { MyReach } from '@inhopp/contract/notifications';
import { pickBy } from 'es-toolkit';
import type { Caller } from '../../platform/callers';
import { sql, type Sql } from '../../platform/database/sql';
import type { Services } from '../../platform/services';
import { deviceSignIns } from './devices';

// These pieces of SQL speak of `users u`.

type Senders = Pick<Services, 'pushSenders' | 'mailer'>;

/** The sign-ins whose device this server can push to, and whose last push did not fail. */
export const workingDevices = ({ pushSenders }: Senders): Sql => sql`
  ${deviceSignIns} and not d.failing and d.platform = any(${Object.keys(pickBy(pushSenders, Boolean))})`;

const hasChosen = (choice: Sql): Sql =>
  sql`exists (select from notification_prefs p where p.user_id = u.id and ${choice})`;

export const emailState = ({ mailer }: Senders): Sql => sql`case
  when ${!mailer} then 'unavailable'
  when ${hasChosen(sql`not p.email`)} then 'off'
  when exists (select from mail_recipients r where r.user_id = u.id and r.failed_address = u.email)
    then 'failing'
  when ${!!mailer?.failing} then 'down'
  else 'on' end`;

/** How news of sessions gets to them while the app is closed. */
export const reachOf = (senders: Senders): Sql => sql`case
  when not u.active or ${hasChosen(sql`not p.swaps and not p.assigned`)} then 'none'
  when exists (${workingDevices(senders)}) then 'push'
  when ${emailState(senders)} = 'on' then 'email'
  else 'none' end`;

export const hearsOfRequests = (senders: Senders): Sql =>
  sql`(${reachOf(senders)} <> 'none' and not ${hasChosen(sql`not p.swaps`)})`;

export function ownReach(services: Services, caller: Caller): Promise<MyReach> {
  return services.db.one(sql`
    select ${reachOf(services)} as reach, ${emailState(services)} as email,
      cardinality(working.ids) as devices, ${caller.signInId} = any(working.ids) as this_device
    from users u, lateral (select array(${workingDevices(services)}) as ids) working
    where u.id = ${caller.id}`);
}
