import { act, renderHookAsync } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { LanguageProvider } from '@/i18n';

import { ThemeProvider, useAppearance, useTheme } from './ThemeProvider';

function renderTheme() {
  return renderHookAsync(() => ({ ...useAppearance(), ...useTheme() }), {
    wrapper: ({ children }: PropsWithChildren) => (
      <LanguageProvider>
        <ThemeProvider>{children}</ThemeProvider>
      </LanguageProvider>
    ),
  });
}

test('the appearance follows the system by default', async () => {
  const { result } = await renderTheme();

  expect(result.current.appearance).toBe('system');
});

test('a chosen appearance applies after a restart', async () => {
  const firstLaunch = await renderTheme();
  await act(async () => firstLaunch.result.current.setAppearance('dark'));
  await firstLaunch.unmountAsync();

  const secondLaunch = await renderTheme();

  expect(secondLaunch.result.current.isDark).toBe(true);
});
