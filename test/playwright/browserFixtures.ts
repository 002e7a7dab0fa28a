import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Account } from '@dev/scenario';
import { PREVIEW_API_HOST, PREVIEW_DIRECTORY } from '@dev/scripts/expo';
import { startHttpServer } from '@dev/scripts/httpServer';
import { probePort } from '@dev/scripts/ports';
import { LOOPBACK_HOST } from '@dev/scripts/settings';
import { serveStatic } from '@hono/node-server/serve-static';
import { expect, type Page } from '@playwright/test';
import { Hono } from 'hono';

import { test as serverTest } from './serverFixtures';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

interface BrowserFixtures {
  /** Serves `site` on a free loopback port until the test ends, and returns its origin. */
  serveSite: (site: Hono) => Promise<string>;
  previewUrl: string;
  /** Opens the app as a new device, signed in if `account` is given. */
  openApp: (route: string, account?: Account) => Promise<Page>;
}

function findChromium() {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = BROWSER_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.');
  return executablePath;
}

export const test = serverTest.extend<BrowserFixtures>({
  launchOptions: [
    async ({ serverAddress: { host, port } }, provide) => {
      const hostRules = `MAP ${PREVIEW_API_HOST} ${host}:${port}, MAP localhost ${host}, MAP * ~NOTFOUND`;
      await provide({
        executablePath: findChromium(),
        args: [
          ...OFFLINE_FLAGS,
          '--disable-gpu',
          '--use-fake-device-for-media-stream',
          `--host-resolver-rules=${hostRules}`,
        ],
      });
    },
    { scope: 'worker' },
  ],

  serveSite: async ({}, provide) => {
    const stopFunctions: (() => Promise<void>)[] = [];
    await provide(async (site) => {
      const port = await probePort(0);
      const { stop } = await startHttpServer(site.fetch, { host: LOOPBACK_HOST, port });
      stopFunctions.push(stop);
      return `http://localhost:${port}`;
    });
    await Promise.all(stopFunctions.map((stop) => stop()));
  },

  previewUrl: async ({ serveSite }, provide) => {
    const root = PREVIEW_DIRECTORY;
    await provide(
      await serveSite(
        new Hono().use(serveStatic({ root }), serveStatic({ root, path: 'index.html' })),
      ),
    );
  },

  // Depends on `scenario` so that the server outlives the pages.
  openApp: async ({ browser, previewUrl, scenario: _scenario }, provide) => {
    const pages: Page[] = [];
    await provide(async (route, account) => {
      const localStorage = account
        ? [
            {
              name: 'session',
              value: JSON.stringify({ token: account.token, userId: account.user.id }),
            },
          ]
        : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
      });
      const page = await context.newPage();
      pages.push(page);
      await page.goto(`${previewUrl}${route}`);
      return page;
    });
    const uncaughtErrors = await Promise.all(pages.map((page) => page.pageErrors()));
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors.flat()).toEqual([]);
  },
});
