import { useQueryClient } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';

import { showErrorToast } from '@/api/errorMessages';
import { invalidateTopics } from '@/api/topics';
import type { Funding } from '@/api/types';
import { useTheme } from '@/themes';

/** Returns a function that opens a funding's checkout in the in-app browser. */
export function useOpenCheckout(): (funding: Funding) => void {
  const queryClient = useQueryClient();
  const { colors } = useTheme();

  return ({ checkoutUrl }) => {
    openBrowserAsync(checkoutUrl, { toolbarColor: colors.surface, controlsColor: colors.primary })
      // The browser's result says nothing about the payment; only the server knows its status.
      .then(() => invalidateTopics(queryClient, ['funding']))
      .catch(showErrorToast);
  };
}
