import type { SpawnOptions } from 'node:child_process';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import type { RunningServer } from './httpServer';
import { runProcess } from './processes';
import { ROOT_DIRECTORY, type ServerAddress } from './settings';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const DEV_BINARY = path.join(SERVER_DIRECTORY, 'target/debug/vouchmint-dev');
const HEALTH_POLL_INTERVAL_MS = 50;
const HEALTH_TIMEOUT_MS = 5000;

export function buildRustServer(signal: AbortSignal): Promise<void> {
  // In its own process group, because Cargo does not pass SIGTERM on to the compilers.
  return runProcess('npm', ['run', '--silent', 'build:server'], { signal, detached: true });
}

export function isServerHealthy({
  loopbackUrl,
}: Pick<ServerAddress, 'loopbackUrl'>): Promise<boolean> {
  return fetch(`${loopbackUrl}/health`, { signal: AbortSignal.timeout(HEALTH_TIMEOUT_MS) }).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the built dev entry point, and resolves once it answers `/health`. */
export async function startRustServer(
  address: ServerAddress,
  { env = process.env, stdio }: Pick<SpawnOptions, 'env' | 'stdio'>,
): Promise<RunningServer> {
  const controller = new AbortController();
  const stopped = runProcess(DEV_BINARY, [], {
    env: { ...env, BIND_ADDRESS: `${address.host}:${address.port}`, PUBLIC_URL: address.publicUrl },
    stdio,
    signal: controller.signal,
  });
  const earlyExit = stopped.then(() =>
    Promise.reject(new Error('vouchmint-dev exited before it answered /health')),
  );
  while (!(await Promise.race([isServerHealthy(address), earlyExit])))
    await setTimeout(HEALTH_POLL_INTERVAL_MS);

  return {
    stopped,
    stop: () => {
      controller.abort();
      return stopped;
    },
  };
}
