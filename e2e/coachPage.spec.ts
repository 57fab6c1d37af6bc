import { countPresses, expect, expectAccessible, inDays, test } from './support';
import { choose, newsOf } from './support/planning';
import { mainOf, openTab, press } from './support/schedule';

test("two weeks' illness takes six presses, and can be shortened and ended", async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const bo = await gym.addCoach({ name: 'Bo Lind' });
  for (const day of [2, 3, 4])
    await gym.addSession({ coach: anna, date: inDays(day), repeatUntil: inDays(30) });
  const annasPhone = await openAs(anna, 'time-away');
  const page = await openAs(gym.admin);
  const presses = await countPresses(page);

  await openTab(page, 'More');
  await press(page, /^Coaches/);
  await press(page, /Anna Berg/);
  await press(page, 'Enter time away');
  await choose(page, '2 weeks');
  await expect(page.getByText('1 can take it')).toHaveCount(6);
  await press(page, 'Ask for cover for 6 sessions');

  await expect(mainOf(page)).toContainText('6 swaps still open');
  expect(await presses()).toBe(6);
  expect(await newsOf(bo)).toEqual(['tagged 6']);
  await expect(mainOf(annasPhone)).toContainText('Entered by an admin');

  await press(page, /^Change days/);
  await choose(page, '1 week');
  await press(page, 'Save time away');
  await expect(mainOf(page)).toContainText('3 swaps still open');
  await press(page, /^End time away,/);
  await press(page, 'End time away');
  await expect(mainOf(page)).not.toContainText('Swap requested');
  await expect(mainOf(annasPhone)).not.toContainText('Entered by an admin');

  await page
    .getByRole('button', { name: /18:00 Spinning/ })
    .first()
    .click();
  await press(page, 'Take coach off');
  await press(page, /^Away for longer/);
  await choose(page, '3 days');
  await press(page, 'Ask for cover for 3 sessions');
  await expect(mainOf(page)).toContainText('Swap requested');
});

test('an admin finds a leaver in the table, and hands one of their series on', async ({
  gym,
  openAs,
}) => {
  const hugo = await gym.addCoach({ name: 'Hugo Ek' });
  const bo = await gym.addCoach({ name: 'Bo Lind' });
  await gym.addCoach({ name: 'Åsa Öberg', concepts: ['Yoga'] });
  const weekly = { coach: hugo, date: inDays(2), repeatUntil: inDays(23) };
  await gym.addSession(weekly);
  await gym.addSession({ ...weekly, startTime: '07:00', endTime: '08:00' });
  await bo.api('POST /me/time-away', { from: inDays(9), to: inDays(9) });
  const page = await openAs(gym.admin, 'coaches', { viewport: { width: 1440, height: 900 } });
  const names = page.getByRole('rowheader');

  await expect(names.last()).toContainText('Åsa Öberg');
  await expect(page.getByRole('row', { name: 'Bo Lind' })).toContainText('Away from');
  await expectAccessible(page);
  await press(page, 'Concept: All concepts');
  await choose(page, 'Spinning');
  await expect(names).toHaveText([/Bo Lind/, /Hugo Ek/]);
  await press(page, 'Next 4 weeks');
  await expect(names).toHaveText([/Hugo Ek/, /Bo Lind/]);
  await expect(page.locator('[aria-sort=descending]')).toHaveText('Next 4 weeks');

  await page.getByRole('cell', { name: '8 sessions' }).click();
  await choose(page, 'Gyms and account');
  await press(page, 'Deactivate');
  await press(page, /^Successor, \w+ 18:00/);
  await choose(page, /Bo Lind.*Away on 1 of 4/);
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('3 sessions go to successors. 5 upcoming sessions will need');
  await sheet.getByRole('button', { name: 'Deactivate' }).click();

  await expect(page.getByText('Hugo Ek is deactivated')).toBeVisible();
  const [{ parts }] = await bo.api('GET /notifications');
  expect(parts).toEqual([
    { kind: 'assigned', count: 3 },
    { kind: 'coach_needed', count: 3 },
  ]);
});
