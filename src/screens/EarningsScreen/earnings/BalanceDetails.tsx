import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PromoterBalance } from '@/api/types';
import { DetailRow } from '@/components/DetailRow';
import { ListRow } from '@/components/ListRow';
import { MoneyText } from '@/components/MoneyText';
import { RowGroup } from '@/components/RowGroup';
import { isPositiveAmount } from '@/utils/money';

/** The parts of a balance that the header leaves out, and the way to the conversions behind it. */
export function BalanceDetails({ balance }: { balance?: PromoterBalance }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      {balance && isPositiveAmount(balance.awaitingFunds) ? (
        <DetailRow
          icon="timer-sand"
          tone="warning"
          title={t('conversions.states.awaitingFunds')}
          details={[t('earnings.awaitingFunds.description')]}
          trailing={<MoneyText amount={balance.awaitingFunds} currency={balance.currency} />}
          onPress={() => navigation.navigate('Conversions', { status: 'approved' })}
        />
      ) : null}
      {balance && isPositiveAmount(balance.processing) ? (
        <DetailRow
          icon="arrow-top-right"
          title={t('earnings.processing.title')}
          details={[t('earnings.processing.description')]}
          trailing={<MoneyText amount={balance.processing} currency={balance.currency} />}
        />
      ) : null}
      <ListRow
        icon="receipt-text-outline"
        title={t('conversions.title')}
        onPress={() => navigation.navigate('Conversions')}
      />
    </RowGroup>
  );
}
