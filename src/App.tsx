import * as SplashScreen from 'expo-splash-screen';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from '@/auth';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ToastHost';
import { VersionGate } from '@/components/VersionGate';
import { useBrowserDismissal } from '@/hooks/useBrowserDismissal';
import { useDeviceStateListeners } from '@/hooks/useDeviceStateListeners';
import { useSystemAppearanceSync } from '@/hooks/useSystemAppearanceSync';
import { LanguageProvider } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext, type Services } from '@/services';
import { ThemeProvider, useAppFonts } from '@/themes';

// The first screen hides the splash screen, once the fonts, session and offline cache are loaded.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const areFontsLoaded = useAppFonts();
  useDeviceStateListeners(services.connectivity);
  useBrowserDismissal();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <LanguageProvider>
              <ThemeProvider>{areFontsLoaded ? <AppContent /> : null}</ThemeProvider>
            </LanguageProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement {
  useSystemAppearanceSync();
  // Held here because SessionProvider remounts its children at sign-in and sign-out.
  const [isUpdateDismissed, setIsUpdateDismissed] = useState(false);

  return (
    <ErrorBoundary>
      <SessionProvider>
        <VersionGate
          isBannerDismissed={isUpdateDismissed}
          onDismissBanner={() => setIsUpdateDismissed(true)}
        >
          <RootNavigator />
        </VersionGate>
      </SessionProvider>
      <ToastHost />
    </ErrorBoundary>
  );
}
