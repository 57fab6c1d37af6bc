import { expect, test } from './support';

test('an admin sees what the server lacks, and tests its mail', async ({ gym, openAs, server }) => {
  const page = await openAs(gym.admin, 'more');
  await page.getByRole('button', { name: 'Server status' }).click();
  await expect(page.getByText('2 things to fix')).toBeVisible();
  await expect(page.getByText(server.url)).toBeVisible();
  await expect(page.getByText('works only on the server itself')).toBeVisible();
  await expect(page.getByText('Your data is in PostgreSQL')).toBeVisible();

  await page.getByRole('button', { name: 'Send a test' }).click();
  await expect(page.getByRole('alert')).toContainText(`Sent to ${gym.admin.email}`);
  expect((await server.mail.waitFor(gym.admin.email)).subject).toBe('Inhopp can send email');
});

test('without the Clipboard API, as over plain HTTP, Copy in a sheet still copies', async ({
  gym,
  openAs,
  server,
}) => {
  const email = `${crypto.randomUUID()}@example.invalid`;
  const page = await openAs(gym.admin, 'coach');
  await page.evaluate('delete Navigator.prototype.clipboard');
  const press = (name: string) => page.getByRole('button', { name }).click();
  const name = page.getByRole('textbox', { name: 'Name' });

  await name.fill('Hugo Ek');
  await page.getByLabel('Email').fill(email);
  await press('Send invite');
  await press('Copy: Password');
  await expect(page.getByText('Copied')).toBeVisible();
  await page.evaluate('document.execCommand = () => false');
  await press('Copy: Password');
  await expect(page.getByText('Could not copy')).toBeVisible();

  await press('Invite another');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await name.press('ControlOrMeta+V');
  const data = { email, password: await name.inputValue() };
  await expect(await page.request.post(`${server.url}/auth/login`, { data })).toBeOK();
});
