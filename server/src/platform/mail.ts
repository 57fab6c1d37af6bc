import { withTimeout } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted the mail. Never call it inside a transaction. */
  send(mail: Mail): Promise<void>;
}

// Under the app's 15 seconds, so that an admin hears of a failure instead of a time-out.
const timeoutMs = 10_000;

export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const from =
    MAIL_FROM ?? `Inhopp <no-reply@${new URL(PUBLIC_URL ?? 'http://localhost').hostname}>`;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send(mail) {
      // The header keeps out-of-office replies away.
      const headers = { 'Auto-Submitted': 'auto-generated', ...mail.headers };
      // The transport's own time-outs are for one step each, and a slow server can use them all.
      await withTimeout(() => transport.sendMail({ ...mail, from, headers }), timeoutMs);
    },
  };
}
