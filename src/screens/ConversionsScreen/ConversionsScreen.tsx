import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnConversionsQuery } from '@/api/conversions';
import type { Conversion, ConversionStatus } from '@/api/types';
import { ChipGroup } from '@/components/ChipGroup';
import { ConversionRow } from '@/components/ConversionRow';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { useConversionStatusOptions } from '@/hooks/useConversionStatusOptions';
import { useDownloadStatement } from '@/hooks/useDownloadStatement';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootScreenProps } from '@/navigation/types';

function renderConversion(conversion: Conversion): ReactElement {
  return <ConversionRow conversion={conversion} showsCampaign />;
}

/** The promoter's conversions: all of them, or those of the link in the route's parameters. */
export function ConversionsScreen({
  navigation,
  route,
}: RootScreenProps<'Conversions'>): ReactElement {
  const { t } = useTranslation();
  const conversionStatusOptions = useConversionStatusOptions();
  const isOnline = useIsOnline();
  const { status, linkId } = route.params ?? {};
  const conversionsQuery = useOwnConversionsQuery({ status, linkId });
  const { downloadStatement, isPending } = useDownloadStatement({
    kind: 'promoter_conversions',
    status,
    linkId,
  });

  function selectStatus(nextStatus?: ConversionStatus): void {
    navigation.setParams({ status: nextStatus });
  }

  return (
    <ListScreen
      title={t('conversions.title')}
      actions={
        <IconButton
          icon="tray-arrow-down"
          label={t('statements.kinds.promoter_conversions')}
          isDisabled={isPending || !isOnline}
          onPress={downloadStatement}
        />
      }
      header={
        <ChipGroup<ConversionStatus | undefined>
          label={t('conversions.filter')}
          options={[{ value: undefined, label: t('common.all') }, ...conversionStatusOptions]}
          value={status}
          onChange={selectStatus}
        />
      }
      query={conversionsQuery}
      layout="grouped"
      renderItem={renderConversion}
      emptyState={
        status ? (
          <EmptyState
            icon="filter-variant"
            title={t('conversions.noMatches')}
            action={{ label: t('conversions.showAll'), onPress: selectStatus }}
          />
        ) : (
          <EmptyState
            icon="receipt-text-outline"
            title={t('conversions.emptyTitle')}
            message={t('earnings.conversions.emptyMessage')}
            action={{
              label: t('earnings.conversions.openLinks'),
              onPress: () => navigation.popTo('Home', { screen: 'MyLinks' }),
            }}
          />
        )
      }
    />
  );
}
