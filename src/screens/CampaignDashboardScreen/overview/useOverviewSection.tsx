import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCampaignConversionsQuery } from '@/api/conversions';
import type { CampaignStats, Conversion } from '@/api/types';
import { DailyStatsChart } from '@/components/DailyStatsChart';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { SelectButton } from '@/components/SelectButton';
import { usePeriodOptions } from '@/hooks/usePeriodOptions';

import type { SectionContext, SectionList } from '../sections';
import { BudgetCard } from './BudgetCard';
import { SetupReminder } from './SetupReminder';

interface OverviewOptions {
  stats: CampaignStats | undefined;
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
  renderConversion: (conversion: Conversion) => ReactElement;
}

/** The chart and the budget, above the conversions that await a decision. */
export function useOverviewSection(
  { campaignId, campaign, section }: SectionContext,
  { stats, dayCount, onDayCountChange, renderConversion }: OverviewOptions,
): SectionList<Conversion> {
  const { t } = useTranslation();
  const periodOptions = usePeriodOptions();
  const query = useCampaignConversionsQuery(campaignId, 'pending', {
    enabled: section === 'overview',
  });

  return {
    query,
    renderItem: renderConversion,
    listHeader: stats && campaign && (
      <>
        {campaign.status === 'active' &&
        campaign.destinationUrl &&
        stats.totals.conversions === 0 ? (
          <SetupReminder campaignId={campaignId} />
        ) : null}
        <DailyStatsChart
          days={stats.days}
          currency={stats.currency}
          earningsLabel={t('dashboard.commission')}
          trailing={
            <SelectButton
              label={t('linkStats.period')}
              options={periodOptions}
              value={dayCount}
              onChange={onDayCountChange}
            />
          }
        />
        <BudgetCard budget={stats.budget} currency={stats.currency} />
        <SectionHeader title={t('dashboard.review.title')} />
      </>
    ),
    emptyState: (
      <RowGroup>
        <ListRow
          icon="check-all"
          tone="success"
          title={t('dashboard.review.emptyTitle')}
          subtitle={t('dashboard.review.emptyMessage')}
        />
      </RowGroup>
    ),
  };
}
