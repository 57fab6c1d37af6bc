import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findOnPath, requireTool } from './systemTools';

/** The browser that the tests drive. `CHROMIUM_PATH` names a particular one. */
export function findChromium(): string {
  return requireTool({
    name: 'Chromium',
    debianPackage: 'chromium',
    homebrewPackage: '--cask google-chrome',
    find: () =>
      [
        process.env.CHROMIUM_PATH,
        chromium.executablePath(),
        ...['chromium', 'google-chrome', 'chromium-browser'].map(findOnPath),
        '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
      ].find((path) => path && existsSync(path)),
  });
}
