import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnBrandQuery } from '@/api/brands';
import { useBrandChecklistQuery, useOwnCampaignsQuery } from '@/api/campaigns';
import { useBrandBalancesQuery } from '@/api/funding';
import type { Campaign } from '@/api/types';
import { useCurrentUser } from '@/auth';
import { CreateCampaignButton } from '@/components/CreateCampaignButton';
import { EmptyState } from '@/components/EmptyState';
import { useHasRoomForTabBarAction } from '@/components/FloatingTabBar';
import { ListScreen } from '@/components/ListScreen';
import { LiveBadge } from '@/components/LiveBadge';
import { NotificationsButton } from '@/components/NotificationsButton';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionHeader } from '@/components/SectionHeader';
import { useOpenNewCampaign } from '@/hooks/useOpenNewCampaign';
import { getTabNames } from '@/navigation/tabs';
import type { TabScreenProps } from '@/navigation/types';
import { useIsUnavailable } from '@/hooks/useIsUnavailable';

import { CommissionMetrics } from './CommissionMetrics';
import { OwnCampaignCard } from './OwnCampaignCard';
import { PlanNotice } from './PlanNotice';
import { RecordSaleButton } from './RecordSaleButton';
import { SetupChecklist } from './SetupChecklist';

export function CampaignsScreen({ navigation }: TabScreenProps<'Campaigns'>): ReactElement {
  const { t } = useTranslation();
  const campaignsQuery = useOwnCampaignsQuery();
  const brandQuery = useOwnBrandQuery();
  const checklistQuery = useBrandChecklistQuery();
  const balancesQuery = useBrandBalancesQuery();
  const areBalancesUnavailable = useIsUnavailable(balancesQuery);
  const openNewCampaign = useOpenNewCampaign();
  const tabCount = getTabNames(useCurrentUser().roles).length;
  const isCreateButtonInTabBar = useHasRoomForTabBarAction(tabCount);

  const brand = brandQuery.data;
  const campaigns = campaignsQuery.data ?? [];
  const hasMetrics = !areBalancesUnavailable && campaignsQuery.data?.length !== 0;

  if (brand === null) {
    return (
      <ScrollScreen title={t('campaigns.title')} actions={<NotificationsButton />}>
        <EmptyState
          icon="storefront-outline"
          title={t('campaigns.noBrand.title')}
          message={t('campaigns.noBrand.message')}
          action={{
            label: t('campaigns.noBrand.action'),
            onPress: () => navigation.navigate('EditBrand'),
          }}
        />
      </ScrollScreen>
    );
  }

  return (
    <ListScreen
      title={t('campaigns.title')}
      subtitle={t('campaigns.subtitle')}
      actions={
        <>
          <NotificationsButton />
          {isCreateButtonInTabBar ? null : <CreateCampaignButton />}
        </>
      }
      header={
        <>
          {hasMetrics ? <CommissionMetrics balances={balancesQuery.data?.balances} /> : null}
          <RecordSaleButton campaigns={campaigns} />
        </>
      }
      listHeader={
        <>
          {brand ? <PlanNotice brand={brand} /> : null}
          {brand && checklistQuery.data ? (
            <SetupChecklist checklist={checklistQuery.data} brand={brand} campaigns={campaigns} />
          ) : null}
          {campaigns.length > 0 ? (
            <SectionHeader title={t('campaigns.listTitle')} trailing={<LiveBadge />} />
          ) : null}
        </>
      }
      query={campaignsQuery}
      onRefresh={() =>
        Promise.all([brandQuery.refetch(), checklistQuery.refetch(), balancesQuery.refetch()])
      }
      renderItem={renderCampaign}
      emptyState={
        <EmptyState
          isCompact
          icon="bullhorn-outline"
          title={t('campaigns.empty.title')}
          message={t('campaigns.empty.message')}
          action={{
            label: t('campaigns.empty.action'),
            requiresConnection: true,
            onPress: openNewCampaign,
          }}
        />
      }
    />
  );
}

function renderCampaign(campaign: Campaign): ReactElement {
  return <OwnCampaignCard campaign={campaign} />;
}
