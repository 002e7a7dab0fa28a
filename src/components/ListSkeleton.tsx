import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/themes';

import { RowGroupItem } from './RowGroupItem';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  layout?: 'cards' | 'grouped';
  rowCount?: number;
}

/** The loading state of a list: cards with a logo and badges, or the rows of one grouped card. */
export function ListSkeleton({ layout = 'cards', rowCount = 4 }: ListSkeletonProps): ReactElement {
  const isCard = layout === 'cards';

  return (
    <View style={isCard && styles.cards}>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowGroupItem
          key={index}
          isFirst={isCard || index === 0}
          isLast={isCard || index === rowCount - 1}
        >
          <View style={styles.row}>
            {isCard ? (
              <Skeleton width={sizes.logo} height={sizes.logo} />
            ) : (
              <Skeleton width={36} height={36} radius={radii.round} />
            )}
            <View style={styles.lines}>
              <Skeleton width="75%" />
              <Skeleton width="50%" height={10} />
            </View>
            <Skeleton width={52} height={20} />
          </View>
          {isCard ? (
            <View style={styles.badges}>
              <Skeleton width={72} height={24} />
              <Skeleton width={96} height={24} />
            </View>
          ) : null}
        </RowGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.card },
  lines: { flex: 1, gap: spacing.sm },
  badges: { flexDirection: 'row', gap: spacing.sm, padding: spacing.card, paddingTop: 0 },
});
