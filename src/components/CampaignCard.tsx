import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Campaign } from '@/api/types';
import { useFormatters } from '@/i18n';
import type { CommissionTerms } from '@/i18n/commissionFormatters';
import { spacing } from '@/themes';

import { CampaignBadges, type CampaignBadgeFields } from './CampaignBadges';
import { type BrandIdentity, CampaignHeading } from './CampaignHeading';
import { Card } from './Card';
import { Text } from './Text';

/** The fields that the card reads, so that the editor can preview an unsaved campaign. */
export type CampaignCardFields = Pick<Campaign, 'title' | 'category'> &
  CommissionTerms &
  CampaignBadgeFields & { brand: BrandIdentity };

interface CampaignCardProps {
  campaign: CampaignCardFields;
  onPress?: () => void;
  /** Replaces the badges. */
  children?: ReactNode;
}

export function CampaignCard({ campaign, onPress, children }: CampaignCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCommissionValue, formatCommissionUnit } = useFormatters();

  return (
    <Card onPress={onPress}>
      <View style={styles.summary}>
        <View style={styles.heading}>
          <CampaignHeading
            brand={campaign.brand}
            title={campaign.title}
            detail={t(`categories.singular.${campaign.category}`)}
          />
        </View>
        <View style={styles.commission}>
          <Text variant="figureSmall">{formatCommissionValue(campaign)}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {formatCommissionUnit(campaign)}
          </Text>
        </View>
      </View>
      {children ?? <CampaignBadges campaign={campaign} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A wide commission moves to its own line instead of squeezing the title.
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  commission: { alignItems: 'flex-end', marginLeft: 'auto' },
});
