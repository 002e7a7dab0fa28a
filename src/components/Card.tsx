import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { defineStyles, radii, spacing, useStyles } from '@/themes';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles(createStyles);

  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={[styles.card, style]} />
  ) : (
    <View {...viewProps} style={[styles.card, style]} />
  );
}

const createStyles = defineStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
