import type { Language } from '@inhopp/contract/choices';
import { getFixedT } from 'i18next';
import { useSyncExternalStore } from 'react';
import { currentLanguage, onLanguageChange } from '@/i18n';
import { type DateWords, dateWordsIn } from '@/utils/dateWords';

const words: Record<Language, DateWords> = {
  sv: dateWordsIn('sv', getFixedT('sv')),
  en: dateWordsIn('en', getFixedT('en')),
};

export const useLanguage = (): Language => useSyncExternalStore(onLanguageChange, currentLanguage);

export const useDateWords = (): DateWords => words[useLanguage()];
