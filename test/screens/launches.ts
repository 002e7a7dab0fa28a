import type { Account } from '@dev/scenario';
import { PREVIEW_API_HOST } from '@dev/scripts/expo';
import type { Page, Route } from '@playwright/test';

import type { ScreenState } from './catalogue';

/** Without answers to these, the app would not get as far as a screen. */
const SESSION_PATHS = ['/config', '/me', '/stream'];

function interceptData(handleRoute: (route: Route) => unknown) {
  const isDataUrl = ({ host, pathname }: URL) =>
    host === PREVIEW_API_HOST && !SESSION_PATHS.includes(pathname);
  return (page: Page) => page.route(isDataUrl, handleRoute);
}

function overrideVersions(minVersion: string) {
  const json = { latestVersion: '99.0.0', minVersion, supportEmail: null };
  return (page: Page) => page.route('**/config', (route) => route.fulfill({ json }));
}

export interface Launch {
  state: ScreenState;
  /** What the same screens show once the device goes offline. */
  offlineState?: ScreenState;
  beforeLoad?: (page: Page) => Promise<unknown>;
}

/** A screen keeps the data that it has loaded, so each of these needs its own start of the app. */
export const LAUNCHES: Launch[] = [
  { state: 'filled', offlineState: 'offline' },
  { state: 'loading', offlineState: 'uncached', beforeLoad: interceptData(() => undefined) },
  { state: 'error', beforeLoad: interceptData((route) => route.abort()) },
  { state: 'update-available', beforeLoad: overrideVersions('1.0.0') },
  { state: 'update-required', beforeLoad: overrideVersions('99.0.0') },
];

/** Starts the app with no saved data. Reusing `page` is several times faster than opening one. */
export async function restartApp(page: Page, { beforeLoad }: Launch, account?: Account) {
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
}
