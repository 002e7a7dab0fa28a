import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Connectivity } from '@/services';

/** Reports connectivity and foreground state to TanStack Query, the app's one source of both. */
export function useDeviceStateListeners(connectivity: Connectivity): void {
  useEffect(() => {
    onlineManager.setEventListener(connectivity.subscribe);
    focusManager.setEventListener((setFocused) => {
      // iOS is `inactive` under a system prompt, while the app is still visible.
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state !== 'background'),
      );
      return (): void => subscription.remove();
    });
  }, [connectivity]);
}
