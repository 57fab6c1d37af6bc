import { expect, test, type TestGym } from './support';
import { swapCard } from './support/chat';

async function staffedSession(gym: TestGym) {
  const [maja, omar, sara] = await Promise.all(
    ['Maja Lind', 'Omar Haddad', 'Sara Nouri'].map((name) => gym.addCoach({ name })),
  );
  const session = await gym.addSession({ coach: maja });
  return { maja, omar, sara, session, channel: `chat/${gym.concepts.Spinning.chatChannelId}` };
}

test('Acceptance 5: a swap card tags the eligible coaches, and only them', async ({
  gym,
  openAs,
}) => {
  const { maja, session, channel } = await staffedSession(gym);
  await gym.addCoach({ name: 'Dan Yogi', concepts: ['Yoga'] });
  const onlooker = await openAs(gym.admin, channel);
  const page = await openAs(maja, `sessions/${session.id}`);

  await page.getByRole('button', { name: 'Request swap' }).click();
  await page.getByRole('button', { name: 'Ask 2 coaches' }).click();

  const card = swapCard(onlooker);
  await expect(card.getByText(/^@/)).toHaveText(['@Omar Haddad', '@Sara Nouri']);
  await expect(card).toContainText('18:00–19:00');
  await expect(card).toContainText('Maja Lind needs someone');
});

test('Acceptance 6: of two who take a card at once, one wins and the other is told who', async ({
  gym,
  openAs,
}) => {
  const { maja, omar, sara, session, channel } = await staffedSession(gym);
  await maja.api(`POST /sessions/${session.id}/swap`, {});
  const pages = [await openAs(omar, channel), await openAs(sara, channel)];
  await expect(swapCard(pages[0]).getByText('@You')).toBeVisible();

  // Neither take reaches the server until both coaches have tapped.
  const held: (() => Promise<void>)[] = [];
  for (const page of pages) {
    await page.route('**/take', async (route) => {
      if (held.push(() => route.continue()) === 2) await Promise.all(held.map((go) => go()));
    });
    await swapCard(page).getByRole('button', { name: 'Take it' }).click();
  }

  for (const page of pages) await expect(swapCard(page)).toContainText('Taken by');
  const { coachId } = await maja.api(`GET /sessions/${session.id}`);
  const winner = [omar, sara].find(({ id }) => id === coachId)!;
  const loserPage = pages[winner === omar ? 1 : 0];
  await expect(loserPage.getByText(`Already taken by ${winner.name}`)).toBeVisible();
  for (const page of pages) {
    await expect(swapCard(page)).toContainText(`Taken by ${winner.name}`);
    await expect(page.getByRole('button', { name: 'Take it' })).toHaveCount(0);
  }
});

test('the thanks for a take leave Undo in view', async ({ gym, openAs }) => {
  const { maja, omar, session, channel } = await staffedSession(gym);
  await maja.api(`POST /sessions/${session.id}/swap`, {});
  const page = await openAs(omar, channel);

  await page.getByRole('button', { name: 'Take it' }).click();

  const toast = await page.getByRole('status').filter({ hasText: 'is yours' }).boundingBox();
  const undo = await page.getByRole('button', { name: 'Undo' }).boundingBox();
  expect(toast!.y + toast!.height).toBeLessThanOrEqual(undo!.y);
});

test('a card follows its session, in the gym’s time, and opens it', async ({ gym, openAs }) => {
  const { maja, omar, session, channel } = await staffedSession(gym);
  const page = await openAs(omar, channel, { timezone: 'America/New_York' });
  await maja.api(`POST /sessions/${session.id}/swap`, { note: 'I have a cold' });
  await expect(swapCard(page)).toContainText('Maja Lind: I have a cold');

  await gym.admin.api(`PATCH /sessions/${session.id}`, { startTime: '17:00', endTime: '17:45' });
  await expect(swapCard(page)).toContainText('17:00–17:45');
  await maja.api(`DELETE /sessions/${session.id}/swap`);
  await swapCard(page).getByText('The request was withdrawn').click();

  await expect(page).toHaveURL(new RegExp(`sessions/${session.id}`));
});
