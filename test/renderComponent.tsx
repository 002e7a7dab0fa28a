import { onlineManager } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetProvider } from '@/components/SheetProvider';
import { LanguageProvider } from '@/i18n';
import { ThemeProvider } from '@/themes';

function Providers({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <LanguageProvider>
        <ThemeProvider>
          <SheetProvider>{children}</SheetProvider>
        </ThemeProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a shared component without a navigator, a session or a server. */
export function renderComponent(element: ReactElement, { isOnline = true } = {}) {
  onlineManager.setOnline(isOnline);
  return renderAsync(element, { wrapper: Providers });
}
