import type { Session } from '@inhopp/contract/sessions';
import { expect, inDays, test } from './support';
import { addPlan, block, button, deletePlan, field, renamePlan, savePlan } from './support/plans';

test("the picker offers the session's concept first, and the plan gets clock times", async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach();
  const session = await gym.addSession({ coach });
  await addPlan(coach);
  await addPlan(coach, {
    title: 'Flow',
    conceptId: gym.concepts.Yoga!.id,
    blocks: [block('Rest', 60)],
  });
  const page = await openAs(coach, `sessions/${session.id}`, { timezone: 'America/New_York' });

  await button(page, 'Attach plan').click();
  const picker = page.getByRole('dialog');
  await expect(picker.getByRole('radio')).toHaveText([
    /Hill intervals.*15 min shorter$/,
    /Flow.*60 min$/,
  ]);
  await expect(picker).toContainText(`All coaches at ${gym.name} can read an attached plan`);
  await picker.getByRole('radio', { name: 'Hill intervals' }).click();
  await picker.getByRole('button', { name: 'Attach plan' }).click();

  await expect(page.getByRole('main')).toContainText(
    /Warm-up\d+ min18:00.*Four climbs\d+ min18:10.*Sprints\d+ min18:30/,
  );
  await button(page, 'Replace plan').click();
  await picker.getByRole('radio', { name: 'Flow' }).click();
  await picker.getByRole('button', { name: 'Attach plan' }).click();
  await expect(page.getByRole('heading', { name: 'Rest' })).toBeVisible();

  await page.goto(`?date=${session.date}`);
  await page.getByText('Flow · 4 × 4 min').click();
  await button(page, 'Replace plan').click();
  await button(page, 'Remove from session').click();
  await expect(button(page, 'Replace plan')).toBeHidden();
  await expect.poll(() => coach.api(`GET /sessions/${session.id}`)).toMatchObject({ plan: null });
});

test('a plan written from the picker is attached on save, to my following sessions too', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach();
  await gym.addSession({ coach, concept: 'Yoga', date: inDays(2), repeatUntil: inDays(16) });
  const series = () => coach.api<Session[]>(`GET /sessions?from=${inDays(1)}&to=${inDays(17)}`);
  const page = await openAs(coach, `sessions/${(await series())[1]!.id}`);

  await button(page, 'Attach plan').click();
  await page.getByRole('switch', { name: 'Use it in the following weeks too' }).click();
  await button(page, 'New plan').click();
  await expect(page.getByRole('radio', { name: 'Yoga' })).toBeChecked();
  await field(page, 'Title').fill('Flow');
  await field(page, 'Title of block 1').fill('Sun salutations');
  await savePlan(page, 'Save and attach');

  await expect(page.getByRole('heading', { name: 'Sun salutations' })).toBeVisible();
  expect((await series()).map(({ planSummary }) => planSummary?.title)).toEqual([
    undefined,
    'Flow',
    'Flow',
  ]);
});

test('a past session keeps its plan as it was, while a future one follows', async ({
  gym,
  openAs,
  server,
}) => {
  const coach = await gym.addCoach();
  const plan = await addPlan(coach);
  const sessions = [
    await gym.addSession({ coach, date: inDays(2) }),
    await gym.addSession({ coach, date: inDays(3) }),
  ];
  for (const { id } of sessions) await coach.api(`PUT /sessions/${id}/plan`, { planId: plan.id });
  await server.sql(
    `update sessions set local_date = local_date - 7,
       starts_at = starts_at - interval '7 days', ends_at = ends_at - interval '7 days'
     where id = $1`,
    [sessions[0]!.id],
  );
  const future = await openAs(coach, `sessions/${sessions[1]!.id}`);
  const plans = await openAs(coach, 'bank?view=mine');

  await renamePlan(plans, 'Hill intervals', 'Flat out');
  await expect(future.getByRole('heading', { name: 'Flat out' })).toBeVisible();
  await deletePlan(plans, 'Flat out');
  await expect(future.getByRole('main')).toContainText('No plan attached');

  await plans.goto(`sessions/${sessions[0]!.id}`);
  await expect(plans.getByRole('main')).toContainText(
    /Hill intervals.*Warm-up.*Four climbs.*Sprints/,
  );
});
