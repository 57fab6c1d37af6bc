import { expect, expectAccessible, test } from './support';

test('a new gym is set up from the printed link, and is shown what to do next', async ({
  page,
  server,
}) => {
  const link = await server.setupLink();
  await page.goto(link);

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Fill this in')).toBeVisible();
  await page.getByLabel('Gym name').fill('Södermalm');
  // The second press of a double tap must not skip the concepts.
  await page.getByRole('button', { name: 'Continue' }).evaluate(async (button: HTMLElement) => {
    button.click();
    await new Promise((resolve) => setTimeout(resolve, 100));
    button.click();
  });

  await page.getByRole('checkbox', { name: 'Spinning' }).click();
  await page.getByLabel('Add your own').fill('Aqua');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: 'Aqua' })).toBeChecked();
  await page.getByLabel('Add your own').fill('Senior gym');
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByLabel('Your name').fill('Maja Lind');
  await page.getByRole('textbox', { name: 'Email' }).fill(`${crypto.randomUUID()}@example.com`);
  const password = page.getByLabel('Password', { exact: true }).filter({ visible: true });
  await password.fill('password');
  await page.getByRole('button', { name: 'Create gym' }).click();
  await expect(password).toHaveAccessibleDescription(/easy to guess/);
  await password.fill('burpees before breakfast');
  await page.getByRole('button', { name: 'Create gym' }).click();

  await expect(page.getByRole('heading', { name: 'Get your gym going' })).toBeVisible();
  await expect(page).not.toHaveURL(/code/);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Invite your coaches' }).click();
  await expect(page.getByRole('group', { name: 'Concepts' }).getByRole('checkbox')).toHaveText([
    /Aqua/,
    /Senior gym/,
    /Spinning/,
  ]);
  await page.getByRole('textbox', { name: 'Name' }).fill('Hugo Ek');
  await page.getByRole('textbox', { name: 'Email' }).fill(`${crypto.randomUUID()}@example.com`);
  await page.getByRole('button', { name: 'Send invite' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Invite your coaches Done' })).toBeVisible();
});

test('a link that no longer works, or has no code, says what to do', async ({ page }) => {
  await page.goto('setup#code=an-old-code');
  await expect(page.getByText('This link has been used or has expired')).toBeVisible();
  await expect(page.getByText('npm run inhopp setup-link')).toBeVisible();

  await page.goto('setup');
  await expect(page.getByText('Set-up needs its own link')).toBeVisible();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('a link that is opened while signed in asks to sign out first', async ({
  gym,
  openAs,
  server,
}) => {
  const page = await openAs(gym.admin);
  const link = await server.setupLink();
  await page.goto(link);
  await expect(page.getByText('Set up a new chain?')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();

  await page.goto(link);
  await page.getByRole('button', { name: 'Sign out first' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Gym name')).toBeVisible();
});

test.describe('on a Swedish phone in Finland', () => {
  test.use({ locale: 'sv-FI', timezoneId: 'Europe/Helsinki' });

  test("set-up starts from the device's language and time zone", async ({ page, server }) => {
    await page.goto(await server.setupLink());

    await page.getByRole('button', { name: 'Tidszon: Helsingfors (Europa)' }).click();
    await page.getByRole('dialog').getByLabel('Sök').fill('stockh');
    await page.getByRole('radio', { name: 'Stockholm' }).click();

    await expect(page.getByRole('button', { name: 'Tidszon: Stockholm (Europa)' })).toBeVisible();
  });
});
