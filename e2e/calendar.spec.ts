import { expect, test } from './support';

test('an admin makes a calendar link for herself and one for the gym, and turns one off', async ({
  gym,
  openAs,
}) => {
  await gym.addSession({ coach: await gym.addCoach({ name: 'Erik Sund' }) });
  const page = await openAs(gym.admin, 'more');
  const press = (name: string) => page.getByRole('button', { name }).last().click();
  async function createLink() {
    await press('Create link');
    return page.getByText('/calendar.ics').innerText();
  }

  await press('Add to my calendar');
  const own = await createLink();
  await page.getByText('Google', { exact: true }).click();
  await expect(page.getByText('From URL')).toBeVisible();
  await expect(page.getByText('refresh at their own pace')).toBeVisible();

  await press('Sessions to show');
  await page.getByText('All sessions at').click();
  const gyms = await createLink();
  expect(await (await fetch(gyms)).text()).toContain('SUMMARY:Spinning · Erik\r\n');

  await press('Turn off the link');
  await page.getByRole('dialog').getByRole('button', { name: 'Turn off the link' }).click();
  await expect(page.getByRole('button', { name: 'Create link' })).toBeVisible();
  expect([(await fetch(own)).status, (await fetch(gyms)).status]).toEqual([200, 404]);
});
