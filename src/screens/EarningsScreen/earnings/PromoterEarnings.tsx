import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEarningsQuery, useWithdrawalsQuery } from '@/api/earnings';
import type { Withdrawal } from '@/api/types';
import { EmptyState } from '@/components/EmptyState';

import { BalanceLayout } from '../BalanceLayout';
import { useCurrencySelection } from '../useCurrencySelection';
import { BalanceDetails } from './BalanceDetails';
import { WithdrawAction } from './WithdrawAction';
import { WithdrawalRow } from './WithdrawalRow';

function renderWithdrawal(withdrawal: Withdrawal): ReactElement {
  return <WithdrawalRow withdrawal={withdrawal} />;
}

export function PromoterEarnings({ viewSwitch }: { viewSwitch?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const earningsQuery = useEarningsQuery();
  const withdrawalsQuery = useWithdrawalsQuery();
  const balances = earningsQuery.data?.balances ?? [];
  const currencySelection = useCurrencySelection(balances);
  const balance = balances.find(({ currency }) => currency === currencySelection.currency);

  const discoverAction = {
    label: t('links.empty.action'),
    onPress: (): void => navigation.navigate('Home', { screen: 'Discover' }),
  };

  return (
    <BalanceLayout
      title={t('earnings.title')}
      subtitle={t('earnings.subtitle')}
      viewSwitch={viewSwitch}
      balancesQuery={earningsQuery}
      currencySelection={currencySelection}
      figure={{ label: t('earnings.available'), amount: balance?.available }}
      metrics={[
        { label: t('components.metrics.pending'), amount: balance?.pending },
        { label: t('components.metrics.paid'), amount: balance?.paid },
      ]}
      action={
        <WithdrawAction
          earnings={earningsQuery.data}
          selectedCurrency={currencySelection.currency}
        />
      }
      historyTitle={t('earnings.history.title')}
      historyQuery={withdrawalsQuery}
      statementKinds={['withdrawals', 'promoter_conversions']}
      renderItem={renderWithdrawal}
      emptyState={
        <EmptyState
          isCompact
          icon="wallet-outline"
          title={t('earnings.history.emptyTitle')}
          message={t('earnings.history.emptyMessage')}
          action={balances.length === 0 ? discoverAction : undefined}
        />
      }
    >
      {balances.length > 0 ? <BalanceDetails balance={balance} /> : null}
    </BalanceLayout>
  );
}
