import type { Language } from '@inhopp/contract/choices';
import { getFixedT } from 'i18next';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '@/i18n';
import { type DateWords, dateWordsIn } from '@/utils/dateWords';

const words: Record<Language, DateWords> = {
  sv: dateWordsIn('sv', getFixedT('sv')),
  en: dateWordsIn('en', getFixedT('en')),
};

export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}

export const useDateWords = (): DateWords => words[useLanguage()];
