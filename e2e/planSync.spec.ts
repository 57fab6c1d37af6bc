import { hoursFromNow } from '../server/test/plans';
import { expect, type Member, test } from './support';
import { inAirplaneMode, installed } from './support/offline';
import {
  addPlan,
  button,
  deletePlan,
  field,
  planCard,
  plansOf,
  renamePlan,
  savePlan,
} from './support/plans';

const titlesOf = async (coach: Member) => (await plansOf(coach)).map(({ title }) => title).sort();

test('plans are created, edited and deleted offline, and sync after a restart', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach();
  for (const title of ['Old ride', 'Worn out']) await addPlan(coach, { title });
  const page = await openAs(coach, 'bank?view=mine', installed);
  await expect(planCard(page, 'Old ride')).toBeVisible();

  await inAirplaneMode(page, async () => {
    await button(page, 'New plan').click();
    await field(page, 'Title').fill('Basement ride');
    await field(page, 'Title of block 1').fill('Warm-up');
    await savePlan(page);
    await renamePlan(page, 'Old ride', 'New ride');
    await deletePlan(page, 'Worn out');

    await page.reload();
    await expect(planCard(page, 'Basement ride')).toContainText('Waiting to sync');
    await expect(planCard(page, 'New ride')).toContainText('Waiting to sync');
    await expect(page.getByText('Deleted · waiting to sync')).toBeVisible();
    expect(await titlesOf(coach)).toEqual(['Old ride', 'Worn out']);
  });

  await expect(page.getByText('waiting to sync')).toHaveCount(0);
  expect(await titlesOf(coach)).toEqual(['Basement ride', 'New ride']);
});

for (const [clock, hours, loser] of [
  ['ahead', 24, 'On the tablet'],
  ['behind', -24, 'On the phone'],
] as const) {
  test(`two devices lose no text when the offline one's clock is a day ${clock}`, async ({
    gym,
    openAs,
  }) => {
    const coach = await gym.addCoach();
    const { title } = await addPlan(coach);
    const [phone, tablet] = [
      await openAs(coach, 'bank?view=mine', installed),
      await openAs(coach, 'bank?view=mine'),
    ];
    await expect(planCard(phone, title)).toBeVisible();
    await phone.clock.setSystemTime(hoursFromNow(hours));

    await inAirplaneMode(phone, async () => {
      await renamePlan(phone, title, 'On the phone');
      await renamePlan(tablet, title, 'On the tablet');
    });

    for (const device of [phone, tablet]) {
      await expect(planCard(device, loser)).toHaveText([/Other version/]);
      await expect(planCard(device, 'On the')).toHaveCount(2);
    }
    expect(await titlesOf(coach)).toEqual(['On the phone', 'On the tablet']);
  });
}

test('an edit of a plan deleted elsewhere blocks no other, and can be saved as new', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach();
  const doomed = await addPlan(coach, { title: 'Doomed' });
  await addPlan(coach, { title: 'Other' });
  const page = await openAs(coach, 'bank?view=mine', installed);
  await expect(planCard(page, 'Doomed')).toBeVisible();

  await inAirplaneMode(page, async () => {
    await renamePlan(page, 'Doomed', 'Worth keeping');
    await renamePlan(page, 'Other', 'Behind it');
    await coach.api(`DELETE /plans/${doomed.id}`);
  });

  await expect(planCard(page, 'Worth keeping')).toContainText('Deleted on another device');
  await expect.poll(() => titlesOf(coach)).toEqual(['Behind it']);
  await page.reload();
  await planCard(page, 'Worth keeping').click();
  await savePlan(page, 'Save as new plan');

  await expect(planCard(page, 'Worth keeping')).not.toContainText('Deleted');
  await expect.poll(() => titlesOf(coach)).toEqual(['Behind it', 'Worth keeping']);
});

test('a deletion made offline spares what another device has written since', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach();
  const { title } = await addPlan(coach);
  const [phone, tablet] = [
    await openAs(coach, 'bank?view=mine', installed),
    await openAs(coach, 'bank?view=mine'),
  ];
  await expect(planCard(phone, title)).toBeVisible();

  await inAirplaneMode(phone, async () => {
    await deletePlan(phone, title);
    await renamePlan(tablet, title, 'On the tablet');
  });

  await expect(phone.getByText('so it has not been deleted')).toBeVisible();
  await expect(planCard(phone, 'On the tablet')).toBeVisible();
  expect(await titlesOf(coach)).toEqual(['On the tablet']);
});

