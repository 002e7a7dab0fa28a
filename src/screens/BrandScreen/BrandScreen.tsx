import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrandQuery } from '@/api/brands';
import { useDiscoverQuery } from '@/api/campaigns';
import { renderDiscoverCampaignCard } from '@/components/DiscoverCampaignCard';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryContent } from '@/components/QueryContent';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionHeader } from '@/components/SectionHeader';
import type { RootScreenProps } from '@/navigation/types';
import { useIsUnavailable } from '@/hooks/useIsUnavailable';

import { BrandHeader, BrandHeaderSkeleton } from './BrandHeader';

export function BrandScreen({ navigation, route }: RootScreenProps<'Brand'>): ReactElement {
  const { t } = useTranslation();
  const { brandId } = route.params;
  const brandQuery = useBrandQuery(brandId);
  const campaignsQuery = useDiscoverQuery({ brandId });
  const isUnavailable = useIsUnavailable(brandQuery);

  if (!brandQuery.data) {
    return (
      <ScrollScreen
        title={t('brand.title')}
        header={isUnavailable ? null : <BrandHeaderSkeleton />}
      >
        <QueryContent query={brandQuery} skeleton={<ListSkeleton />}>
          {() => null}
        </QueryContent>
      </ScrollScreen>
    );
  }

  return (
    <ListScreen
      title={t('brand.title')}
      header={<BrandHeader brand={brandQuery.data} />}
      listHeader={<SectionHeader title={t('brand.campaigns')} />}
      query={campaignsQuery}
      onRefresh={brandQuery.refetch}
      renderItem={renderDiscoverCampaignCard}
      emptyState={
        <EmptyState
          icon="bullhorn-outline"
          title={t('brand.empty.title')}
          message={t('brand.empty.message')}
          action={{
            label: t('brand.empty.action'),
            onPress: () => navigation.popTo('Home', { screen: 'Discover' }),
          }}
        />
      }
    />
  );
}
