import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCampaignQuery } from '@/api/campaigns';
import { useCampaignStatsQuery } from '@/api/statistics';
import type { Conversion } from '@/api/types';
import { Button } from '@/components/Button';
import { DailyStatsChartSkeleton } from '@/components/DailyStatsChart';
import { ListScreen } from '@/components/ListScreen';
import { QueryContent } from '@/components/QueryContent';
import { DEFAULT_DAY_COUNT } from '@/hooks/usePeriodOptions';
import type { RootScreenProps } from '@/navigation/types';
import { canRecordSale } from '@/utils/campaign';
import { useIsUnavailable } from '@/hooks/useIsUnavailable';

import { RejectSheet } from './conversions/RejectSheet';
import { ReviewableConversionRow } from './conversions/ReviewableConversionRow';
import { useConversionsSection } from './conversions/useConversionsSection';
import { DashboardActions } from './DashboardActions';
import { DashboardTotals } from './DashboardTotals';
import { useOverviewSection } from './overview/useOverviewSection';
import { usePromotersSection } from './promoters/usePromotersSection';
import { SectionChips } from './SectionChips';
import type { SectionList } from './sections';
import { useSetupSection } from './setup/useSetupSection';
import { StatusNotice } from './StatusNotice';

export function CampaignDashboardScreen(props: RootScreenProps<'CampaignDashboard'>): ReactElement {
  // A notification can point the open screen at another campaign, which must not inherit its state.
  return <CampaignDashboard key={props.route.params.campaignId} {...props} />;
}

function CampaignDashboard({
  navigation,
  route,
}: RootScreenProps<'CampaignDashboard'>): ReactElement {
  const { t } = useTranslation();
  const { campaignId, section = 'overview' } = route.params;
  const [conversionToReject, setConversionToReject] = useState<Conversion | null>(null);

  const campaignQuery = useCampaignQuery(campaignId);
  const statsQuery = useCampaignStatsQuery(campaignId, DEFAULT_DAY_COUNT);
  const campaign = campaignQuery.data;
  const stats = statsQuery.data;
  const summaryQuery = {
    data: stats && campaign,
    error: statsQuery.error ?? campaignQuery.error,
    refetch: (): Promise<unknown> => Promise.all([campaignQuery.refetch(), statsQuery.refetch()]),
  };
  const isUnavailable = useIsUnavailable(summaryQuery);

  const renderConversion = useCallback(
    (conversion: Conversion) => (
      <ReviewableConversionRow conversion={conversion} onReject={setConversionToReject} />
    ),
    [],
  );
  const context = { campaignId, section, campaign };
  const overview = useOverviewSection(context, stats, renderConversion);
  const conversions = useConversionsSection(context, renderConversion);
  const promoters = usePromotersSection(context);
  const setup = useSetupSection(context);

  // Every section renders the same ListScreen instance, so switching keeps the scroll position.
  function renderSection<Item>({ listHeader, ...list }: SectionList<Item>): ReactElement {
    return (
      <>
        <ListScreen
          {...list}
          title={campaign?.title ?? t('dashboard.title')}
          actions={campaign && <DashboardActions campaign={campaign} />}
          header={isUnavailable ? null : <DashboardTotals stats={stats} />}
          listHeader={
            <QueryContent
              query={summaryQuery}
              skeleton={<DailyStatsChartSkeleton />}
              onRetry={() => Promise.all([summaryQuery.refetch(), list.query.refetch()])}
            >
              {(loadedCampaign) => (
                <>
                  <StatusNotice campaign={loadedCampaign} budget={stats?.budget} />
                  <SectionChips
                    section={section}
                    pendingCount={stats?.totals.pendingConversions}
                    onChange={(value) => navigation.setParams({ section: value })}
                  />
                  {listHeader}
                </>
              )}
            </QueryContent>
          }
          isListHidden={!summaryQuery.data}
          layout="grouped"
          onRefresh={() => Promise.all([summaryQuery.refetch(), list.onRefresh?.()])}
          footer={
            campaign && canRecordSale(campaign) ? (
              <Button
                icon="qrcode-scan"
                label={t('recordSale.title')}
                requiresConnection
                onPress={() => navigation.navigate('RecordSale', { campaignId })}
              />
            ) : null
          }
        />
        <RejectSheet conversion={conversionToReject} onClose={() => setConversionToReject(null)} />
      </>
    );
  }

  if (section === 'conversions') return renderSection(conversions);
  if (section === 'promoters') return renderSection(promoters);
  if (section === 'setup') return renderSection(setup);
  return renderSection(overview);
}
