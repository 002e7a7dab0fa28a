import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Campaign } from '@/api/types';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormatters } from '@/i18n';

export function EarningRules({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const { formatCommission } = useFormatters();
  const holdRule = campaign.holdDays === 0 ? 'noHold' : 'hold';

  return (
    <>
      <SectionHeader title={t('campaignDetail.rules.title')} />
      <RowGroup>
        <ListRow
          icon="lock-outline"
          title={formatCommission(campaign)}
          subtitle={t('campaignDetail.rules.rateLocked')}
        />
        <ListRow
          icon="cookie-outline"
          title={t('campaignDetail.rules.cookie', { count: campaign.cookieDays })}
          subtitle={t('campaignDetail.rules.cookieDescription')}
        />
        <ListRow
          icon="clock-check-outline"
          title={t(`campaignDetail.rules.${holdRule}`, { count: campaign.holdDays })}
          subtitle={t(`campaignDetail.rules.${holdRule}Description`)}
        />
        {campaign.acceptsLinkCodes ? (
          <ListRow
            icon="qrcode"
            title={t('campaignDetail.rules.code')}
            subtitle={t('campaignDetail.rules.codeDescription')}
          />
        ) : null}
      </RowGroup>
    </>
  );
}
