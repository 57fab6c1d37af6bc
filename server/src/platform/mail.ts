import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted the mail. Never call it inside a transaction. */
  send(mail: Mail): Promise<void>;
}

// Under the app's 15 seconds, so that an admin hears of a failure instead of a time-out.
const patienceMs = 6_000;

export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const from =
    MAIL_FROM ?? `Inhopp <no-reply@${new URL(PUBLIC_URL ?? 'http://localhost').hostname}>`;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: patienceMs,
    greetingTimeout: patienceMs,
    socketTimeout: patienceMs,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
