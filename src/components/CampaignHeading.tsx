import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PublicBrand } from '@/api/types';
import { spacing } from '@/themes';

import { BrandLogo } from './BrandLogo';
import { Text } from './Text';

export type BrandIdentity = Pick<PublicBrand, 'name' | 'logoUrl' | 'category'>;

interface CampaignHeadingProps {
  brand: BrandIdentity;
  title: string;
  /** Follows the brand's name on the second line. */
  detail: string;
  /** `row` is for cards and limits the title to two lines; `section` shows all of it. */
  variant?: 'row' | 'section';
}

export function CampaignHeading({
  brand,
  title,
  detail,
  variant = 'row',
}: CampaignHeadingProps): ReactElement {
  const isRow = variant === 'row';

  return (
    <View style={styles.heading}>
      <BrandLogo name={brand.name} logoUrl={brand.logoUrl} category={brand.category} />
      <View style={styles.titles}>
        <Text
          variant={variant}
          role={isRow ? undefined : 'heading'}
          numberOfLines={isRow ? 2 : undefined}
        >
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {`${brand.name} · ${detail}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
