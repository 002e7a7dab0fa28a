import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';

export interface Connectivity {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

async function checkConnection(state: NetInfoState, reachabilityUrl: string): Promise<boolean> {
  // `isInternetReachable` is null until the first check completes.
  if (state.isInternetReachable !== false) return true;
  if (!state.isConnected || Platform.OS !== 'android') return false;

  // Despite `useNativeReachability`, NetInfo passes on Android's own result, and leaves it standing
  // if its check has not changed. That result is false wherever Google's servers are blocked.
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  return fetch(reachabilityUrl, { method: 'HEAD', signal }).then(isApiResponse, () => false);
}

async function isApiResponse(response: Response): Promise<boolean> {
  return response.status === 200;
}

/** Online means that the API at `apiUrl` answers, so a captive portal counts as offline. */
export function createDeviceConnectivity(apiUrl: string): Connectivity {
  const reachabilityUrl = `${apiUrl}/config`;

  return {
    subscribe: (listener) => {
      NetInfo.configure({
        reachabilityUrl,
        reachabilityTest: isApiResponse,
        useNativeReachability: false,
      });
      let latestState: NetInfoState;
      const unsubscribe = NetInfo.addEventListener(async (state) => {
        latestState = state;
        const isOnline = await checkConnection(state, reachabilityUrl);
        if (state === latestState) listener(isOnline);
      });
      // iOS reports no network change to an app in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
