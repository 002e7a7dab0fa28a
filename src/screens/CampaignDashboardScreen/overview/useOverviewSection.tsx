import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCampaignConversionsQuery } from '@/api/conversions';
import type { CampaignStats, Conversion } from '@/api/types';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { DEFAULT_DAY_COUNT } from '@/hooks/usePeriodOptions';

import type { SectionContext, SectionList } from '../sections';
import { BudgetCard } from './BudgetCard';
import { CampaignChart } from './CampaignChart';
import { SetupReminder } from './SetupReminder';
import { useCampaignStatsQuery } from '@/api/statistics';

/** The chart and the budget, above the conversions that await a decision. */
export function useOverviewSection(
  { campaignId, campaign, section }: SectionContext,
  stats: CampaignStats | undefined,
  renderConversion: (conversion: Conversion) => ReactElement,
): SectionList<Conversion> {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const chartQuery = useCampaignStatsQuery(campaignId, dayCount);
  const query = useCampaignConversionsQuery(campaignId, 'pending', {
    enabled: section === 'overview',
  });

  return {
    query,
    onRefresh: chartQuery.refetch,
    renderItem: renderConversion,
    listHeader: stats && campaign && (
      <>
        {campaign.status === 'active' &&
        campaign.destinationUrl &&
        stats.totals.conversions === 0 ? (
          <SetupReminder campaignId={campaignId} />
        ) : null}
        <CampaignChart statsQuery={chartQuery} dayCount={dayCount} onDayCountChange={setDayCount} />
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
