import { type Language, languages } from '@inhopp/contract/choices';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import type * as allTexts from './en';
import * as en from './en/first';
import * as sv from './sv/first';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof allTexts };
  }
}

const supported = (code: string | null): Language | undefined =>
  languages.find((language) => language === code);

const deviceLanguage =
  getLocales()
    .map((locale) => supported(locale.languageCode))
    .find(Boolean) ?? 'en';

if (Platform.OS === 'web') {
  i18next.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, sv: { translation: { ...sv } satisfies typeof en } },
  lng: deviceLanguage,
  fallbackLng: 'en',
  initAsync: false,
  // React draws every text as text, so escaping here would show entities.
  interpolation: { escapeValue: false },
});

export function addTexts(texts: Record<Language, typeof allTexts>): void {
  for (const language of languages)
    i18next.addResourceBundle(language, 'translation', texts[language]);
}

/** For stores and services. A component takes `t` from `useTranslation`, to follow a switch. */
export const { t } = i18next;

export const currentLanguage = (): Language => supported(i18next.language) ?? 'en';

export function onLanguageChange(listener: () => void): () => void {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

export function showLanguage(language: Language): void {
  if (language !== i18next.language) void i18next.changeLanguage(language);
}
