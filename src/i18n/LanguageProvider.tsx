import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { i18n } from './instance';
import { findLanguage, resolveLanguage, type Language, type LanguagePreference } from './languages';

const STORAGE_KEY = 'preferences.language';

interface LanguageContextValue {
  preference: LanguagePreference;
  /** The language that the `system` preference resolves to on this device. */
  systemLanguage: Language;
  /** Switches at once; the promise settles when the preference is stored. */
  setPreference: (preference: LanguagePreference) => Promise<void>;
}

const LanguageContext = createContext<LanguageContextValue | undefined>(undefined);

async function loadPreference(): Promise<LanguagePreference> {
  // Unreadable storage must not prevent the app from starting.
  const storedTag = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  return findLanguage(storedTag ?? '') ?? 'system';
}

/** Keeps i18next on the resolved language. Renders nothing until the preference is loaded. */
export function LanguageProvider({ children }: PropsWithChildren): ReactElement | null {
  const deviceTags = useLocales().map((locale) => locale.languageTag);
  const [preference, setPreference] = useState<LanguagePreference>();
  const systemLanguage = resolveLanguage('system', deviceTags);
  const language = resolveLanguage(preference ?? 'system', deviceTags);

  useEffect(() => {
    void loadPreference().then(setPreference);
  }, []);

  // A layout effect, so that no frame is drawn in the previous language.
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  function storePreference(nextPreference: LanguagePreference): Promise<void> {
    setPreference(nextPreference);
    return AsyncStorage.setItem(STORAGE_KEY, nextPreference);
  }

  if (!preference) return null;
  return (
    <LanguageContext value={{ preference, systemLanguage, setPreference: storePreference }}>
      {children}
    </LanguageContext>
  );
}

export function useLanguagePreference(): LanguageContextValue {
  const value = useContext(LanguageContext);
  if (!value) {
    throw new Error('useLanguagePreference must be called inside LanguageProvider');
  }
  return value;
}
