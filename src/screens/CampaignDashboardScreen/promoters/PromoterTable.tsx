import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PromoterSort, PromoterStats } from '@/api/types';
import { AnimatedValue } from '@/components/AnimatedValue';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/i18n';
import { sizes, spacing } from '@/themes';

const COLUMNS = ['clicks', 'conversions', 'earnings'] as const;

interface PromoterTableHeaderProps {
  sort: PromoterSort;
  onSortChange: (sort: PromoterSort) => void;
}

export function PromoterTableHeader({
  sort,
  onSortChange,
}: PromoterTableHeaderProps): ReactElement {
  const { t } = useTranslation();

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
            style={[styles.headerCell, styles[column]]}
          >
            {column === sort ? <Icon name="arrow-down" size={14} color="primary" /> : null}
            <Text variant="badge" color={column === sort ? 'primary' : 'onSurfaceVariant'}>
              {t(`dashboard.promoters.columns.${column}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function PromoterTableRow({ promoter }: { promoter: PromoterStats }): ReactElement {
  const { t } = useTranslation();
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
          <View key={column} style={[styles.cell, styles[column]]}>
            <AnimatedValue
              variant={column === 'earnings' ? 'bodyStrong' : 'body'}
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
  clicks: { minWidth: 48 },
  conversions: { minWidth: 52 },
  earnings: { minWidth: 88, paddingLeft: spacing.sm },
});
