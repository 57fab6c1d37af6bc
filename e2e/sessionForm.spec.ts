import { expect, expectAccessible, nextWeek, test } from './support';
import { choose, fieldOf, fillIn, newsOf, sessionsAt } from './support/planning';
import { press } from './support/schedule';

const tuesday = (week: number) => nextWeek(2 + 7 * week);
const dayOfMonth = (date: string) => Number(date.slice(8));
const refusalOn = (page) =>
  page.getByRole('alert').filter({ hasText: 'You already lead a session at that time' });

test('Acceptance 10: assigning a coach to 18:30–19:30 over their 18:00–19:00 is refused', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  await gym.addSession({ coach: anna });

  const page = await openAs(gym.admin, `session-form?date=${tuesday(0)}`);
  await fillIn(page, { Start: '18:30' });
  await expect(fieldOf(page, 'End')).toHaveValue('19:30');
  await choose(page, 'Anna Berg Leads Spinning 18:00');
  await press(page, 'Add session');

  await expect(refusalOn(page)).toContainText(
    `Anna Berg leads Spinning 18:00 on Tue ${dayOfMonth(tuesday(0))}`,
  );
  await expectAccessible(page);
  expect(await sessionsAt(gym)).toHaveLength(1);

  await fillIn(page, { Start: '19:00' });
  await expect(page.getByRole('radio', { name: 'Anna Berg Free' })).toBeChecked();
  await press(page, 'Add session');
  await expect(page.getByRole('button', { name: /^19:00 20:00 Spinning Anna Berg/ })).toBeVisible();
});

test('Acceptance 10: the same assignment is refused from Session detail', async ({
  gym,
  openAs,
}) => {
  await gym.addSession({ coach: await gym.addCoach() });
  const later = await gym.addSession({ startTime: '18:30', endTime: '19:30' });

  const page = await openAs(gym.admin, `sessions/${later.id}`);
  await press(page, 'Assign coach');
  await choose(page, 'Anna Berg');
  await press(page, 'Assign Anna Berg');

  await expect(refusalOn(page)).toContainText('Anna Berg leads Spinning 18:00');
  expect((await sessionsAt(gym))[1].status).toBe('unstaffed');
});

test('a series with a clash names the date, and can leave it unstaffed', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  await gym.addSession({ concept: 'Yoga', coach: anna, date: tuesday(1), room: 'Loft' });

  const page = await openAs(gym.admin, `session-form?date=${tuesday(0)}`);
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await fillIn(page, { 'Last day': tuesday(3) });
  await choose(page, 'Loft');
  await expect(page.getByText('Another session has this room')).toBeVisible();
  await choose(page, 'Anna Berg Busy on 1');
  await press(page, 'Add 4 sessions');

  await expect(refusalOn(page)).toContainText(`leads Yoga 18:00 on Tue ${dayOfMonth(tuesday(1))}`);
  expect(await sessionsAt(gym)).toHaveLength(1);

  await press(page, 'Save that date unstaffed');
  await expect(page.getByRole('heading', { name: 'Planning' })).toBeVisible();
  const series = (await sessionsAt(gym)).filter(({ seriesId }) => seriesId);
  expect(series.map(({ coachId }) => coachId)).toEqual([anna.id, null, anna.id, anna.id]);
  expect(await newsOf(anna)).toEqual(['assigned 3', 'assigned 1']);
});

test('this and following: an edit keeps a swap that was taken, and leaves earlier weeks alone', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const bo = await gym.addCoach({ name: 'Bo Lind' });
  await gym.addSession({ coach: anna, repeatUntil: tuesday(3) });
  const [, second, third] = await sessionsAt(gym);
  await anna.api(`POST /sessions/${third.id}/swap`, {});
  await bo.api(`POST /sessions/${third.id}/take`, {});
  const each = async (field) => (await sessionsAt(gym)).map((session) => session[field]);

  const page = await openAs(gym.admin, `sessions/${second.id}`);
  await press(page, 'Edit session');
  await choose(page, 'This and following');
  await fillIn(page, { Room: 'Loft' });
  await press(page, 'Save 3 sessions');
  await expect.poll(() => each('room')).toEqual(['Studio 1', 'Loft', 'Loft', 'Loft']);
  expect(await each('coachId')).toEqual([anna.id, anna.id, bo.id, anna.id]);

  await press(page, 'Change coach');
  await choose(page, 'This and following');
  await choose(page, 'Bo Lind Free all 3');
  await press(page, 'Assign Bo Lind');
  await expect.poll(() => each('coachId')).toEqual([anna.id, bo.id, bo.id, bo.id]);

  await press(page, 'Cancel session');
  await choose(page, 'This and following');
  await press(page, 'Cancel 3 sessions');
  await expect(page.getByRole('button', { name: 'Restore session' })).toBeVisible();
  expect(await each('status')).toEqual(['staffed', 'cancelled', 'cancelled', 'cancelled']);
  expect((await newsOf(bo)).slice(0, 2)).toEqual(['cancelled 3', 'assigned 2']);
});

