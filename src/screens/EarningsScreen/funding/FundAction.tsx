import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Money } from '@/api/types';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/i18n';

import { FundForm } from './FundForm';

interface FundActionProps {
  currency: string;
  /** One item for each currency with a shortfall. */
  shortfalls: Money[];
}

export function FundAction({ currency, shortfalls }: FundActionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const sheet = useDisclosure();

  function findShortfall(code: string): string | undefined {
    return shortfalls.find((shortfall) => shortfall.currency === code)?.amount;
  }
  const shortfall = findShortfall(currency);

  return (
    <>
      <Button
        icon="plus"
        label={
          shortfall
            ? t('funding.fundAmount', { amount: formatMoney(shortfall, currency) })
            : t('funding.fund')
        }
        requiresConnection
        onPress={sheet.open}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('funding.form.title')}
        subtitle={t('funding.form.subtitle')}
      >
        <FundForm
          initialCurrency={currency}
          findShortfall={findShortfall}
          onCreated={sheet.close}
        />
      </BottomSheet>
    </>
  );
}
