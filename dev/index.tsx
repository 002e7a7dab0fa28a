import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services';
import { createDeviceServices } from '@/services/deviceServices';

import { browserServices } from './services/browserServices';
import { FakeBilling } from './services/FakeBilling';
import { FakePush } from './services/FakePush';

const DEFAULT_API_PORT = 3000;

const isBrowser = Platform.OS === 'web';
// The server runs on the machine that serves this bundle, which is not localhost for a phone.
const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${port}`;

const billing = new FakeBilling();
const push = new FakePush();
const developmentServices: Services = {
  ...createDeviceServices(apiUrl),
  ...(isBrowser ? browserServices : {}),
  billing,
  push,
};

// For the debugger's console: `fakeBilling.plans = []`, `fakePush.emitMessage({ wasTapped: true })`.
Object.assign(globalThis, { fakeBilling: billing, fakePush: push });

registerRootComponent(() => <App services={developmentServices} />);
