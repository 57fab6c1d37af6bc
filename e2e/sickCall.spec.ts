import { countPresses, expect, expectAccessible, inDays, test } from './support';
import { choose, newsOf, sessionsAt } from './support/planning';
import { mainOf, press } from './support/schedule';

test('a sick call takes two taps, and the coach who steps in takes one', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const bo = await gym.addCoach({ name: 'Bo Lind' });
  const yogi = await gym.addCoach({ name: 'Cia Holm', concepts: ['Yoga'] });
  const session = await gym.addSession({ coach: anna });
  const substitute = await openAs(bo, 'openings');
  const page = await openAs(gym.admin, `sessions/${session.id}`);
  const [adminTaps, substituteTaps] = await Promise.all([page, substitute].map(countPresses));

  await press(page, 'Take coach off');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/Anna Berg will be told.*1 coach will be asked.*Bo Lind/);
  await press(page, 'Take Anna Berg off');
  await expect(mainOf(page)).toContainText('Needs coach');
  expect(await adminTaps()).toBe(2);
  expect(await Promise.all([anna, bo, yogi].map(newsOf))).toEqual([
    ['unassigned 1', 'assigned 1'],
    ['coach_needed 1'],
    [],
  ]);

  await press(substitute, /^Take Spinning/);
  await expect(mainOf(page)).not.toContainText('Needs coach');
  await expect(mainOf(page)).toContainText('Bo Lind');
  expect(await substituteTaps()).toBe(1);
});

test('the coach who was taken off is not offered as free', async ({ gym, openAs }) => {
  const session = await gym.addSession({ coach: await gym.addCoach() });
  await gym.addCoach({ name: 'Bo Lind' });
  await gym.admin.api(`PATCH /sessions/${session.id}`, { coachId: null });
  const page = await openAs(gym.admin, `sessions/${session.id}`);

  await press(page, 'Assign coach');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/Bo Lind.*Free.*Anna Berg.*Can’t make it/);
  await choose(page, 'Anna Berg');
  await expect(sheet).toContainText('Anna Berg was taken off the session');
});

test('a free coach is put in with three taps, and stands first in the list', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const busy = await gym.addCoach({ name: 'Bo Lind' });
  const free = await gym.addCoach({ name: 'Örjan Vik' });
  const session = await gym.addSession({ coach: anna });
  await gym.addSession({ concept: 'Yoga', coach: busy, startTime: '17:30', endTime: '18:30' });
  const page = await openAs(gym.admin, `sessions/${session.id}`);
  const taps = await countPresses(page);

  await press(page, 'Change coach');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    /Örjan Vik.*Free/,
    /Bo Lind.*Leads Yoga 17:30/,
    /Lacks Spinning/,
  ]);
  await choose(page, 'Örjan Vik');
  await expect(page.getByText('Örjan Vik and Anna Berg will be told.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Assign Örjan Vik');

  await expect(mainOf(page)).toContainText('Örjan Vik');
  expect(await taps()).toBe(3);
  expect(await newsOf(free)).toEqual(['assigned 1']);
});

test('Needs attention says who is free or why nobody is, and assigns from the list', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  await gym.addSession({ date: inDays(3) });
  await gym.addSession({ concept: 'Yoga', date: inDays(4) });
  await gym.addSession({ date: inDays(20), repeatUntil: inDays(55) });

  const page = await openAs(gym.admin);
  await press(page, /^2 sessions need attention/);
  await expect(mainOf(page)).toContainText(
    /Spinning.*1 coach is free.*The gym has no Yoga coach to ask/,
  );
  await expectAccessible(page);

  await press(page, 'Anna Berg');
  await press(page, 'Assign Anna Berg');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(mainOf(page)).not.toContainText('Spinning');
  expect((await sessionsAt(gym))[0].coachId).toBe(anna.id);

  await choose(page, 'Further ahead');
  await expect(mainOf(page)).toContainText('6 weeks need a coach');
  await press(page, /^Assign coach: Spinning/);
  await choose(page, /Anna Berg/);
  await press(page, 'Assign Anna Berg');
  await expect(page.getByText('No gaps further ahead')).toBeVisible();
});
