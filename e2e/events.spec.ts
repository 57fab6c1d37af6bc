import { expect, inDays, test } from './support';

test("an admin posts, edits and deletes an event, and a coach abroad follows it in the gym's time", async ({
  gym,
  openAs,
}) => {
  const coach = await openAs(await gym.addCoach(), 'events', { timezone: 'America/New_York' });
  await expect(coach.getByText('No upcoming events')).toBeVisible();
  await expect(coach.getByRole('button', { name: 'New event' })).toHaveCount(0);
  const admin = await openAs(gym.admin, 'events', { timezone: 'Asia/Tokyo' });
  const end = admin.getByRole('textbox', { name: 'End' });

  await admin.getByRole('button', { name: 'New event' }).click();
  await admin.getByLabel('Title').fill('Kick-off');
  await admin.getByRole('textbox', { name: 'Date' }).fill(inDays(5));
  await end.fill('17:00');
  await admin.getByRole('button', { name: 'Post event' }).click();
  await expect(end).toHaveAccessibleDescription('The end time must be after the start time');
  await end.fill('21:00');
  await admin.getByRole('button', { name: 'Post event' }).click();
  await expect(coach.getByText('18:00–21:00')).toBeVisible();

  await admin.getByRole('button', { name: 'Edit Kick-off' }).click();
  await expect(end).toHaveValue('21:00');
  await admin.getByLabel('Place').fill('The <b>lounge</b>');
  await admin.getByRole('button', { name: 'Save' }).click();
  await expect(coach.getByText('The <b>lounge</b>')).toBeVisible();

  await admin.getByRole('button', { name: 'Edit Kick-off' }).click();
  await admin.getByRole('button', { name: 'Delete event' }).click();
  await admin.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(admin.getByText('No upcoming events')).toBeVisible();
  await expect(coach.getByText('No upcoming events')).toBeVisible();
});

test('an event leaves an open screen when it ends', async ({ gym, openAs }) => {
  const times = { date: inDays(2), startTime: '18:00', endTime: '20:00' };
  const event = await gym.admin.api('POST /events', { gymId: gym.id, title: 'Kick-off', ...times });
  const page = await openAs(gym.admin, 'more');
  await page.clock.install();
  await page.reload();
  await page.getByRole('button', { name: 'Events 1 upcoming' }).click();
  await expect(page.getByRole('heading', { name: 'Kick-off' })).toBeVisible();

  await page.clock.setSystemTime(event.end);
  await page.clock.fastForward('01:00');

  await expect(page.getByText('No upcoming events')).toBeVisible();
});

test("saving an event keeps a colleague's new date, and a link in it can be pressed", async ({
  gym,
  openAs,
}) => {
  const times = { date: inDays(2), startTime: '18:00', endTime: '20:00' };
  const { id } = await gym.admin.api('POST /events', {
    gymId: gym.id,
    title: 'Kick-off',
    ...times,
  });
  const page = await openAs(gym.admin, 'events');
  await page.getByRole('button', { name: 'Edit Kick-off' }).click();

  await page.getByLabel('Description').fill('Sign up at https://example.com/kick-off.');
  const moved = await gym.admin.api(`PATCH /events/${id}`, { date: inDays(9) });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('link', { name: 'example.com' })).toHaveAttribute(
    'href',
    'https://example.com/kick-off',
  );
  expect(await gym.admin.api('GET /events')).toMatchObject([{ start: moved.start }]);
});
