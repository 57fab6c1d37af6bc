import { readFileSync } from 'node:fs';
import { expect, type BrowserContext, type ConsoleMessage, type Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;
const axeSource = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

/** Chromium itself logs each refused or unanswered call, which tests cause on purpose. */
function isNetworkNotice(message: ConsoleMessage) {
  const refusal = /^Failed to load resource: .*status of (4\d\d|503)/.test(message.text());
  const noConnection = /^(Failed to load resource: net::|WebSocket connection to )/;
  return (
    (refusal && !message.location().url.includes('/app/')) || noConnection.test(message.text())
  );
}

export function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (event) => errors.push(event.error().stack || String(event.error())));
  context.on('console', (message) => {
    if (message.type() !== 'error' || isNetworkNotice(message)) return;
    errors.push(`${message.text()} (${message.location().url})`);
  });
}

/** Checks what the page shows against WCAG 2.2 AA. */
export async function findViolations(page: Page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axeSource);
  const violations = await page.evaluate(async () => {
    // A covered screen is checked where it is shown.
    const results = await axe.run(
      { exclude: '[aria-hidden=true] main' },
      {
        resultTypes: ['violations'],
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
      },
    );
    return results.violations;
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)}\n${failureSummary}`),
  );
}

export async function expectAccessible(page: Page) {
  // Text that is still fading in has too little contrast.
  await expect.poll(() => findViolations(page)).toEqual([]);
}
