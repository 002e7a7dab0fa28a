import { Client, type QueryResult } from 'pg';

import { getDatabaseUrl } from './settings';

const CONNECTION_TIMEOUT_MS = 5000;

/** Returns the URL of the database `name` on the server of DATABASE_URL. */
export function buildDatabaseUrl(name: string): string {
  const url = getDatabaseUrl();
  url.pathname = name;
  return url.href;
}

/** Runs a statement in the `postgres` database, which exists before any of the project's. */
export async function queryServer(sql: string, values?: string[]): Promise<QueryResult> {
  const client = new Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Throws a one-line error unless the role of DATABASE_URL can use or create its database. */
export async function checkDatabase(): Promise<void> {
  const { host, pathname } = getDatabaseUrl();
  const { rowCount } = await queryServer(
    `SELECT FROM pg_roles WHERE rolname = current_user
       AND (rolsuper OR rolcreatedb OR EXISTS (SELECT FROM pg_database WHERE datname = $1))`,
    [pathname.slice(1)],
  ).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${message || code}). Start it, or set DATABASE_URL in .env (see .env.example).`,
    );
  });
  if (rowCount === 0)
    throw new Error(
      'The role in DATABASE_URL may not create databases. Grant it CREATEDB, or use another role.',
    );
}
