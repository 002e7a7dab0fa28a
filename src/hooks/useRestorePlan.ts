import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/api/errorMessages';
import { useServices } from '@/services';
import { showToast } from '@/utils/toast';

import { type PlanActivationResult, useActivatePlanMutation } from './useActivatePlanMutation';

interface PlanRestoration {
  restorePlan: () => void;
  isRestoring: boolean;
}

/** Restores an earlier store purchase and reports the result in a toast. */
export function useRestorePlan(): PlanRestoration {
  const { t } = useTranslation();
  const { billing } = useServices();
  const mutation = useActivatePlanMutation();

  const showResult = (result: PlanActivationResult): void => {
    if (result !== 'activated' && result !== 'cancelled') {
      showToast({ message: t(`paywall.results.${result}`), tone: 'error' });
    }
  };

  return {
    restorePlan: () =>
      void mutation.mutateAsync(() => billing.restore()).then(showResult, showErrorToast),
    isRestoring: mutation.isPending,
  };
}
