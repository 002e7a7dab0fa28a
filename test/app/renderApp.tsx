import { act, render, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking, type AppStateStatus } from 'react-native';

import { App } from '@/App';

import { createTestServer, type TestServer } from './testServer';
import { createTestServices } from './testServices';

interface RenderAppOptions {
  server?: TestServer;
  /** An account from `server.scenario` that is already signed in on the device. */
  user?: { token: string; user: { id: string } };
  /** The deep link that launches the app, such as `/campaigns/ID`. */
  route?: string;
  isOnline?: boolean;
  services?: ReturnType<typeof createTestServices>;
}

/** Launches the real App against `server`, and resolves once its first screen is shown. */
export async function renderApp({
  server = createTestServer(),
  services = createTestServices(server),
  user,
  route,
  isOnline = true,
}: RenderAppOptions = {}) {
  if (user) await services.tokenStore.save({ token: user.token, userId: user.user.id });
  services.connectivity.setOnline(isOnline);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(route ? `vouchmint:/${route}` : null);
  jest.mocked(SplashScreen.hide).mockClear();

  const appStateListeners = new Set<(state: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const { unmount } = render(<App services={services} />);
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled(), { interval: 5 });

  return {
    server,
    services,
    unmount,
    setOnline: (isNowOnline: boolean) => act(() => services.connectivity.setOnline(isNowOnline)),
    setAppState: (state: AppStateStatus) =>
      act(() => appStateListeners.forEach((listener) => listener(state))),
  };
}
