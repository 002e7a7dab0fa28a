import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CampaignTotals } from '@/api/types';
import { useFormatters } from '@/i18n';

import { MetricsCard } from './MetricsCard';

interface TrafficMetricsProps {
  totals: Pick<CampaignTotals, 'clicks' | 'conversions' | 'conversionRate'> | undefined;
}

/** The clicks, conversions and conversion rate of a link or a campaign. */
export function TrafficMetrics({ totals }: TrafficMetricsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCompactCount, formatPercent } = useFormatters();
  const rate = totals?.conversionRate ?? null;

  return (
    <MetricsCard
      metrics={[
        {
          label: t('components.metrics.clicks'),
          value: totals && formatCompactCount(totals.clicks),
        },
        {
          label: t('components.metrics.conversions'),
          value: totals && formatCompactCount(totals.conversions),
        },
        {
          label: t('components.metrics.rate'),
          value: rate === null ? undefined : formatPercent(rate * 100, 1),
        },
      ]}
    />
  );
}
