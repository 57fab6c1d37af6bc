import type { Page } from '@playwright/test';
import { authenticatorCode } from '../dev/signInCodes';
import { expect, test } from './support';
import { mainOf, press } from './support/schedule';

/** The server gets the next such write, and its answer never arrives. */
async function loseAnswer(page: Page, path: string, meanwhile?: () => Promise<unknown>) {
  let lost = false;
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/') && pathname.endsWith(path),
    async (route) => {
      if (lost || route.request().method() === 'GET') return route.continue();
      lost = true;
      await route.fetch();
      await meanwhile?.();
      await route.abort('connectionreset');
    },
  );
}

test('a take and a swap request succeed', async ({ gym, openAs }) => {
  const [anna] = [await gym.addCoach(), await gym.addCoach()];
  const { id } = await gym.addSession();
  const page = await openAs(anna, `sessions/${id}`);
  await loseAnswer(page, '/take');
  await loseAnswer(page, '/swap');

  await press(page, 'Take session');
  await expect(page.getByText('Thanks for stepping in!')).toBeVisible();
  await page.reload();
  await press(page, 'Request swap');
  await page.getByRole('dialog').getByRole('button', { name: /^Ask/ }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(mainOf(page).getByRole('button', { name: /Withdraw/ })).toBeVisible();
  expect(await anna.api(`GET /sessions/${id}/history`)).toHaveLength(3);
});

test('a password that was changed as the line dropped is said to be changed', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach();
  const page = await openAs(coach, 'account/password');
  await loseAnswer(page, '/me/password', () => page.context().setOffline(true));
  await page.getByLabel('Current password').fill(coach.password);
  await page.getByLabel('New password').fill('lunges under the moon');
  await press(page, 'Save password');
  await expect(page.getByText('The connection was lost')).toBeVisible({ timeout: 20_000 });

  await page.context().setOffline(false);
  await expect(page.getByText('Password changed')).toBeVisible();
});

test('two-step shows its recovery codes, and a deleted user is told so', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach();
  const page = await openAs(coach, 'account/two-step');
  await loseAnswer(page, '/2fa/confirm');
  await loseAnswer(page, '/me');
  await page.getByLabel('Password').fill(coach.password);
  await press(page, 'Continue');
  const [, secret] = /secret=(\w+)/.exec(await page.getByText('otpauth://').textContent());
  await page.getByLabel('6-digit code').fill(authenticatorCode(secret, 0));
  await expect(page.getByRole('listitem')).toHaveCount(8);
  await press(page, 'I have saved them');

  await page.goto('account/delete');
  await page.getByLabel('Type “DELETE” to confirm').fill('DELETE');
  await page.getByLabel('Password').fill(coach.password);
  await press(page, 'Delete my account');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByText('Sign in again')).toBeHidden();
});

test('an invite says that it was mailed', async ({ gym, openAs }) => {
  const page = await openAs(gym.admin, 'coach');
  await loseAnswer(page, '/admin/coaches');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Hugo Ek');
  await page.getByLabel('Email').fill(`${crypto.randomUUID()}@example.com`);
  await press(page, 'Send invite');
  await expect(page.getByRole('dialog', { name: 'Email sent' })).toBeVisible();
});

test('two-step shows recovery codes also when a later code was typed meanwhile', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach();
  const page = await openAs(coach, 'account/two-step');
  await loseAnswer(page, '/2fa/confirm', () => page.context().setOffline(true));
  await page.getByLabel('Password').fill(coach.password);
  await press(page, 'Continue');
  const [, secret] = /secret=(\w+)/.exec(await page.getByText('otpauth://').textContent());
  const code = page.getByLabel('6-digit code');
  await code.fill(authenticatorCode(secret, 0));
  await expect(page.getByText('The connection was lost')).toBeVisible();
  await code.fill('');

  await page.context().setOffline(false);
  await code.fill(authenticatorCode(secret, 1));
  await expect(page.getByRole('listitem')).toHaveCount(8);
});

test('an invite that was removed as the line dropped is said to be, with no second question', async ({
  gym,
  openAs,
}) => {
  const invite = { name: 'Hugo Ek', email: `${crypto.randomUUID()}@example.com`, gymIds: [gym.id] };
  const { user } = await gym.admin.api('POST /admin/coaches', invite);
  const page = await openAs(gym.admin, `coach/${user.id}?view=settings`);
  await loseAnswer(page, user.id, () => page.context().setOffline(true));
  await press(page, 'Remove invite');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('The connection was lost')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Invite removed')).toBeVisible();
});
