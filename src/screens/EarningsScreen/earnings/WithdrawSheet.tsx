import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateWithdrawalsMutation } from '@/api/earnings';
import { showErrorToast } from '@/api/errorMessages';
import type { Money } from '@/api/types';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MetricsCard } from '@/components/MetricsCard';
import { PayoutAccountRow } from '@/components/PayoutAccountRow';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/i18n';
import { playSuccessHaptic } from '@/utils/haptics';
import { showToast } from '@/utils/toast';

interface WithdrawSheetProps {
  isOpen: boolean;
  onClose: () => void;
  amounts: Money[];
}

export function WithdrawSheet({ isOpen, onClose, amounts }: WithdrawSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMoneyList } = useFormatters();
  const mutation = useCreateWithdrawalsMutation();

  async function requestWithdrawal(): Promise<void> {
    try {
      const { items } = await mutation.mutateAsync();
      playSuccessHaptic();
      showToast({ message: t('earnings.confirmation.done', { amount: formatMoneyList(items) }) });
    } catch (error) {
      showErrorToast(error);
    }
    // Also after an error: the refetched balances determine whether a retry is possible.
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('earnings.confirmation.title')}
      message={t('earnings.confirmation.message')}
      confirmLabel={t('earnings.withdraw')}
      requiresConnection
      isLoading={mutation.isPending}
      onConfirm={requestWithdrawal}
    >
      <MetricsCard
        metrics={amounts.map(({ amount, currency }) => ({
          label: t('earnings.confirmation.amount', { currency }),
          value: formatMoney(amount, currency),
        }))}
      />
      <RowGroup>
        <PayoutAccountRow />
      </RowGroup>
    </ConfirmSheet>
  );
}
