import type { Page } from '@playwright/test';
import { callerFor } from '../dev/caller';
import { codeIn } from '../dev/signInCodes';
import { expect, expectAccessible, passwordIn, test } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name });
const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test("another gym's admin has no admin tools where they teach, until they are given them", async ({
  gym,
  openAs,
}) => {
  const solna = await gym.admin.api('POST /admin/gyms', { name: 'Solna', timezone: gym.timezone });
  const omar = await gym.addCoach({ name: 'Omar Haddad', gymIds: [gym.id, solna.id] });
  await gym.admin.api(`PATCH /admin/coaches/${omar.id}`, { adminGymIds: [solna.id] });
  const session = await gym.addSession();
  const times = { date: session.date, startTime: '18:00', endTime: '20:00' };
  const event = await gym.admin.api('POST /events', { gymId: gym.id, title: 'Kick-off', ...times });
  const guest = await openAs(omar, `planning?gymId=${solna.id}`);
  await expect(button(guest, 'Add session')).toBeVisible();

  await guest.goto(`/app/planning?gymId=${gym.id}&date=${session.date}`);
  await expect(guest.getByText('Studio 1')).toBeVisible();
  await expect(button(guest, 'Add session')).toHaveCount(0);
  for (const form of [`session-form/${session.id}`, `event/${event.id}`]) {
    await guest.goto(`/app/${form}`);
    await expect(guest.getByText('This is no longer available')).toBeVisible();
  }
  await guest.goto(`/app/sessions/${session.id}`);
  await expect(button(guest, 'Take session')).toBeVisible();
  await expect(button(guest, 'Assign coach')).toHaveCount(0);

  const host = await openAs(gym.admin, `coach/${omar.id}?view=settings`);
  await expect(host.getByRole('switch', { name: 'Admin at Solna' })).toBeChecked();
  await host.getByRole('switch', { name: `Admin at ${gym.name}` }).click();
  await button(host, 'Save').click();
  await expect(button(guest, 'Assign coach')).toBeVisible();
});

test('open screens offer a gym that has lost its admin, until someone takes it over', async ({
  gym,
  openAs,
}) => {
  const [omar, elsa] = [await gym.addCoach(), await gym.addCoach()];
  for (const { id } of [omar, elsa])
    await gym.admin.api(`PATCH /admin/coaches/${id}`, { role: 'admin' });
  await omar.api('POST /admin/gyms', { name: 'Kista', timezone: gym.timezone });
  const [page, other] = [await openAs(gym.admin, 'gyms'), await openAs(elsa, 'gyms')];
  await expect(other.getByText('Run by other admins')).toBeVisible();

  await omar.api('DELETE /me', { password: omar.password, confirmation: 'DELETE' });
  await expect(button(other, 'Has no admin')).toBeVisible();
  await button(page, 'Has no admin').click();
  await confirm(page, 'Take over');

  await expect(page.getByText('You now run Kista')).toBeVisible();
  await expect(other.getByText('Run by other admins')).toBeVisible();
});

test('removing a concept says where it applies, and keeps one that was added meanwhile', async ({
  gym,
  openAs,
}) => {
  const solna = await gym.admin.api('POST /admin/gyms', { name: 'Solna', timezone: gym.timezone });
  const hugo = await gym.addCoach({ name: 'Hugo Ek', gymIds: [gym.id, solna.id] });
  const page = await openAs(gym.admin, `coach/${hugo.id}?view=settings`);
  const conceptIds = [gym.concepts.Yoga.id];

  await page.getByRole('checkbox', { name: 'Spinning' }).click();
  await gym.admin.api(`PATCH /admin/coaches/${hugo.id}`, { add: { conceptIds } });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: 'Remove Spinning at every gym?' })).toContainText(
    'Solna',
  );
  await confirm(page, 'Remove');

  await expect(page.getByText('Saved')).toBeVisible();
  expect((await hugo.api('GET /me')).conceptIds).toEqual(conceptIds);
  const inbox = await openAs(hugo, 'inbox');
  await expect(inbox.getByText('removed Spinning from your concepts')).toBeVisible();
});

test('an open list follows invites, sign-ins and locks, and a late Resend is refused', async ({
  gym,
  openAs,
  server,
}) => {
  const invite = async (name: string) => {
    const email = `${crypto.randomUUID()}@example.com`;
    await gym.admin.api('POST /admin/coaches', { name, email, gymIds: [gym.id] });
    return { email, password: passwordIn(await server.mail.waitFor(email)) };
  };
  const logIn = (body: object) => callerFor(server.url)('POST /auth/login', body);
  const [hugo, mistake] = [await invite('Hugo Eck'), await invite('Fel Person')];
  await server.sql(
    `update users set temporary_password_until = now() - interval '1 day' where email = $1`,
    [mistake.email],
  );
  const page = await openAs(gym.admin, 'coaches');

  await button(page, 'Resend: Hugo Eck').click();
  await logIn(hugo);
  await confirm(page, 'Resend');
  await expect(page.getByText('they have signed in. Nothing was changed')).toBeVisible();
  await confirm(page, 'Close');
  await expect(button(page, 'Resend')).toHaveCount(1);
  for (let tries = 0; tries < 5; tries++)
    await expect(logIn({ ...hugo, password: 'wrong' })).rejects.toThrow();
  await expect(button(page, hugo.email)).toContainText('Locked');
  await expectAccessible(page);

  await button(page, 'Invite expired').click();
  await button(page, 'Remove invite').click();
  await confirm(page, 'Remove');
  await expect(button(page, '@example.com')).toHaveCount(2);

  await button(page, hugo.email).click();
  await page.getByText('Gyms and account').click();
  await button(page, 'Correct the name').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Hugo Ek');
  await confirm(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Hugo Ek' })).toBeVisible();
});

test('a coach changes their email with the password and a code', async ({
  gym,
  openAs,
  server,
}) => {
  const hugo = await gym.addCoach();
  const email = `new.${hugo.email}`;
  const page = await openAs(hugo, 'account');

  await button(page, 'Change email').click();
  await page.getByLabel('New email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(hugo.password);
  await confirm(page, 'Use this email');
  const code = page.getByRole('textbox', { name: 'code' });
  await code.fill('1');
  await confirm(page, 'Confirm');
  await expect(code).toHaveAccessibleDescription(/That code is wrong/);
  await expectAccessible(page);
  await code.fill(codeIn(await server.mail.waitFor(email)));

  await expect(page.getByText(`You now sign in with ${email}`)).toBeVisible();
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});
