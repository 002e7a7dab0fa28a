import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { MoneyText } from '@/components/MoneyText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Plan } from '@/services';
import { defineStyles, spacing, useStyles } from '@/themes';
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
  const styles = useStyles(createStyles);

  const selectPlan = (): void => {
    playSelectionHaptic();
    onSelect(plan);
  };

  return (
    <Touchable role="radio" aria-checked={isSelected} disabled={isDisabled} onPress={selectPlan}>
      <Card style={[styles.card, isSelected && styles.selected]}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
        />
        <Text variant="section" style={styles.name}>
          {plan.name}
        </Text>
        <View style={styles.price}>
          <MoneyText variant="figureSmall" amount={plan.price} currency={plan.currency} />
          <Text variant="caption" color="onSurfaceVariant">
            {t('paywall.perMonth')}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  selected: { borderColor: colors.primary, borderWidth: 2, padding: spacing.card - 1 },
  name: { flexShrink: 1 },
  price: { alignItems: 'flex-end', marginLeft: 'auto' },
}));
