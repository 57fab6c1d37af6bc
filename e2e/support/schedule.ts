import type { Page } from '@playwright/test';

export const mainOf = (page: Page) => page.getByRole('main');

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** A card of My sessions, by its hours. */
export const cardAt = (page: Page, hours = '18:00–19:00') =>
  mainOf(page).getByRole('button', { name: hours });

/** Counts the taps that the page itself sees from now on. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener('pointerdown', () => seen.taps++, { capture: true });
    return seen;
  });
  return () => counter.evaluate(({ taps }) => taps);
}
