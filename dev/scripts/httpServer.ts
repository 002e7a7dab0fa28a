import { once } from 'node:events';
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import type { ServerAddress } from './settings';

export interface RunningServer {
  /** Settles when the server has stopped, and rejects if it failed. */
  stopped: Promise<unknown>;
  stop: () => Promise<void>;
}

export async function startHttpServer(
  fetch: Parameters<typeof getRequestListener>[0],
  { host, port }: Pick<ServerAddress, 'host' | 'port'>,
): Promise<RunningServer> {
  const server = createServer(getRequestListener(fetch, { overrideGlobalObjects: false }));
  await once(server.listen(port, host), 'listening');
  const stopped = once(server, 'close');
  return {
    stopped,
    stop: async () => {
      server.close().closeAllConnections();
      await stopped;
    },
  };
}
