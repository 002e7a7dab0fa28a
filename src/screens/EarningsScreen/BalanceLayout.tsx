import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ListQuery } from '@/api/pagination';
import type { StatementKind } from '@/api/types';
import { ChipGroup } from '@/components/ChipGroup';
import { HeaderFigure } from '@/components/HeaderFigure';
import { ListScreen, type ListScreenProps } from '@/components/ListScreen';
import { type Metric, MetricsCard } from '@/components/MetricsCard';
import { NotificationsButton } from '@/components/NotificationsButton';
import { useFormatters } from '@/i18n';
import { spacing } from '@/themes';
import { useIsUnavailable } from '@/hooks/useIsUnavailable';

import { HistoryHeader } from './HistoryHeader';
import type { CurrencySelection } from './useCurrencySelection';

interface BalancePart {
  label: string;
  /** Undefined when the selected currency has no balance, which shows as zero. */
  amount: string | undefined;
}

interface BalanceLayoutProps<Item> extends Pick<
  ListScreenProps<Item>,
  'title' | 'subtitle' | 'renderItem' | 'emptyState'
> {
  viewSwitch: ReactNode;
  balancesQuery: UseQueryResult;
  currencySelection: CurrencySelection;
  figure: BalancePart;
  metrics: BalancePart[];
  action: ReactNode;
  /** The panel's content above the history. */
  children: ReactNode;
  historyTitle: string;
  historyQuery: ListQuery<Item>;
  statementKinds: StatementKind[];
}

/** The layout of Earnings and Funding: a balance in one currency, an action, and a history. */
export function BalanceLayout<Item>({
  viewSwitch,
  balancesQuery,
  currencySelection: { currency, currencies, selectCurrency },
  figure,
  metrics,
  action,
  children,
  historyTitle,
  historyQuery,
  statementKinds,
  ...listProps
}: BalanceLayoutProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const areBalancesUnavailable = useIsUnavailable(balancesQuery);
  const hasBalances = balancesQuery.data !== undefined;

  // The two queries share one loading state, one error state and one Retry.
  const query = {
    ...historyQuery,
    data: hasBalances ? historyQuery.data : undefined,
    error: balancesQuery.error ?? historyQuery.error,
    refetch: (): Promise<unknown> => Promise.all([balancesQuery.refetch(), historyQuery.refetch()]),
  };

  function formatPart({ label, amount = '0' }: BalancePart): Metric {
    return { label, value: hasBalances ? formatMoney(amount, currency) : undefined };
  }

  const summary = (
    <>
      <HeaderFigure
        {...formatPart(figure)}
        trailing={
          currencies.length > 1 ? (
            <View style={styles.currencies}>
              <ChipGroup
                layout="wrap"
                label={t('common.currency')}
                options={currencies.map((code) => ({ value: code, label: code }))}
                value={currency}
                onChange={selectCurrency}
              />
            </View>
          ) : null
        }
      />
      <MetricsCard metrics={metrics.map(formatPart)} />
      {action}
    </>
  );

  return (
    <ListScreen
      {...listProps}
      query={query}
      layout="grouped"
      actions={<NotificationsButton />}
      header={
        <>
          {viewSwitch}
          {areBalancesUnavailable ? null : summary}
        </>
      }
      listHeader={
        <>
          {hasBalances ? children : null}
          {query.data ? (
            <HistoryHeader title={historyTitle} statementKinds={statementKinds} />
          ) : null}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  currencies: { maxWidth: '100%', paddingVertical: spacing.sm },
});
