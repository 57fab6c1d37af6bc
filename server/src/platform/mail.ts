import { unescape } from 'node:querystring';
import type { MailTest } from '@inhopp/contract/status';
import { withTimeout } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import { isLoopback } from './loopback';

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
  /** Whether the last mail failed for a reason other than its recipient. */
  failing: boolean;
}

// Under the app's 15 seconds, so that an admin hears of a failure instead of a time-out.
const timeoutMs = 10_000;

/** Requires TLS for a login or another machine, unless the address has its own say on TLS. */
export function withTlsDefault(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const isChosen = [...url.searchParams].some(
    ([name, value]) =>
      name === 'requireTLS' || (/^(ignore|opportunistic)TLS$/.test(name) && value === 'true'),
  );
  if (isChosen || (isLoopback(url.hostname) && !url.username)) return smtpUrl;
  url.searchParams.set('requireTLS', 'true');
  return url.href;
}

/** By nodemailer's error codes. A bad certificate is a socket error with no system call. */
export function whyNotSent(error: unknown): Exclude<MailTest['outcome'], 'sent'> {
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (code === 'ETLS' || (code === 'ESOCKET' && !syscall)) return 'no_tls';
  if (code === 'EAUTH') return 'wrong_login';
  return code === 'EENVELOPE' || code === 'EMESSAGE' ? 'refused' : 'unreachable';
}

export const isRecipientRefused = (error: unknown): boolean =>
  (error as { command?: string }).command === 'RCPT TO';

/** Mail servers refuse a sender at localhost, and accept the address that logged in. */
export function defaultSender(smtpUrl: string, publicUrl?: string): string {
  if (publicUrl) return `no-reply@${new URL(publicUrl).hostname}`;
  const login = unescape(new URL(smtpUrl).username);
  return login.includes('@') ? login : 'no-reply@localhost';
}

export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const from = MAIL_FROM ?? `Inhopp <${defaultSender(SMTP_URL, PUBLIC_URL)}>`;
  const transport = createTransport({
    url: withTlsDefault(SMTP_URL),
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  const mailer: Mailer = {
    failing: false,
    async send(mail) {
      // The header keeps out-of-office replies away.
      const headers = { 'Auto-Submitted': 'auto-generated', ...mail.headers };
      try {
        // The transport's own time-outs are for one step each, and a slow server can use them all.
        await withTimeout(() => transport.sendMail({ ...mail, from, headers }), timeoutMs);
        mailer.failing = false;
      } catch (error) {
        mailer.failing = !isRecipientRefused(error);
        throw error;
      }
    },
  };
  return mailer;
}
