import { expect, test } from './support';

test('an admin adds a gym and moves it to another time zone', async ({ gym, openAs }) => {
  const page = await openAs(gym.admin, 'gyms');
  const name = page.getByRole('textbox', { name: 'Name' });

  await page.getByRole('button', { name: 'Add gym' }).click();
  await name.fill(gym.name.toUpperCase());
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(name).toHaveAccessibleDescription(`The name ${gym.name} is already in use`);
  await name.fill('Kamppi');
  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await page.getByRole('button', { name: 'Kamppi Stockholm' }).click();
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByLabel('Search').fill('helsinki');
  await page.getByRole('radio', { name: 'Helsinki' }).click();
  await expect(page.getByText('18:00 stays 18:00')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Kamppi Helsinki' })).toBeVisible();
});

test('a concept gets a look that suits its name, and can be given another', async ({
  gym,
  openAs,
}) => {
  const page = await openAs(gym.admin, 'gyms');
  const name = page.getByRole('textbox', { name: 'Name' });

  await page.getByRole('button', { name: 'Add concept' }).click();
  await name.fill('Zumba');
  await expect(page.getByRole('radio', { name: 'Music' })).toBeChecked();
  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await page.getByRole('button', { name: 'Zumba', exact: true }).click();
  await name.fill('Salsa');
  await page.getByRole('radio', { name: 'Orange' }).click();
  await page.getByRole('radio', { name: 'Fire' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Salsa' })).toBeVisible();
  expect((await gym.admin.api('GET /directory')).concepts).toContainEqual(
    expect.objectContaining({ name: 'Salsa', color: 'orange', icon: 'fire' }),
  );
});

test('an admin renames the chain, deletes what is unused and retires what is used', async ({
  gym,
  openAs,
}) => {
  await gym.admin.api('POST /admin/gyms', { name: 'Kista', timezone: gym.timezone });
  await gym.addSession();
  const page = await openAs(gym.admin, 'gyms');
  const press = (name: string | RegExp) => page.getByRole('button', { name }).click();

  await press('Your chain');
  await page.getByRole('textbox', { name: 'Name' }).fill('Puls Nord');
  await press('Save');
  await press('Kista');
  await press('Delete gym');
  await press(/^Delete$/);
  await expect(page.getByText('Kista deleted')).toBeVisible();
  await press('Yoga');
  await press('Delete concept');
  await press(/^Delete$/);
  await press('Spinning');
  await press('Retire concept');

  await expect(page.getByRole('heading', { name: 'Retired concepts' })).toBeVisible();
  const { chain, gyms } = await gym.admin.api('GET /directory');
  expect([chain.name, gyms.length]).toEqual(['Puls Nord', 1]);
  await page.goto('/app/planning');
  await press('Add session');
  const concepts = page.getByRole('radiogroup', { name: 'Concept' }).getByRole('radio');
  await expect(concepts).toHaveText(['Strength']);
});
