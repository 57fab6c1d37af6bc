import readXlsxFile from 'read-excel-file/node';
import { countPresses, expect, expectAccessible, inDays, test } from './support';
import { choose } from './support/planning';
import { mainOf, press } from './support/schedule';

// Hours opens on the month that holds this day.
const date = inDays(-15);

test('a month is exported in three presses, and settling shows in the hours of admin and coach', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const bo = await gym.addCoach({ name: 'Bo Lind' });
  await gym.addSession({ coach: anna, date, startTime: '07:00', endTime: '07:45' });
  for (const [startTime, endTime] of [
    ['12:00', '12:30'],
    ['18:00', '19:00'],
  ]) {
    const { id } = await gym.addSession({ coach: anna, date, startTime, endTime });
    await gym.admin.api(`PATCH /sessions/${id}`, { coachId: null });
  }
  const bosPage = await openAs(bo, `my-hours?from=${date}&to=${date}`);
  await expect(mainOf(bosPage)).toContainText('No hours in this period');
  const page = await openAs(gym.admin);
  const presses = await countPresses(page);

  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, /^Hours$/);
  const downloaded = page.waitForEvent('download');
  await press(page, 'Export to Excel');
  const download = await downloaded;
  expect(await presses()).toBe(3);
  expect(download.suggestedFilename()).toContain(`${date.slice(0, 7)}-01`);
  const [summary, sessions] = await readXlsxFile(await download.path());
  expect(summary.data[1].slice(0, 5)).toEqual(['Anna Berg', anna.email, 1, 45, 0.75]);
  expect(sessions.data).toHaveLength(4);
  await expectAccessible(page);

  await press(page, /2 past sessions have no coach/);
  const suggestions = page.getByRole('button', { name: 'Anna Berg led it' });
  await suggestions.first().click();
  await expect(suggestions).toHaveCount(1);
  await press(page, 'Someone else');
  await choose(page, 'Bo Lind');
  await press(page, 'Bo Lind led it');
  await expect(mainOf(page)).toContainText('Everything is settled');
  await press(page, 'Back');
  await expect(mainOf(page)).toContainText(/Anna Berg.*Corrected.*1:15.*Bo Lind.*1:00/);
  await expect(mainOf(bosPage)).toContainText(/1:00.*For Anna.*60 min/);

  await press(page, /Anna Berg/);
  await page.getByRole('radio', { name: 'Gave away 1' }).click();
  await expect(mainOf(page)).toContainText('Bo led it');
  await expect(mainOf(page)).not.toContainText('45 min');
});
