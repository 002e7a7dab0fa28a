import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Link } from '@/api/types';
import { CampaignHeading } from '@/components/CampaignHeading';
import { Card } from '@/components/Card';
import { CardMetrics } from '@/components/CardMetrics';
import { IconButton } from '@/components/IconButton';
import { LinkSheet } from '@/components/LinkSheet';
import { StatusBadge } from '@/components/StatusBadge';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/i18n';
import { sizes, spacing } from '@/themes';
import { isPositiveAmount } from '@/utils/money';

export function LinkCard({ link }: { link: Link }): ReactElement {
  const { t } = useTranslation();
  const { formatCommissionValue, formatCount, formatMoney } = useFormatters();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const { campaign, currency } = link;

  // Share is the card's sibling because VoiceOver cannot reach a button inside another.
  return (
    <View>
      <Card onPress={() => navigation.navigate('LinkStats', { linkId: link.id })}>
        <View style={styles.heading}>
          <CampaignHeading
            brand={campaign.brand}
            title={campaign.title}
            detail={formatCommissionValue(campaign)}
          />
        </View>
        {campaign.status === 'paused' || campaign.status === 'archived' ? (
          <View style={styles.status}>
            <StatusBadge
              label={t(`links.notEarning.${campaign.status}`)}
              tone="warning"
              icon="pause-circle"
            />
          </View>
        ) : null}
        <CardMetrics
          metrics={[
            { label: t('components.metrics.clicks'), value: formatCount(link.clicks) },
            { label: t('components.metrics.conversions'), value: formatCount(link.conversions) },
            {
              label: t('components.metrics.pending'),
              value: formatMoney(link.pendingEarnings, currency),
            },
            {
              label: t('links.approved'),
              value: formatMoney(link.approvedEarnings, currency),
              color: isPositiveAmount(link.approvedEarnings) ? 'success' : undefined,
            },
          ]}
        />
      </Card>
      <View style={styles.shareButton}>
        <IconButton
          icon="share-variant-outline"
          variant="secondary"
          label={t('links.share', { title: campaign.title })}
          onPress={sheet.open}
        />
      </View>
      <LinkSheet link={link} isOpen={sheet.isOpen} onClose={sheet.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: sizes.touchTarget + spacing.sm },
  status: { alignItems: 'flex-start' },
  shareButton: { position: 'absolute', top: spacing.card, right: spacing.card },
});
