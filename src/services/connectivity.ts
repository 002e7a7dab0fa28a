import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface Connectivity {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

/** Online means that the API at `apiUrl` answers, so a captive portal counts as offline. */
export function createDeviceConnectivity(apiUrl: string): Connectivity {
  return {
    subscribe: (listener) => {
      NetInfo.configure({
        reachabilityUrl: `${apiUrl}/config`,
        reachabilityTest: async (response) => response.status === 200,
        useNativeReachability: false,
      });
      // `isInternetReachable` is null until the first check completes.
      const unsubscribe = NetInfo.addEventListener((state) =>
        listener(state.isInternetReachable !== false),
      );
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
