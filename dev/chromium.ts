import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findOnPath, installDebianPackages, requireTool } from './systemTools';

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

/** Chromium without its own windows and notifications, which takes a third less work. */
export function findHeadlessShell(): string {
  const find = (): string | undefined =>
    process.env.CHROMIUM_PATH || findOnPath('chromium-headless-shell');
  if (!find()) installDebianPackages('chromium-headless-shell');
  return find() ?? findChromium();
}
