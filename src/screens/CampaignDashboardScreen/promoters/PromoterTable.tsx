import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import type { PromoterSort, PromoterStats } from '@/api/types';
import { AnimatedValue } from '@/components/AnimatedValue';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/i18n';
import { sizes, spacing } from '@/themes';

const COLUMNS = ['clicks', 'conversions', 'earnings'] as const;

/** Above this, the three columns would not fit on one line. */
const MAX_COLUMN_FONT_SCALE = 1.5;
const MIN_EARNINGS_WIDTH = 80;
const AMOUNT_CHARACTER_WIDTH = 8;

/** The width of the earnings column that fits each of `amounts`, so that all rows stay aligned. */
export function calculateEarningsWidth(amounts: readonly string[]): number {
  const widths = amounts.map((amount) => amount.length * AMOUNT_CHARACTER_WIDTH);
  return Math.max(MIN_EARNINGS_WIDTH, ...widths) + spacing.sm;
}

function useColumnStyles(earningsWidth: number): Record<PromoterSort, ViewStyle> {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COLUMN_FONT_SCALE);
  return {
    clicks: { minWidth: 48 * fontScale },
    conversions: { minWidth: 52 * fontScale },
    earnings: { minWidth: earningsWidth * fontScale },
  };
}

interface PromoterTableHeaderProps {
  earningsWidth: number;
  sort: PromoterSort;
  onSortChange: (sort: PromoterSort) => void;
}

export function PromoterTableHeader({
  earningsWidth,
  sort,
  onSortChange,
}: PromoterTableHeaderProps): ReactElement {
  const { t } = useTranslation();
  const columnStyles = useColumnStyles(earningsWidth);

  return (
    <View style={styles.header}>
      <View role="radiogroup" aria-label={t('dashboard.promoters.sortBy')} style={styles.cells}>
        {COLUMNS.map((column) => (
          <Touchable
            key={column}
            role="radio"
            aria-checked={column === sort}
            aria-label={t('dashboard.promoters.sortByColumn', {
              column: t(`components.metrics.${column}`),
            })}
            onPress={() => onSortChange(column)}
            style={[styles.headerCell, columnStyles[column]]}
          >
            {column === sort ? <Icon name="arrow-down" size={14} color="primary" /> : null}
            <Text
              variant="badge"
              maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
              color={column === sort ? 'primary' : 'onSurfaceVariant'}
            >
              {t(`dashboard.promoters.columns.${column}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

interface PromoterTableRowProps {
  promoter: PromoterStats;
  earningsWidth: number;
}

export function PromoterTableRow({ promoter, earningsWidth }: PromoterTableRowProps): ReactElement {
  const { t } = useTranslation();
  const columnStyles = useColumnStyles(earningsWidth);
  const { formatCompactCount, formatMoney } = useFormatters();
  const name = promoter.promoterName ?? t('conversions.deletedPromoter');
  const values = {
    clicks: formatCompactCount(promoter.clicks),
    conversions: formatCompactCount(promoter.conversions),
    earnings: formatMoney(promoter.earnings, promoter.currency),
  };
  const labelledValues = COLUMNS.map(
    (column) => `${t(`components.metrics.${column}`)}: ${values[column]}`,
  );

  return (
    <View accessible aria-label={[name, ...labelledValues].join(', ')} style={styles.row}>
      <View style={styles.promoter}>
        <Text variant="row" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {promoter.linkCode}
        </Text>
      </View>
      <View style={styles.cells}>
        {COLUMNS.map((column) => (
          <View key={column} style={[styles.cell, columnStyles[column]]}>
            <AnimatedValue
              variant={column === 'earnings' ? 'bodyStrong' : 'body'}
              maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
              value={values[column]}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The extra pixel is the border of the rows' card.
  header: { flexDirection: 'row', paddingHorizontal: spacing.card + 1, marginBottom: -spacing.md },
  headerCell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget,
  },
  // On a narrow screen the figures move under the name and stay aligned with their headers.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  promoter: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    marginLeft: 'auto',
  },
  cell: { alignItems: 'flex-end' },
});
