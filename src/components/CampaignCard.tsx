import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Campaign } from '@/api/types';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useFormatters } from '@/i18n';
import type { CommissionTerms } from '@/i18n/commissionFormatters';
import { sizes, spacing, useTheme } from '@/themes';
import { estimateFigureWidth, estimateTextWidth } from '@/utils/textWidth';

import { CampaignBadges, type CampaignBadgeFields } from './CampaignBadges';
import { type BrandIdentity, CampaignHeading } from './CampaignHeading';
import { Card } from './Card';
import { Text } from './Text';

const MIN_TITLE_WIDTH = 132;
/** The card's padding, the logo, and the gaps on both sides of the title. */
const NON_TEXT_WIDTH = 2 * spacing.card + sizes.logo + spacing.md + spacing.sm;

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
  const { typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const availableWidth = useContentWidth() - NON_TEXT_WIDTH;

  const value = formatCommissionValue(campaign);
  const unit = formatCommissionUnit(campaign);
  const commissionWidth = Math.max(
    estimateFigureWidth(value) * typography.figureSmall.fontSize,
    estimateTextWidth(unit) * typography.caption.fontSize,
  );
  const isStacked = (MIN_TITLE_WIDTH + commissionWidth) * fontScale > availableWidth;

  return (
    <Card onPress={onPress}>
      <View style={[styles.summary, !isStacked && styles.columns]}>
        <View style={!isStacked && styles.headingColumn}>
          <CampaignHeading
            brand={campaign.brand}
            title={campaign.title}
            detail={t(`categories.singular.${campaign.category}`)}
          />
        </View>
        <View style={isStacked ? styles.commissionLine : styles.commissionColumn}>
          <Text variant="figureSmall" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {unit}
          </Text>
        </View>
      </View>
      {children ?? <CampaignBadges campaign={campaign} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  headingColumn: { flex: 1 },
  commissionColumn: { alignItems: 'flex-end' },
  commissionLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
