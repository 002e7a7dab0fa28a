import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Earnings } from '@/api/types';
import { Button } from '@/components/Button';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/i18n';
import { isPositiveAmount } from '@/utils/money';

import { WithdrawSheet } from './WithdrawSheet';

/** Explains the server's block reason with its remedy. */
function useBlockMessage(earnings: Earnings | undefined): string | undefined {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  if (!earnings?.withdrawalBlockReason) return undefined;

  const { withdrawalBlockReason, nextWithdrawalAt, amountNeeded } = earnings;
  return t(`earnings.blockReasons.${withdrawalBlockReason}`, {
    date: nextWithdrawalAt ? formatDateTime(nextWithdrawalAt) : '',
    amount: amountNeeded ? formatMoney(amountNeeded.amount, amountNeeded.currency) : '',
  });
}

interface WithdrawActionProps {
  earnings: Earnings | undefined;
  /** Its amount is named first. */
  selectedCurrency: string;
}

export function WithdrawAction({ earnings, selectedCurrency }: WithdrawActionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoneyList } = useFormatters();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const blockMessage = useBlockMessage(earnings);

  // A withdrawal takes every currency's available balance, not only the one on screen.
  const amounts = (earnings?.balances ?? [])
    .filter(({ available }) => isPositiveAmount(available))
    .map(({ available, currency }) => ({ amount: available, currency }))
    .sort(
      (left, right) =>
        Number(right.currency === selectedCurrency) - Number(left.currency === selectedCurrency),
    );

  return (
    <>
      <Button
        icon="arrow-top-right"
        label={
          amounts.length > 0
            ? t('earnings.withdrawAmount', { amount: formatMoneyList(amounts) })
            : t('earnings.withdraw')
        }
        requiresConnection
        isDisabled={!earnings || blockMessage !== undefined}
        disabledReason={blockMessage}
        onPress={sheet.open}
      />
      {earnings?.withdrawalBlockReason === 'payout_email_missing' ? (
        <Button
          size="compact"
          icon="bank-outline"
          label={t('earnings.setPayoutEmail')}
          onPress={() => navigation.navigate('PayoutAccount')}
        />
      ) : null}
      <WithdrawSheet isOpen={sheet.isOpen} onClose={sheet.close} amounts={amounts} />
    </>
  );
}
