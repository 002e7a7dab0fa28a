import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Campaign } from '@/api/types';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormatters } from '@/i18n';

export function PaymentRecord({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const { isFunded, approvalRate = null, earningsPer100Clicks } = campaign.paymentRecord;
  const fundingState = isFunded ? 'funded' : 'unfunded';

  return (
    <>
      <SectionHeader title={t('campaignDetail.record.title')} />
      <RowGroup>
        <ListRow
          icon={isFunded ? 'shield-check' : 'shield-alert-outline'}
          tone={isFunded ? 'success' : 'warning'}
          title={t(`campaignDetail.record.${fundingState}`)}
          subtitle={t(`campaignDetail.record.${fundingState}Description`)}
        />
        {approvalRate === null ? (
          <ListRow
            icon="creation"
            title={t('campaignDetail.record.new')}
            subtitle={t('campaignDetail.record.newDescription')}
          />
        ) : (
          <ListRow
            icon="check-decagram-outline"
            title={t('discover.badges.approvalRate', {
              rate: formatPercent(approvalRate * 100, 0),
            })}
            subtitle={t('campaignDetail.record.approvalDescription')}
          />
        )}
        {earningsPer100Clicks ? (
          <ListRow
            icon="trending-up"
            title={t('campaignDetail.record.earnings', {
              amount: formatMoney(earningsPer100Clicks, campaign.currency),
            })}
            subtitle={t('campaignDetail.record.earningsDescription')}
          />
        ) : null}
      </RowGroup>
    </>
  );
}
