import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LinkStats } from '@/api/types';
import { ChipGroup } from '@/components/ChipGroup';
import { HeaderFigure } from '@/components/HeaderFigure';
import { TrafficMetrics } from '@/components/TrafficMetrics';
import { usePeriodOptions } from '@/hooks/usePeriodOptions';
import { useFormatters } from '@/i18n';

interface PeriodSummaryProps {
  stats: LinkStats | undefined;
  /** Leaves only the choice of period, since another one may be saved. */
  isUnavailable: boolean;
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
}

export function PeriodSummary({
  stats,
  isUnavailable,
  dayCount,
  onDayCountChange,
}: PeriodSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const periodOptions = usePeriodOptions();
  const periodChips = (
    <ChipGroup
      label={t('linkStats.period')}
      options={periodOptions}
      value={dayCount}
      onChange={onDayCountChange}
    />
  );
  if (isUnavailable) return periodChips;

  return (
    <>
      <HeaderFigure
        // While another period loads, `stats` is still the previous one's, and so is this label.
        label={t('linkStats.earned', { count: stats?.days.length ?? dayCount })}
        value={stats && formatMoney(stats.earnings, stats.currency)}
      />
      {periodChips}
      <TrafficMetrics totals={stats} />
    </>
  );
}
