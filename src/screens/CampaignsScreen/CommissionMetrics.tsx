import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BrandBalance } from '@/api/types';
import { useCurrentUser } from '@/auth';
import { type Metric, MetricsCard } from '@/components/MetricsCard';
import { useFormatters } from '@/i18n';
import { isPositiveAmount } from '@/utils/money';

/** The brand's unpaid commission over all of its campaigns. Each currency gets its own metric. */
export function CommissionMetrics({
  balances,
}: {
  balances: BrandBalance[] | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const userCurrency = useCurrentUser().currency;

  const buildMetrics = (part: 'pending' | 'owed', label: string): Metric[] => {
    const metrics = (balances ?? [])
      .filter((balance) => isPositiveAmount(balance[part]))
      .map((balance) => ({
        currency: balance.currency,
        value: formatMoney(balance[part], balance.currency),
      }));

    return metrics.length > 1
      ? metrics.map(({ currency, value }) => ({ label: `${label} · ${currency}`, value }))
      : [{ label, value: metrics[0]?.value ?? (balances && formatMoney('0', userCurrency)) }];
  };

  return (
    <MetricsCard
      metrics={[
        ...buildMetrics('pending', t('campaigns.commissionPending')),
        ...buildMetrics('owed', t('campaigns.commissionOwed')),
      ]}
    />
  );
}
