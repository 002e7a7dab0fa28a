import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';

import { OFFLINE_CACHE_KEY } from '@/api/offlineCache';

/** Call before `renderApp`. Microtasks stay real, because Node's streams and `Request` use them. */
export function enableFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

/** Runs the fake timers that are due within `durationMs`. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits until the offline cache, whose writes are throttled, contains `text`. */
export function waitUntilCached(text: string) {
  return waitFor(async () => expect(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)).toContain(text));
}
