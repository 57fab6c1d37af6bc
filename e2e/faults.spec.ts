import { expect, test } from './support';
import { conversation, fillChannel, write } from './support/chat';
import { offlineBar } from './support/offline';
import { submitSignIn } from './support/signIn';

test('an open app sits out a database restart, and catches up by itself', async ({
  gym,
  openAs,
  server,
}) => {
  const anna = await gym.addCoach({ name: 'Anna Berg' });
  const page = await openAs(anna, `chat/${gym.id}`);
  await expect(page.getByText('No messages yet')).toBeVisible();
  // Written behind the server's back, so only catching up can show it.
  await fillChannel(server, gym.id, gym.admin, 1);

  const offline = offlineBar(page);
  await server.restartDatabase(() => expect(offline).toBeVisible());

  await expect(conversation(page).getByText('Message 1')).toBeVisible({ timeout: 60_000 });
  await expect(offline).toBeHidden();
  await write(page, 'Back again');
});

test('after a restore, an app that had newer data shows what the server has', async ({
  gym,
  openAs,
  server,
}, testInfo) => {
  const anna = await gym.addCoach({ name: 'Anna Berg' });
  const backup = testInfo.outputPath('gym.backup');
  expect(await server.inhopp('backup', backup)).toMatchObject({ ok: true });
  const page = await openAs(anna, `chat/${gym.id}`);
  for (const text of ['Lost one', 'Lost two']) await write(page, text);

  await server.restart(async () => {
    await server.sql('drop schema public cascade; create schema public');
    expect(await server.inhopp('restore', backup)).toMatchObject({ ok: true });
    await fillChannel(server, gym.id, gym.admin, 1);
  });
  await submitSignIn(page, anna);
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeHidden();
  await page.goto(`chat/${gym.id}`);

  await expect(conversation(page).getByText('Message 1')).toBeVisible();
  await expect(conversation(page).getByText('Lost')).toHaveCount(0);
});
