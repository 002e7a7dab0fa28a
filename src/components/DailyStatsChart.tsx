import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DailyStats } from '@/api/types';
import { useFormatters } from '@/i18n';
import { radii, sizes, spacing } from '@/themes';

import { ChipGroup } from './ChipGroup';
import { CHART_HEIGHT, DailyChart } from './DailyChart';
import { SelectButton } from './SelectButton';
import { Skeleton } from './Skeleton';

const METRICS = ['clicks', 'conversions', 'earnings'] as const;
type ChartMetric = (typeof METRICS)[number];

interface DailyStatsChartProps {
  days: readonly DailyStats[];
  currency: string;
  /** Replaces "Earnings", which is a cost from the brand's side. */
  earningsLabel?: string;
  /** A control that shares the metric's line, where a `SelectButton` then replaces the chips. */
  trailing?: ReactNode;
}

/** The daily chart of a link or a campaign, with a choice of metric. */
export function DailyStatsChart({
  days,
  currency,
  earningsLabel,
  trailing,
}: DailyStatsChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [metric, setMetric] = useState<ChartMetric>('clicks');

  const labels = {
    clicks: t('components.metrics.clicks'),
    conversions: t('components.metrics.conversions'),
    earnings: earningsLabel ?? t('components.metrics.earnings'),
  };
  const points = days.map((stats) => ({
    date: stats.day,
    value: Number(stats[metric]),
    formattedValue:
      metric === 'earnings'
        ? formatMoney(stats.earnings, currency)
        : t(`components.counts.${metric}`, { count: stats[metric] }),
  }));
  const metricSelection = {
    label: t('components.chart.metric'),
    options: METRICS.map((value) => ({ value, label: labels[value] })),
    value: metric,
    onChange: (value: ChartMetric): void => setMetric(value),
  };

  return (
    <>
      {trailing ? (
        <View style={styles.controls}>
          <SelectButton {...metricSelection} variant="section" />
          {trailing}
        </View>
      ) : (
        <ChipGroup {...metricSelection} />
      )}
      <DailyChart label={labels[metric]} points={points} />
    </>
  );
}

export function DailyStatsChartSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="75%" height={sizes.chip} radius={radii.round} />
      <Skeleton height={CHART_HEIGHT} radius={radii.card} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
