import { randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';

import { Scenario } from '@dev/scenario';
import { buildDatabaseUrl, queryServer } from '@dev/scripts/database';
import { startFakeServer } from '@dev/scripts/fakeServer';
import { probePort } from '@dev/scripts/ports';
import { startRustServer } from '@dev/scripts/rustServer';
import { LOOPBACK_HOST, type ServerAddress } from '@dev/scripts/settings';
import { test as baseTest } from '@playwright/test';

export interface ServerOptions {
  serverKind: 'fake' | 'rust';
}

/** Starts the real server on a database of its own, which `stop` drops. */
async function startIsolatedRustServer(address: ServerAddress, storageDirectory: string) {
  const databaseName = `vouchmint_test_${randomUUID().replaceAll('-', '')}`;
  const dropDatabase = () => queryServer(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  // No other variable is passed on, so the settings in .env cannot change a result.
  const env = {
    DATABASE_URL: buildDatabaseUrl(databaseName),
    STORAGE_URL: pathToFileURL(storageDirectory).href,
    RUST_LOG: 'warn',
  };
  try {
    const server = await startRustServer(address, { env, stdio: ['ignore', 'ignore', 'inherit'] });
    return { stop: () => server.stop().finally(dropDatabase) };
  } catch (error) {
    await dropDatabase();
    throw error;
  }
}

/** Gives each test an empty server on a loopback port, and a `scenario` connected to it. */
export const test = baseTest.extend<
  ServerOptions & { scenario: Scenario },
  { serverAddress: ServerAddress }
>({
  serverKind: ['rust', { option: true }],

  serverAddress: [
    async ({}, provide) => {
      const port = await probePort(0);
      // Passkeys need a host name in `publicUrl`.
      await provide({
        host: LOOPBACK_HOST,
        port,
        publicUrl: `http://localhost:${port}`,
        loopbackUrl: `http://${LOOPBACK_HOST}:${port}`,
      });
    },
    { scope: 'worker' },
  ],

  scenario: async ({ serverKind, serverAddress }, provide, testInfo) => {
    const server = await (serverKind === 'fake'
      ? startFakeServer(serverAddress)
      : startIsolatedRustServer(serverAddress, testInfo.outputPath('storage')));
    await provide(new Scenario({ baseUrl: serverAddress.loopbackUrl, fetch }));
    await server.stop();
  },
});
