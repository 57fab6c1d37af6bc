import type { Mail } from '../../../platform/mail';
import { Problem } from '../../../platform/problem';
import type { Services } from '../../../platform/services';

export function requireMail({ mailer }: Services): void {
  if (!mailer) throw new Problem('mail_not_set_up');
}

/** Whether the SMTP server accepted the mail. Why it did not is logged for the operator. */
export async function trySending({ mailer, log }: Services, mail: Mail): Promise<boolean> {
  if (!mailer) return false;
  try {
    await mailer.send(mail);
    return true;
  } catch (err) {
    log.warn({ err }, 'A mail could not be sent');
    return false;
  }
}
