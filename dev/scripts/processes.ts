import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { ROOT_DIRECTORY } from './settings';

/**
 * Runs a command in the repository's root, and rejects unless it exits with 0. Aborting `signal`
 * sends SIGTERM, to the whole process group if `detached`; the promise settles after the exit.
 */
export async function runProcess(
  command: string,
  args: string[],
  { signal, ...options }: SpawnOptions & { signal: AbortSignal },
): Promise<void> {
  signal.throwIfAborted();
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit', ...options });
  const terminateChild = (): void => {
    if (child.pid) process.kill(options.detached ? -child.pid : child.pid);
  };
  signal.addEventListener('abort', terminateChild);
  const [exitCode, exitSignal] = await once(child, 'exit')
    .catch((error: NodeJS.ErrnoException) => {
      throw new Error(`Cannot run ${command} (${error.code}). See the prerequisites in README.md.`);
    })
    .finally(() => signal.removeEventListener('abort', terminateChild));
  if (exitCode !== 0)
    throw new Error(`${path.basename(command)} exited with ${exitCode ?? exitSignal}`);
}

/** Runs a script's `main`, aborts its signal when the script is told to stop, and prints an error as one line. */
export function runScript(main: (signal: AbortSignal) => Promise<void>): void {
  const controller = new AbortController();
  for (const name of ['SIGHUP', 'SIGINT', 'SIGTERM']) process.on(name, () => controller.abort());

  main(controller.signal).catch((error: Error) => {
    if (!controller.signal.aborted) console.error(error.message);
    process.exitCode = 1;
  });
}