test('the form names the weeks that differ, which keep their difference unless included', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const bo = await gym.addCoach({ name: 'Bo Lind' });
  await gym.addSession({ repeatUntil: tuesday(2) });
  const [first, second, third] = await sessionsAt(gym);
  const [early] = await gym.admin.api(`PATCH /sessions/${second.id}`, {
    startTime: '07:00',
    endTime: '08:00',
  });
  await anna.api(`POST /sessions/${third.id}/take`, {});

  const page = await openAs(gym.admin, `sessions/${first.id}`);
  const include = page.getByRole('switch', { name: 'Also change the week that differs' });
  await press(page, 'Edit session');
  await choose(page, 'This and following');
  await expect(include).toBeHidden();
  await fillIn(page, { End: '19:15' });
  await expect(include).toContainText(/Kept: .*07:00–08:00/);
  await press(page, 'Save 2 sessions');
  await expect(page.getByText('2 sessions saved')).toBeVisible();
  expect((await sessionsAt(gym))[1]).toEqual(early);

  await press(page, 'Edit session');
  await choose(page, 'This and following');
  await choose(page, 'Bo Lind');
  await expect(include).toContainText(/Kept: .*Anna Berg/);
  await include.click();
  await press(page, 'Save 3 sessions');
  await expect.poll(() => sessionsAt(gym)).toMatchObject(Array(3).fill({ coachId: bo.id }));
});

test("a series is extended from a substitute's week, with its regular coach and around a closed day", async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const bo = await gym.addCoach({ name: 'Bo Lind' });
  const first = await gym.addSession({ coach: anna, repeatUntil: tuesday(1) });
  await gym.admin.api(`PATCH /sessions/${first.id}`, { coachId: bo.id });
  await gym.admin.api('POST /admin/closures', { gymId: gym.id, from: tuesday(3), to: tuesday(3) });

  const page = await openAs(gym.admin, `session-form/${first.id}`);
  await page.getByRole('switch', { name: 'Extend the series' }).click();
  await fillIn(page, { 'Last day': tuesday(4) });
  await expect(
    page.getByText(/The gym is closed on .*, so that session is cancelled/),
  ).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Anna Berg' })).toBeChecked();
  await choose(page, 'Anna Berg');
  await press(page, 'Save 2 sessions');

  await expect
    .poll(() => sessionsAt(gym))
    .toMatchObject(
      [bo, anna, anna, anna, anna].map(({ id }, week) => ({
        date: tuesday(week),
        coachId: id,
        status: week === 3 ? 'cancelled' : 'staffed',
      })),
    );
});

test('an admin withdraws a request, cancels with a reason, restores and deletes', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  await gym.addSession({ coach: anna, repeatUntil: tuesday(2) });
  const [first, second] = await sessionsAt(gym);
  await anna.api(`POST /sessions/${second.id}/swap`, {});
  const coach = await openAs(anna, `sessions/${second.id}`);
  const page = await openAs(gym.admin, `sessions/${second.id}`);

  await press(page, 'Withdraw request');
  await press(page, /^Withdraw$/);
  await expect(coach.getByRole('button', { name: 'Request swap' })).toBeVisible();

  await press(page, 'Cancel session');
  await choose(page, 'This and following');
  await fillIn(page, { 'Reason (optional)': 'Too few bookings' });
  await press(page, 'Cancel 2 sessions');
  await expect(coach.getByText('Too few bookings')).toBeVisible();

  await press(page, 'Restore session');
  await choose(page, 'This and following');
  await press(page, 'Restore 2 sessions');
  await expect.poll(() => sessionsAt(gym)).toMatchObject(Array(3).fill({ status: 'staffed' }));

  await press(page, 'Cancel session');
  await press(page, 'Added by mistake? Delete it');
  await choose(page, 'This and following');
  await press(page, 'Delete 2 sessions');
  await expect(page.getByText('2 sessions deleted')).toBeVisible();
  await expect(page).not.toHaveURL(new RegExp(second.id));
  expect(await sessionsAt(gym)).toEqual([first]);
});

test('an end before the start needs "Ends next day", and what was typed is kept', async ({
  gym,
  openAs,
}) => {
  const page = await openAs(gym.admin, `session-form?date=${tuesday(0)}`);
  await fillIn(page, { Start: '22:30', End: '00:30' });
  await press(page, 'Add session');
  await expect(page.getByText('The end time must be after the start time')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Keep editing');
  await page.getByRole('switch', { name: 'Ends next day' }).click();
  await press(page, 'Add session');

  await expect(page.getByRole('button', { name: /^22:30 00:30 Spinning/ })).toBeVisible();
  expect(await sessionsAt(gym)).toMatchObject([{ date: tuesday(0) }]);
});
