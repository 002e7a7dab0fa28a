import { memoize } from '@/utils/memoize';

import cldrNames from './cldrNames.json';
import type { Language } from './languages';
import { useLanguage } from './useLanguage';

export interface DisplayNameOption {
  value: string;
  label: string;
}

interface DisplayNames {
  /** In the alphabetical order of the current language, as are `currencyOptions`. */
  countryOptions: DisplayNameOption[];
  currencyOptions: DisplayNameOption[];
  getCountryName: (country: string) => string;
}

export function isSupportedCountry(country: string): boolean {
  return country in cldrNames.en.countries;
}

const getDisplayNames = memoize((language: Language): DisplayNames => {
  const countries: Record<string, string> = cldrNames[language].countries;
  const currencies: Record<string, string> = cldrNames[language].currencies;
  return {
    countryOptions: Object.entries(countries).map(([value, label]) => ({ value, label })),
    currencyOptions: Object.entries(currencies).map(([value, name]) => ({
      value,
      label: name === value ? value : `${name} (${value})`,
    })),
    getCountryName: (country) => countries[country] ?? country,
  };
});

/** Returns country and currency names from bundled data, since Hermes lacks Intl.DisplayNames. */
export function useDisplayNames(): DisplayNames {
  return getDisplayNames(useLanguage());
}
