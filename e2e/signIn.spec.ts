import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { authenticatorCode, codeIn } from '../dev/signInCodes';
import { expect, expectAccessible, passwordIn, test } from './support';
import { expectMySessions, protectWithTwoStep, signInAs, submitSignIn } from './support/signIn';

const newPassword = 'lunges under the moon';

test('Acceptance 1: a coach signs in with the password that the gym mailed', async ({
  gym,
  server,
  page,
}) => {
  const email = `${randomUUID()}@example.com`;
  const invite = { name: 'Anna Berg', email, language: 'en', gymIds: [gym.id], conceptIds: [] };
  await gym.admin.api('POST /admin/coaches', invite);
  const mail = await server.mail.waitFor(email);

  await page.setContent(mail.html);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Open Inhopp' }).click();
  await expect(page.getByText('Your gym creates your account')).toBeVisible();
  await submitSignIn(page, { email, password: passwordIn(mail) });

  await expectMySessions(page);
  await expect(page.getByText('No upcoming sessions')).toBeVisible();
});

test('a first sign-in keeps the chosen language, and forgives a pasted space', async ({
  gym,
  server,
  page,
}) => {
  const email = `${randomUUID()}@example.com`;
  const invite = { name: 'Anna Berg', email, language: 'en', gymIds: [gym.id], conceptIds: [] };
  await gym.admin.api('POST /admin/coaches', invite);
  await page.goto('');

  await page.getByRole('button', { name: 'Svenska' }).click();
  await page.getByRole('textbox', { name: 'E-post' }).fill(email);
  await page
    .getByRole('textbox', { name: 'Lösenord' })
    .fill(`${passwordIn(await server.mail.waitFor(email))} `);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('tab', { name: 'Mina pass', selected: true })).toBeVisible();
});

test('wrong passwords are refused, and the fifth locks the account', async ({ gym, page }) => {
  const coach = await gym.addCoach();
  await signInAs(page, { email: 'anna', password: '' });
  await expect(page.getByRole('alert')).toHaveText([/email address/, 'Fill this in']);
  // What is scrolled into view must not push the backdrop aside.
  await page.getByRole('main').evaluate((backdrop) => backdrop.scrollTo(50, 50));
  await expect(page.getByRole('heading', { name: 'Inhopp' })).toBeInViewport({ ratio: 1 });

  for (let failure = 1; failure <= 5; failure++) {
    await submitSignIn(page, { ...coach, password: 'not the password' });
    if (failure < 5) await expect(page.getByRole('alert')).toHaveText('Email or password is wrong');
  }
  await submitSignIn(page, coach);

  await expect(page.getByRole('alert')).toHaveText(
    /Too many failed sign-ins. Try again in 1\d min/,
  );
});

test('a deactivated coach is signed out at once, and told why', async ({ gym, openAs }) => {
  const coach = await gym.addCoach();
  const page = await openAs(coach);
  await expectMySessions(page);

  await gym.admin.api(`PATCH /admin/coaches/${coach.id}`, { active: false });

  await expect(page.getByText('Your account has been deactivated')).toBeVisible();
  await submitSignIn(page, coach);
  await expect(page.getByRole('alert')).toContainText('Your account has been deactivated');
});

test.describe('a forgotten password', () => {
  async function askForCode(page: Page, email: string) {
    await signInAs(page, { email, password: 'what was it again' });
    await page.getByRole('button', { name: 'Forgot your password?' }).click();
    await page.getByRole('button', { name: 'Email me a code' }).click();
  }

  async function save(page: Page, code: string) {
    await page.getByLabel('Code from the email').fill(code);
    await page.getByLabel('New password').fill(newPassword);
    await page.getByRole('button', { name: 'Save and sign in' }).click();
  }

  test('is replaced with the newest mailed code', async ({ gym, server, page }) => {
    const coach = await gym.addCoach();
    await askForCode(page, coach.email);
    const first = codeIn(await server.mail.waitFor(coach.email));
    await page.getByRole('button', { name: 'Send a new code' }).click();
    await expect(page.getByText('A new code is on its way')).toBeVisible();

    await save(page, first);
    await expect(page.getByLabel('Code from the email')).toHaveAccessibleDescription(/is wrong/);
    await expectAccessible(page);
    await save(page, codeIn(await server.mail.waitFor(coach.email)));

    await expectMySessions(page);
    await expect(coach.api('GET /me')).rejects.toThrow();
  });

  test('takes its code after the app has been closed', async ({ gym, server, page }) => {
    const coach = await gym.addCoach();
    await askForCode(page, coach.email);
    const code = codeIn(await server.mail.waitFor(coach.email));

    await page.reload();
    await page.getByRole('textbox', { name: 'Email' }).fill(coach.email);
    await page.getByRole('button', { name: 'I already have a code' }).click();
    await save(page, code);

    await expectMySessions(page);
  });

  test('needs the authenticator too, with two-step on', async ({ gym, server, page }) => {
    const coach = await gym.addCoach();
    const { secret } = await protectWithTwoStep(coach);
    await askForCode(page, coach.email);

    await save(page, codeIn(await server.mail.waitFor(coach.email)));
    await page.getByLabel('6-digit code').fill(authenticatorCode(secret));
    await page.keyboard.press('Enter');

    await expectMySessions(page);
  });
});
