import AsyncStorage from '@react-native-async-storage/async-storage';
// The main entry would register its cleanup hook before the one below.
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// A passing wait ends as soon as its condition holds, so the timeout only has to outlast a busy CPU.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

afterEach(async () => {
  // The library's own cleanup first yields to the event loop, where timers fire outside act().
  await cleanupAsync();
  // The offline cache's throttle outlives the app, and would wait forever for a discarded timer.
  if ('clock' in setTimeout) await jest.runOnlyPendingTimersAsync();
  jest.useRealTimers();
});

// Toasts and hung requests leave timeouts that would keep Jest running after the last test.
const timeouts: NodeJS.Timeout[] = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(...call) {
    timeouts.push(Reflect.apply(...call));
    return timeouts.at(-1);
  },
});
afterAll(() => timeouts.forEach(clearTimeout));

// On a busy CPU, a toast could otherwise hide itself before the test has queried it.
jest.mock('react-native-toast-message', () => {
  const toastModule = jest.requireActual('react-native-toast-message');
  const { show } = toastModule.default;
  toastModule.default.show = (options: object) => show({ ...options, autoHide: false });
  return toastModule;
});
