import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { isServerHealthy } from '../scripts/rustServer';
import { LOOPBACK_HOST } from '../scripts/settings';
import { waitUntil } from './waitUntil';

/** One `vouchmint serve` process. It keeps its port across restarts. */
export class Instance {
  readonly url: string;
  /** What the process has logged. */
  log = '';
  private child?: ChildProcess;
  private exit?: Promise<unknown>;

  constructor(
    private readonly binaryPath: string,
    private readonly env: NodeJS.ProcessEnv,
    port: number,
  ) {
    this.url = `http://${LOOPBACK_HOST}:${port}`;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  async start(): Promise<void> {
    const env = { ...this.env, BIND_ADDRESS: new URL(this.url).host };
    const child = spawn(this.binaryPath, ['serve'], { env });
    this.child = child;
    this.exit = once(child, 'exit');
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk: Buffer) => (this.log += chunk));

    await waitUntil(`${this.url} is healthy`, () => {
      if (child.exitCode !== null) throw new Error(`vouchmint serve exited: ${this.log}`);
      return isServerHealthy({ loopbackUrl: this.url });
    });
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    this.child?.kill(signal);
    await this.exit;
  }
}
