import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscoverQuery } from '@/api/campaigns';
import type { CampaignSort, Category } from '@/api/types';
import { ChipGroup } from '@/components/ChipGroup';
import { renderDiscoverCampaignCard } from '@/components/DiscoverCampaignCard';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { ListSkeleton } from '@/components/ListSkeleton';
import { NotificationsButton } from '@/components/NotificationsButton';
import { SearchField } from '@/components/SearchField';
import { SectionHeader } from '@/components/SectionHeader';
import { CATEGORIES } from '@/constants/categories';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { SortButton } from './SortButton';

const SEARCH_DEBOUNCE_MS = 250;

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<Category>();
  const [sort, setSort] = useState<CampaignSort>('newest');

  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS) || undefined;
  const campaignsQuery = useDiscoverQuery({ query, category, sort });

  const clearFilters = (): void => {
    setSearchText('');
    setCategory(undefined);
  };

  const emptyState =
    query || category ? (
      <EmptyState
        icon="magnify"
        title={t('discover.noResults.title')}
        message={t('discover.noResults.message')}
        action={{
          label: t('discover.noResults.action'),
          variant: 'secondary',
          onPress: clearFilters,
        }}
      />
    ) : (
      <EmptyState
        icon="compass-outline"
        title={t('discover.empty.title')}
        message={t('discover.empty.message')}
        action={{
          label: t('discover.empty.action'),
          variant: 'secondary',
          isLoading: campaignsQuery.isFetching,
          requiresConnection: true,
          onPress: campaignsQuery.refetch,
        }}
      />
    );

  return (
    <ListScreen
      title={t('discover.title')}
      subtitle={t('discover.subtitle')}
      actions={<NotificationsButton />}
      header={
        <>
          <SearchField
            label={t('discover.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipGroup
            label={t('common.category')}
            options={[
              { value: undefined, label: t('common.all') },
              ...CATEGORIES.map((value) => ({ value, label: t(`categories.plural.${value}`) })),
            ]}
            value={category}
            onChange={setCategory}
          />
        </>
      }
      listHeader={
        <SectionHeader
          title={t('campaigns.title')}
          trailing={<SortButton value={sort} onChange={setSort} />}
        />
      }
      query={campaignsQuery}
      renderItem={renderDiscoverCampaignCard}
      // An empty result of the previous filters says nothing about the current ones.
      emptyState={campaignsQuery.isPlaceholderData ? <ListSkeleton /> : emptyState}
    />
  );
}