test('an edit made offline shows on my coming session at once', async ({ gym, openAs }) => {
  const coach = await gym.addCoach();
  const [session, plan] = [await gym.addSession({ coach }), await addPlan(coach)];
  await coach.api(`PUT /sessions/${session.id}/plan`, { planId: plan.id });
  const page = await openAs(coach, `sessions/${session.id}`, installed);
  await expect(page.getByRole('heading', { name: 'Warm-up' })).toBeVisible();
  await page.goto(`plan/${plan.id}`);
  await field(page, 'Title of block 1').fill('Last-minute idea');

  await inAirplaneMode(page, async () => {
    await savePlan(page);
    await page.goto(`sessions/${session.id}`);
    await expect(page.getByRole('main')).toContainText(/Waiting to sync.*Last-minute idea/);
  });

  await expect(page.getByText('Waiting to sync')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Last-minute idea' })).toBeVisible();
});

test('a session keeps the offline edit that it started with, and not the one made after', async ({
  gym,
  openAs,
  server,
}) => {
  const coach = await gym.addCoach();
  const [session, plan] = [
    await gym.addSession({ coach }),
    await addPlan(coach, { updatedAt: hoursFromNow(-48) }),
  ];
  await coach.api(`PUT /sessions/${session.id}/plan`, { planId: plan.id });
  await server.sql(
    `update sessions set starts_at = now() - interval '1 hour', ends_at = now(), local_date = current_date
     where id = $1`,
    [session.id],
  );
  const page = await openAs(coach, `sessions/${session.id}`, installed);
  const heading = (name: string) => page.getByRole('heading', { name });
  await expect(heading('Warm-up')).toBeVisible();

  await inAirplaneMode(page, async () => {
    for (const [hours, title] of [
      [-2, 'As it was led'],
      [0, 'For next week'],
    ] as const) {
      await page.clock.setSystemTime(hoursFromNow(hours));
      await page.goto(`plan/${plan.id}`);
      await field(page, 'Title of block 1').fill(title);
      await savePlan(page);
    }
    await page.goto(`sessions/${session.id}`);
    await expect(heading('As it was led')).toBeVisible();
  });

  await expect.poll(async () => (await plansOf(coach))[0]!.blocks[0]!.title).toBe('For next week');
  await expect(page.getByText('Waiting to sync')).toBeHidden();
  await expect(heading('As it was led')).toBeVisible();
  expect(await plansOf(coach)).toHaveLength(1);
});

test('offline, a session shows an attachment and a deletion, and a newer choice wins', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach();
  const session = await gym.addSession({ coach });
  const attach = async (title: string) =>
    coach.api(`PUT /sessions/${session.id}/plan`, { planId: (await addPlan(coach, { title })).id });
  await attach('First');
  const page = await openAs(coach, `sessions/${session.id}`, installed);
  await expect(page.getByRole('heading', { name: 'Warm-up' })).toBeVisible();

  await inAirplaneMode(page, async () => {
    await button(page, 'Replace plan').click();
    await button(page, 'New plan').click();
    await field(page, 'Title').fill('Basement ride');
    await field(page, 'Title of block 1').fill('Dark climb');
    await savePlan(page, 'Save and attach');
    await expect(page.getByRole('main')).toContainText(
      /Basement ride.*Waiting to sync.*Dark climb/,
    );
    await attach('Chosen later');
  });
  await expect(page.getByText('has been given another plan')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Chosen later' })).toBeVisible();
  await button(page, 'Edit the plan').click();
  await expect(field(page, 'Title')).toHaveValue('Chosen later');

  await inAirplaneMode(page, async () => {
    await button(page, 'Delete plan').click();
    await button(page, 'Delete').click();
    await expect(page.getByRole('main')).toContainText('No plan attached');
    await button(page, 'Attach plan').click();
    await expect(button(page, 'New plan')).toBeEnabled();
  });
  await expect.poll(() => titlesOf(coach)).toEqual(['Basement ride', 'First']);
});
