import { launchImageLibraryAsync } from 'expo-image-picker';
import { useField, useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showErrorToast } from '@/api/errorMessages';
import { sizes, spacing } from '@/themes';
import type { BrandValues } from '@/utils/brandForm';

import { BrandLogo } from './BrandLogo';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Picks `logo` of the enclosing brand form, and previews it as promoters will see it. */
export function LogoField(): ReactElement {
  const { t } = useTranslation();
  const { values } = useFormikContext<BrandValues>();
  const [, meta, { setValue }] = useField<BrandValues['logo']>('logo');
  const previewUrl = values.logo?.uri ?? values.logoUrl;
  const actionLabel = t(previewUrl ? 'onboarding.brand.changeLogo' : 'onboarding.brand.chooseLogo');

  // The system's picker runs in its own process and needs no permission.
  const pickLogo = async (): Promise<void> => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      // Cropping also converts a HEIC photo, which the server does not accept, to JPEG.
      allowsEditing: true,
      aspect: [1, 1],
      quality: 0.9,
    });
    if (assets?.[0]) await setValue(assets[0]);
  };

  return (
    <FieldFrame
      label={t('onboarding.brand.logo')}
      hint={t('onboarding.brand.logoHint')}
      error={meta.error}
    >
      <Touchable
        aria-label={actionLabel}
        onPress={() => void pickLogo().catch(showErrorToast)}
        style={styles.button}
      >
        {previewUrl || values.name.trim() ? (
          <BrandLogo name={values.name} logoUrl={previewUrl} category={values.category} />
        ) : (
          <IconCircle icon="storefront-outline" size={sizes.logo} />
        )}
        <Text variant="row" style={styles.label}>
          {actionLabel}
        </Text>
        <Icon name="image-outline" size={20} color="onSurfaceVariant" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
});
