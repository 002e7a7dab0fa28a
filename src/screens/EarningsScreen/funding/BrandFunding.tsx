import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrandBalancesQuery, useFundingsQuery } from '@/api/funding';
import type { Funding } from '@/api/types';
import { Banner } from '@/components/Banner';
import { DetailRow } from '@/components/DetailRow';
import { EmptyState } from '@/components/EmptyState';
import { MoneyText } from '@/components/MoneyText';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/i18n';
import { isPositiveAmount } from '@/utils/money';

import { BalanceLayout } from '../BalanceLayout';
import { useCurrencySelection } from '../useCurrencySelection';
import { FundAction } from './FundAction';
import { FundingRow } from './FundingRow';

function renderFunding(funding: Funding): ReactElement {
  return <FundingRow funding={funding} />;
}

export function BrandFunding({ viewSwitch }: { viewSwitch?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { formatMoneyList } = useFormatters();
  const balancesQuery = useBrandBalancesQuery();
  const fundingsQuery = useFundingsQuery();
  const balances = balancesQuery.data?.balances ?? [];
  const currencySelection = useCurrencySelection(balances);
  const balance = balances.find(({ currency }) => currency === currencySelection.currency);

  const shortfalls = balances
    .filter(({ shortfall }) => isPositiveAmount(shortfall))
    .map(({ shortfall, currency }) => ({ amount: shortfall, currency }));

  return (
    <BalanceLayout
      title={t('funding.title')}
      subtitle={t('funding.subtitle')}
      viewSwitch={viewSwitch}
      balancesQuery={balancesQuery}
      currencySelection={currencySelection}
      figure={{ label: t('funding.funded'), amount: balance?.funded }}
      metrics={[
        { label: t('components.metrics.owed'), amount: balance?.owed },
        { label: t('funding.shortfall'), amount: balance?.shortfall },
      ]}
      action={<FundAction currency={currencySelection.currency} shortfalls={shortfalls} />}
      historyTitle={t('funding.history.title')}
      historyQuery={fundingsQuery}
      statementKinds={['fundings', 'brand_conversions']}
      renderItem={renderFunding}
      emptyState={
        <EmptyState
          isCompact
          icon="bank-outline"
          title={t('funding.history.emptyTitle')}
          message={t('funding.history.emptyMessage')}
        />
      }
    >
      {shortfalls.length > 0 ? (
        <Banner
          tone="warning"
          icon="timer-sand"
          title={t('funding.shortfallNotice.title')}
          message={t('funding.shortfallNotice.message', { amount: formatMoneyList(shortfalls) })}
        />
      ) : null}
      {balance && isPositiveAmount(balance.pending) ? (
        <RowGroup>
          <DetailRow
            icon="clock-outline"
            tone="warning"
            title={t('funding.pending.title')}
            details={[t('funding.pending.description')]}
            trailing={<MoneyText amount={balance.pending} currency={balance.currency} />}
          />
        </RowGroup>
      ) : null}
    </BalanceLayout>
  );
}
