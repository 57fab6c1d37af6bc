import type { Page } from '@playwright/test';

/** Counts the page's presses from now on: a mouse's or finger's, and none that a script fakes. */
export async function countPresses(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const seen = { presses: 0 };
    window.addEventListener('pointerdown', (event) => (seen.presses += Number(event.isTrusted)), {
      capture: true,
    });
    return seen;
  });
  return () => counter.evaluate(({ presses }) => presses);
}
