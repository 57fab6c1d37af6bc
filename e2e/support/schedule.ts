import type { Page } from '@playwright/test';

export const mainOf = (page: Page) => page.getByRole('main');

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** A card of My sessions, by its hours. */
export const cardAt = (page: Page, hours = '18:00–19:00') =>
  mainOf(page).getByRole('button', { name: hours });
