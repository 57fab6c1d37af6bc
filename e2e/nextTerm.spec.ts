import { readFile } from 'node:fs/promises';
import type { Session } from '@inhopp/contract/sessions';
import type { Page } from '@playwright/test';
import readXlsxFile from 'read-excel-file/node';
import { countPresses, expect, expectAccessible, nextWeek, test, type TestGym } from './support';
import { openTab, press } from './support/schedule';

const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();

const sessionsFrom = (gym: TestGym, day: number, gymId = gym.id) =>
  gym.admin.api<Session[]>(
    `GET /sessions?gymId=${gymId}&from=${nextWeek(day)}&to=${nextWeek(300)}`,
  );

test('150 weekly classes at three gyms become the next term in 8 presses, and are undone in 3', async ({
  gym,
  openAs,
}) => {
  test.slow();
  const gymIds = [gym.id];
  for (const name of ['Solna', 'Nacka'])
    gymIds.push((await gym.admin.api('POST /admin/gyms', { name, timezone: gym.timezone })).id);
  const coaches = await Promise.all(
    gymIds.map((id, n) => gym.inviteCoach({ name: `Coach ${n}`, gymIds: [id] })),
  );
  for (let n = 0; n < 150; n++) {
    const [day, hour] = [1 + (n % 7), 10 + Math.floor(n / 21)];
    await gym.addSession({
      gymId: gymIds[n % 3],
      coach: coaches[n % 3],
      date: nextWeek(day),
      repeatUntil: nextWeek(14),
      startTime: `${hour}:00`,
      endTime: `${hour}:45`,
    });
  }
  const nextTerm = async () =>
    (await Promise.all(gymIds.map((id) => sessionsFrom(gym, 15, id)))).flat();

  const page = await openAs(gym.admin);
  const presses = await countPresses(page);
  await openTab(page, 'Planning');
  await press(page, 'Planning tools');
  await page.getByRole('dialog').getByRole('button', { name: 'Copy a week' }).click();
  await press(page, /^Gym: /);
  await choose(page, 'All my gyms');
  await expect(page.getByText('150 sessions')).toBeVisible();
  await choose(page, '20 weeks');
  await press(page, 'Continue');
  await expect(page.getByText('3,000 new sessions')).toBeVisible();
  expect(await nextTerm()).toEqual([]);
  await press(page, 'Add 3,000 sessions');
  await expect(page.getByText('3,000 sessions added')).toBeVisible();

  expect(await presses()).toBe(8);
  expect((await nextTerm()).filter(({ status }) => status === 'staffed')).toHaveLength(3000);
  expect((await coaches[0].api('GET /notifications'))[0]).toMatchObject({
    kind: 'assigned',
    count: 1000,
  });

  const later = await openAs(gym.admin);
  const undoPresses = await countPresses(later);
  await openTab(later, 'More');
  await press(later, 'Undo an import or copy');
  await expect(later.getByText('3,000 sessions are deleted')).toBeVisible();
  await press(later, 'Undo the copy');
  await expect(later.getByText('The copy is undone')).toBeVisible();

  expect(await undoPresses()).toBe(3);
  expect(await nextTerm()).toEqual([]);
});

test('an export is edited and imported again, and that is undone', async ({ gym, openAs }) => {
  test.slow();
  const anna = await gym.inviteCoach();
  const bo = await gym.inviteCoach({ name: 'Bo Ek' });
  const spinning = await gym.addSession({ coach: anna });
  const yoga = await gym.addSession({ concept: 'Yoga', date: nextWeek(3) });
  const page = await openAs(gym.admin, 'export');
  await expect(page.getByLabel('Last day', { exact: true })).toHaveValue(nextWeek(7));
  const download = page.waitForEvent('download');
  await press(page, 'Download');
  const [{ data }] = await readXlsxFile(await readFile(await (await download).path()));
  expect(data.map((row) => row[3])).toEqual(['Concept', 'Spinning', 'Yoga']);

  const edited = [
    data[0],
    [nextWeek(2), '18:30', '19:30', ...data[1].slice(3)],
    [nextWeek(5), '07:00', '08:00', ...data[1].slice(3)],
    [nextWeek(6), '07:00', '08:00', ...data[1].slice(3)],
  ];
  await page.goto('/app/import');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose file');
  await (
    await chooser
  ).setFiles({ name: 'edited.csv', mimeType: 'text/csv', buffer: Buffer.from(edited.join('\n')) });
  await press(page, 'Continue');
  await expect(page.getByText('Was: 18:00–19:00')).toBeVisible();
  await expect(page.getByText('Say what to do with the rows that differ')).toBeVisible();
  await choose(page, 'Change the schedule');
  await page.getByRole('checkbox', { name: 'Yoga' }).click();
  await choose(page, 'New 2');
  await press(page, /Line 3/);
  await press(page, 'Coach: Anna Berg');
  await choose(page, 'Bo Ek');
  await page.getByRole('textbox', { name: 'Start' }).fill('07:15');
  await press(page, 'Done');
  await press(page, /Line 4/);
  await page.getByRole('switch', { name: 'Include this class' }).click();
  await press(page, 'Done');
  await expect(page.getByText('1 new session')).toBeVisible();
  await expect(page.getByText('Left out')).toBeVisible();
  await expectAccessible(page);

  await test.step("a colleague's change meanwhile is shown before anything is saved", async () => {
    await gym.admin.api(`PATCH /sessions/${spinning.id}`, { coachId: bo.id });
    await press(page, 'Save the changes');
    await expect(page.getByText('The schedule has just changed')).toBeVisible();
    await choose(page, 'Changed 1');
    await expect(page.getByText(/Was: 18:00–19:00.*Bo Ek/)).toBeVisible();
  });
  await press(page, 'Save the changes');
  await expect(page.getByText('The timetable is in')).toBeVisible();
  const saved = await sessionsFrom(gym, 1);
  expect(saved).toMatchObject([
    { id: spinning.id, coachId: anna.id, start: expect.stringContaining(':30:') },
    { coachId: bo.id, end: expect.stringContaining(':15:') },
  ]);

  await bo.api(`POST /sessions/${saved[1].id}/swap`);
  await press(page, 'Undo');
  await expect(page.getByText('1 session has been taken or changed since')).toBeVisible();
  await press(page, 'Undo the import');
  await expect(page.getByText('The import is undone')).toBeVisible();
  expect(await sessionsFrom(gym, 1)).toMatchObject([
    { start: spinning.start, coachId: bo.id },
    { id: yoga.id },
  ]);
});
