import { useFormikContext } from 'formik';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { CATEGORIES } from '@/constants/categories';
import type { BrandValues } from '@/utils/brandForm';

import { LogoField } from './LogoField';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

/** The fields of `BrandValues`, for an enclosing Formik form. */
export function BrandFields(): ReactElement {
  const { t } = useTranslation();
  const { values } = useFormikContext<BrandValues>();
  const websiteRef = useRef<TextInput>(null);

  return (
    <>
      <TextField
        name="name"
        label={t('onboarding.brand.name')}
        autoCapitalize="words"
        autoComplete="organization"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => websiteRef.current?.focus()}
      />
      <SelectField
        name="category"
        label={t('common.category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`categories.singular.${value}`) }))}
      />
      <TextField
        ref={websiteRef}
        name="website"
        label={t('onboarding.brand.website')}
        hint={values.category === 'local' ? t('onboarding.brand.websiteOptional') : undefined}
        placeholder="shop.example"
        autoCapitalize="none"
        autoComplete="url"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="done"
      />
      <LogoField />
    </>
  );
}
