import { expect, nextWeek, test } from './support';
import { cardAt, mainOf, press } from './support/schedule';

test('Acceptance 4: a taken session is staffed, notified and in My sessions', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  const session = await gym.addSession();
  const page = await openAs(anna, `sessions/${session.id}`);
  await expect(mainOf(page)).toContainText('Needs coach');

  await press(page, 'Take session');
  await expect(mainOf(page)).toContainText('You lead');
  expect(await anna.api(`GET /sessions/${session.id}`)).toMatchObject({
    status: 'staffed',
    coachId: anna.id,
  });

  await press(page, 'Back');
  await expect(cardAt(page)).toContainText('Spinning');
  await press(page, /^Notifications, \d unread/);
  await expect(mainOf(page).getByRole('button', { name: 'You are the coach' })).toBeVisible();
});

test('a coach without the concept is told why there is no Take', async ({ gym, openAs }) => {
  const session = await gym.addSession({ concept: 'Yoga' });
  const page = await openAs(await gym.addCoach(), `sessions/${session.id}`);

  await expect(mainOf(page)).toContainText('Only Yoga coaches can take this session');
  await expect(page.getByRole('button', { name: 'Take' })).toHaveCount(0);
});

test('an admin without the concept gives it to themselves, and takes the session', async ({
  gym,
  openAs,
}) => {
  const session = await gym.addSession({ concept: 'Yoga' });
  const page = await openAs(gym.admin, `sessions/${session.id}`);

  await press(page, 'Choose your own concepts');
  await page.getByRole('checkbox', { name: 'Yoga' }).click();
  await press(page, 'Save');
  await press(page, 'Take session');
  await expect(mainOf(page)).toContainText('You lead');
});

test('after 17–18, a session at 17:59 is refused and one at 18:00 is marked and taken', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  await gym.addSession({ coach: anna, startTime: '17:00', endTime: '18:00' });
  const clashing = await gym.addSession({ startTime: '17:59', room: 'Big hall' });
  await gym.addSession();
  await gym.addSession({ startTime: '18:50', endTime: '19:30', room: 'Studio 2' });
  const page = await openAs(anna, `sessions/${clashing.id}`);

  await press(page, 'Take session');
  await expect(page.getByRole('alert')).toHaveText('You already lead a session at that time');

  await press(page, 'Back');
  await press(page, /^2 sessions you can take/);
  const row = (room: string) => mainOf(page).getByRole('button', { name: room });
  await expect(row('Studio 1')).toContainText('Just after your session');
  await expect(row('Studio 2')).not.toContainText('your session');

  await press(page, /^Take Spinning, .* 18:00/);
  await expect(row('Studio 1')).toContainText(/It’s yours$/);
  await expect(row('Studio 2')).toContainText('No longer open to you');
  await expect(page.getByRole('button', { name: /^Take/ })).toHaveCount(0);
});

test('a take whose answer is lost times out after 15 seconds, and its retry succeeds', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  // Beyond the weeks that Planning fetches ahead.
  const session = await gym.addSession({ date: nextWeek(16) });
  const page = await openAs(anna, `sessions/${session.id}`);
  // Without a socket, only the answer can tell the app that the take went through.
  await page.routeWebSocket(/\/ws\?/, () => {});
  await page.reload();
  await page.route('**/take', (route) => route.fetch(), { times: 1 });

  await press(page, 'Take session');
  await expect(page.getByRole('button', { name: 'Take session' })).toHaveAttribute(
    'aria-busy',
    'true',
  );
  await expect(page.getByRole('alert').getByText('Inhopp took too long')).toBeVisible({
    timeout: 45_000,
  });

  // With no further press, the app finds out that it was saved.
  await expect(page.getByText('Thanks for stepping in!')).toBeVisible();
  await expect(mainOf(page)).toContainText('You lead');
  const history = await anna.api(`GET /sessions/${session.id}/history`);
  expect(history.map(({ action }) => action)).toEqual(['added', 'took']);
});
