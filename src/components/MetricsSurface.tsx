import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { defineStyles, radii, spacing, useStyles, useTheme } from '@/themes';

/** The navy card. Its text takes the `onMetricsCard` and `onMetricsCardVariant` colours. */
export function MetricsSurface({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <LinearGradient
      {...viewProps}
      colors={[colors.metricsCardStart, colors.metricsCard, colors.metricsCardEnd]}
      start={{ x: 0.35, y: -0.4 }}
      end={{ x: 0.65, y: 1.4 }}
      style={[styles.surface, style]}
    />
  );
}

const createStyles = defineStyles(({ colors, isDark }) => ({
  surface: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.outline,
    borderRadius: radii.metricsCard,
  },
}));
