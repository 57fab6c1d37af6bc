import type { Queries } from '../../../platform/database/queries';
import { sql } from '../../../platform/database/sql';
import { isRecipientRefused, type Mail } from '../../../platform/mail';
import type { Services } from '../../../platform/services';

/** A refused address is kept, as part of the reach. */
export async function recordDelivery(
  db: Queries,
  userId: string,
  failedAddress: string | null,
): Promise<void> {
  await db.run(sql`
    insert into mail_recipients (user_id, failed_address)
    select id, ${failedAddress} from users where id = ${userId} for key share
    on conflict (user_id) do update set failed_address = excluded.failed_address`);
}

/** Whether the SMTP server accepted the mail. */
export async function sendToUser(
  { db, mailer, log }: Services,
  userId: string,
  mail: Mail,
): Promise<boolean> {
  if (!mailer) return false;
  let failedAddress: string | null = null;
  try {
    await mailer.send(mail);
  } catch (err) {
    log.warn({ err }, 'A mail could not be sent');
    if (!isRecipientRefused(err)) return false;
    failedAddress = mail.to.address;
  }
  await recordDelivery(db, userId, failedAddress);
  return !failedAddress;
}
