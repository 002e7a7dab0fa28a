import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DailyStats } from '@/api/types';
import { useFormatters } from '@/i18n';
import { radii, sizes } from '@/themes';

import { ChipGroup } from './ChipGroup';
import { CHART_HEIGHT, DailyChart } from './DailyChart';
import { Skeleton } from './Skeleton';

const METRICS = ['clicks', 'conversions', 'earnings'] as const;

interface DailyStatsChartProps {
  days: readonly DailyStats[];
  currency: string;
  /** Replaces "Earnings", which is a cost from the brand's side. */
  earningsLabel?: string;
}

/** The daily chart of a link or a campaign, with chips that choose its metric. */
export function DailyStatsChart({
  days,
  currency,
  earningsLabel,
}: DailyStatsChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [metric, setMetric] = useState<(typeof METRICS)[number]>('clicks');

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

  return (
    <>
      <ChipGroup
        label={t('components.chart.metric')}
        options={METRICS.map((value) => ({ value, label: labels[value] }))}
        value={metric}
        onChange={setMetric}
      />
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
