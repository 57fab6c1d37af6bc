import type { Language } from '@inhopp/contract/choices';
import { expect, type Browser, type Request } from '@playwright/test';
import { timezone } from '../../dev/demo/content/people';
import { collectErrors } from '../support/pageChecks';
import type { Cast } from './casts';
import { frames, scaleText, type Frame } from './frames';
import type { Scene } from './scenes';
import type { State } from './states';
import { wording } from './wording';

const timeout = 30_000;

export interface Production {
  url: string;
  cast: Cast;
  state: State;
  language: Language;
  deviceScaleFactor?: number;
}

export type Stage = Awaited<ReturnType<typeof openStage>>;

/** One browser page, on which scenes are played in turn. */
export async function openStage(
  browser: Browser,
  { url, cast, state, language, deviceScaleFactor }: Production,
) {
  await Promise.all(Object.values(cast.viewers).map(({ api }) => api('PATCH /me', { language })));
  const context = await browser.newContext({
    locale: language,
    timezoneId: timezone,
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    deviceScaleFactor,
  });
  context.setDefaultTimeout(timeout);
  const errors: string[] = [];
  collectErrors(context, errors);
  // No scene inherits a draft or a cache from the one before.
  await context.addInitScript(() => {
    if (!location.host) return;
    localStorage.clear();
    const [, token] = document.cookie.split('token=');
    if (token) localStorage.setItem('inhopp.token', token);
  });

  const page = await context.newPage();
  const calls = new Set<Request>();
  page.on('request', (call) => calls.add(call));
  page.on('requestfinished', (call) => calls.delete(call));
  page.on('requestfailed', (call) => calls.delete(call));
  page.on('dialog', (unsavedChanges) => unsavedChanges.accept());
  await state.prepare?.(page);

  const devTools = await context.newCDPSession(page);
  async function fitTo({ width, height, textScale = 1, hasMouse }: Frame) {
    await devTools.send('Emulation.setTouchEmulationEnabled', { enabled: !hasMouse });
    await page.setViewportSize({ width, height });
    await page.evaluate(scaleText, textScale);
  }
  await fitTo(frames.phone);

  const holdsStill = () =>
    page.evaluate(async () => {
      const before = document.body.innerHTML;
      await document.fonts.ready;
      for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
      // React may still be drawing in the background.
      await new Promise((idle) => requestIdleCallback(idle, { timeout: 5_000 }));
      const inFront = document.querySelector('[role=dialog]') ?? document;
      const working = inFront.querySelectorAll(
        '[role=progressbar]:not([aria-valuenow]), [aria-busy=true]',
      );
      return (
        before === document.body.innerHTML && ![...working].some((sign) => sign.checkVisibility())
      );
    });
  const settle = () =>
    expect
      .poll(async () => calls.size === 0 && (await holdsStill()) && calls.size === 0, {
        message: 'the page comes to rest',
        intervals: [30],
        timeout,
      })
      .toBe(true);

  return {
    page,
    state,
    fitTo,
    settle,

    async play({ screen, viewer, path, steps }: Scene) {
      await context.setOffline(false);
      // A page of the same origin, so that the browser keeps its process and compiled code.
      await page.goto(`${url}/about`);
      calls.clear();
      await context.addCookies([{ url, name: 'token', value: cast.viewers[viewer]?.token ?? '' }]);
      await page.goto(`${url}/app/${path.replace(/:(\w+)/, (_, name) => cast.ids[name])}`);
      await page.getByRole('heading').first().waitFor();
      await settle();
      for (const step of steps) {
        await step(page, language);
        await settle();
      }
      await expect(page).toHaveTitle(wording(`titles.${screen}`, language), { timeout });
      await state.interrupt?.(page);
    },

    /** What has reached the console since the last time. */
    takeErrors: () => errors.splice(0).filter((error) => !state.logs?.test(error)),

    close: () => context.close(),
  };
}
