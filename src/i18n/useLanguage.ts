import { useTranslation } from 'react-i18next';

import { i18n } from './instance';
import { DEFAULT_LANGUAGE, findLanguage, type Language } from './languages';

/** Returns the current language, and re-renders the caller when it changes. */
export function useLanguage(): Language {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  return findLanguage(language) ?? DEFAULT_LANGUAGE;
}
