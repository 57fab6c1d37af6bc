import { addDays, weekdayOf } from '@inhopp/contract/days';
import { expect, expectAccessible, inDays, nextWeek, test } from './support';
import { choose, fillIn, newsOf, sessionsAt } from './support/planning';
import { mainOf, openTab, press } from './support/schedule';

const rowOf = (page, name) =>
  mainOf(page).getByRole('button', { name: new RegExp(`^\\d.*${name}`) });

test('Acceptance 3: an unstaffed session that the admin adds passes the Needs coach filter', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  await gym.addSession({ concept: 'Yoga', coach: anna, date: nextWeek(3) });

  const admin = await openAs(gym.admin, 'planning');
  await press(admin, 'Add session');
  await choose(admin, /^Spinning/);
  await fillIn(admin, { Date: nextWeek(2), Start: '18:00', End: '18:45', Room: 'Studio 2' });
  await press(admin, 'Add session');
  await expect(rowOf(admin, 'Spinning')).toContainText('Studio 2');

  const page = await openAs(anna, '', { timezone: 'America/New_York' });
  await openTab(page, 'Planning');
  await expect(page.getByText('Nothing planned this week')).toBeVisible();
  await press(page, 'Next week');
  await expect(rowOf(page, 'Yoga')).toBeVisible();
  await choose(page, 'Needs coach 1');

  await expect(page.getByRole('heading', { name: 'Tuesday' })).toBeVisible();
  await expect(rowOf(page, 'Spinning')).toContainText(/18:00.*Needs coach/);
  await expect(rowOf(page, 'Yoga')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Add session' })).toBeHidden();

  await press(page, /^Take Spinning/);
  await expect(rowOf(page, 'It’s yours')).toContainText('Spinning');
  await choose(page, /^All/);
  await choose(page, /^Needs coach/);
  await expect(page.getByText('Every session this week has a coach')).toBeVisible();
  await expect(rowOf(admin, 'Spinning')).toContainText('Anna Berg');
});

test('Sunday 23:30 is in its week, and Monday 00:30 in the next', async ({ gym, openAs }) => {
  await gym.addSession({
    date: '2027-01-03',
    startTime: '23:30',
    endTime: '00:30',
    endsNextDay: true,
  });
  await gym.addSession({
    concept: 'Yoga',
    date: '2027-01-04',
    startTime: '00:30',
    endTime: '01:30',
  });

  const page = await openAs(gym.admin, 'planning?date=2027-01-03', { timezone: 'Asia/Tokyo' });
  await expect(page.getByText('Week 53')).toBeVisible();
  await expect(rowOf(page, '(Spinning|Yoga)')).toHaveText([/23:30.*Spinning/]);

  await press(page, 'Next week');
  await expect(page.getByText('Week 1', { exact: true })).toBeVisible();
  await expect(rowOf(page, '(Spinning|Yoga)')).toHaveText([/00:30.*Yoga/]);
});

test('the wide board has a column a day, with events, and adds on the day that was pressed', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const led = await gym.addSession({ coach: anna });
  await gym.addSession({ date: nextWeek(5), startTime: '07:00', endTime: '08:00' });
  await gym.admin.api('POST /events', {
    gymId: gym.id,
    title: 'Kick-off',
    date: nextWeek(5),
    startTime: '18:00',
    endTime: '20:00',
    place: '',
    description: '',
  });

  const page = await openAs(gym.admin, `planning?date=${nextWeek(1)}`, { width: 1440 });
  const column = (name) => page.getByRole('group', { name });
  await expect(column('Tuesday')).toContainText(/18:00–19:00 · Studio 1.*Spinning.*Anna Berg/);
  const kickOff = column('Friday').filter({ has: page.getByLabel('Event: Kick-off') });
  expect((await kickOff.boundingBox()).y).toBe((await column('Tuesday').boundingBox()).y);

  await anna.api(`POST /sessions/${led.id}/swap`, {});
  await expect(column('Tuesday')).toContainText('Swap');
  await expect(page.getByRole('radio', { name: 'Swaps 1' })).toBeVisible();

  await press(page, /^Add on Thursday/);
  await choose(page, /^Yoga/);
  await press(page, 'Add session');
  await expect(column('Thursday')).toContainText(/Yoga.*Needs coach/);
  await expectAccessible(page);
});

