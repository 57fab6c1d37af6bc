import type { Locator } from '@playwright/test';
import { expect, expectAccessible, nextWeek, test } from './support';
import { cardAt, mainOf, press } from './support/schedule';

async function middleOf(part: Locator) {
  const { x, y, width, height } = (await part.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test('every change reaches an open calendar with no refresh', async ({ gym, openAs }) => {
  const [anna, bo] = [await gym.addCoach(), await gym.addCoach({ name: 'Bo Ek' })];
  const page = await openAs(anna, `?date=${nextWeek(2)}`);
  const tuesday = page.getByRole('radio', { name: 'Tuesday' });
  await expect(mainOf(page)).toContainText('No upcoming sessions');

  const { id } = await gym.addSession();
  await expect(mainOf(page)).toContainText('1 session you can take');

  await gym.admin.api(`PATCH /sessions/${id}`, { coachId: anna.id });
  await expect(cardAt(page)).toContainText('No plan attached');
  await expect(tuesday).toHaveAccessibleName(/, 1 session$/);
  await expect(mainOf(page)).not.toContainText('you can take');

  await gym.admin.api(`PATCH /sessions/${id}`, { startTime: '17:30' });
  await anna.api(`POST /sessions/${id}/swap`, {});
  await expect(cardAt(page, '17:30–19:00')).toContainText('Swap requested · 1 asked');

  await bo.api(`POST /sessions/${id}/take`, {});
  await expect(mainOf(page)).toContainText('No upcoming sessions');
  await expect(tuesday).not.toHaveAccessibleName(/session/);
});

for (const timezone of ['America/New_York', 'Pacific/Auckland']) {
  test(`a device in ${timezone} shows Stockholm's days and times`, async ({ gym, openAs }) => {
    const coach = await gym.addCoach();
    await gym.addSession({ coach, startTime: '05:00', endTime: '05:45' });
    await gym.addSession({ coach });
    await gym.addSession({ coach, startTime: '23:30', endTime: '00:30', endsNextDay: true });
    const page = await openAs(coach, `?date=${nextWeek(2)}`, { timezone });

    await expect(mainOf(page)).toContainText(/05:00–05:45.*18:00–19:00.*23:30–00:30/);
    for (const view of ['Month', 'Week']) {
      await page.getByRole('radio', { name: view, exact: true }).click();
      await expect(page.getByRole('radio', { name: 'session' })).toHaveAccessibleName(
        /^Tuesday .*, 3 sessions$/,
      );
    }

    await cardAt(page, '23:30–00:30').click();
    await expect(mainOf(page)).toContainText(/Tuesday .*\s· 23:30–00:30 · ends next day/);
  });
}

test('2027-01-03 is in week 53, and 2027-01-04 stands under "mån" in week 1', async ({
  gym,
  openAs,
}) => {
  const page = await openAs(await gym.addCoach({ language: 'sv' }));
  await page.clock.setFixedTime('2026-12-01T12:00:00Z');
  let sendGrid;
  const gridWanted = new Promise((resolve) => (sendGrid = resolve));
  await page.route('**/Grid-*.js', (call) => gridWanted.then(() => call.continue()));
  await page.goto('/app/?date=2027-01-03');
  const day = (name: string) => page.getByRole('radio', { name, exact: true });

  async function expectUnder(weekday: string, name: string) {
    const label = await middleOf(page.getByText(weekday, { exact: true }));
    expect(Math.abs((await middleOf(day(name))).x - label.x)).toBeLessThan(2);
  }

  await expect(page.getByRole('heading', { name: 'Vecka 53' })).toBeVisible();
  await expectUnder('sön', 'söndag 3 januari');

  await press(page, 'Nästa vecka');
  await expect(page.getByRole('heading', { name: 'Vecka 1' })).toBeVisible();
  await expectUnder('mån', 'måndag 4 januari');

  // As on a slow line, the month's code arrives after the press.
  await day('Månad').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expectAccessible(page);
  sendGrid();
  await expect(day('söndag 31 januari')).toBeVisible();
  await expectUnder('mån', 'måndag 4 januari');
  await expectUnder('sön', 'söndag 3 januari');
  await expectAccessible(page);
  // The neighbouring months are drawn already, where no keyboard or screen reader reaches.
  await expect(page.getByRole('main').getByLabel('måndag 1 februari')).toBeAttached();
  await expect(page.getByRole('radio', { name: /februari|december/ })).toHaveCount(0);

  await press(page, 'Tillbaka till idag');
  await expect(day('Idag, tisdag 1 december')).toBeChecked();
});

test('a swipe turns the calendar', async ({ gym, openAs }) => {
  const page = await openAs(await gym.addCoach(), `?date=${nextWeek(2)}`);
  const { x, y } = await middleOf(page.getByRole('radio', { name: 'Saturday' }));

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 150, y, { steps: 10 });
  await page.mouse.up();

  await expect(page).toHaveURL(new RegExp(`date=${nextWeek(9)}$`));
});
