import { fetch } from 'expo/fetch';
import { nativeApplicationVersion } from 'expo-application';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { expo as appConfig } from '../../app.json';
import type { Services } from '.';
import { unavailableBilling } from './billing';
import { createDeviceConnectivity } from './connectivity';
import { createEventStream } from './eventStream';
import { devicePasskeys } from './passkeys';
import { devicePush } from './push';
import { deviceSystemAppearance } from './systemAppearance';
import { createTokenStore } from './tokenStore';
import { deviceUploads } from './uploads';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    appVersion: nativeApplicationVersion ?? appConfig.version,
    storeUrl: Platform.OS === 'ios' ? appConfig.ios.appStoreUrl : appConfig.android.playStoreUrl,
    httpAdapter: 'xhr',
    billing: unavailableBilling,
    connectivity: createDeviceConnectivity(apiUrl),
    eventStream: createEventStream(fetch),
    passkeys: devicePasskeys,
    push: devicePush,
    systemAppearance: deviceSystemAppearance,
    tokenStore: createTokenStore({
      ...SecureStore,
      // The default would restore the session token from a backup onto another device.
      setItemAsync: (key, value) =>
        SecureStore.setItemAsync(key, value, {
          keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        }),
    }),
    uploads: deviceUploads,
  };
}
