import { dismissBrowser } from 'expo-web-browser';
import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';

/** Closes the in-app browser when a page links back to the app, as Android does by itself. */
export function useBrowserDismissal(): void {
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;

    // `dismissBrowser` rejects when the link came from elsewhere and no browser is open.
    const subscription = Linking.addEventListener('url', () =>
      dismissBrowser().catch(() => undefined),
    );
    return (): void => subscription.remove();
  }, []);
}
