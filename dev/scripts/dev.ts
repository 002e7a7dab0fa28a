// Starts a dev server and Expo, and stops both when either ends.
// --fake uses the in-memory server, and --server-only omits Expo.
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { checkDatabase } from './database';
import { runExpo } from './expo';
import { startFakeServer } from './fakeServer';
import type { RunningServer } from './httpServer';
import { requireFreePort } from './ports';
import { runScript } from './processes';
import { buildRustServer, startRustServer } from './rustServer';
import { getExpoPort, getServerAddress, type ServerAddress } from './settings';

function printCode(email: string, code: string): void {
  console.log(`Mail to ${email}: ${code} is your Vouchmint sign-in code`);
}

async function buildAndStartRustServer(
  address: ServerAddress,
  signal: AbortSignal,
): Promise<RunningServer> {
  await checkDatabase();
  console.log('Building the server. The first build takes several minutes.');
  await buildRustServer(signal);
  return startRustServer(address, { stdio: ['ignore', 'inherit', 'inherit'] });
}

runScript(async (signal) => {
  const { values: flags } = parseArgs({
    options: { fake: { type: 'boolean' }, 'server-only': { type: 'boolean' } },
  });
  const address = getServerAddress();
  const expoPort = flags['server-only'] ? null : getExpoPort();
  await requireFreePort(address.host, address.port, 'BIND_ADDRESS');
  if (expoPort) await requireFreePort(address.host, expoPort, 'EXPO_PORT');

  const server = await (flags.fake
    ? startFakeServer(address, printCode)
    : buildAndStartRustServer(address, signal));
  console.log(`\nServer: ${address.publicUrl}`);
  if (expoPort) console.log(`Browser preview: http://localhost:${expoPort}`);
  console.log('Sign in with any email address: its code appears in this terminal.');
  console.log('For demo data, run `npm run dev:seed` in another terminal.\n');

  const serverExit = new AbortController();
  Promise.allSettled([server.stopped]).then(() => serverExit.abort());
  const stopSignal = AbortSignal.any([signal, serverExit.signal]);
  try {
    if (expoPort) {
      const env = { EXPO_PUBLIC_API_PORT: String(address.port) };
      await runExpo(['start', 'dev', '--dev-client', '--port', String(expoPort)], env, stopSignal);
    } else if (!stopSignal.aborted) {
      await once(stopSignal, 'abort');
    }
  } finally {
    await server.stop();
  }
});
