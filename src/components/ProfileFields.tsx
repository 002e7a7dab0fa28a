import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayNames } from '@/i18n';

import { SelectField } from './SelectField';
import { TextField } from './TextField';

/** The fields of `ProfileValues`, for an enclosing Formik form. */
export function ProfileFields(): ReactElement {
  const { t } = useTranslation();
  const { countryOptions, currencyOptions } = useDisplayNames();

  return (
    <>
      <TextField
        name="displayName"
        label={t('onboarding.profile.displayName')}
        hint={t('onboarding.profile.displayNameHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SelectField
        name="country"
        label={t('onboarding.profile.country')}
        options={countryOptions}
      />
      <SelectField
        name="currency"
        label={t('onboarding.profile.currency')}
        hint={t('onboarding.profile.currencyHint')}
        options={currencyOptions}
      />
    </>
  );
}
