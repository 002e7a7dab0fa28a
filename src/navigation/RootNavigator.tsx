import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo, type ReactElement } from 'react';

import { isOnboarded, UserLoader, useSession } from '@/auth';
import { SheetProvider } from '@/components/SheetProvider';
import { LiveUpdatesProvider } from '@/contexts/LiveUpdatesProvider';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { useNotificationToasts } from '@/hooks/useNotificationToasts';
import { usePushMessages } from '@/hooks/usePushMessages';
import { usePushTokenSync } from '@/hooks/usePushTokenSync';
import { useReceiptSync } from '@/hooks/useReceiptSync';
import { createNavigationTheme, useTheme } from '@/themes';

import { createLinking } from './linking';
import { RootStack, type EntryRoute } from './RootStack';

export function RootNavigator(): ReactElement {
  const { token } = useSession();
  if (!token) return <Navigation entryRoute="Welcome" />;

  return (
    <LiveUpdatesProvider token={token}>
      <UserLoader>
        {(user) => <Navigation entryRoute={isOnboarded(user) ? 'Home' : 'RoleChoice'} />}
      </UserLoader>
    </LiveUpdatesProvider>
  );
}

function Navigation({ entryRoute }: { entryRoute: EntryRoute }): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const linking = useMemo(() => createLinking(entryRoute), [entryRoute]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      <SheetProvider>
        <RootStack entryRoute={entryRoute} />
      </SheetProvider>
      {entryRoute === 'Home' ? <AccountEffects /> : null}
    </NavigationContainer>
  );
}

/** Work that runs on every screen. A leaf component, so that its updates render nothing else. */
function AccountEffects(): null {
  useLanguageSync();
  useNotificationToasts();
  usePushMessages();
  usePushTokenSync();
  useReceiptSync();
  return null;
}
