import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LinksSummary } from '@/api/types';
import { useCurrentUser } from '@/auth';
import { MetricsCard } from '@/components/MetricsCard';
import { useFormatters } from '@/i18n';

/** Today's clicks and commission. Currencies are never summed, so each gets its own metric. */
export function TodayMetrics({ summary }: { summary: LinksSummary | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatMoney } = useFormatters();
  const user = useCurrentUser();
  const earnings = summary?.earnedToday.length
    ? summary.earnedToday
    : [{ amount: '0', currency: user.currency }];

  return (
    <MetricsCard
      metrics={[
        { label: t('links.clicksToday'), value: summary && formatCount(summary.clicksToday) },
        ...earnings.map(({ amount, currency }) => ({
          label:
            earnings.length > 1 ? t('links.earnedTodayIn', { currency }) : t('links.earnedToday'),
          value: summary && formatMoney(amount, currency),
        })),
      ]}
    />
  );
}
