import { createRequire } from 'node:module';
import type { Language } from '@inhopp/contract/choices';

// The app's package is CommonJS, whose exports Playwright cannot import by name.
const require = createRequire(import.meta.url);
export const texts = {
  en: require('../../app/src/i18n/en/index.ts'),
  sv: require('../../app/src/i18n/sv/index.ts'),
};

/** The key of one of the app's texts, so that a step works in both languages, or the gym's own words. */
export type Label = string | RegExp;

export function wording(label: Label, language: Language): RegExp {
  if (label instanceof RegExp) return label;
  const forms = ['', '_one', '_other']
    .map((plural) =>
      `${label}${plural}`.split('.').reduce<any>((group, key) => group?.[key], texts[language]),
    )
    .filter(Boolean)
    .map((text) => text.replace(/[.?+*()]/g, '\\$&').replace(/\{\{.*?\}\}/g, '.+'));
  if (forms.length === 0) throw new Error(`The app has no text ${label}`);
  return new RegExp(`^(${forms.join('|')})(?![a-zåäö])`);
}
