import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CampaignStats } from '@/api/types';
import { DailyStatsChart, DailyStatsChartSkeleton } from '@/components/DailyStatsChart';
import { QueryContent } from '@/components/QueryContent';
import { SectionHeader } from '@/components/SectionHeader';
import { SelectButton } from '@/components/SelectButton';
import { usePeriodOptions } from '@/hooks/usePeriodOptions';

interface CampaignChartProps {
  statsQuery: UseQueryResult<CampaignStats>;
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
}

/** The choice of period stays on screen when one fails to load, since another may be saved. */
export function CampaignChart({
  statsQuery,
  dayCount,
  onDayCountChange,
}: CampaignChartProps): ReactElement {
  const { t } = useTranslation();
  const periodOptions = usePeriodOptions();

  const periodButton = (
    <SelectButton
      label={t('linkStats.period')}
      options={periodOptions}
      value={dayCount}
      onChange={onDayCountChange}
    />
  );

  return (
    <>
      {statsQuery.data ? null : (
        <SectionHeader title={t('linkStats.period')} trailing={periodButton} />
      )}
      <QueryContent query={statsQuery} layout="banner" skeleton={<DailyStatsChartSkeleton />}>
        {({ days, currency }) => (
          <DailyStatsChart
            days={days}
            currency={currency}
            earningsLabel={t('dashboard.commission')}
            trailing={periodButton}
          />
        )}
      </QueryContent>
    </>
  );
}