test('a week far ahead is reached by its date, and its 90 sessions print on one page', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach({ name: 'Ann-Charlotte Silfverschiöld' });
  const day = `${addDays(`${inDays(0).slice(0, 8)}01`, 40).slice(0, 8)}20`;
  await Promise.all(
    Array.from({ length: 90 }, (_, slot) => {
      const hour = String(7 + Math.floor(slot / 7)).padStart(2, '0');
      const date = addDays(day, 1 - weekdayOf(day) + (slot % 7));
      const times = { startTime: `${hour}:00`, endTime: `${hour}:45` };
      return gym.addSession({ ...times, date, coach, room: `<Sal ${slot % 3}>` });
    }),
  );

  const page = await openAs(gym.admin, 'planning', { width: 1440 });
  await press(page, /Go to a date$/);
  await press(page, 'Next month');
  await choose(page, /day 20 /);
  await expect(page.getByRole('radio', { name: 'All 90' })).toBeVisible();
  await press(page, 'Planning tools');
  await press(page, /^Print the week/);

  await expect(page.frameLocator('[name=printout]').getByText('<Sal 1>')).toHaveCount(30);
  const paper = await page.context().newPage();
  await paper.setContent(await page.frame('printout').content());
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('nothing on the board overflows at 1,000 px in Swedish', async ({ gym, openAs }) => {
  const coach = await gym.addCoach({ name: 'Ann-Charlotte Silfverschiöldsdotter' });
  await gym.addSession({ coach, date: nextWeek(7), room: 'Stora gruppträningssalen' });
  await gym.addSession({ concept: 'Strength', date: nextWeek(7) });
  await gym.admin.api('PATCH /me', { language: 'sv' });

  const page = await openAs(gym.admin, `planning?date=${nextWeek(1)}`, { width: 1000 });
  await expect(page.getByRole('group', { name: 'söndag' })).toContainText('Instruktör saknas');

  const overflowing = await mainOf(page)
    .locator('[role=group] *, [role=radiogroup] *')
    .evaluateAll((parts) =>
      parts
        .filter((part) => part.scrollWidth > part.clientWidth + 1)
        .map((part) => part.textContent),
    );
  expect(overflowing).toEqual([]);
  await expect(page.getByRole('group', { name: 'söndag' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Nytt pass', exact: true })).toBeInViewport({
    ratio: 1,
  });
});

test('closing days shows what goes and who is told, and can be undone', async ({ gym, openAs }) => {
  const anna = await gym.addCoach();
  for (const weekday of [2, 3, 4]) await gym.addSession({ coach: anna, date: nextWeek(weekday) });
  const statuses = async () => (await sessionsAt(gym)).map(({ status }) => status);

  const page = await openAs(gym.admin, 'planning');
  await press(page, 'Planning tools');
  await press(page, /^Close days/);
  await fillIn(page, { 'First day': nextWeek(2), 'Last day': nextWeek(1) });
  await expect(page.getByText('The last day must not be before the first')).toBeVisible();
  await fillIn(page, { 'Last day': nextWeek(3), 'Reason (optional)': 'New floor' });
  await expect(page.getByText('2 sessions will be cancelled')).toBeVisible();
  await expect(mainOf(page)).toContainText(/1 coach will be told.*Anna Berg/);

  await press(page, 'Close these days');
  await press(page, 'Cancel 2 sessions');
  await expect(rowOf(page, 'Cancelled')).toHaveCount(2);
  expect(await statuses()).toEqual(['cancelled', 'cancelled', 'staffed']);
  expect((await newsOf(anna)).slice(0, 2)).toEqual(['cancelled 2', 'assigned 1']);

  await rowOf(page, 'Cancelled').first().click();
  await press(page, 'Restore session');
  await expect(page.getByRole('dialog')).toContainText('The gym is closed that day');
  await page.getByRole('switch', { name: 'With Anna Berg', checked: true }).click();
  await press(page, 'Restore 1 session');
  await expect(page.getByRole('button', { name: 'Assign coach' })).toBeVisible();
  expect(await statuses()).toEqual(['unstaffed', 'cancelled', 'staffed']);

  const coach = await openAs(anna, `planning?date=${nextWeek(2)}`);
  await expect(coach.getByText('New floor')).toHaveCount(2);
  await press(page, 'Back');
  await page
    .getByRole('button', { name: /^Closed, New floor/ })
    .last()
    .click();
  await expect(page.getByRole('dialog')).toContainText('1 session comes back');
  await press(page, 'Reopen the day');
  await expect(coach.getByText('New floor')).toHaveCount(1);
  expect(await statuses()).toEqual(['unstaffed', 'staffed', 'staffed']);
});

test('the next gym is offered the days that were just closed', async ({ gym, openAs }) => {
  const solna = await gym.admin.api('POST /admin/gyms', {
    name: 'Solna',
    timezone: 'Europe/Stockholm',
  });
  await gym.addSession({ date: nextWeek(2) });
  await gym.addSession({ date: nextWeek(3), gymId: solna.id });

  const page = await openAs(gym.admin, 'close-days');
  await fillIn(page, { 'First day': nextWeek(2), 'Last day': nextWeek(3) });
  await press(page, 'Close these days');
  await press(page, 'Cancel 1 session');

  await press(page, 'Planning tools');
  await press(page, /^Close days/);
  await expect(page.getByRole('button', { name: 'Close these days' })).toBeDisabled();
  await press(page, /^Gym: /);
  await choose(page, 'Solna');
  await expect(page.getByText('1 session will be cancelled')).toBeVisible();
});

test('an unchanged week is not sent again, and no week is left in the HTTP cache', async ({
  gym,
  openAs,
  server,
}) => {
  await gym.addSession({ date: nextWeek(2) });
  const page = await openAs(gym.admin, `planning?date=${nextWeek(2)}`);
  await expect(rowOf(page, 'Spinning')).toBeVisible();

  const confirmed = page.waitForResponse(
    (response) => response.url().includes(`from=${nextWeek(1)}`) && response.status() === 304,
    { timeout: 60_000 },
  );
  await server.restart();

  expect((await confirmed).headers()['cache-control']).toBe('no-store');
  await expect(rowOf(page, 'Spinning')).toBeVisible();
});
