import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SalePreview } from '@/api/types';
import { ListRow } from '@/components/ListRow';
import { MetricsCard } from '@/components/MetricsCard';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/i18n';

export function SaleSummary({ sale }: { sale: SalePreview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { saleAmount, commission, currency } = sale;

  return (
    <>
      <RowGroup>
        <ListRow
          accessible
          icon="account-outline"
          title={sale.promoterName ?? t('conversions.deletedPromoter')}
          subtitle={sale.linkCode}
        />
      </RowGroup>
      <MetricsCard
        metrics={[
          {
            label: t('recordSale.saleAmount.label'),
            value: saleAmount ? formatMoney(saleAmount, currency) : undefined,
          },
          { label: t('dashboard.commission'), value: formatMoney(commission, currency) },
        ]}
      />
    </>
  );
}
