import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createGym, type Member, type TestGym } from './gym';
import { collectErrors } from './pageChecks';
import { startTestServer, type TestServer } from './server';

export { expect };
export { passwordIn } from '../../dev/mailedPassword';
export { inDays, nextWeek } from './days';
export type { Member, TestGym } from './gym';
export { expectAccessible } from './pageChecks';
export { countPresses } from './presses';

type Device = BrowserContextOptions & { width?: number; timezone?: string };

interface Fixtures {
  gym: TestGym;
  /** Opens a path under /app/ in a browser of its own, signed in as the member. */
  openAs(member: Member, path?: string, device?: Device): Promise<Page>;
  /** Console errors and uncaught errors. Any left here at the end fail the test. */
  pageErrors: string[];
}

/** Covered screens and those drawn ahead stay in the page. A search by role skips them by itself. */
export function skipHiddenScreens(context: BrowserContext) {
  context.on('page', (page) => {
    for (const search of ['getByText', 'getByLabel'] as const) {
      const anywhere = page[search].bind(page);
      page[search] = (text, options) => anywhere(text, options).filter({ visible: true });
    }
  });
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(`${server.url}/app/`),

  gym: async ({ server }, use) => use(await createGym(server)),

  pageErrors: async ({ server }, use, testInfo) => {
    const errors: string[] = [];
    const alreadyPrinted = server.output().length;
    await use(errors);
    const body = server.output().slice(alreadyPrinted);
    if (body) await testInfo.attach('server log', { body });
    expect(errors, 'errors in the browser').toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    collectErrors(context, pageErrors);
    skipHiddenScreens(context);
    await use(context);
  },

  openAs: async ({ browser, server, pageErrors }, use) => {
    const pages: Page[] = [];
    await use(async (member, path = '', { width = 390, timezone, ...device } = {}) => {
      const localStorage = [{ name: 'inhopp.token', value: member.token }];
      const context = await browser.newContext({
        viewport: { width, height: 844 },
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...(timezone && { timezoneId: timezone }),
        ...device,
      });
      collectErrors(context, pageErrors);
      skipHiddenScreens(context);
      const page = await context.newPage();
      pages.push(page);
      await page.goto(`/app/${path.replace(/^\/(app\/)?/, '')}`);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
