import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { codeIn, inTurn, publicCalls, statuses, useServerWithMail } from '../../../test/auth';
import { makeChain, password } from '../../../test/chain';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';

const { server, inbox } = await useServerWithMail();
const withoutMail = useServer();
const { logIn } = publicCalls(server);

async function askForChange(email = `${randomUUID()}@example.com`) {
  const hugo = await (await makeChain(server)).addMember('Hugo Ek');
  const answer = await hugo.post('/me/email', { email: ` ${email.toUpperCase()}`, password });
  const confirm = (code: string) => hugo.refusal('POST', '/me/email/confirm', { code });
  return { hugo, email, answer, confirm, code: codeIn(await inbox.waitFor(email)) };
}

test('the email changes once the code from the new address is given, and the old one is told', async () => {
  const { hugo, email, answer, code, confirm } = await askForChange();
  expect(answer).toMatchObject({ codeRequired: true, user: { email: hugo.email } });
  const otherDevice = server.client((await logIn(hugo.email)).token);
  expect((await otherDevice.refusal('POST', '/me/email/confirm', { code })).status).toBe(403);

  expect(await confirm(code)).toMatchObject({ status: 200, email });

  expect(statuses([await logIn(email), await logIn(hugo.email)])).toEqual([200, 401]);
  expect((await inbox.waitFor(hugo.email)).text).toContain(email);
  expect((await confirm(code)).code).toBe('wrong_email_code');
});

test('a code expires, and has five tries', async () => {
  const late = await askForChange();
  await server.db.run(sql`update email_changes set expires_at = now() where email = ${late.email}`);
  expect((await late.confirm(late.code)).code).toBe('wrong_email_code');

  const { code, confirm } = await askForChange();
  await inTurn(5, () => confirm('wrong'));
  expect((await confirm(code)).status).toBe(429);
});

test('of two who ask for one address, the first to confirm gets it', async () => {
  const first = await askForChange();
  const second = await askForChange(first.email);

  await second.confirm(second.code);

  expect(await first.confirm(first.code)).toMatchObject({ status: 409, code: 'email_taken' });
});

test('it needs the password, and a new, free address that takes mail', async () => {
  const { admin, addMember } = await makeChain(server);
  const hugo = await addMember('Hugo Ek');
  const codeOf = async (body: object) =>
    (await hugo.refusal('POST', '/me/email', { password, ...body })).code;

  expect(await codeOf({ email: 'h@example.com', password: 'a wrong guess' })).toBe(
    'wrong_password',
  );
  expect(await codeOf({ email: hugo.email })).toBe('email_unchanged');
  expect(await codeOf({ email: admin.email })).toBe('email_taken');
  expect(await codeOf({ email: 'hugo@example.invalid' })).toBe('mail_failed');
  expect((await hugo.get('/me')).email).toBe(hugo.email);
});

test('without mail, the password alone changes it', async () => {
  const { admin } = await makeChain(withoutMail);
  const email = 'astrid@example.com';

  const answer = await admin.post('/me/email', { email, password });

  expect(answer).toMatchObject({ codeRequired: false, user: { email } });
  expect((await publicCalls(withoutMail).logIn(email)).status).toBe(200);
});
