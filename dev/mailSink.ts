import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface CaughtMail {
  /** The envelope's recipients, in lower case. */
  to: string[];
  from: string;
  subject: string;
  text: string;
  html: string;
  /** Each header's whole line, by its name in lower case. */
  headers: Record<string, string>;
}

export interface MailSink {
  /** The value for SMTP_URL. */
  url: string;
  messages: CaughtMail[];
  /** The oldest mail to this address that no earlier call has returned. */
  waitFor(address: string): Promise<CaughtMail>;
  onMail(listener: (mail: CaughtMail) => void): void;
  /** While down, it turns every connection away. */
  setDown(down: boolean): void;
  stop(): Promise<void>;
}

const WAIT_MS = 30_000;

/** A real SMTP server that keeps what it is sent and delivers nothing. It refuses `.invalid`. */
export async function startMailSink(port = 0, options: SMTPServerOptions = {}): Promise<MailSink> {
  const messages: CaughtMail[] = [];
  const returned = new WeakSet<CaughtMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  let isDown = false;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(isDown ? new Error('Not available') : undefined),
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('.invalid') ? new Error('No such mailbox') : undefined),
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address.toLowerCase());
      simpleParser(stream).then(({ from, subject = '', text = '', html, headerLines }) => {
        const headers = Object.fromEntries(headerLines.map(({ key, line }) => [key, line]));
        const mail = { to, from: from?.text ?? '', subject, text, html: html || '', headers };
        messages.push(mail);
        arrivals.emit('mail', mail);
        done();
      }, done);
    },
    ...options,
  });
  // A sender that is stopped in mid-conversation is no fault of the sink's.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  async function waitFor(address: string): Promise<CaughtMail> {
    const signal = AbortSignal.timeout(WAIT_MS);
    for (;;) {
      const mail = messages.find(
        (each) => each.to.includes(address.toLowerCase()) && !returned.has(each),
      );
      if (mail) {
        returned.add(mail);
        return mail;
      }
      await once(arrivals, 'mail', { signal }).catch(() => {
        throw new Error(`No mail came for ${address}`);
      });
    }
  }

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    waitFor,
    onMail: (onArrival) => void arrivals.on('mail', onArrival),
    setDown: (down) => void (isDown = down),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
