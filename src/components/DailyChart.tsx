import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { useContentWidth } from '@/hooks/useContentWidth';
import { useFormatters } from '@/i18n';
import { useTheme } from '@/themes';

import { ChartTooltip } from './ChartTooltip';
import { Text } from './Text';

export const CHART_HEIGHT = 208;
/** The chart's own padding, which is cancelled so that the plot aligns with the screen margins. */
const CHART_PADDING = { left: 10, right: 4 };
/** The top of the axis relative to the highest point, which leaves room for that point's tooltip. */
const AXIS_MAX_RATIO = 1.2;
/** A lower maximum would give fractional ticks. */
const MIN_AXIS_MAX = 4;

export interface DailyPoint {
  /** A UTC day: `2027-03-22`. */
  date: string;
  /** Positions the point; it is never displayed, so money may pass through a float here. */
  value: number;
  /** The tooltip's text: `96 clicks` or `$96.00`. */
  formattedValue: string;
}

interface DailyChartProps {
  /** Names the series in the summary for screen readers. */
  label: string;
  points: readonly DailyPoint[];
}

/** A line chart of UTC days. Its tooltip starts on the highest day and follows the finger. */
export function DailyChart({ label, points }: DailyChartProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors, typography } = useTheme();
  const { formatCompactCount, formatUtcDay } = useFormatters();
  const width = useContentWidth() + CHART_PADDING.left + CHART_PADDING.right;

  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;
  const peakPoint = points.reduce((peak, point) => (point.value >= peak.value ? point : peak));

  return (
    <View>
      <View style={styles.chart}>
        <LineChart
          key={`${label}:${points.length}`}
          data={points.map(({ date, value }) => ({ date, value }))}
          xKey="date"
          series={[{ yKey: 'value', label, color: colors.primary, strokeWidth: 2.5 }]}
          width={width}
          height={CHART_HEIGHT}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            grid: colors.outline,
            axis: colors.outline,
            mutedText: colors.onSurfaceVariant,
            typography: { fontFamily: typography.caption.fontFamily, axisLabelSize: 11 },
          }}
          area
          areaFill={{ fromOpacity: 0.2, toOpacity: 0.03 }}
          curve="monotone"
          showDots={false}
          activeDot={{ radius: 5.5, fill: 'series', stroke: 'background', strokeWidth: 2 }}
          showHorizontalGridLines
          labelStrategy="skip"
          labelMinGap={36}
          yDomain={{ min: 0, max: Math.max(MIN_AXIS_MAX, peakPoint.value * AXIS_MAX_RATIO) }}
          formatXLabel={(date) => formatUtcDay(String(date))}
          formatYLabel={formatCompactCount}
          interaction="scrub"
          defaultSelectedIndex={points.indexOf(peakPoint)}
          tooltip={{ positionAnimationDuration: 0 }}
          renderTooltip={({ index, xLabel, series: [selection] }) =>
            selection && (
              <ChartTooltip
                text={`${xLabel} · ${points[index]?.formattedValue}`}
                point={selection.point}
                chartWidth={width}
              />
            )
          }
          accessibilityLabel={t('components.chart.summary', {
            label,
            firstDate: formatUtcDay(firstPoint.date),
            lastDate: formatUtcDay(lastPoint.date),
            peakDate: formatUtcDay(peakPoint.date),
            peakValue: peakPoint.formattedValue,
            latestValue: lastPoint.formattedValue,
          })}
        />
      </View>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('components.chart.utcNote')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginLeft: -CHART_PADDING.left, marginRight: -CHART_PADDING.right, marginBottom: -8 },
});
