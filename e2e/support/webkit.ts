import { spawn } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { Builder, type WebElement } from 'selenium-webdriver';
import { findFreePort } from '../../dev/freePort';

const timeout = 30_000;

/** Runs in the page: the last visible control whose label or text has these words. */
function controlNamed(name: string) {
  const controls = document.querySelectorAll(
    'input, textarea, [role=textbox], [role=button], [role=checkbox], [role=radio], [role=tab]',
  );
  return [...controls].findLast(
    (control) =>
      (control.ariaLabel ?? control.textContent).includes(name) &&
      control.ariaDisabled !== 'true' &&
      control.checkVisibility({ visibilityProperty: true }),
  );
}

/** Runs in the page. WebDriver presses where a control was, also while its sheet is rising. */
function isAtRest(control: Element, answer: (atRest: boolean) => void) {
  const place = () => JSON.stringify(control.getBoundingClientRect());
  const before = place();
  requestAnimationFrame(() =>
    setTimeout(() => requestAnimationFrame(() => answer(place() === before)), 50),
  );
}

/** WebKit's own small browser on a virtual screen. Playwright drives only its own build of WebKit. */
export async function openWebKit() {
  const port = await findFreePort();
  const service = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
    env: { ...process.env, LIBGL_ALWAYS_SOFTWARE: '1', LANGUAGE: 'en_GB' },
    stdio: 'ignore',
    detached: true,
  });
  const stopService = () => process.kill(-service.pid!);
  process.once('exit', stopService);

  const url = `http://127.0.0.1:${port}`;
  await expect(() => fetch(`${url}/status`)).toPass({ timeout });
  const driver = await new Builder()
    .usingServer(url)
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build();

  const withControl = (name: string, act: (control: WebElement) => Promise<unknown>) =>
    expect(async () => {
      const control = await driver.executeScript<WebElement>(controlNamed, name);
      expect(control, name).toBeTruthy();
      expect(await driver.executeAsyncScript(isAtRest, control), `${name} is at rest`).toBe(true);
      await act(control);
    }).toPass({ timeout });

  return {
    driver,
    press: (name: string) => withControl(name, (control) => control.click()),
    type: (name: string, ...keys: string[]) =>
      withControl(name, (field) => field.sendKeys(...keys)),
    text: () => driver.executeScript<string>(() => document.body.innerText),
    async [Symbol.asyncDispose]() {
      await writeFile(
        test.info().outputPath('webkit.png'),
        await driver.takeScreenshot(),
        'base64',
      );
      await driver.quit();
      process.off('exit', stopService);
      stopService();
    },
  };
}
