import { getLocales } from 'expo-localization';
import { object, string, type ObjectSchema } from 'yup';

import { DEFAULT_CURRENCY, isSupportedCurrency } from '@/constants/currencies';
import { i18n, isSupportedCountry } from '@/i18n';

import { createTextSchema } from './validation';

const MAX_DISPLAY_NAME_LENGTH = 80;

export interface ProfileValues {
  displayName: string;
  country: string;
  currency: string;
}

export function createProfileSchema(): ObjectSchema<ProfileValues> {
  return object({
    displayName: createTextSchema({ max: MAX_DISPLAY_NAME_LENGTH }),
    country: string().required(() => i18n.t('onboarding.profile.countryRequired')),
    currency: string().required(() => i18n.t('validation.required')),
  });
}

export function getProfileValues({ displayName, country, currency }: ProfileValues): ProfileValues {
  return { displayName, country, currency };
}

/** Returns an empty profile with the country and currency of the device's region. */
export function suggestProfileValues(): ProfileValues {
  const [{ regionCode, currencyCode }] = getLocales();
  return {
    displayName: '',
    country: regionCode && isSupportedCountry(regionCode) ? regionCode : '',
    currency: currencyCode && isSupportedCurrency(currencyCode) ? currencyCode : DEFAULT_CURRENCY,
  };
}
