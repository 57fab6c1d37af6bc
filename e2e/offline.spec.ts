import type { Page } from '@playwright/test';
import { expect, inDays, test } from './support';
import {
  inAirplaneMode,
  installed,
  offlineBar,
  waitForInstall,
  withSilentServer,
} from './support/offline';
import { addPlan, block, button, field, planCard, renamePlan } from './support/plans';
import { openTab } from './support/schedule';
import type { TestServer } from './support/server';

type Outage = (page: Page, server: TestServer, meanwhile: () => Promise<void>) => Promise<void>;

const afterReload = (page: Page, meanwhile: () => Promise<void>) => () =>
  page.reload().then(meanwhile);

const outages: Record<string, Outage> = {
  'in airplane mode': (page, _, meanwhile) => inAirplaneMode(page, meanwhile),
  'after a reload in airplane mode': (page, _, meanwhile) =>
    inAirplaneMode(page, afterReload(page, meanwhile)),
  'after a reload with a server that never answers': (page, server, meanwhile) =>
    withSilentServer(server, afterReload(page, meanwhile)),
};

/** Everything that the app has put on the device, but its own files. */
const storedText = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

for (const [when, outage] of Object.entries(outages)) {
  test(`Acceptance 11: ${when}, cached sessions and plans show, and Take is disabled`, async ({
    gym,
    openAs,
    server,
  }) => {
    const [coach, hugo] = [await gym.addCoach(), await gym.addCoach({ name: 'Hugo Ek' })];
    const date = inDays(3);
    await addPlan(coach, { title: 'My own ride' });
    await gym.addSession({ date, startTime: '06:30', endTime: '07:15' });
    // Hugo's plan comes with the session, and is never opened while there is a connection.
    const mine = await gym.addSession({ coach: hugo, date });
    const plan = await addPlan(hugo, { blocks: [block('Climb', 45, '<p>Stand at the top</p>')] });
    await hugo.api(`PUT /sessions/${mine.id}/plan`, { planId: plan.id });
    await gym.admin.api(`PATCH /sessions/${mine.id}`, { coachId: coach.id });

    const page = await openAs(coach, `planning?date=${date}`, installed);
    const screen = page.getByRole('main');
    const take = screen.getByRole('button', { name: /^Take/ });
    await expect(take).toBeEnabled();
    await expect.poll(() => storedText(page)).toMatch(/^(?=.*Stand at the top)(?=.*My own ride)/);
    await waitForInstall(page);

    await outage(page, server, async () => {
      await expect(screen.getByText('06:30')).toBeVisible();
      await expect(take).toBeDisabled();

      await openTab(page, 'My sessions');
      await expect(offlineBar(page)).toBeVisible();
      await screen.getByText('Hill intervals').click();
      await expect(screen.getByText('Stand at the top')).toBeVisible();
      await button(page, 'Back').click();

      await openTab(page, 'Session bank');
      await page.getByRole('radio', { name: 'My plans' }).click();
      await expect(planCard(page, 'My own ride')).toBeVisible();

      await openTab(page, 'Planning');
      await screen.getByText('06:30').click();
      await expect(button(page, 'Take session')).toBeDisabled();
      await expect(screen.getByText('Needs connection')).toBeVisible();
    });

    await expect(button(page, 'Take session')).toBeEnabled();
    await expect(offlineBar(page)).toBeHidden();
  });
}

test("after sign-out, the next user on the device sees nothing of the last one's", async ({
  gym,
  openAs,
}) => {
  const [anna, hugo] = [await gym.addCoach(), await gym.addCoach({ name: 'Hugo Ek' })];
  await gym.addSession({ coach: anna, room: 'Secret room' });
  await addPlan(anna, { title: 'Secret plan' });
  const page = await openAs(anna, 'bank?view=mine', installed);
  page.on('dialog', (dialog) => dialog.accept());
  await expect.poll(() => storedText(page)).toMatch(/^(?=.*Secret room)(?=.*Secret plan)/);

  await inAirplaneMode(page, async () => {
    await renamePlan(page, 'Secret plan', 'Secret edit');
    await button(page, 'New plan').click();
    await field(page, 'Title').fill('Secret draft');
    await page.goto('account');
    await button(page, 'Sign out').click();
    await expect(page.getByRole('dialog')).toContainText('2 plans');
    await button(page, 'Sign out anyway').click();
    await expect
      .poll(() => storedText(page))
      .not.toMatch(new RegExp(`Secret|${anna.id}|${anna.name}`));
  });

  await field(page, 'Email').fill(hugo.email);
  await field(page, 'Password').fill(hugo.password);
  await button(page, 'Sign in').click();
  await expect(page.getByText('No upcoming sessions')).toBeVisible();
  await openTab(page, 'Session bank');
  await page.getByRole('radio', { name: 'My plans' }).click();
  await expect(page.getByText('No plans yet')).toBeVisible();
  await button(page, 'New plan').click();
  await expect(field(page, 'Title')).toBeEmpty();
  expect(await hugo.api('GET /plans')).toEqual([]);
});
