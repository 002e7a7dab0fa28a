import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCampaignConversionsQuery } from '@/api/conversions';
import type { Conversion, ConversionStatus } from '@/api/types';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeader } from '@/components/SectionHeader';
import { SelectButton } from '@/components/SelectButton';
import { useConversionStatusOptions } from '@/hooks/useConversionStatusOptions';

import type { SectionContext, SectionList } from '../sections';

export function useConversionsSection(
  { campaignId, section }: SectionContext,
  renderConversion: (conversion: Conversion) => ReactElement,
): SectionList<Conversion> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conversionStatusOptions = useConversionStatusOptions();
  const [status, setStatus] = useState<ConversionStatus>();
  const query = useCampaignConversionsQuery(campaignId, status, {
    enabled: section === 'conversions',
  });

  const statusOptions = [
    { value: undefined, label: t('dashboard.conversions.anyStatus') },
    ...conversionStatusOptions,
  ];

  return {
    query,
    renderItem: renderConversion,
    listHeader: (
      <SectionHeader
        title={t('dashboard.sections.conversions')}
        trailing={
          <SelectButton
            label={t('conversions.filter')}
            options={statusOptions}
            value={status}
            onChange={setStatus}
          />
        }
      />
    ),
    emptyState: status ? (
      <EmptyState
        icon="filter-variant"
        title={t('conversions.noMatches')}
        action={{ label: t('conversions.showAll'), onPress: () => setStatus(undefined) }}
      />
    ) : (
      <EmptyState
        icon="cart-check"
        title={t('conversions.emptyTitle')}
        message={t('dashboard.conversions.emptyMessage')}
        action={{
          label: t('dashboard.connect.action'),
          variant: 'secondary',
          onPress: () => navigation.navigate('CampaignDashboard', { campaignId, section: 'setup' }),
        }}
      />
    ),
  };
}
