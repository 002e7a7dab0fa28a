import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSubmitReceiptMutation } from '@/api/brands';
import type { BillingResult } from '@/services';
import { showToast } from '@/utils/toast';

/** `lapsed` is a valid receipt whose period has ended. */
export type PlanActivationResult =
  Exclude<BillingResult['status'], 'purchased'> | 'activated' | 'lapsed';

type BillingOperation = () => Promise<BillingResult>;

/** Runs a purchase or a restore, then submits its receipt: only the server activates a plan. */
export function useActivatePlanMutation(): UseMutationResult<
  PlanActivationResult,
  Error,
  BillingOperation
> {
  const { t } = useTranslation();
  const receiptMutation = useSubmitReceiptMutation();

  return useMutation({
    networkMode: 'always',
    mutationFn: async (runOperation) => {
      const result = await runOperation();
      if (result.status !== 'purchased') return result.status;

      const brand = await receiptMutation.mutateAsync({ receipt: result.receipt });
      return brand.planStatus === 'active' ? 'activated' : 'lapsed';
    },
    onSuccess: (result) => {
      if (result === 'activated') showToast({ message: t('paywall.activated') });
    },
  });
}
