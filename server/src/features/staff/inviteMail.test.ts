import { afterAll, expect, test } from 'vitest';
import { passwordIn } from '../../../../dev/mailedPassword';
import { startMailSink } from '../../../../dev/mailSink';
import { makeChain } from '../../../test/chain';
import { useServer } from '../../../test/server';

const sink = await startMailSink();
const server = useServer(() => ({ SMTP_URL: sink.url }));
afterAll(() => sink.stop());

const signIn = async (email: string, password: string) =>
  (await server.client().send('POST', '/auth/login', { email, password })).status;

async function invite(email: string, fields: object = {}) {
  const { admin, gym } = await makeChain(server);
  const body = { name: 'Hugo Ek', email, gymIds: [gym.id], ...fields };
  return { admin, ...(await admin.post('/admin/coaches', body)) };
}

test("the invite is mailed in the coach's language, and the admin never sees the password", async () => {
  const { delivery, temporaryPassword } = await invite('hugo@example.com', { language: 'sv' });

  const mail = await sink.waitFor('hugo@example.com');
  expect([delivery, temporaryPassword]).toEqual(['mailed', undefined]);
  expect(mail.text).toMatch(/lösenord/i);
  expect(mail.text).toContain(server.url);
  expect(mail.html).toContain(passwordIn(mail));
  expect(await signIn('hugo@example.com', passwordIn(mail))).toBe(200);
});

test('Resend mails a new password, and the first stops working', async () => {
  const { admin, user } = await invite('elsa@example.com');
  const first = await sink.waitFor(user.email);

  await admin.post(`/admin/coaches/${user.id}/temporary-password`);

  const second = await sink.waitFor(user.email);
  expect(second.subject).toBe(first.subject);
  expect(await signIn(user.email, passwordIn(first))).toBe(401);
  expect(await signIn(user.email, passwordIn(second))).toBe(200);
});

test('Resend corrects a mistyped address, until the invite has been used', async () => {
  const { admin, user } = await invite('omar@exmaple.com');
  const astray = await sink.waitFor(user.email);
  const resend = `/admin/coaches/${user.id}/temporary-password`;

  expect(await admin.refusal('POST', resend, { email: admin.email })).toMatchObject({
    code: 'email_taken',
  });
  await admin.post(resend, { email: ' Omar@example.com' });

  const mail = await sink.waitFor('omar@example.com');
  expect(await signIn(user.email, passwordIn(astray))).toBe(401);
  expect(await signIn('omar@example.com', passwordIn(astray))).toBe(401);
  expect(await signIn('omar@example.com', passwordIn(mail))).toBe(200);
  expect(await admin.refusal('POST', resend, { email: 'other@example.com' })).toMatchObject({
    code: 'invite_used',
  });
  expect(await signIn('omar@example.com', passwordIn(mail))).toBe(200);
});

test('a name with HTML or a line break stays text', async () => {
  await invite('sara@example.com', { name: '<b>Sara</b>\r\nBcc: other@example.com' });

  const mail = await sink.waitFor('sara@example.com');
  expect(mail.to).toEqual(['sara@example.com']);
  expect(mail.html).not.toContain('<b>Sara');
  expect(mail.text).toContain('<b>Sara</b>');
});

test('when the mail server is down, the account is kept and the admin gets the password', async () => {
  await sink.stop();

  const { delivery, temporaryPassword } = await invite('noah@example.com');

  expect(delivery).toBe('mail_failed');
  expect(await signIn('noah@example.com', temporaryPassword)).toBe(200);
});
