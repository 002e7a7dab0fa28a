import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Funding, FundingStatus } from '@/api/types';
import { DetailRow, type RowAppearance } from '@/components/DetailRow';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/i18n';

import { useOpenCheckout } from './useOpenCheckout';

const STATUS_APPEARANCES: Record<FundingStatus, RowAppearance> = {
  created: { icon: 'clock-outline', tone: 'warning' },
  completed: { icon: 'check', tone: 'success' },
  failed: { icon: 'close', tone: 'error' },
};

export function FundingRow({ funding }: { funding: Funding }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const openCheckout = useOpenCheckout();
  const { icon, tone } = STATUS_APPEARANCES[funding.status];
  const date = formatDate(funding.completedAt ?? funding.createdAt);
  const isUnpaid = funding.status === 'created';

  return (
    <DetailRow
      icon={icon}
      tone={tone}
      title={formatMoney(funding.amount, funding.currency)}
      details={[isUnpaid ? t('funding.history.openCheckout', { date }) : date]}
      trailing={<StatusBadge label={t(`funding.history.statuses.${funding.status}`)} tone={tone} />}
      onPress={isUnpaid ? (): void => openCheckout(funding) : undefined}
    />
  );
}
