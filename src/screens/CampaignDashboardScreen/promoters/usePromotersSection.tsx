import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCampaignPromotersQuery } from '@/api/statistics';
import type { PromoterSort, PromoterStats } from '@/api/types';
import { EmptyState } from '@/components/EmptyState';

import type { SectionContext, SectionList } from '../sections';
import { PromoterTableHeader, PromoterTableRow } from './PromoterTable';

export function usePromotersSection({
  campaignId,
  section,
}: SectionContext): SectionList<PromoterStats> {
  const { t } = useTranslation();
  const [sort, setSort] = useState<PromoterSort>('earnings');
  const query = useCampaignPromotersQuery(campaignId, sort, { enabled: section === 'promoters' });

  return {
    query,
    renderItem: renderPromoter,
    keyExtractor: (promoter) => promoter.linkId,
    listHeader:
      query.data?.length === 0 ? null : <PromoterTableHeader sort={sort} onSortChange={setSort} />,
    emptyState: (
      <EmptyState
        icon="account-multiple-outline"
        title={t('dashboard.promoters.emptyTitle')}
        message={t('dashboard.promoters.emptyMessage')}
      />
    ),
  };
}

function renderPromoter(promoter: PromoterStats): ReactElement {
  return <PromoterTableRow promoter={promoter} />;
}
