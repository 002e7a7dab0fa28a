import { setImmediate } from 'node:timers/promises';

import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createDeviceConnectivity } from './connectivity';

// NetInfo's own JavaScript decides reachability, so only its native module is replaced.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const fetchMock = jest.fn();
const listener = jest.fn();
let unsubscribe: () => void;

/** Only Android reports `isInternetReachable`, from its own request to Google. */
function createNativeState({ isConnected = true, isGoogleReachable = true } = {}) {
  return Platform.OS === 'android'
    ? { isConnected, isInternetReachable: isConnected && isGoogleReachable }
    : { isConnected };
}

async function subscribeListener(nativeState = createNativeState()) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
  unsubscribe = createDeviceConnectivity('https://api.example').subscribe(listener);
  await setImmediate();
}

async function emitNativeState(nativeState: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);
  await setImmediate();
}

beforeEach(() => {
  globalThis.fetch = fetchMock.mockResolvedValue({ status: 200 });
});

afterEach(() => unsubscribe());

test('checks reachability against the API and no third party', async () => {
  await subscribeListener();

  const requestedUrls = new Set(fetchMock.mock.calls.map(([url]) => url));
  expect(requestedUrls).toEqual(new Set(['https://api.example/config']));
});

test('is online while the first check is pending', async () => {
  fetchMock.mockReturnValue(new Promise(() => {}));

  await subscribeListener();

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('is offline in airplane mode', async () => {
  await subscribeListener();

  await emitNativeState(createNativeState({ isConnected: false }));

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('is offline on a network that does not reach the API', async () => {
  fetchMock.mockRejectedValue(new TypeError('fetch failed'));

  await subscribeListener();

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('stays online on a network that blocks Google', async () => {
  await subscribeListener();

  await emitNativeState(createNativeState({ isGoogleReachable: false }));

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('ignores a check that fails after the network has changed', async () => {
  await subscribeListener();
  let resolveCheck;
  fetchMock.mockReturnValue(new Promise((resolve) => (resolveCheck = resolve)));
  await emitNativeState(createNativeState({ isGoogleReachable: false }));
  fetchMock.mockResolvedValue({ status: 200 });
  await emitNativeState(createNativeState());

  resolveCheck({ status: 502 });
  await setImmediate();

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('checks the connection again on return to the foreground', async () => {
  await subscribeListener(createNativeState({ isConnected: false }));
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(createNativeState());

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await setImmediate();

  expect(listener).toHaveBeenLastCalledWith(true);
});
