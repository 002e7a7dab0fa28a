import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Campaign } from '@/api/types';
import { CampaignCard } from '@/components/CampaignCard';
import { CampaignStatusBadge } from '@/components/CampaignStatusBadge';
import { CardMetrics } from '@/components/CardMetrics';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/i18n';

export function OwnCampaignCard({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const { formatCompactCount, formatMoney } = useFormatters();
  const navigation = useNavigation();
  const { id: campaignId, status, pauseReason, totals, currency } = campaign;
  // A draft has no results yet, so its card leads to the editor.
  const isDraft = status === 'draft';

  return (
    <CampaignCard
      campaign={campaign}
      onPress={() =>
        navigation.navigate(isDraft ? 'CampaignEditor' : 'CampaignDashboard', { campaignId })
      }
    >
      <View style={styles.badges}>
        <CampaignStatusBadge status={status} />
        {pauseReason && pauseReason !== 'manual' ? (
          <StatusBadge label={t(`campaigns.pauseReasons.${pauseReason}`)} />
        ) : null}
        {totals?.pendingConversions ? (
          <StatusBadge
            icon="clock-outline"
            tone="primary"
            label={t('campaigns.toReview', { count: totals.pendingConversions })}
          />
        ) : null}
      </View>
      {totals && !isDraft ? (
        <CardMetrics
          metrics={[
            { label: t('components.metrics.clicks'), value: formatCompactCount(totals.clicks) },
            {
              label: t('components.metrics.conversions'),
              value: formatCompactCount(totals.conversions),
            },
            {
              label: t('components.metrics.owed'),
              value: formatMoney(totals.commissionOwed, currency),
            },
            {
              label: t('components.metrics.paid'),
              value: formatMoney(totals.commissionPaid, currency),
            },
          ]}
        />
      ) : null}
    </CampaignCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
