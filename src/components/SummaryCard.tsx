import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, radii, spacing, useStyles } from '@/themes';

import { Icon, type IconName } from './Icon';
import { MetricsSurface } from './MetricsSurface';
import { Text } from './Text';

const AVATAR_SIZE = 52;

interface SummaryCardProps {
  /** Without one, the card shows the first character of `title`. */
  icon?: IconName;
  title: string;
  message: string;
}

/** The navy header card of a screen without figures. */
export function SummaryCard({ icon, title, message }: SummaryCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const [initial = ''] = title;

  return (
    <MetricsSurface accessible style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        {icon ? (
          <Icon name={icon} size={26} color="onMetricsCard" />
        ) : (
          <Text variant="figureSmall" color="onMetricsCard" allowFontScaling={false}>
            {initial.toUpperCase()}
          </Text>
        )}
      </View>
      <View style={styles.body}>
        <Text variant={icon ? 'row' : 'section'} color="onMetricsCard">
          {title}
        </Text>
        <Text variant="caption" color="onMetricsCardVariant">
          {message}
        </Text>
      </View>
    </MetricsSurface>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    paddingVertical: spacing.xl,
  },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.metricsCardDivider,
  },
  body: { flex: 1, gap: 2 },
}));
