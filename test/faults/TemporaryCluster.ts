import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { probePort } from '@dev/scripts/ports';

const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

/** A PostgreSQL server of the test's own, so that the one at DATABASE_URL is never restarted. */
export class TemporaryCluster {
  private readonly directory = path.join(tmpdir(), `vouchmint-cluster-${randomUUID()}`);

  /** Creates and starts the cluster, and returns its address. */
  async start() {
    const port = await probePort(0);
    await this.runProgram('initdb', [
      '--username=postgres',
      '--auth=trust',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    ]);
    await this.controlServer(
      'start',
      `--options=-p ${port} -h 127.0.0.1 -c unix_socket_directories=`,
    );
    return `postgres://postgres@127.0.0.1:${port}/postgres`;
  }

  /** Stops the server without a checkpoint, so that it starts with crash recovery. */
  crashAndRestart() {
    return this.controlServer('restart', '--mode=immediate');
  }

  async remove() {
    await this.controlServer('stop', '--mode=immediate');
    rmSync(this.directory, { recursive: true });
  }

  private controlServer(...args: string[]) {
    return this.runProgram('pg_ctl', [...args, `--log=${path.join(this.directory, 'server.log')}`]);
  }

  private async runProgram(name: string, args: string[]) {
    // Debian keeps the server's programs off PATH.
    const versions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
    const directories = [
      process.env.PATH,
      ...versions.map((version) => path.join(DEBIAN_DIRECTORY, version, 'bin')),
    ];
    await promisify(execFile)(name, args, {
      cwd: tmpdir(),
      env: { ...process.env, PATH: directories.join(path.delimiter), PGDATA: this.directory },
      // PostgreSQL refuses to run as root.
      uid: process.getuid?.() === 0 ? Number(execFileSync('id', ['-u', 'postgres'])) : undefined,
    });
  }
}
