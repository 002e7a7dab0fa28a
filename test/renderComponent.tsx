import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetProvider } from '@/components/SheetProvider';
import { LanguageProvider } from '@/i18n';
import { ThemeProvider } from '@/themes';

const Stack = createNativeStackNavigator();

function Providers({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <LanguageProvider>
        <ThemeProvider>
          <NavigationContainer>
            <SheetProvider>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Component">{() => children}</Stack.Screen>
              </Stack.Navigator>
            </SheetProvider>
          </NavigationContainer>
        </ThemeProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a shared component as the only screen, without a session or a server. */
export function renderComponent(element: ReactElement, { isOnline = true } = {}) {
  onlineManager.setOnline(isOnline);
  return renderAsync(element, { wrapper: Providers });
}
