// Adds the demo data to the running dev server, or to one that it starts for its duration.
import { seedDemoData } from '../demo';
import { TEST_LOGINS } from '../demo/logins';
import { Scenario } from '../scenario';
import { checkDatabase } from './database';
import type { RunningServer } from './httpServer';
import { requireFreePort } from './ports';
import { runScript } from './processes';
import { buildRustServer, isServerHealthy, startRustServer } from './rustServer';
import { getServerAddress, LOOPBACK_HOST, type ServerAddress } from './settings';

async function startTemporaryServer(
  address: ServerAddress,
  signal: AbortSignal,
): Promise<RunningServer> {
  await requireFreePort(LOOPBACK_HOST, address.port, 'BIND_ADDRESS');
  await checkDatabase();
  await buildRustServer(signal);
  return startRustServer(
    { ...address, host: LOOPBACK_HOST },
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

runScript(async (signal) => {
  const address = getServerAddress();
  const server = (await isServerHealthy(address))
    ? null
    : await startTemporaryServer(address, signal);
  try {
    console.log('Adding 90 days of demo data…');
    await seedDemoData(new Scenario({ baseUrl: address.loopbackUrl, fetch }), signal);
  } finally {
    await server?.stop();
  }

  console.log(
    'The demo data is ready. Test logins, whose codes appear in the dev server’s terminal:',
  );
  for (const [role, email] of Object.entries(TEST_LOGINS))
    console.log(`  ${role.padEnd(10)}${email}`);
});
