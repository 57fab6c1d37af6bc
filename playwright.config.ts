import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findHeadlessShell } from './dev/chromium';
import { REPORTS } from './scripts/checks/list';

const allScenes = 'screens.spec.ts';
// A test's page is gone before optimised code pays, and an emulated GPU costs more than none.
const lessWork = [
  '--js-flags=--no-maglev --no-turbofan',
  '--disable-gpu',
  '--disable-software-rasterizer',
];

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker has a browser, a server and a database.
  workers: Math.max(2, availableParallelism()),
  // The longest test starts first, so that the others run beside it.
  projects: [{ name: 'scenes', testMatch: allScenes }, { testIgnore: allScenes }],
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: [['list'], ['json', { outputFile: `${REPORTS}/browser.json` }]],
  use: {
    launchOptions: { executablePath: findHeadlessShell(), args: lessWork },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Stockholm',
    contextOptions: { reducedMotion: 'reduce' },
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
