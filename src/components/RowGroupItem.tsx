import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, radii, useStyles } from '@/themes';

interface RowGroupItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** Draws one row's part of a grouped card, so that a virtualized list can form the card too. */
export function RowGroupItem({ children, isFirst, isLast }: RowGroupItemProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  item: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
