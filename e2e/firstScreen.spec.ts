import { expect, inDays, test } from './support';

test('the scripts that the first screen waits for hold no heavy library', async ({ page }) => {
  const html = await (await page.request.get('')).text();
  const sources = [...html.matchAll(/<script[^>]+src="([^"]+)"/g)].map(([, source]) => source!);
  expect(sources).toContainEqual(expect.stringContaining('/_expo/'));

  for (const source of sources) {
    const script = await (await page.request.get(source)).text();
    const marks = ['$ZodError', '[Reanimated]', 'ProseMirror'];
    expect(
      marks.filter((mark) => script.includes(mark)),
      source,
    ).toEqual([]);
  }
});

test('on a return visit, the first session card waits for no call', async ({ gym, openAs }) => {
  await gym.addSession({ coach: gym.admin, date: inDays(1) });
  const page = await openAs(gym.admin);
  const card = page.getByRole('button', { name: /Spinning/ });
  await expect(card).toBeVisible();
  await expect(page).toHaveURL(/\/app\/$/);

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    () => undefined,
  );
  await page.reload();
  await expect(card).toBeVisible();
});
