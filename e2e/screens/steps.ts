import type { Language } from '@inhopp/contract/choices';
import type { Page } from '@playwright/test';
import * as en from '../../app/src/i18n/en';
import * as sv from '../../app/src/i18n/sv';

export type Step = (page: Page, language: Language) => Promise<unknown>;

/** The key of one of the app's texts, so that a step works in both languages, or the gym's own words. */
type Label = string | RegExp;

export function wording(label: Label, language: Language): RegExp {
  if (label instanceof RegExp) return label;
  const forms = ['', '_one', '_other']
    .map((plural) =>
      `${label}${plural}`
        .split('.')
        .reduce<any>((texts, key) => texts?.[key], { en, sv }[language]),
    )
    .filter(Boolean)
    .map((text) => text.replace(/[.?+*()]/g, '\\$&').replace(/\{\{.*?\}\}/g, '.+'));
  if (forms.length === 0) throw new Error(`The app has no text ${label}`);
  return new RegExp(`^(${forms.join('|')})(?![a-zåäö])`);
}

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
