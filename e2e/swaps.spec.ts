import { countPresses, expect, expectAccessible, test } from './support';
import { addPlan } from './support/plans';
import { mainOf, press } from './support/schedule';

test('a session and its plan pass from A to B to C, with two taps to ask and one to take', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const bo = await gym.addCoach({ name: 'Bo Ek' });
  const cleo = await gym.addCoach({ name: 'Cleo Dahl' });
  const { id } = await gym.addSession({ coach: anna });
  await anna.api(`PUT /sessions/${id}/plan`, { planId: (await addPlan(anna)).id });
  const [a, b, c] = await Promise.all(
    [anna, bo, cleo].map((coach) => openAs(coach, `sessions/${id}`)),
  );

  for (const [giver, taker, { name }] of [
    [a, b, bo],
    [b, c, cleo],
  ] as const) {
    const [asks, takes] = [await countPresses(giver), await countPresses(taker)];
    await press(giver, 'Request swap');
    await expect(giver.getByRole('dialog')).toContainText(name);
    await press(giver, 'Ask 2 coaches');
    await expect(mainOf(giver)).toContainText('2 coaches were asked');

    await press(taker, 'Take it');
    await expect(mainOf(taker)).toContainText('You lead');
    await expect(mainOf(giver)).not.toContainText('Swap requested');
    await expect(mainOf(giver)).toContainText(name);
    expect([await asks(), await takes()]).toEqual([2, 1]);
  }

  await expect(mainOf(c)).toContainText(/Hill intervals.*By Anna Berg.*Four climbs.*18:10/);
  await press(a, 'History');
  await expect(a.getByRole('dialog').getByRole('listitem')).toContainText([
    'Cleo Dahl took over from Bo Ek',
    'Bo Ek requested a swap',
    'Bo Ek took over from Anna Berg',
    'Anna Berg requested a swap',
    'made Anna Berg the coach',
    'added the session',
  ]);
});

test('a message reaches the taker, and a plan that is left out does not', async ({
  gym,
  openAs,
}) => {
  const [anna, bo] = [await gym.addCoach(), await gym.addCoach({ name: 'Bo Ek' })];
  const { id } = await gym.addSession({ coach: anna });
  await anna.api(`PUT /sessions/${id}/plan`, { planId: (await addPlan(anna)).id });
  const [a, b] = [await openAs(anna, `sessions/${id}`), await openAs(bo, `sessions/${id}`)];

  await press(a, 'Request swap');
  await a.getByRole('switch', { name: 'Include my plan' }).click();
  await a.getByLabel('Message (optional)').fill('<b>Sore</b> throat & {{fever}}');
  await press(a, 'Ask 1 coach');

  await expect(mainOf(b)).toContainText('<b>Sore</b> throat & {{fever}}');
  await expectAccessible(b);
  await press(b, 'Take it');
  await expect(mainOf(b)).toContainText('No plan attached');
});

test('a colleague who is away is listed beforehand, but not asked', async ({ gym, openAs }) => {
  const anna = await gym.addCoach();
  await gym.addCoach({ name: 'Bo Lind' });
  const cia = await gym.addCoach({ name: 'Cia Holm' });
  const { id, date } = await gym.addSession({ coach: anna });
  await cia.api('POST /me/time-away', { from: date, to: date });
  const page = await openAs(anna, `sessions/${id}`);

  await press(page, 'Request swap');
  await expect(page.getByRole('dialog')).toContainText(/Cia Holm\W*Away/);
  await press(page, 'Ask 1 coach');
  await expect(mainOf(page)).toContainText(/1 coach was asked.*Bo Lind/);
  await expect(mainOf(page)).not.toContainText('Cia Holm');
});

test('when nobody can take it the admins are alerted, and the request can be withdrawn', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const { id } = await gym.addSession({ coach: anna });
  const page = await openAs(anna, `sessions/${id}`);

  await press(page, 'Request swap');
  await expect(page.getByRole('dialog')).toContainText('Nobody can take it right now');
  await press(page, 'Alert the admins');
  await expect(mainOf(page)).toContainText('the admins have been alerted');
  expect(await gym.admin.api('GET /notifications')).toMatchObject([{ kind: 'uncovered' }]);

  await press(page, 'Back');
  await press(page, /^1 open swap request/);
  await press(page, /^Withdraw Spinning/);
  await press(page, 'Withdraw');
  await expect(mainOf(page)).toContainText('No open requests');
  expect(await anna.api(`GET /sessions/${id}`)).toMatchObject({ status: 'staffed' });
});
