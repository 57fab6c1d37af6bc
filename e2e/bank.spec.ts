import { expect, test } from './support';
import { addPlan, block, button, field, planCard, plansOf, renamePlan } from './support/plans';

test("Acceptance 7: a copy from the bank is private, and the original's edits leave it alone", async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const hugo = await gym.addCoach({ name: 'Hugo Ek' });
  const blocks = [block('Sun salutations', 20), block('Rest', 40)];
  const original = await addPlan(hugo, {
    title: 'Evening flow',
    conceptId: gym.concepts.Yoga!.id,
    shared: true,
    blocks,
  });
  await addPlan(hugo, { title: 'Alpine stage', shared: true });
  await addPlan(hugo, { title: 'Not ready' });

  const page = await openAs(anna, 'bank');
  const cards = page.getByRole('button', { name: /\d min/ });
  await expect(cards).toHaveCount(2);
  await page.getByRole('radio', { name: 'Yoga' }).click();
  await expect(cards).toHaveText([/Evening flow.*Yoga.*60 min.*Hugo Ek.*Updated /]);
  await cards.click();
  await expect(page.getByText('Sun salutations')).toBeVisible();
  await button(page, 'Copy to my plans').click();

  await expect(field(page, 'Title')).toHaveValue('Evening flow');
  await expect(page.getByRole('switch', { name: 'Share in the session bank' })).not.toBeChecked();

  await renamePlan(await openAs(hugo, 'bank?view=mine'), 'Evening flow', 'Morning flow');
  await button(page, 'Back').click();
  await expect(cards).toHaveText([/Morning flow/]);
  await page.getByRole('radio', { name: 'My plans' }).click();
  await expect(cards).toHaveText([/Evening flow.*Only you/]);
  expect(await plansOf(anna)).toMatchObject([
    { title: 'Evening flow', blocks, shared: false, copiedFromId: original.id },
  ]);
});

test('the bank is searched as you type, and scrolls on past its first page', async ({
  gym,
  openAs,
}) => {
  const coach = await gym.addCoach();
  const titles = [
    'Överkropp',
    '100% puls',
    ...Array.from({ length: 40 }, (_, index) => `Ride ${index}`),
  ];
  for (const title of titles) await addPlan(coach, { title, shared: true });
  const page = await openAs(coach, 'bank');
  const search = page.getByRole('searchbox');
  const cards = page.getByRole('button', { name: /\d min/ });

  // The spinner below the first page must not keep the browser busy from behind another tab.
  const animations = () => page.evaluate(() => document.getAnimations().length);
  await expect(planCard(page, 'Ride 39')).toBeVisible();
  await expect.poll(animations).toBe(1);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect.poll(animations).toBe(0);
  await page.getByRole('tab', { name: 'Session bank' }).click();

  await search.pressSequentially('över');
  await expect(cards).toHaveText([/Överkropp/]);
  await search.fill('%');
  await expect(cards).toHaveText([/100% puls/]);
  await search.fill('zumba');
  await button(page, 'Show all').click();

  await planCard(page, 'Ride 39').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await planCard(page, 'Överkropp').isVisible()).toBe(true);
  }).toPass();

  await search.fill('ride');
  await expect(planCard(page, 'Ride 39')).toBeInViewport();
  await search.fill('puls 100');
  await expect(cards).toHaveText([/100% puls/]);
});
