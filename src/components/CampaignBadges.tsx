import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Campaign } from '@/api/types';
import { useFormatters } from '@/i18n';

import { StatusBadge } from './StatusBadge';

export type CampaignBadgeFields = Pick<Campaign, 'cookieDays' | 'currency'> &
  Partial<Pick<Campaign, 'paymentRecord' | 'linkId'>>;

/** A campaign's payment record, in at most three badges so that they fit on one line. */
export function CampaignBadges({ campaign }: { campaign: CampaignBadgeFields }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const { isFunded, approvalRate = null, earningsPer100Clicks } = campaign.paymentRecord ?? {};
  const highlight = earningsPer100Clicks
    ? t('discover.badges.earnings', {
        amount: formatMoney(earningsPer100Clicks, campaign.currency),
      })
    : t('discover.badges.cookie', { count: campaign.cookieDays });

  return (
    <View style={styles.badges}>
      {isFunded ? (
        <StatusBadge label={t('discover.badges.funded')} tone="success" icon="shield-check" />
      ) : null}
      <StatusBadge
        label={
          approvalRate === null
            ? t('discover.badges.new')
            : t('discover.badges.approvalRate', { rate: formatPercent(approvalRate * 100, 0) })
        }
      />
      {campaign.linkId ? (
        <StatusBadge label={t('discover.badges.joined')} tone="primary" icon="check" />
      ) : (
        <StatusBadge label={highlight} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
