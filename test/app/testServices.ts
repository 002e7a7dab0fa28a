import { createFetchAdapter } from '@dev/scenario/fetchAdapter';
import { FakeBilling } from '@dev/services/FakeBilling';
import { FakePush } from '@dev/services/FakePush';

import { createEventStream } from '@/services/eventStream';
import { createTokenStore } from '@/services/tokenStore';

import { API_URL, type TestServer } from './testServer';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

class FakeConnectivity {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe = (listener: (isOnline: boolean) => void) => {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}

/** Creates the services of one device. Pass them to `renderApp` again to relaunch on it. */
export function createTestServices(server: TestServer) {
  const connectivity = new FakeConnectivity();
  const keystore = new Map<string, string>();

  async function sendRequest(request: Request) {
    if (!connectivity.isOnline) throw new TypeError('fetch failed');
    return server.fetch(request);
  }

  return {
    apiUrl: API_URL,
    appVersion: '1.0.0',
    storeUrl: 'https://store.example/vouchmint',
    httpAdapter: createFetchAdapter(sendRequest),
    billing: new FakeBilling(),
    connectivity,
    eventStream: createEventStream((url, init) => sendRequest(new Request(url, init))),
    passkeys: {
      isSupported: jest.fn().mockReturnValue(true),
      createCredential: jest.fn().mockResolvedValue({ id: 'test-credential' }),
      getCredential: jest.fn().mockResolvedValue({ id: 'test-credential' }),
    },
    push: new FakePush(),
    systemAppearance: { setAppearance: jest.fn() },
    tokenStore: createTokenStore({
      getItemAsync: async (key) => keystore.get(key) ?? null,
      setItemAsync: async (key, value) => void keystore.set(key, value),
      deleteItemAsync: async (key) => void keystore.delete(key),
    }),
    uploads: { createFilePart: async () => new Blob([PNG_SIGNATURE], { type: 'image/png' }) },
  };
}
