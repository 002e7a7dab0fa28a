import type { Account } from '@dev/scenario';
import { PREVIEW_API_HOST } from '@dev/scripts/expo';
import type { Page, Route } from '@playwright/test';

/** Without answers to these, the app would not get as far as a screen. */
const SESSION_PATHS = ['/config', '/me', '/stream'];
const API_URLS = `http://${PREVIEW_API_HOST}/**`;

/** `offline` has saved data, and `uncached` is offline without any. */
export type ScreenState =
  | 'filled'
  | 'empty'
  | 'loading'
  | 'error'
  | 'offline'
  | 'uncached'
  | 'submitting'
  | 'failed'
  | 'unreachable'
  | 'crash'
  | 'update-available'
  | 'update-required'
  | 'no-store'
  | 'camera'
  | 'camera-scanned'
  | 'camera-failed';

export interface Launch {
  state: ScreenState;
  /** What the same screens show once the device goes offline. */
  offlineState?: ScreenState;
  /** The screens wait for a response that never arrives. */
  isPending?: boolean;
  beforeLoad?: (page: Page) => Promise<unknown>;
  afterLoad?: (page: Page) => Promise<unknown>;
}

const ignoreRequest = () => undefined;
const abortRequest = (route: Route) => route.abort();

function interceptData(handleRoute: (route: Route) => unknown) {
  const isDataUrl = ({ host, pathname }: URL) =>
    host === PREVIEW_API_HOST && !SESSION_PATHS.includes(pathname);
  return (page: Page) => page.route(isDataUrl, handleRoute);
}

function interceptWrites(handleRoute: (route: Route) => unknown) {
  return (page: Page) =>
    page.route(API_URLS, (route) =>
      route.request().method() === 'GET' ? route.fallback() : handleRoute(route),
    );
}

function overrideResponse(urlPattern: string, json: unknown) {
  return (page: Page) =>
    page.route(`http://${PREVIEW_API_HOST}${urlPattern}`, (route) => route.fulfill({ json }));
}

function overrideVersions(minVersion: string) {
  return overrideResponse('/config', { latestVersion: '99.0.0', minVersion, supportEmail: null });
}

/** Allows the camera. Every frame then contains `barcodes`. */
function startCamera(barcodes: string[]) {
  return async (page: Page) => {
    await page.context().grantPermissions(['camera']);
    await page.evaluate((values) => {
      class BarcodeDetector {
        async detect() {
          return values.map((rawValue) => ({ rawValue, boundingBox: {} }));
        }
      }
      Object.assign(globalThis, { BarcodeDetector });
    }, barcodes);
  };
}

async function disableCamera(page: Page) {
  await page.context().grantPermissions(['camera']);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('the camera is in use'));
  });
}

/** A screen keeps the data that it has loaded, so each of these needs its own start of the app. */
export const LAUNCHES: Launch[] = [
  { state: 'filled', offlineState: 'offline' },
  {
    state: 'loading',
    offlineState: 'uncached',
    isPending: true,
    beforeLoad: interceptData(ignoreRequest),
  },
  { state: 'error', beforeLoad: interceptData(abortRequest) },
  { state: 'submitting', isPending: true, beforeLoad: interceptWrites(ignoreRequest) },
  { state: 'failed', beforeLoad: interceptWrites(abortRequest) },
  { state: 'unreachable', beforeLoad: (page) => page.route(API_URLS, abortRequest) },
  { state: 'crash', beforeLoad: overrideResponse('/campaigns*', { items: [{}] }) },
  { state: 'update-available', beforeLoad: overrideVersions('1.0.0') },
  { state: 'update-required', beforeLoad: overrideVersions('99.0.0') },
  { state: 'no-store', afterLoad: (page) => page.evaluate('fakeBilling.plans = []') },
  { state: 'camera', afterLoad: startCamera([]) },
  { state: 'camera-scanned', afterLoad: startCamera(['https://vouchmint.example/r/K7M2QX9A']) },
  { state: 'camera-failed', afterLoad: disableCamera },
];

/** Starts the app with no saved data. Reusing `page` is several times faster than opening one. */
export async function restartApp(page: Page, { beforeLoad, afterLoad }: Launch, account?: Account) {
  const { origin } = new URL(page.url());
  // A file on the app's origin, so that the app cannot write to the cleared storage.
  await page.goto(`${origin}/metadata.json`);
  await page.evaluate(
    (session) => {
      localStorage.clear();
      if (session) localStorage.setItem('session', JSON.stringify(session));
    },
    account && { token: account.token, userId: account.user.id },
  );
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await beforeLoad?.(page);
  await page.goto(origin);
  await page.getByRole('button').first().waitFor();
  await afterLoad?.(page);
}
