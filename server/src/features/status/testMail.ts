import type { Language } from '@inhopp/contract/choices';
import type { MailTest } from '@inhopp/contract/status';
import { appUrl } from '../../platform/appUrl';
import type { Member } from '../../platform/callers';
import { sql } from '../../platform/database/sql';
import { whyNotSent } from '../../platform/mail';
import { composeMail, type Recipient } from '../../platform/mailLayout';
import { Problem } from '../../platform/problem';
import type { Services } from '../../platform/services';

const wording: Record<Language, Record<'subject' | 'intro' | 'open' | 'note', string>> = {
  en: {
    subject: 'Inhopp can send email',
    intro: 'This is the test that you asked for under Server status.',
    open: 'Open Inhopp',
    note: 'Invitations have the same button. Check that it also works outside the gym.',
  },
  sv: {
    subject: 'Inhopp kan skicka e-post',
    intro: 'Det här är testet som du bad om under Serverstatus.',
    open: 'Öppna Inhopp',
    note: 'Inbjudningar har samma knapp. Kontrollera att den fungerar även utanför gymmet.',
  },
};

export async function sendTestMail(services: Services, admin: Member): Promise<MailTest> {
  const { db, log, mailer } = services;
  if (!mailer) throw new Problem('mail_not_set_up');
  const to = await db.one<Recipient>(sql`
    select name, email, language from users where id = ${admin.id}`);
  const { subject, intro, open, note } = wording[to.language];
  const button = { label: open, url: `${await appUrl(db, services, admin.chainId)}/app/` };
  try {
    await mailer.send(composeMail(to, { subject, intro, button, notes: [note] }));
    return { outcome: 'sent' };
  } catch (err) {
    log.warn({ err }, 'The test mail could not be sent');
    return { outcome: whyNotSent(err) };
  }
}
