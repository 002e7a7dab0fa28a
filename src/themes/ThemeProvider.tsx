import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useMemo,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { createPaperTheme } from './libraryThemes';
import { createTheme, type Theme } from './theme';
import { type Appearance, useStoredAppearance } from './useStoredAppearance';

interface AppearanceSetting {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

const ThemeContext = createContext<Theme>(createTheme(false, 'en'));
const AppearanceContext = createContext<AppearanceSetting | null>(null);

/** Renders nothing until the stored appearance is read, so the wrong palette never flashes. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement | null {
  const [appearance, setAppearance] = useStoredAppearance();
  const systemScheme = useColorScheme();
  const { language } = useTranslation().i18n;

  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = useMemo(() => createTheme(isDark, language), [isDark, language]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const setting = useMemo(
    () => appearance && { appearance, setAppearance },
    [appearance, setAppearance],
  );

  // The root view shows through during screen transitions and keyboard animations.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme.colors.background]);

  if (!setting) return null;

  return (
    <AppearanceContext value={setting}>
      <ThemeContext value={theme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
      </ThemeContext>
    </AppearanceContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useAppearance(): AppearanceSetting {
  const setting = use(AppearanceContext);
  if (!setting) throw new Error('useAppearance must be called inside ThemeProvider');
  return setting;
}
