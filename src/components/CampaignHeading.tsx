import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PublicBrand } from '@/api/types';
import { spacing } from '@/themes';

import { BrandLogo } from './BrandLogo';
import { Text } from './Text';
import { useHasRoomForIcons } from '@/hooks/useHasRoomForIcons';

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
  const hasRoomForIcons = useHasRoomForIcons();
  const isRow = variant === 'row';

  return (
    <View style={styles.heading}>
      {hasRoomForIcons ? (
        <BrandLogo name={brand.name} logoUrl={brand.logoUrl} category={brand.category} />
      ) : null}
      <View style={styles.titles}>
        <Text
          variant={variant}
          role={isRow ? undefined : 'heading'}
          numberOfLines={isRow ? 2 : undefined}
        >
          {title}
        </Text>
        <View style={styles.caption}>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.name}>
            {brand.name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.detail}>
            {`\u00a0· ${detail}`}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, justifyContent: 'center' },
  // A long name is truncated first, so that the detail stays readable.
  caption: { flexDirection: 'row' },
  name: { flexShrink: 1 },
  detail: { flexShrink: 0, maxWidth: '100%' },
});
