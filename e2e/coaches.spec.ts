import type { Page } from '@playwright/test';
import { expect, expectAccessible, passwordIn, test } from './support';

const press = (page: Page, name: string) => page.getByRole('button', { name }).click();
const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test('an admin invites a coach, and resends the invite to a corrected address', async ({
  gym,
  openAs,
  server,
}) => {
  const email = `${crypto.randomUUID()}@example.com`;
  const page = await openAs(gym.admin, 'coaches');
  await press(page, 'Invite coach');

  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Hugo Ek');
  await page.getByLabel('Email').fill('hugo');
  await press(page, 'Send invite');
  await expect(page.getByLabel('Email')).toHaveAccessibleDescription(/email address/);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('radio', { name: 'Svenska' }).click();
  await page.getByRole('checkbox', { name: 'Yoga' }).click();
  await press(page, 'Send invite');

  await expect(page.getByRole('dialog', { name: 'Email sent' })).toBeVisible();
  const first = await server.mail.waitFor(email);
  expect(first.text).toMatch(/lösenord/);
  await confirm(page, 'Invite another');
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toBeFocused();
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Invited' })).toBeVisible();
  await expect(page.getByRole('button', { name: email })).toContainText('Yoga');

  await press(page, 'Resend: Hugo Ek');
  await page.getByRole('textbox', { name: 'Email' }).fill(`hugo.${email}`);
  await confirm(page, 'Resend');
  expect(passwordIn(await server.mail.waitFor(`hugo.${email}`))).not.toBe(passwordIn(first));
});

