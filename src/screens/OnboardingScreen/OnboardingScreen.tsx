import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUpdateMeMutation } from '@/api/account';
import { showFormError } from '@/api/errorMessages';
import { BrandFields } from '@/components/BrandFields';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { ProfileFields } from '@/components/ProfileFields';
import { SectionHeader } from '@/components/SectionHeader';
import { StepHeading } from '@/components/StepHeading';
import { Text } from '@/components/Text';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useSaveBrand } from '@/hooks/useSaveBrand';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/themes';
import { createBrandSchema, getBrandValues } from '@/utils/brandForm';
import { createProfileSchema, suggestProfileValues } from '@/utils/profileForm';

const profileSchema = createProfileSchema();
const profileAndBrandSchema = profileSchema.concat(createBrandSchema());

export function OnboardingScreen({ route }: RootScreenProps<'Onboarding'>): ReactElement {
  const { roles } = route.params;
  const { t } = useTranslation();
  const updateMe = useUpdateMeMutation();
  const saveBrand = useSaveBrand();
  const isBrand = roles.includes('brand');

  const form = useFormik({
    initialValues: { ...suggestProfileValues(), ...getBrandValues(null) },
    validationSchema: isBrand ? profileAndBrandSchema : profileSchema,
    onSubmit: async (values, helpers) => {
      try {
        if (isBrand) await saveBrand(values);
        // Last, because an account that has roles leaves this screen.
        await updateMe.mutateAsync({
          ...profileSchema.cast(values, { stripUnknown: true }),
          roles,
        });
      } catch (error) {
        showFormError(error, values, helpers);
      }
    },
  });

  return (
    <FormikProvider value={form}>
      <FormScreen
        subtitle={t('onboarding.step', { step: 2, total: 2 })}
        header={<StepHeading title={t('onboarding.title')} message={t('onboarding.message')} />}
        footer={
          <>
            {form.submitCount > 0 && !form.isValid ? (
              <Text variant="caption" color="error" align="center">
                {t('onboarding.invalid')}
              </Text>
            ) : null}
            <Button
              label={t('onboarding.submit')}
              isLoading={form.isSubmitting}
              requiresConnection
              onPress={() => void form.submitForm()}
            />
          </>
        }
      >
        {isBrand ? <SectionHeader title={t('onboarding.profile.title')} /> : null}
        <ProfileFields />
        {isBrand ? (
          <>
            <View style={styles.brandHeader}>
              <SectionHeader title={t('onboarding.brand.title')} />
            </View>
            <BrandFields />
          </>
        ) : null}
      </FormScreen>
      <UnsavedChangesGuard hasChanges={form.dirty && !form.isSubmitting && !updateMe.isSuccess} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  brandHeader: { marginTop: spacing.lg },
});
