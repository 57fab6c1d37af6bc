import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, nextWeek, test } from './support';
import { expectMySessions, submitSignIn } from './support/signIn';

const newPassword = 'lunges under the moon';
const storedOn = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function savePassword(page: Page, current: string, chosen: string) {
  await page.getByLabel('Current password').fill(current);
  await page.getByLabel('New password').fill(chosen);
  await page.getByRole('button', { name: 'Save password' }).click();
}

async function confirmDeletion(page: Page, word: string, password: string) {
  await page.getByLabel('Type “DELETE” to confirm').fill(word);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

test('Acceptance 9: labels and dates switch to English without a restart', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach({ language: 'sv' });
  const { date } = await gym.addSession({ coach, date: nextWeek(2) });
  const page = await openAs(coach, `?date=${date}`);
  const screen = page.getByRole('main');
  await expect(screen).toContainText(/tisdag/i);
  await expect(screen).toContainText(/mån.*ons/i);
  let reloads = 0;
  page.on('load', () => reloads++);

  await page.getByRole('tab', { name: 'Mer' }).click();
  await page.getByRole('button', { name: 'Konto' }).click();
  await page.getByRole('radio', { name: 'English' }).click();

  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'My sessions' }).click();
  await expect(screen).toContainText('Tuesday');
  await expect(screen).toContainText(/Mon.*Wed/);
  await expect(screen).not.toContainText(/tisdag|mån|vecka/i);
  expect(reloads).toBe(0);
  await expect.poll(() => coach.api('GET /me')).toMatchObject({ language: 'en' });
});

test("a new name reaches a colleague's open screen", async ({ gym, openAs }) => {
  const coach = await gym.addCoach({ name: 'Anna Berg' });
  const { id } = await gym.addSession({ coach });
  const session = (await openAs(gym.admin, `sessions/${id}`)).getByRole('main');
  await expect(session).toContainText('Anna Berg');
  const page = await openAs(coach, 'account');

  await page.getByLabel('Name').fill(' ');
  await page.getByRole('button', { name: 'Save name' }).click();
  await expect(page.getByLabel('Name')).toHaveAccessibleDescription('Fill this in');
  await page.getByLabel('Name').fill('Anna Åkesson');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Anna Åkesson' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save name' })).toBeHidden();
  await expect(session).toContainText('Anna Åkesson');
});

test('a card asks for a password of my own until it is set', async ({ gym, openAs }) => {
  const coach = await gym.inviteCoach();
  const page = await openAs(coach);
  const card = page.getByRole('button', { name: 'Choose your own password' });

  await card.click();
  await savePassword(page, coach.password, newPassword);

  await expectMySessions(page);
  await expect(card).toBeHidden();
});

test('changing the password signs out my other device', async ({ gym, openAs, page: laptop }) => {
  const coach = await gym.addCoach();
  await laptop.goto('');
  await submitSignIn(laptop, coach);
  await expectMySessions(laptop);
  const page = await openAs(coach, 'account');
  await page.getByRole('button', { name: 'Change password' }).click();

  await savePassword(page, coach.password, 'short');
  await expect(page.getByLabel('New password')).toHaveAccessibleDescription(/Use at least 8/);
  await savePassword(page, coach.password, 'password123');
  await expect(page.getByLabel('New password')).toHaveAccessibleDescription(/too easy to guess/);
  await savePassword(page, 'not the password', newPassword);
  await expect(page.getByLabel('Current password')).toHaveAccessibleDescription(/is wrong/);
  await page.getByRole('button', { name: 'Show characters' }).first().click();
  await expect(page.getByLabel('Current password')).toHaveJSProperty('type', 'text');
  await expectAccessible(page);
  await savePassword(page, coach.password, newPassword);

  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
  await expect(laptop.getByText('You have been signed out')).toBeVisible();
  await submitSignIn(laptop, { ...coach, password: newPassword });
  await expectMySessions(laptop);
});

test('signing out ends the sign-in and leaves nothing of mine', async ({ gym, openAs }) => {
  const coach = await gym.addCoach();
  const page = await openAs(coach, 'account');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toMatch(new RegExp(`${coach.id}|${coach.token}`));
  await expect(() => expect(coach.api('GET /me')).rejects.toThrow()).toPass();
});

test('my data downloads as a JSON file', async ({ gym, openAs }) => {
  const coach = await gym.addCoach();
  const session = await gym.addSession({ coach });
  const page = await openAs(coach, 'account');

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();

  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^inhopp-[\d-]+\.json$/);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    profile: { email: coach.email },
    sessions: [{ id: session.id }],
  });
});

test('Acceptance 12: a deleted account cannot sign in, and its sessions need a coach', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach({ name: 'Anna Berg' });
  const { id } = await gym.addSession({ coach });
  const session = (await openAs(gym.admin, `sessions/${id}`)).getByRole('main');
  await expect(session).toContainText('Anna Berg');
  const page = await openAs(coach, 'account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('1 upcoming session loses its coach')).toBeVisible();

  await confirmDeletion(page, 'yes', coach.password);
  await expect(page.getByRole('alert')).toContainText('Type the word DELETE');
  await confirmDeletion(page, 'DELETE', 'not the password');
  await expect(page.getByRole('alert')).toHaveText('The password is wrong');
  await expectAccessible(page);
  await confirmDeletion(page, 'DELETE', coach.password);

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await submitSignIn(page, coach);
  await expect(page.getByRole('alert')).toHaveText('Email or password is wrong');
  expect(await storedOn(page)).not.toContain(coach.id);
  await expect(session).toContainText('Needs coach');
});

test("colleagues' screens still draw after a deletion", async ({ gym, openAs }) => {
  const [anna, hugo] = [await gym.addCoach(), await gym.addCoach({ name: 'Hugo Ek' })];
  const session = await gym.addSession({ coach: anna });
  await anna.api(`POST /sessions/${session.id}/swap`, { note: `Thanks! ${anna.name}` });
  await hugo.api(`POST /sessions/${session.id}/take`);

  await anna.api('DELETE /me', { password: anna.password, confirmation: 'DELETE' });

  const page = await openAs(hugo, 'inbox');
  const screen = page.getByRole('main');
  await expect(screen).toContainText('Former coach');
  await page.goto(`chat/${session.conceptId}`);
  await expect(screen).toContainText(/Taken by|You took/);
  await expect(screen).not.toContainText(anna.name);
  await page.goto(`sessions/${session.id}`);
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByText('Former coach').first()).toBeVisible();
});

test("a gym's last admin is sent to name another first", async ({ gym, openAs }) => {
  await gym.addCoach();

  const page = await openAs(gym.admin, 'account/delete');

  await expect(page.getByText(`Name another admin for ${gym.name} first`)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeHidden();
});
