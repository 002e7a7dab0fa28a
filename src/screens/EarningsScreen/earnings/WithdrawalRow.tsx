import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Withdrawal, WithdrawalStatus } from '@/api/types';
import { DetailRow, type RowAppearance } from '@/components/DetailRow';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/i18n';

const STATUS_APPEARANCES: Record<WithdrawalStatus, RowAppearance> = {
  requested: { icon: 'clock-outline', tone: 'warning' },
  processing: { icon: 'clock-outline', tone: 'warning' },
  paid: { icon: 'check', tone: 'success' },
  failed: { icon: 'undo', tone: 'error' },
};

export function WithdrawalRow({ withdrawal }: { withdrawal: Withdrawal }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { status, failureReason } = withdrawal;
  const { icon, tone } = STATUS_APPEARANCES[status];
  const date = formatDate(withdrawal.requestedAt);

  return (
    <DetailRow
      icon={icon}
      tone={tone}
      title={formatMoney(withdrawal.amount, withdrawal.currency)}
      details={
        status === 'failed' ? [t('earnings.history.returned', { date }), failureReason] : [date]
      }
      trailing={<StatusBadge label={t(`earnings.history.statuses.${status}`)} tone={tone} />}
    />
  );
}
