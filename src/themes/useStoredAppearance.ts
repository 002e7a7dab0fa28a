import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

export const APPEARANCES = ['light', 'dark', 'system'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const STORAGE_KEY = 'appearance';

/** The appearance is null until it has been read from storage. */
export function useStoredAppearance(): [Appearance | null, (appearance: Appearance) => void] {
  const [appearance, setAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(
      (stored) => setAppearance(APPEARANCES.find((value) => value === stored) ?? 'system'),
      () => setAppearance('system'),
    );
  }, []);

  const storeAppearance = useCallback((value: Appearance): void => {
    setAppearance(value);
    void AsyncStorage.setItem(STORAGE_KEY, value);
  }, []);

  return [appearance, storeAppearance];
}
