import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCampaignPromotersQuery } from '@/api/statistics';
import type { PromoterSort, PromoterStats } from '@/api/types';
import { EmptyState } from '@/components/EmptyState';
import { useFormatters } from '@/i18n';

import type { SectionContext, SectionList } from '../sections';
import { calculateEarningsWidth, PromoterTableHeader, PromoterTableRow } from './PromoterTable';

export function usePromotersSection({
  campaignId,
  section,
}: SectionContext): SectionList<PromoterStats> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const [sort, setSort] = useState<PromoterSort>('earnings');
  const query = useCampaignPromotersQuery(campaignId, sort, { enabled: section === 'promoters' });
  const earningsWidth = calculateEarningsWidth(
    (query.data ?? []).map(({ earnings, currency }) => formatMoney(earnings, currency)),
  );
  const renderPromoter = useCallback(
    (promoter: PromoterStats) => (
      <PromoterTableRow promoter={promoter} earningsWidth={earningsWidth} />
    ),
    [earningsWidth],
  );

  return {
    query,
    renderItem: renderPromoter,
    keyExtractor: (promoter) => promoter.linkId,
    listHeader:
      query.data?.length === 0 ? null : (
        <PromoterTableHeader earningsWidth={earningsWidth} sort={sort} onSortChange={setSort} />
      ),
    emptyState: (
      <EmptyState
        icon="account-multiple-outline"
        title={t('dashboard.promoters.emptyTitle')}
        message={t('dashboard.promoters.emptyMessage')}
        action={{
          label: t('editor.preview'),
          variant: 'secondary',
          onPress: () => navigation.navigate('CampaignDetail', { campaignId }),
        }}
      />
    ),
  };
}
