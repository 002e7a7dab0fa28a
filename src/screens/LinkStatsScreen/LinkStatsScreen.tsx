import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnConversionsQuery } from '@/api/conversions';
import { useLinkQuery } from '@/api/links';
import { useLinkStatsQuery } from '@/api/statistics';
import type { Conversion } from '@/api/types';
import { ConversionRow } from '@/components/ConversionRow';
import { DailyStatsChart, DailyStatsChartSkeleton } from '@/components/DailyStatsChart';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { InactiveCampaignBanner } from '@/components/InactiveCampaignBanner';
import { LinkSheet } from '@/components/LinkSheet';
import { ListScreen } from '@/components/ListScreen';
import { QueryContent } from '@/components/QueryContent';
import { SectionHeader } from '@/components/SectionHeader';
import { useDisclosure } from '@/hooks/useDisclosure';
import { DEFAULT_DAY_COUNT } from '@/hooks/usePeriodOptions';
import type { RootScreenProps } from '@/navigation/types';
import { useIsUnavailable } from '@/hooks/useIsUnavailable';

import { ChannelResults } from './ChannelResults';
import { PeriodSummary } from './PeriodSummary';

export function LinkStatsScreen({ route }: RootScreenProps<'LinkStats'>): ReactElement {
  const { t } = useTranslation();
  const { linkId } = route.params;
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const sheet = useDisclosure();

  const linkQuery = useLinkQuery(linkId);
  const statsQuery = useLinkStatsQuery(linkId, dayCount);
  const conversionsQuery = useOwnConversionsQuery({ linkId });
  const link = linkQuery.data;
  const areStatsUnavailable = useIsUnavailable(statsQuery);

  const refetchSummary = (): Promise<unknown> =>
    Promise.all([linkQuery.refetch(), statsQuery.refetch()]);
  const refetchAll = (): Promise<unknown> =>
    Promise.all([refetchSummary(), conversionsQuery.refetch()]);

  return (
    <>
      <ListScreen
        title={link?.campaign.title ?? t('linkStats.title')}
        actions={
          link && (
            <IconButton
              icon="share-variant-outline"
              label={t('links.share', { title: link.campaign.title })}
              onPress={sheet.open}
            />
          )
        }
        header={
          <PeriodSummary
            stats={statsQuery.data}
            isUnavailable={areStatsUnavailable}
            dayCount={dayCount}
            onDayCountChange={setDayCount}
          />
        }
        listHeader={
          <QueryContent
            query={statsQuery}
            onRetry={refetchAll}
            skeleton={<DailyStatsChartSkeleton />}
          >
            {(stats) => (
              <>
                {link ? <InactiveCampaignBanner status={link.campaign.status} /> : null}
                <DailyStatsChart days={stats.days} currency={stats.currency} />
                <ChannelResults stats={stats} />
                <SectionHeader title={t('conversions.title')} />
              </>
            )}
          </QueryContent>
        }
        // Without statistics, their error or offline state applies to the whole screen.
        isListHidden={!statsQuery.data}
        query={conversionsQuery}
        onRefresh={refetchSummary}
        layout="grouped"
        renderItem={renderConversion}
        emptyState={
          <EmptyState
            isCompact
            icon="cart-check"
            title={t('conversions.emptyTitle')}
            message={t('linkStats.empty.message')}
            action={link && { label: t('linkStats.empty.action'), onPress: sheet.open }}
          />
        }
      />
      {link ? <LinkSheet link={link} isOpen={sheet.isOpen} onClose={sheet.close} /> : null}
    </>
  );
}

function renderConversion(conversion: Conversion): ReactElement {
  return <ConversionRow conversion={conversion} />;
}
