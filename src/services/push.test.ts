import { Platform } from 'react-native';

import { devicePush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const Notifications = jest.requireMock('expo-notifications');

beforeEach(() => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
});

test('register resolves to the device token when permission is granted', async () => {
  expect(await devicePush.register()).toBe('device-token');
});

test('register creates a channel on Android only', async () => {
  await devicePush.register();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('register resolves to null when permission is denied', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePush.register()).toBeNull();
});

test('register resolves to null when the system has no token to give', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not initialized'));

  expect(await devicePush.register()).toBeNull();
});

test('a permission that can still be requested is undetermined', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await devicePush.getPermission()).toBe('undetermined');
});

test('reports the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'default' });
  const handler = jest.fn();

  devicePush.onMessage(handler);

  expect(handler).toHaveBeenCalledWith({ wasTapped: true });
});
