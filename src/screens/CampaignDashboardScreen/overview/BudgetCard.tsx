import { Decimal } from 'decimal.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Budget } from '@/api/types';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n';
import { defineStyles, radii, spacing, useStyles } from '@/themes';

interface BudgetCardProps {
  budget: Budget;
  currency: string;
}

/** This month's approved and pending commission, against the cap when there is one. */
export function BudgetCard({ budget, currency }: BudgetCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatUtcMonth } = useFormatters();
  const styles = useStyles(createStyles);
  const { cap, approved, pending } = budget;
  const title = t('dashboard.budget.title', { month: formatUtcMonth(budget.month) });

  return (
    <Card style={styles.card}>
      <View style={[styles.line, styles.titleLine]}>
        <Text variant="row">{title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {cap
            ? t('dashboard.budget.cap', { amount: formatMoney(cap, currency) })
            : t('editor.budgetCap.none')}
        </Text>
      </View>
      {cap ? (
        <ProgressBar
          label={title}
          progress={Decimal.div(approved, cap).toNumber()}
          secondaryProgress={Decimal.add(approved, pending).div(cap).toNumber()}
        />
      ) : null}
      <View style={styles.line}>
        {(['approved', 'pending'] as const).map((part) => (
          <View key={part} style={styles.legend}>
            <View style={[styles.dot, part === 'pending' && styles.pendingDot]} />
            <Text variant="caption" color="onSurfaceVariant">
              {t(`dashboard.budget.${part}`, { amount: formatMoney(budget[part], currency) })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  titleLine: { justifyContent: 'space-between' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.primary },
  pendingDot: { opacity: 0.3 },
}));
