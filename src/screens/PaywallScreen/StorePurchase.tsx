import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '@/api/ApiError';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { HEADER_FONT_SCALE, Text } from '@/components/Text';
import {
  type PlanActivationResult,
  useActivatePlanMutation,
} from '@/hooks/useActivatePlanMutation';
import { useRestorePlan } from '@/hooks/useRestorePlan';
import { useFormatters } from '@/i18n';
import { type Plan, useServices } from '@/services';
import { spacing } from '@/themes';

import { PaywallLayout } from './PaywallLayout';
import { PlanOption } from './PlanOption';

interface StorePurchaseProps {
  plans: readonly Plan[];
  initialPlan: Plan;
}

export function StorePurchase({ plans, initialPlan }: StorePurchaseProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { billing } = useServices();
  const [selectedPlan, setSelectedPlan] = useState(initialPlan);
  const purchase = useActivatePlanMutation();
  const { restorePlan, isRestoring } = useRestorePlan();
  const failureMessage = getFailureMessage(purchase.data, purchase.error, t);

  return (
    <PaywallLayout
      offer={
        <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.plans}>
          {plans.map((plan) => (
            <PlanOption
              key={plan.id}
              plan={plan}
              isSelected={plan.id === selectedPlan.id}
              isDisabled={purchase.isPending}
              onSelect={setSelectedPlan}
            />
          ))}
        </View>
      }
      footer={
        <>
          {failureMessage ? (
            <Banner tone="error" message={failureMessage} />
          ) : (
            <Text
              variant="caption"
              color="onSurfaceVariant"
              align="center"
              maxFontSizeMultiplier={HEADER_FONT_SCALE}
            >
              {t('paywall.renewalTerms', {
                price: formatMoney(selectedPlan.price, selectedPlan.currency),
              })}
            </Text>
          )}
          <Button
            label={t('paywall.subscribe')}
            requiresConnection
            isLoading={purchase.isPending}
            isDisabled={isRestoring}
            onPress={() => purchase.mutate(() => billing.purchase(selectedPlan.id))}
          />
          <Button
            label={t('paywall.restore')}
            variant="text"
            size="compact"
            requiresConnection
            isLoading={isRestoring}
            isDisabled={purchase.isPending}
            onPress={restorePlan}
          />
        </>
      }
    />
  );
}

function getFailureMessage(
  result: PlanActivationResult | undefined,
  error: Error | null,
  t: TFunction,
): string | undefined {
  // An ApiError comes from submitting the receipt, after the store has charged the user.
  if (error instanceof ApiError) {
    const isReceiptRefused = error.status !== undefined && error.status < 500;
    return isReceiptRefused ? error.message : t('paywall.unconfirmed');
  }
  if (error) return t('paywall.results.failed');

  const isFailure = result !== undefined && result !== 'activated' && result !== 'cancelled';
  return isFailure ? t(`paywall.results.${result}`) : undefined;
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
});
