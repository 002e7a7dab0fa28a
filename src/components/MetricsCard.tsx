import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useContentWidth } from '@/hooks/useContentWidth';
import { defineStyles, spacing, useStyles } from '@/themes';
import { estimateFigureWidth, estimateTextWidth } from '@/utils/textWidth';

import { AnimatedValue } from './AnimatedValue';
import { MetricsSurface } from './MetricsSurface';
import { Text } from './Text';

const ROW_FONT_SIZE = 18;
const COLUMN_FONT_SIZES = [ROW_FONT_SIZE, 16, 14];
const LABEL_FONT_SIZE = 13;
/** A wider label wraps. */
const MAX_LABEL_WIDTH = 104;
const MISSING_VALUE = '–';

export interface Metric {
  label: string;
  /** Formatted text; a dash is shown while it is undefined. */
  value: string | undefined;
}

interface MetricsCardProps {
  metrics: readonly Metric[];
}

/** Two or three metrics in columns, or in rows when columns would make the figures too small. */
export function MetricsCard({ metrics }: MetricsCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const innerWidth = useContentWidth() - 2 * spacing.xl;
  const availableWidth = innerWidth - 2 * spacing.sm * (metrics.length - 1);

  const columnFontSize = COLUMN_FONT_SIZES.find(
    (size) => estimateColumnsWidth(metrics, size) * fontScale <= availableWidth,
  );
  const isStacked = columnFontSize === undefined;
  const hasLabelsBeside = metrics.every(
    (metric) => estimateRowWidth(metric) * fontScale <= innerWidth,
  );

  return (
    <MetricsSurface style={[styles.card, !isStacked && styles.columns]}>
      {metrics.map((metric, index) => (
        <Fragment key={metric.label}>
          {index > 0 ? <View style={styles.divider} /> : null}
          <View accessible style={isStacked ? hasLabelsBeside && styles.row : styles.column}>
            <Text variant="caption" color="onMetricsCardVariant">
              {metric.label}
            </Text>
            <AnimatedValue
              value={metric.value ?? MISSING_VALUE}
              variant="figureSmall"
              color="onMetricsCard"
              style={!isStacked && { fontSize: columnFontSize }}
            />
          </View>
        </Fragment>
      ))}
    </MetricsSurface>
  );
}

/** Each column needs the width of its figure, or of its label if that is wider. */
function estimateColumnsWidth(metrics: readonly Metric[], fontSize: number): number {
  return metrics.reduce((total, { label, value = MISSING_VALUE }) => {
    const labelWidth = Math.min(estimateTextWidth(label) * LABEL_FONT_SIZE, MAX_LABEL_WIDTH);
    return total + Math.max(estimateFigureWidth(value) * fontSize, labelWidth);
  }, 0);
}

function estimateRowWidth({ label, value = MISSING_VALUE }: Metric): number {
  return estimateTextWidth(label) * LABEL_FONT_SIZE + estimateFigureWidth(value) * ROW_FONT_SIZE;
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
