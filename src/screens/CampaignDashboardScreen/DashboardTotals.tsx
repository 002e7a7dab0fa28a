import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CampaignStats } from '@/api/types';
import { HeaderFigure } from '@/components/HeaderFigure';
import { MoneyText } from '@/components/MoneyText';
import { Text } from '@/components/Text';
import { TrafficMetrics } from '@/components/TrafficMetrics';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useFormatters } from '@/i18n';
import { spacing, useTheme } from '@/themes';
import { estimateFigureWidth } from '@/utils/textWidth';

const MIN_PAID_COLUMN_WIDTH = 80;

export function DashboardTotals({ stats }: { stats: CampaignStats | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const owed = stats && formatMoney(stats.totals.commissionOwed, stats.currency);
  const owedWidth = estimateFigureWidth(owed ?? '') * useTheme().typography.figure.fontSize;
  const { fontScale } = useWindowDimensions();
  const isPaidBelow = useContentWidth() < (owedWidth + MIN_PAID_COLUMN_WIDTH) * fontScale;

  return (
    <>
      <HeaderFigure
        label={t('campaigns.commissionOwed')}
        value={owed}
        trailing={
          stats && (
            <View accessible style={isPaidBelow ? styles.paidLine : styles.paidColumn}>
              <Text variant="caption" color="onSurfaceVariant">
                {t('components.metrics.paid')}
              </Text>
              <MoneyText amount={stats.totals.commissionPaid} currency={stats.currency} />
            </View>
          )
        }
      />
      <TrafficMetrics totals={stats?.totals} />
    </>
  );
}

const styles = StyleSheet.create({
  paidLine: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  paidColumn: { alignItems: 'flex-end', marginLeft: 'auto', marginBottom: spacing.xs },
});
