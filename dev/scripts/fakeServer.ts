import { createFakeServer, type FakeServer, type FakeServerOptions } from '../server';
import { runJobs } from '../server/domain/jobs';
import { startHttpServer, type RunningServer } from './httpServer';
import type { ServerAddress } from './settings';

const JOB_INTERVAL_MS = 2000;
const KEEP_ALIVE_INTERVAL_MS = 15_000;

/** Serves an empty fake server on a port, with its jobs running. */
export async function startFakeServer(
  address: ServerAddress,
  onCodeSent?: FakeServerOptions['onCodeSent'],
): Promise<RunningServer & Pick<FakeServer, 'fetch'>> {
  const { fetch, state } = createFakeServer({ publicUrl: address.publicUrl, onCodeSent });
  const server = await startHttpServer(fetch, address);
  const timers = [
    setInterval(() => runJobs(state), JOB_INTERVAL_MS),
    setInterval(
      () => state.streams.forEach((stream) => stream.sendKeepAlive()),
      KEEP_ALIVE_INTERVAL_MS,
    ),
  ];
  return { ...server, fetch, stopped: server.stopped.finally(() => timers.forEach(clearInterval)) };
}
