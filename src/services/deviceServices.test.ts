import * as SecureStore from 'expo-secure-store';
import { Appearance, Platform } from 'react-native';

import { createDeviceServices } from './deviceServices';

jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-passkeys', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

const services = createDeviceServices('https://api.example');

test('the session token is excluded from a restore onto another device', async () => {
  await services.tokenStore.save({ token: 'token', userId: 'user' });

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('the store URL is that of the platform', () => {
  const expectedHost = Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' });

  expect(new URL(services.storeUrl).host).toBe(expectedHost);
});

test.each([
  { appearance: 'dark', expectedColorScheme: 'dark' },
  { appearance: 'system', expectedColorScheme: 'unspecified' },
] as const)(
  'the appearance $appearance sets the colour scheme $expectedColorScheme',
  ({ appearance, expectedColorScheme }) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    services.systemAppearance.setAppearance(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expectedColorScheme);
  },
);
