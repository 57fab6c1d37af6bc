import { afterAll } from 'vitest';
import { startMailSink } from '../../dev/mailSink';
import { authenticatorCode, codeIn } from '../../dev/signInCodes';
import { password as usualPassword, type TestMember } from './chain';
import { useServer, type TestServer } from './server';

export { authenticatorCode, codeIn };

/** A server whose mail goes to a real SMTP server. */
export async function useServerWithMail() {
  const inbox = await startMailSink();
  afterAll(() => inbox.stop());
  return { inbox, server: useServer(() => ({ SMTP_URL: inbox.url })) };
}

export async function turnOnTwoStep(member: TestMember) {
  const { secret } = await member.post('/me/2fa', { password: usualPassword });
  const confirmingCode = authenticatorCode(secret, 0);
  const { recoveryCodes } = await member.post('/me/2fa/confirm', { code: confirmingCode });
  return { secret, confirmingCode, recoveryCodes };
}

/** The calls before sign-in. Each gives its status beside the answer's fields. */
export function publicCalls(server: TestServer) {
  const post = (path: string, body: object) => server.client().refusal('POST', path, body);
  return {
    logIn: (email: string, password = usualPassword) => post('/auth/login', { email, password }),
    verify: (challenge: string, code: string) => post('/auth/verify', { challenge, code }),
    mailCode: (challenge: string) => post('/auth/mail-code', { challenge }),
    forgot: (email: string) => post('/auth/forgot', { email }),
    reset: (body: object) => post('/auth/reset', body),
  };
}

export const atOnce = <T>(count: number, call: () => Promise<T>) =>
  Promise.all(Array.from({ length: count }, call));

export async function inTurn<T>(count: number, call: () => Promise<T>) {
  const replies: T[] = [];
  while (replies.length < count) replies.push(await call());
  return replies;
}

export const statuses = (replies: { status: number }[]) => replies.map(({ status }) => status);
