import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/themes';

import { AnimatedValue } from './AnimatedValue';
import { Text } from './Text';

interface CardMetricsProps {
  metrics: readonly { label: string; value: string; color?: ColorName }[];
}

/** A line of live totals inside a card. It becomes two columns when the line is too short. */
export function CardMetrics({ metrics }: CardMetricsProps): ReactElement {
  const [isGrid, setIsGrid] = useState(false);

  return (
    <View style={styles.metrics}>
      {metrics.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          onLayout={({ nativeEvent }) => {
            if (nativeEvent.layout.y > 0) setIsGrid(true);
          }}
          style={isGrid && styles.gridCell}
        >
          <AnimatedValue variant="row" color={color} value={value} />
          <Text variant="caption" color="onSurfaceVariant">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  gridCell: { minWidth: '48%' },
});
