import { createRequire } from 'node:module';
import { texts } from './screens/wording';
import { expect, inDays, test } from './support';

const firstTexts = createRequire(import.meta.url)('../app/src/i18n/en/first.ts');

test('the first scripts hold no heavy library, and every text that they use', async ({ page }) => {
  const read = async (path) => (await page.request.get(path)).text();
  const sources = [...(await read('')).matchAll(/<script[^>]+src="([^"]+)"/g)];
  const code = (await Promise.all(sources.map(([, source]) => read(source)))).join();

  const marks = ['$ZodError', '[Reanimated]', 'ProseMirror'];
  expect(marks.filter((mark) => code.includes(mark))).toEqual([]);

  const used = Object.keys(texts.en).filter((area) =>
    new RegExp(`['"\`]${area}\\.[\\w$]`).test(code),
  );
  expect(Object.keys(firstTexts).sort(), 'the areas in i18n/*/first.ts').toEqual(used.sort());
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
