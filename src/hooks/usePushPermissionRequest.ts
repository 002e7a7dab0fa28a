import AsyncStorage from '@react-native-async-storage/async-storage';

import { usePushPermission } from './usePushPermission';

const STORAGE_KEY = 'hasRequestedPushPermission';

/**
 * Returns a function to call after a join or a publish, when alerts have become useful. It prompts
 * once per installation, although Android would allow a second prompt after a denial.
 */
export function usePushPermissionRequest(): () => void {
  const { requestPermission } = usePushPermission();

  async function requestPermissionOnce(): Promise<void> {
    if (await AsyncStorage.getItem(STORAGE_KEY)) return;
    await AsyncStorage.setItem(STORAGE_KEY, 'true');
    await requestPermission();
  }
  // After a storage error there is no prompt, and Settings still offers it.
  return () => void requestPermissionOnce().catch(() => undefined);
}
