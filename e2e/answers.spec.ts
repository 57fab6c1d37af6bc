import { addDays } from '@inhopp/contract/days';
import {
  countPresses,
  expect,
  expectAccessible,
  type Member,
  nextWeek,
  test,
  type TestGym,
} from './support';
import { swapCard } from './support/chat';
import { newsOf } from './support/planning';
import { mainOf, press } from './support/schedule';

const threeCoaches = (gym: TestGym) =>
  Promise.all(['Anna Berg', 'Bo Ek', 'Cleo Dahl'].map((name) => gym.addCoach({ name })));

const ledBy = async (coach: Member) =>
  (await coach.api(`GET /sessions?from=${nextWeek(1)}&to=${addDays(nextWeek(1), 200)}`)).map(
    ({ id }) => id,
  );

test('a handover is three taps to ask and one to take, and nobody else can snatch it', async ({
  gym,
  openAs,
}) => {
  const [anna, bo, cleo] = await threeCoaches(gym);
  const { id } = await gym.addSession({ coach: anna });
  const [a, b, c] = [
    await openAs(anna, `sessions/${id}`),
    await openAs(bo, 'openings'),
    await openAs(cleo, `chat/${gym.concepts.Spinning.chatChannelId}`),
  ];
  const [asks, takes] = await Promise.all([a, b].map(countPresses));

  await press(a, 'Request swap');
  await a.getByRole('checkbox', { name: 'Bo Ek' }).click();
  await press(a, 'Ask Bo');

  await expect(mainOf(b)).toContainText('Anna asks you');
  await expect(a.getByRole('group', { name: 'Bo Ek' })).toContainText('Has seen it');
  await expect(swapCard(c)).toContainText('For chosen colleagues');
  await expect(c.getByRole('button', { name: 'Take it' })).toHaveCount(0);
  await press(b, /^Take Spinning/);

  await expect(swapCard(c)).toContainText('Taken by Bo Ek');
  expect((await swapCard(c).boundingBox())!.height).toBeLessThan(45);
  expect([await asks(), await takes()]).toEqual([3, 1]);
  expect([await ledBy(bo), await newsOf(cleo)]).toEqual([[id], []]);
});

test('a trade is five taps to offer and one to accept, and Undo puts both back', async ({
  gym,
  openAs,
}) => {
  const [anna, bo] = await threeCoaches(gym);
  const annas = await gym.addSession({ coach: anna });
  const bos = await gym.addSession({ coach: bo, date: nextWeek(4), startTime: '17:30' });
  const [a, b] = [await openAs(anna, `sessions/${annas.id}`), await openAs(bo, 'openings')];
  const [offers, accepts] = await Promise.all([a, b].map(countPresses));

  await press(a, 'Request swap');
  await a.getByRole('checkbox', { name: 'Bo Ek' }).click();
  await press(a, /^In return, I take/);
  await a.getByRole('radio', { name: '17:30' }).click();
  await press(a, 'Offer Bo a trade');
  await expect(mainOf(b)).toContainText(/Anna offers you a trade.*In return.*17:30/);
  await press(b, /^Trade for Spinning/);

  await expect(mainOf(b)).toContainText('It’s yours');
  expect([await offers(), await accepts()]).toEqual([5, 1]);
  expect([await ledBy(anna), await ledBy(bo)]).toEqual([[bos.id], [annas.id]]);

  await press(b, /^Undo taking/);
  await expect(mainOf(a)).toContainText('Waiting for an answer');
  expect([await ledBy(anna), await ledBy(bo)]).toEqual([[annas.id], [bos.id]]);
});

test('a no is one tap, and the last one alerts the admins and the requester', async ({
  gym,
  openAs,
}) => {
  const [anna, bo, cleo] = await threeCoaches(gym);
  await cleo.api('PATCH /me', { phone: '070-123 45 67' });
  const { id } = await gym.addSession({ coach: anna });
  await anna.api(`POST /sessions/${id}/swap`, {});
  await bo.api(`POST /sessions/${id}/decline`);
  const [admin, c] = [await openAs(gym.admin, `sessions/${id}`), await openAs(cleo, 'openings')];
  await expect(mainOf(admin)).toContainText(/2 coaches were asked.*1 can’t make it/);
  await expect(admin.getByRole('button', { name: 'Call Cleo Dahl' })).toBeVisible();
  await expectAccessible(admin);
  const taps = await countPresses(c);

  await press(c, /^Can’t make it/);

  await expect(mainOf(admin)).toContainText(/2 can’t make it.*the admins have been alerted/);
  await expect(c.getByRole('button', { name: /^Take Spinning/ })).toHaveCount(0);
  expect(await taps()).toBe(1);
  expect([await newsOf(gym.admin), await newsOf(anna)]).toEqual([
    ['uncovered 1'],
    ['all_declined 1', 'assigned 1'],
  ]);

  await press(c, '1 that you can’t make');
  await press(c, /^Undo my no/);
  await expect(mainOf(admin)).toContainText('1 can’t make it');
});

test('a vacant term is one card: one tap takes it all, and three take one week', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const first = await gym.addSession({ date: nextWeek(5), repeatUntil: addDays(nextWeek(5), 140) });
  const page = await openAs(anna, 'openings');
  await expect(mainOf(page)).toContainText(/Fridays, 18:00–19:00.*21 weeks need a coach/);
  await expect(page.getByRole('button', { name: /^Take/ })).toHaveCount(1);
  const taps = await countPresses(page);

  await press(page, /^Take all 21/);
  await expect(mainOf(page)).toContainText('21 weeks are yours');
  expect([await taps(), (await ledBy(anna)).length, await newsOf(anna)]).toEqual([
    1,
    21,
    ['assigned 21'],
  ]);
  await press(page, /^Undo/);

  const moreTaps = await countPresses(page);
  await press(page, /^Choose weeks/);
  await page
    .getByRole('checkbox', { name: /^Friday/ })
    .first()
    .click();
  await press(page, 'Take 1 week');
  await expect(mainOf(page)).toContainText(/20 weeks need a coach.*1 week is yours/);
  expect([await moreTaps(), await ledBy(anna)]).toEqual([3, [first.id]]);
});
