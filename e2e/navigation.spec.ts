import { createRequire } from 'node:module';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, type Member, test } from './support';

// The app's package is CommonJS.
const { timing } = createRequire(import.meta.url)('../app/src/config/timing');

async function signIn(page: Page, { email, password }: Member) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true, level: 1 });
const offlineBar = (page: Page) => page.getByRole('status').filter({ hasText: 'Offline' });

test('a link survives sign-in and reload, and has a way back', async ({ gym, page }) => {
  await page.goto('account/password');
  await expect(page).toHaveTitle('Sign in · Inhopp');
  await signIn(page, gym.admin);
  await expect(heading(page, 'Change password')).toBeVisible();

  await page.reload();
  await expect(page).toHaveTitle('Change password · Inhopp');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'More', selected: true })).toBeVisible();
});

test("the browser's back and forward follow the screens, beside the rail", async ({
  gym,
  openAs,
}) => {
  const page = await openAs(gym.admin, 'more', { width: 1440 });
  await page.getByRole('button', { name: /^Account/ }).click();
  await expect(page).toHaveURL(/\/app\/account$/);
  await expect(page.getByRole('tab', { name: 'More', selected: true })).toBeVisible();

  await page.goBack();
  await expect(heading(page, 'More')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Account')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page).toHaveURL(/\/app\/more$/);

  await page.getByRole('link', { name: 'Coaches' }).click();
  await page.getByRole('button', { name: 'Invite coach' }).click();
  await expect(page.getByRole('link', { name: 'Coaches' })).toHaveAttribute('aria-current', 'page');
  await expect(page.getByRole('tab', { name: 'More', selected: false })).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Maja');
  await page.getByRole('link', { name: 'Hours' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL(/\/app\/hours$/);
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Planning' }).click();
  await page.getByRole('button', { name: 'Next week' }).click();
  await page.getByRole('link', { name: 'Needs attention' }).click();
  await expect(page).toHaveURL(/\/app\/attention$/);
  await page.getByRole('tab', { name: 'Planning' }).click();
  await expect(page).toHaveURL(/\/app\/planning\?date=[\d-]+$/);
});

test("an unknown address, or an admin's, gives a coach the first screen", async ({
  gym,
  openAs,
}) => {
  const page = await openAs(await gym.addCoach(), 'coaches');
  await expect(page.getByRole('tab').first()).toHaveAttribute('aria-selected', 'true');
  await page.goto('/app/no/such/screen');
  await expect(page.getByRole('tab').first()).toHaveAttribute('aria-selected', 'true');
});

test('the set-up code stays behind the #', async ({ server, page }) => {
  const link = await server.setupLink();
  await page.goto(link);
  await expect(page).toHaveTitle('Set up your gym · Inhopp');
  await expect(page).toHaveURL(link);
});

test('a language chosen on another device applies here at once', async ({ gym, openAs }) => {
  const page = await openAs(gym.admin, 'more');
  await expect(heading(page, 'More')).toBeVisible();
  await gym.admin.api('PATCH /me', { language: 'sv' });
  await expect(page).toHaveTitle('Mer · Inhopp');
  await expect(page.locator('html')).toHaveAttribute('lang', 'sv');
});

test('the Offline bar comes and goes with the network', async ({ gym, openAs }) => {
  const page = await openAs(gym.admin, 'more');
  await expect(page.getByText(gym.admin.name)).toBeVisible();
  await page.context().setOffline(true);
  await expect(offlineBar(page)).toBeVisible();
  await page.context().setOffline(false);
  await expect(offlineBar(page)).toBeHidden();
});

test('a sign-in that the server ends returns to Sign in and says so', async ({ gym, openAs }) => {
  const page = await openAs(gym.admin, 'more');
  await expect(page.getByText(gym.admin.name)).toBeVisible();
  await gym.admin.api('POST /auth/logout');
  await expect(page.getByText('You have been signed out')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/sign-in$/);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test("the browser's back asks before unsaved changes are lost", async ({ gym, openAs }) => {
  const page = await openAs(gym.admin, 'more');
  await page.getByRole('button', { name: /^Account/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Maja Berg');

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL(/\/app\/account$/);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Maja Berg');

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(heading(page, 'More')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/more$/);
});

test('a toast covers no title, tab or main action, of a page or a sheet', async ({
  gym,
  openAs,
}) => {
  const page = await openAs(gym.admin, 'account');
  const toast = page.getByRole('status').filter({ hasText: 'Name saved' });
  async function expectAbove(upper: Locator, lower: Locator) {
    const edges = (part: Locator) => part.evaluate((node) => node.getBoundingClientRect().toJSON());
    const gap = async () => (await edges(lower)).top - (await edges(upper)).bottom;
    await expect.poll(gap).toBeGreaterThan(0);
  }
  // The toast's timer never fires, so it stays for as long as the test needs it.
  await page.getByRole('textbox', { name: 'Name' }).waitFor();
  await page.evaluate((toastMs) => {
    const later = setTimeout;
    window.setTimeout = (work, ms, ...rest) => (ms === toastMs ? 0 : later(work, ms, ...rest));
  }, timing.toast);

  await page.getByRole('textbox', { name: 'Name' }).fill('Maja Berg');
  await page.getByRole('textbox', { name: 'Name' }).press('Enter');
  await expectAbove(page.getByRole('button', { name: 'Back' }), toast);

  await page.getByRole('button', { name: /^Phone/ }).click();
  const sheet = page.getByRole('dialog');
  await expectAbove(toast, sheet.getByRole('heading'));
  await page.setViewportSize({ width: 390, height: 400 });
  await expectAbove(sheet.getByRole('heading'), toast);
  await expectAbove(toast, sheet.getByRole('button', { name: 'Save' }));

  await sheet.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.context().setOffline(true);
  await expectAbove(offlineBar(page), toast);
  await expectAbove(toast, page.getByRole('tablist'));
});
