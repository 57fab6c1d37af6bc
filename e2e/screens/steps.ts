import type { Language } from '@inhopp/contract/choices';
import type { Page } from '@playwright/test';
import { wording, type Label } from './wording';

export type Step = (page: Page, language: Language) => Promise<unknown>;

/** Looks in the top sheet while one is open. */
async function control(page: Page, roles: Parameters<Page['getByRole']>[0][], name: RegExp) {
  const sheet = page.getByRole('dialog').last();
  const within = (await sheet.count()) ? sheet : page;
  return roles
    .map((role) => within.getByRole(role, { name }))
    .reduce((one, other) => one.or(other))
    .first();
}

export const tap =
  (label: Label): Step =>
  async (page, language) =>
    (
      await control(
        page,
        ['button', 'link', 'radio', 'checkbox', 'switch'],
        wording(label, language),
      )
    ).click();

export const type =
  (label: Label, text: string): Step =>
  async (page, language) => {
    const field = await control(page, ['textbox', 'searchbox'], wording(label, language));
    await field.fill(text);
    await field.blur();
  };

/** Waits for what the server does in the background. */
export const shown =
  (label: Label): Step =>
  (page, language) =>
    page.getByText(wording(label, language)).waitFor();

export const upload =
  (label: Label, name: string, lines: string[]): Step =>
  async (page, language) => {
    const chooser = page.waitForEvent('filechooser');
    await page.getByText(wording(label, language)).click();
    const buffer = Buffer.from(lines.join('\n'));
    await (await chooser).setFiles({ name, buffer, mimeType: 'text/csv' });
  };

export const select =
  (label: Label): Step =>
  async (page, language) =>
    (await control(page, ['textbox'], wording(label, language))).press('ControlOrMeta+a');

/** Reloads as a phone's browser that has yet to be asked about notifications. */
export const reopenOn =
  ({ userAgent }: { userAgent: string }): Step =>
  async (page) => {
    const script = await page.addInitScript((value) => {
      Object.defineProperty(navigator, 'userAgent', { value });
      Object.defineProperty(navigator.serviceWorker, 'ready', {
        value: Promise.resolve(new EventTarget()),
      });
      Object.defineProperty(Notification, 'permission', { value: 'default' });
    }, userAgent);
    await page.reload();
    await script.dispose();
    await page.getByRole('dialog').waitFor();
  };
