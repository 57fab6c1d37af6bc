import { expect, test } from './support';
import { inAirplaneMode, installed } from './support/offline';
import { addPlan, button, field, planCard, plansOf, renamePlan } from './support/plans';
import { submitSignIn } from './support/signIn';

test('an edit made offline in a tab that is then closed is synced by another', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach();
  const { title } = await addPlan(coach);
  const staying = await openAs(coach, 'bank?view=mine', installed);
  const closing = await staying.context().newPage();
  await closing.goto(staying.url());
  await planCard(closing, title).click();
  await expect(field(closing, 'Title')).toBeVisible();
  await button(closing, 'Back').click();

  await inAirplaneMode(closing, async () => {
    await renamePlan(closing, title, 'From the closed tab');
    await expect(planCard(staying, 'From the closed tab')).toContainText('Waiting to sync');
    await closing.close();
  });

  await expect.poll(() => plansOf(coach)).toMatchObject([{ title: 'From the closed tab' }]);
});

test("closing an unchanged plan leaves another tab's draft of it", async ({ gym, openAs }) => {
  const coach = await gym.addCoach();
  const { title } = await addPlan(coach);
  const reading = await openAs(coach, 'bank?view=mine');
  const typing = await reading.context().newPage();
  await typing.goto(reading.url());
  for (const tab of [reading, typing]) await planCard(tab, title).click();

  await field(typing, 'Title').fill('Half an idea');
  await reading.waitForFunction(() => JSON.stringify(localStorage).includes('Half an idea'));
  await typing.close();
  await button(reading, 'Back').click();

  await planCard(reading, title).click();
  await expect(field(reading, 'Title')).toHaveValue('Half an idea');
});

test('every tab follows a sign-out that the server never hears of, and the next sign-in', async ({
  gym,
  openAs,
}) => {
  const [maja, hugo] = [await gym.addCoach(), await gym.addCoach({ name: 'Hugo Ek' })];
  const { title } = await addPlan(maja);
  const forgotten = await openAs(maja, 'bank?view=mine');
  await expect(planCard(forgotten, title)).toBeVisible();
  const inUse = await forgotten.context().newPage();
  await inUse.route('**/auth/logout', (route) => route.fulfill({ status: 204 }));
  await inUse.goto('account');

  await button(inUse, 'Sign out').click();
  await inUse.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(forgotten, 'Sign in')).toBeVisible();

  await submitSignIn(inUse, hugo);
  await expect(forgotten.getByRole('heading', { name: 'Hugo' })).toBeVisible();
  expect(await forgotten.evaluate(() => Object.keys(localStorage).join())).not.toContain(maja.id);
});
