import { useEffect, useRef } from 'react';

import { useSubmitReceiptMutation } from '@/api/brands';
import { useCurrentUser } from '@/auth';
import { useServices } from '@/services';

import { useIsOnline } from './useIsOnline';

/** Submits the store's current receipt at launch, which is how the server learns of a renewal. */
export function useReceiptSync(): void {
  const { billing } = useServices();
  const isBrand = useCurrentUser().roles.includes('brand');
  const isOnline = useIsOnline();
  const { mutateAsync: submitReceipt } = useSubmitReceiptMutation();
  const isSubmittedRef = useRef(false);

  useEffect(() => {
    if (!isBrand || !isOnline || isSubmittedRef.current) return;

    async function submitCurrentReceipt(): Promise<void> {
      const receipt = await billing.getCurrentReceipt();
      if (receipt) await submitReceipt({ receipt });
      isSubmittedRef.current = true;
    }
    // The user did not ask for this, so a failure shows nothing and the next reconnect retries.
    submitCurrentReceipt().catch(() => undefined);
  }, [billing, isBrand, isOnline, submitReceipt]);
}
