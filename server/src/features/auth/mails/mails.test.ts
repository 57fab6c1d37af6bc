import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { publicCalls, turnOnTwoStep, useServerWithMail } from '../../../../test/auth';
import { makeChain } from '../../../../test/chain';
import { useServer } from '../../../../test/server';
import { createMailer } from '../../../platform/mail';
import { readSettings } from '../../../settings';
import { temporaryPasswordMail } from './templates';

const { server, inbox } = await useServerWithMail();

const refusingSmtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onConnect: (_, done) => done(new Error('Out of service')),
});
const serverWithMailDown = useServer(async () => {
  const listener = refusingSmtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}` };
});
afterAll(() => new Promise<void>((resolve) => refusingSmtp.close(resolve)));

const details = { chain: 'Puls', password: 'k7mp-x2ra-9dwe', publicUrl: 'https://puls.example' };

async function sendInvite(traits: object, chain = details.chain) {
  const user = { ...(await makeChain(server)).admin, hasSignedIn: false, ...traits };
  const mailer = createMailer(readSettings({ SMTP_URL: inbox.url }))!;
  await mailer.send(temporaryPasswordMail(user, { ...details, chain }));
  return { ...(await inbox.waitFor(user.email)), email: user.email };
}

test.each([
  [{ language: 'en' }, 'Puls invites you to Inhopp'],
  [{ language: 'sv' }, 'Puls bjuder in dig till Inhopp'],
  [{ hasSignedIn: true }, 'New sign-in details from Puls'],
  [{ hasSignedIn: true, language: 'sv' }, 'Nya inloggningsuppgifter från Puls'],
])('a temporary password for %o comes as "%s", in text and HTML', async (traits, subject) => {
  const mail = await sendInvite(traits);

  expect(mail.subject).toBe(subject);
  for (const body of [mail.text, mail.html]) {
    expect(body).toContain(mail.email);
    expect(body).toContain(details.password);
    expect(body).toContain('https://puls.example/app/');
  }
});

test('a name with HTML or a line break stays text', async () => {
  const name = '<img src=x onerror="go()"> & Maja\r\nBcc: eve@example.com';

  const mail = await sendInvite({ name }, '<b>Puls</b>\r\nBcc: eve@example.com');

  expect(mail.to).toEqual([mail.email]);
  expect(mail.subject).toBe('<b>Puls</b> Bcc: eve@example.com invites you to Inhopp');
  expect(mail.text).toContain('Hi <img src=x onerror="go()"> & Maja');
  expect(mail.html).not.toMatch(/<img|<b>/);
  expect(mail.html).toContain('&#60;img src=x onerror=&#34;go()&#34;&#62; &#38; Maja');
});

test("codes are mailed in the reader's language", async () => {
  const maja = await (await makeChain(server)).addMember('Maja Lind', { language: 'sv' });
  const { logIn, mailCode, forgot } = publicCalls(server);
  await turnOnTwoStep(maja);

  await mailCode((await logIn(maja.email)).challenge);
  await forgot(maja.email);

  expect((await inbox.waitFor(maja.email)).subject).toBe('Din inloggningskod till Inhopp');
  expect((await inbox.waitFor(maja.email)).subject).toBe('Återställ ditt lösenord till Inhopp');
});

test('with the mail server down, sign-in says so and a reset gives nothing away', async () => {
  const { admin } = await makeChain(serverWithMailDown);
  const { logIn, verify, mailCode, forgot } = publicCalls(serverWithMailDown);
  const { recoveryCodes } = await turnOnTwoStep(admin);
  const { challenge } = await logIn(admin.email);

  expect(await mailCode(challenge)).toMatchObject({ code: 'mail_failed' });
  expect(await verify(challenge, recoveryCodes[0])).toMatchObject({ status: 200 });
  expect(await forgot(admin.email)).toEqual({ status: 204 });
  await expect
    .poll(() => serverWithMailDown.logs.filter((line) => line.includes('could not be sent')))
    .toHaveLength(2);
});
