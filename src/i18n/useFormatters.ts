import { getLocales } from 'expo-localization';

import { memoize } from '@/utils/memoize';

import { createCommissionFormatters, type CommissionFormatters } from './commissionFormatters';
import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { i18n } from './instance';
import { resolveFormatLocale, type Language } from './languages';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';
import { useLanguage } from './useLanguage';

export type Formatters = NumberFormatters & DateFormatters & CommissionFormatters;

// Intl constructors are slow on Hermes, so all components share one set per language.
export const getFormatters = memoize((language: Language): Formatters => {
  const deviceTags = getLocales().map((deviceLocale) => deviceLocale.languageTag);
  const locale = resolveFormatLocale(language, deviceTags);
  const t = i18n.getFixedT(language);
  const numberFormatters = createNumberFormatters(language, locale);
  return {
    ...numberFormatters,
    ...createDateFormatters(locale, t),
    ...createCommissionFormatters(numberFormatters, t),
  };
});

/** Returns the formatters of the current language. Their identity is stable until it changes. */
export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
