import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/api/errorMessages';
import type { PublicBrand } from '@/api/types';
import { BrandLogo } from '@/components/BrandLogo';
import { Icon } from '@/components/Icon';
import { Skeleton } from '@/components/Skeleton';
import { HEADER_FONT_SCALE, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing, useTheme } from '@/themes';

const LOGO_SIZE = 72;
/** The display font is too wide for a longer name. */
const MAX_DISPLAY_NAME_LENGTH = 16;

export function BrandHeader({ brand }: { brand: PublicBrand }): ReactElement {
  const { t } = useTranslation();
  const isShortName = brand.name.length <= MAX_DISPLAY_NAME_LENGTH;

  return (
    <>
      <View style={styles.identity}>
        <BrandLogo
          name={brand.name}
          logoUrl={brand.logoUrl}
          category={brand.category}
          size={LOGO_SIZE}
        />
        <View style={styles.titles}>
          <Text
            variant={isShortName ? 'title' : 'section'}
            role="heading"
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
            style={isShortName && styles.name}
          >
            {brand.name}
          </Text>
          <Text color="onSurfaceVariant">{t(`categories.singular.${brand.category}`)}</Text>
        </View>
      </View>
      {brand.website ? <WebsiteLink url={brand.website} /> : null}
    </>
  );
}

function WebsiteLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { host } = new URL(url);

  return (
    <Touchable
      role="link"
      aria-label={t('brand.website', { host })}
      onPress={() => openBrowserAsync(url).catch(showErrorToast)}
      style={[styles.website, { backgroundColor: colors.translucentSurface }]}
    >
      <Icon name="web" size={20} color="onSurfaceVariant" />
      <Text numberOfLines={1} style={styles.fill}>
        {host}
      </Text>
      <Icon name="arrow-top-right" size={18} color="onSurfaceVariant" />
    </Touchable>
  );
}

export function BrandHeaderSkeleton(): ReactElement {
  return (
    <View style={styles.identity}>
      <Skeleton width={LOGO_SIZE} height={LOGO_SIZE} radius={radii.card} />
      <Skeleton width="55%" height={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A name that does not fit beside the logo moves under it.
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  titles: { maxWidth: '100%' },
  fill: { flex: 1 },
  name: { fontSize: 22, lineHeight: 29 },
  website: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
});
