import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { callerFor } from '../dev/caller';
import { countPresses, expect, passwordIn, test } from './support';
import { choose } from './support/planning';
import { press } from './support/schedule';

const teamOf = (count: number) =>
  range(count).map((index) => ({
    name: `Åsa Berg ${index + 1}`,
    email: `${randomUUID().slice(0, 8)}@example.com`,
  }));

test('60 pasted coaches are invited in 6 presses on a phone', async ({ gym, openAs, server }) => {
  const team = [{ name: 'Alva Ek', email: `${randomUUID()}@example.invalid` }, ...teamOf(59)];
  const rows = team.map(({ name, email }) => `${name}\t${email}\t701740610\tYoga, Spinning`);
  const page = await openAs(gym.admin);
  const presses = await countPresses(page);

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Coaches/ }).click();
  await page.getByRole('button', { name: 'Invite many' }).click();
  await page.getByRole('textbox', { name: 'Or paste the rows' }).click();
  await page.keyboard.insertText([...rows, rows[1], 'Eva Lind\teva.example.com'].join('\n'));
  await page.getByRole('button', { name: 'Review the list' }).click();
  await expect(page.getByText('“eva.example.com” is not an email address')).toBeVisible();
  await expect(page.getByText('1 row is a duplicate')).toBeVisible();
  await page.getByRole('button', { name: 'Invite 60 coaches' }).click();

  await expect(page.getByText('59 of 60 emails sent')).toBeVisible({ timeout: 60_000 });
  expect(await presses()).toBe(6);
  const { email } = team[59]!;
  const password = passwordIn(await server.mail.waitFor(email));
  expect(await callerFor(server.url)('POST /auth/login', { email, password })).toMatchObject({
    user: { phone: '0701740610', conceptIds: [gym.concepts.Yoga!.id, gym.concepts.Spinning!.id] },
  });

  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Alva Ek.*Email failed/ })).toBeVisible();
  await expect(page.getByText('59 unused invites')).toBeVisible();
});

test('without mail, a file gives slips, even when an answer is lost', async ({
  gym,
  openAs,
  server,
}) => {
  const team = [...teamOf(29), { name: 'Bo <b>Ek</b>', email: `${randomUUID()}@example.com` }];
  const csv = ['Namn;E-post', ...team.map(({ name, email }) => `${name};${email}`)].join('\r\n');

  await server.withoutMail(async () => {
    const page = await openAs(gym.admin, 'coaches', { width: 1280 });
    await page.getByRole('button', { name: 'Invite many' }).click();
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a file' }).click();
    await (
      await chooser
    ).setFiles({ name: 'team.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
    await page
      .context()
      .route('**/admin/team/slips', (route) => route.fetch().then(() => route.abort()), {
        times: 1,
      });
    await page.getByRole('button', { name: 'Invite 30 coaches' }).click();
    await page.getByRole('button', { name: 'Print 30 slips' }).click();

    const slips = page.frameLocator('iframe[name=printout]').locator('section');
    await expect(slips).toHaveCount(30);
    await expect(slips.last().locator('h2')).toHaveText('Bo <b>Ek</b>');
    const password = await slips.first().locator('code').textContent();
    await callerFor(server.url)('POST /auth/login', { email: team[0]!.email, password });
    await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.locator('iframe')).toHaveCount(0);
    await page.getByRole('button', { name: 'Done', exact: true }).click();

    await page.getByRole('button', { name: 'Remind all' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Remind all' }).click();
    await expect(page.getByRole('button', { name: 'Print 29 slips' })).toBeEnabled();
    await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
    await page.getByRole('button', { name: 'Close anyway' }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.close();
  });
});

test('the review turns names round, matches an unknown gym and adds a concept', async ({
  gym,
  openAs,
}) => {
  const [{ email }, other] = teamOf(2);
  const page = await openAs(gym.admin, 'invite-many');
  await page
    .getByRole('textbox', { name: 'Or paste the rows' })
    .fill(
      `;;Email;Concepts;Gym\nBerg;Åsa;${email};Boxfit, Cykel;Söder\nEk;Bo;${other.email};Yoga;`,
    );
  await press(page, 'Review the list');
  await expect(page.getByText('1 row has a problem')).toBeVisible();

  await page.getByRole('switch', { name: 'The list has last names first' }).click();
  await expect(page.getByText('The first row is read as Åsa Berg')).toBeVisible();
  await press(page, /^Söder/);
  await choose(page, gym.name);
  await press(page, /^Cykel/);
  await choose(page, 'Spinning');
  await press(page, /^Boxfit/);
  await choose(page, 'Add it as a concept now');
  await expect(page.getByRole('button', { name: /^Boxfit/ })).toHaveCount(0);
  await press(page, 'Invite 2 coaches');

  await expect(page.getByText('2 coaches added')).toBeVisible();
  const { concepts } = await gym.admin.api('GET /directory');
  const idOf = (wanted: string) => concepts.find(({ name }) => name === wanted).id;
  expect(await gym.admin.api('GET /admin/coaches')).toContainEqual(
    expect.objectContaining({
      email,
      name: 'Åsa Berg',
      gymIds: [gym.id],
      conceptIds: [idOf('Boxfit'), idOf('Spinning')],
    }),
  );
});
