import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LinkStats } from '@/api/types';
import { HeaderFigure } from '@/components/HeaderFigure';
import { MetricsCard, MISSING_VALUE } from '@/components/MetricsCard';
import { PeriodChips } from '@/components/PeriodChips';
import { useFormatters } from '@/i18n';

interface PeriodSummaryProps {
  stats: LinkStats | undefined;
  isLoading: boolean;
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
}

export function PeriodSummary({
  stats,
  isLoading,
  dayCount,
  onDayCountChange,
}: PeriodSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatCompactCount, formatMoney, formatPercent } = useFormatters();
  const earnings = stats ? formatMoney(stats.earnings, stats.currency) : MISSING_VALUE;
  const conversionRate = stats?.conversionRate ?? null;

  return (
    <>
      <HeaderFigure
        // While another period loads, `stats` is still the previous one's, and so is this label.
        label={t('linkStats.earned', { count: stats?.days.length ?? dayCount })}
        value={isLoading ? undefined : earnings}
      />
      <PeriodChips dayCount={dayCount} onChange={onDayCountChange} />
      <MetricsCard
        metrics={[
          {
            label: t('components.metrics.clicks'),
            value: stats && formatCompactCount(stats.clicks),
          },
          {
            label: t('components.metrics.conversions'),
            value: stats && formatCompactCount(stats.conversions),
          },
          {
            label: t('components.metrics.rate'),
            value: conversionRate === null ? undefined : formatPercent(conversionRate * 100, 1),
          },
        ]}
      />
    </>
  );
}
