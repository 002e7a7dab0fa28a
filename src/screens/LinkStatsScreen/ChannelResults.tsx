import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LinkStats } from '@/api/types';
import { DetailRow } from '@/components/DetailRow';
import { MoneyText } from '@/components/MoneyText';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { CHANNEL_ICONS } from '@/constants/channels';

export function ChannelResults({ stats }: { stats: LinkStats }): ReactElement | null {
  const { t } = useTranslation();

  if (stats.channels.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('linkStats.channels')} />
      <RowGroup>
        {stats.channels.map(({ channel, clicks, conversions, earnings }) => (
          <DetailRow
            key={channel}
            icon={CHANNEL_ICONS[channel]}
            title={t(`channels.${channel}`)}
            details={[
              [
                // A sale by code has no click.
                ...(channel === 'code' ? [] : [t('components.counts.clicks', { count: clicks })]),
                t('components.counts.conversions', { count: conversions }),
              ].join(' · '),
            ]}
            trailing={<MoneyText amount={earnings} currency={stats.currency} />}
          />
        ))}
      </RowGroup>
      {stats.channels.every(({ channel }) => channel === 'direct') ? (
        <Text variant="caption" color="onSurfaceVariant">
          {t('linkStats.channelsHint')}
        </Text>
      ) : null}
    </>
  );
}
