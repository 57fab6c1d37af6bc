import type { Page } from '@playwright/test';
import { Temporal } from 'temporal-polyfill';
import { countPresses, expect, inDays, test } from './support';
import { mainOf, press } from './support/schedule';

const nextMonth = (day: number) =>
  Temporal.PlainDate.from(inDays(0)).with({ day }).add({ months: 1 }).toString();

async function typeDays(page: Page, from: string, to: string) {
  await page.getByLabel('First day').fill(from);
  await page.getByLabel('Last day').fill(to);
}

test('a holiday with ten sessions is five taps, and one notification for each colleague', async ({
  gym,
  openAs,
}) => {
  const [anna, bo] = [await gym.addCoach(), await gym.addCoach({ name: 'Bo Ek' })];
  for (let day = 10; day < 20; day++) await gym.addSession({ coach: anna, date: nextMonth(day) });
  const afterwards = await gym.addSession({ coach: anna, date: nextMonth(24) });
  const [page, colleague] = [await openAs(anna), await openAs(bo)];
  // The pickers then open on the holiday's month, whatever today is.
  await page.clock.setFixedTime(`${nextMonth(2)}T12:00:00Z`);
  await page.goto('/app/more');
  await press(page, 'When I can work');

  const taps = await countPresses(page);
  for (const [field, day] of [10, 23].entries()) {
    await page.getByRole('button', { name: 'Pick a day' }).nth(field).click();
    await page.getByRole('dialog').getByText(String(day), { exact: true }).click();
  }
  await expect(page.getByRole('checkbox', { name: '1 can take it' })).toHaveCount(10);
  await press(page, 'Request 10 swaps');
  await expect(mainOf(page)).toContainText('10 swaps still open');
  expect(await taps()).toBe(5);
  expect(await bo.api('GET /notifications')).toMatchObject([{ kind: 'tagged', count: 10 }]);
  expect(await anna.api(`GET /sessions/${afterwards.id}`)).toMatchObject({ status: 'staffed' });

  await press(colleague, /^10 sessions you can take/);
  await colleague
    .getByRole('button', { name: /^Take Spinning/ })
    .first()
    .click();
  await expect(mainOf(page)).toContainText('9 swaps still open');

  await press(page, /^End time away,/);
  await expect(page.getByRole('switch', { name: 'Withdraw 9 open requests' })).toBeChecked();
  await press(page, 'End time away');
  await expect(colleague.getByRole('button', { name: /^Take Spinning/ })).toHaveCount(0);
  expect(await anna.api('GET /me/time-away')).toEqual([]);
  expect(await bo.api(`GET /sessions?from=${nextMonth(1)}&to=${nextMonth(28)}`)).toHaveLength(1);
});

test('an unticked session stays mine, and my calendar and openings say that I am away', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const date = inDays(3);
  await gym.addSession({ coach: anna, date, startTime: '07:00', endTime: '08:00' });
  const evening = await gym.addSession({ coach: anna, date });
  await gym.addSession({ date: inDays(4) });
  const page = await openAs(anna, 'time-away');

  await typeDays(page, date, inDays(5));
  await page.getByRole('checkbox', { name: '07:00' }).click();
  await expect(mainOf(page)).toContainText('Nobody can take 1 of the sessions');
  await press(page, 'Request 1 swap');
  await expect(mainOf(page)).toContainText('1 swap still open');
  expect(await anna.api('GET /me/swaps')).toMatchObject([{ id: evening.id }]);

  for (const path of [`?date=${date}`, 'openings']) {
    await page.goto(`/app/${path}`);
    await expect(mainOf(page)).toContainText('You are away');
  }
});

test('missing and reversed days are refused beside their field', async ({ gym, openAs }) => {
  const anna = await gym.addCoach();
  const page = await openAs(anna, 'time-away');

  await press(page, 'Save time away');
  await expect(page.getByText('Pick a day')).toHaveCount(2);

  await typeDays(page, inDays(5), inDays(3));
  await expect(page.getByText('The last day must not be before the first')).toBeVisible();
  await expect(page.getByLabel('Last day')).toHaveAttribute('aria-invalid', 'true');

  await page.getByLabel('Last day').fill(inDays(6));
  await expect(mainOf(page)).toContainText('You have no sessions on these days');
  await press(page, 'Save time away');
  await expect(mainOf(page)).toContainText('No open swap requests');
  await expect(page.getByRole('button', { name: 'Save time away' })).toBeHidden();
  await press(page, 'Done');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});
