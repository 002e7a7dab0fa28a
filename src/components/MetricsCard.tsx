import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useContentWidth } from '@/hooks/useContentWidth';
import { defineStyles, spacing, useStyles, useTheme } from '@/themes';
import { estimateFigureWidth } from '@/utils/figureWidth';

import { AnimatedValue } from './AnimatedValue';
import { MetricsSurface } from './MetricsSurface';
import { Text } from './Text';

const MIN_COLUMN_FONT_SIZE = 14;
const MIN_COLUMN_WIDTH_EM = 4.4;
export const MISSING_VALUE = '–';

export interface Metric {
  label: string;
  /** Formatted text; a dash stands in while it is undefined. */
  value: string | undefined;
}

interface MetricsCardProps {
  metrics: readonly Metric[];
}

/** Two or three metrics in columns, or in rows when columns would make the figures too small. */
export function MetricsCard({ metrics }: MetricsCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const maxFontSize = useTheme().typography.figureSmall.fontSize;
  const { fontScale } = useWindowDimensions();
  const availableWidth = useContentWidth() - 2 * spacing.xl - 2 * spacing.sm * (metrics.length - 1);

  const totalWidthEm = metrics.reduce((total, metric) => total + getColumnWidth(metric), 0);
  const fittingFontSize = availableWidth / (totalWidthEm * fontScale);
  const isStacked = fittingFontSize < MIN_COLUMN_FONT_SIZE;
  const fontSize = isStacked ? maxFontSize : Math.min(maxFontSize, fittingFontSize);

  return (
    <MetricsSurface style={[styles.card, !isStacked && styles.columns]}>
      {metrics.map((metric, index) => (
        <Fragment key={metric.label}>
          {index > 0 ? <View style={styles.divider} /> : null}
          <View accessible style={isStacked ? styles.row : styles.column}>
            <Text variant="caption" color="onMetricsCardVariant">
              {metric.label}
            </Text>
            <AnimatedValue
              value={metric.value ?? MISSING_VALUE}
              variant="figureSmall"
              color="onMetricsCard"
              style={{ fontSize }}
            />
          </View>
        </Fragment>
      ))}
    </MetricsSurface>
  );
}

function getColumnWidth({ value = MISSING_VALUE }: Metric): number {
  return Math.max(MIN_COLUMN_WIDTH_EM, estimateFigureWidth(value));
}

const createStyles = defineStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  columns: { flexDirection: 'row', columnGap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between', marginRight: -spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.metricsCardDivider },
}));
