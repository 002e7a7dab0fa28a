import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { LOOPBACK_HOST } from './settings';

/** Binds `port`, releases it and returns its number. Port 0 selects any free port. */
export async function probePort(port: number, host = LOOPBACK_HOST): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export async function requireFreePort(
  host: string,
  port: number,
  settingName: string,
): Promise<void> {
  await probePort(port, host).catch(({ code }: NodeJS.ErrnoException) => {
    const cause = code === 'EADDRINUSE' ? 'is already in use' : `cannot be used (${code})`;
    throw new Error(`Port ${port} ${cause}. Free it, or set ${settingName} in .env.`);
  });
}