test('when the mail fails, the admin is told, and can copy the password', async ({
  gym,
  openAs,
  server,
}) => {
  const email = `${crypto.randomUUID()}@example.invalid`;
  const page = await openAs(gym.admin, 'coach', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await page.getByRole('textbox', { name: 'Name' }).fill('Hugo Ek');
  await page.getByLabel('Email').fill(email);
  await press(page, 'Send invite');
  await expect(page.getByRole('dialog', { name: 'The email was not sent' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Copy: Password');
  await expect(page.getByText('Copied')).toBeVisible();

  const password = await page.evaluate(() => navigator.clipboard.readText());
  await expect(
    await page.request.post(`${server.url}/auth/login`, { data: { email, password } }),
  ).toBeOK();
  await press(page, 'Invite another');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('');
  await expect(page.getByText(password)).toHaveCount(0);
});

test('the list is searched by name and by concept', async ({ gym, openAs }) => {
  await gym.addCoach({ name: 'Åsa Öberg', concepts: ['Yoga'] });
  await gym.addCoach({ name: 'Hugo Ek' });
  const page = await openAs(gym.admin, 'coaches');
  const found = page.getByRole('button', { name: '@example.com' });

  await page.getByLabel('Search').fill('öberg');
  await expect(found).toHaveText([/Åsa Öberg/]);
  await page.getByLabel('Search').fill('spinning');
  await expect(found).toHaveText([/Hugo Ek/]);
  await page.getByLabel('Search').fill('nobody');
  await expect(page.getByText('Nothing matches')).toBeVisible();
});

test('deactivating says how many sessions it frees, and signs the coach out', async ({
  gym,
  openAs,
}) => {
  const hugo = await gym.addCoach({ name: 'Hugo Ek' });
  const session = await gym.addSession({ coach: hugo });
  const hugosPhone = await openAs(hugo);
  await expect(hugosPhone.getByRole('tab', { name: 'More' })).toBeVisible();
  const page = await openAs(gym.admin, `coach/${hugo.id}?view=settings`);

  await press(page, 'Deactivate');
  await expect(page.getByRole('dialog')).toContainText('1 upcoming session will need a new coach');
  await confirm(page, 'Deactivate');

  await expect(hugosPhone.getByText('Your account has been deactivated')).toBeVisible();
  expect((await gym.admin.api(`GET /sessions/${session.id}`)).status).toBe('unstaffed');
  await expectAccessible(page);
  await press(page, 'Reactivate');
  await expect(page.getByText('Hugo Ek can sign in again')).toBeVisible();
});

test('the last admin changes their own concepts, but steps down only after naming another', async ({
  gym,
  openAs,
}) => {
  const hugo = await gym.addCoach({ name: 'Hugo Ek' });
  const page = await openAs(gym.admin, `coach/${gym.admin.id}?view=settings`);

  await page.getByRole('checkbox', { name: 'Yoga' }).click();
  await expect(page.getByRole('switch', { name: 'Admin' })).toBeDisabled();
  await expect(
    page.getByText('Name another, and let them sign in, before you step down'),
  ).toBeVisible();

  await gym.admin.api(`PATCH /admin/coaches/${hugo.id}`, { role: 'admin' });
  await page.getByRole('switch', { name: 'Admin' }).click();
  await press(page, 'Save');
  await confirm(page, 'Step down');

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('button', { name: 'Events' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Coaches' })).toHaveCount(0);
  expect((await gym.admin.api('GET /me')).conceptIds).toEqual([gym.concepts.Yoga.id]);
});

test('an admin of one gym removes a shared coach from it, but cannot touch their account', async ({
  gym,
  openAs,
}) => {
  const solna = await gym.admin.api('POST /admin/gyms', { name: 'Solna', timezone: gym.timezone });
  const hugo = await gym.addCoach({ name: 'Hugo Ek', gymIds: [gym.id, solna.id] });
  const gustav = await gym.addCoach({ name: 'Gustav Berg' });
  await gym.admin.api(`PATCH /admin/coaches/${gustav.id}`, { role: 'admin' });
  const page = await openAs(gustav, 'coaches');
  await press(page, 'Hugo Ek');
  await page.getByText('Gyms and account').click();

  await expect(page.getByText('Hugo Ek also belongs to Solna')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveText([new RegExp(`Admin at ${gym.name}`)]);
  await expect(page.getByRole('button', { name: 'Deactivate' })).toBeDisabled();
  await expect(page.getByText('If they leave your gym, untick it above')).toBeVisible();
  await page.getByRole('checkbox', { name: gym.name }).click();
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('No upcoming sessions are affected');
  await confirm(page, 'Remove');

  await expect(page.getByRole('button', { name: '@example.com' })).toHaveCount(2);
  expect((await hugo.api('GET /me')).gymIds).toEqual([solna.id]);
});

test('an admin lets a coach who lost their phone and password back in', async ({
  gym,
  openAs,
  server,
}) => {
  const hugo = await gym.addCoach({ name: 'Hugo Ek' });
  await server.sql(`update users set totp_secret = 'GEZDGNBV' where id = $1`, [hugo.id]);
  const page = await openAs(gym.admin, `coach/${hugo.id}?view=settings`);

  await press(page, 'New temporary password');
  await confirm(page, 'Replace password');
  await confirm(page, 'Done');
  await press(page, 'Turn off two-step verification');
  await confirm(page, 'Turn off');

  await expect(page.getByText('Two-step verification is off for Hugo Ek')).toBeVisible();
  expect(await gym.admin.api('GET /admin/coaches')).toContainEqual(
    expect.objectContaining({ id: hugo.id, twoStep: false, passwordIsTemporary: true }),
  );
});

test('a form opened from an old cache shows what a colleague has changed since', async ({
  gym,
  openAs,
}) => {
  const hugo = await gym.addCoach({ name: 'Hugo Ek' });
  const page = await openAs(gym.admin, `coach/${hugo.id}?view=settings`);
  await expect(page.getByRole('checkbox', { name: 'Spinning' })).toBeChecked();

  await gym.admin.api(`PATCH /admin/coaches/${hugo.id}`, { conceptIds: [gym.concepts.Yoga.id] });
  await page.reload();

  await expect(page.getByRole('checkbox', { name: 'Yoga' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});
