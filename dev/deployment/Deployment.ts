import { execFile, type PromiseWithChild } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { Pool, type QueryResultRow } from 'pg';

import { probePort } from '../scripts/ports';
import { ROOT_DIRECTORY } from '../scripts/settings';
import { Instance } from './Instance';
import { Mailbox } from './Mailbox';
import { waitUntil } from './waitUntil';

const UNLIMITED_RATE = '1000000000';
const JOBS_TIMEOUT_MS = 30 * 60_000;
const QUEUED_WORK_SQL = `
  SELECT FROM click_batches
  UNION ALL (SELECT FROM conversions WHERE state = 'received' ORDER BY id LIMIT 1)
  UNION ALL (SELECT FROM conversions WHERE state = 'pending' AND approvable_at <= now() ORDER BY approvable_at LIMIT 1)
  LIMIT 1`;

/** Instances of the production binary on one database, with a mailbox and a logo store. */
export class Deployment {
  readonly mailbox = new Mailbox();
  private readonly instances: Instance[] = [];
  private readonly storageDirectory = mkdtempSync(path.join(tmpdir(), 'vouchmint-storage-'));
  private readonly binaryPath: string;
  private readonly env: NodeJS.ProcessEnv;
  private readonly pool: Pool;

  constructor(
    readonly databaseUrl: string,
    profile: 'debug' | 'release',
  ) {
    this.binaryPath = path.join(ROOT_DIRECTORY, 'server/target', profile, 'vouchmint');
    this.pool = new Pool({ connectionString: databaseUrl, max: 1 });
    // The pool replaces an idle connection that a restart of PostgreSQL has closed.
    this.pool.on('error', () => {});
    this.env = {
      ...process.env,
      DATABASE_URL: databaseUrl,
      BIND_ADDRESS: '127.0.0.1:0',
      PUBLIC_URL: 'http://localhost',
      SECRET_KEY: randomUUID(),
      MAIL_FROM: 'codes@vouchmint.example',
      STORAGE_URL: pathToFileURL(this.storageDirectory).href,
      BANK_TRANSFER_INSTRUCTIONS: 'No transfer is expected.',
      SIGN_IN_REQUESTS_PER_MINUTE: UNLIMITED_RATE,
      USER_REQUESTS_PER_MINUTE: UNLIMITED_RATE,
    };
  }

  async start(variables?: Record<string, string>, port?: number): Promise<Instance> {
    this.env.SMTP_URL = await this.mailbox.start();
    return this.addInstance(variables, port);
  }

  async addInstance(variables?: Record<string, string>, port?: number): Promise<Instance> {
    const instance = new Instance(
      this.binaryPath,
      { ...this.env, ...variables },
      port ?? (await probePort(0)),
    );
    this.instances.push(instance);
    await instance.start();
    return instance;
  }

  /** Runs an operator command, and rejects unless it exits with 0. */
  runCommand(...args: string[]): PromiseWithChild<{ stdout: string }> {
    return promisify(execFile)(this.binaryPath, args, { env: this.env });
  }

  async queryRows<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]> {
    return (await this.pool.query<Row>(sql, values)).rows;
  }

  async queryRow<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row> {
    const [row] = await this.queryRows<Row>(sql, values);
    if (!row) throw new Error(`no row was returned by: ${sql}`);
    return row;
  }

  /** Waits until every click is rolled up, and every conversion is posted and, if due, approved. */
  waitForJobs(): Promise<void> {
    const isIdle = async (): Promise<boolean> =>
      (await this.queryRows(QUEUED_WORK_SQL)).length === 0;
    return waitUntil('the jobs are idle', isIdle, JOBS_TIMEOUT_MS);
  }

  async stop(): Promise<void> {
    await Promise.all(this.instances.map((instance) => instance.stop()));
    await this.pool.end();
    this.mailbox.stop();
    rmSync(this.storageDirectory, { recursive: true });
  }
}
