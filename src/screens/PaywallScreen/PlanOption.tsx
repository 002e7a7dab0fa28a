import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { MetricsSurface } from '@/components/MetricsSurface';
import { MoneyText } from '@/components/MoneyText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Plan } from '@/services';
import { radii, spacing } from '@/themes';
import { playSelectionHaptic } from '@/utils/haptics';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanOption({
  plan,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  const Surface = isSelected ? MetricsSurface : Card;
  const color = isSelected ? 'onMetricsCard' : 'onSurface';
  const secondaryColor = isSelected ? 'onMetricsCardVariant' : 'onSurfaceVariant';

  const selectPlan = (): void => {
    playSelectionHaptic();
    onSelect(plan);
  };

  return (
    <Touchable role="radio" aria-checked={isSelected} disabled={isDisabled} onPress={selectPlan}>
      <Surface style={styles.surface}>
        <View style={styles.body}>
          <Text variant="bodyStrong" color={secondaryColor}>
            {plan.name}
          </Text>
          <View style={styles.price}>
            <MoneyText
              variant="figureSmall"
              style={styles.amount}
              color={color}
              amount={plan.price}
              currency={plan.currency}
            />
            <Text color={secondaryColor} style={styles.period}>
              {t('paywall.perMonth')}
            </Text>
          </View>
        </View>
        <Icon name={isSelected ? 'check-circle' : 'circle-outline'} size={26} color={color} />
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xl,
    borderRadius: radii.metricsCard,
  },
  body: { flex: 1 },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  amount: { fontSize: 27, lineHeight: 35 },
  period: { marginBottom: 2 },
});
