import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const ENV_FILE = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/vouchmint_dev';
const ALL_INTERFACES = '0.0.0.0';
export const LOOPBACK_HOST = '127.0.0.1';
const MAX_PORT = 65_535;

export interface ServerAddress {
  host: string;
  port: number;
  publicUrl: string;
  /** Where scripts and tests reach the server, whatever `publicUrl` is. */
  loopbackUrl: string;
}

function parsePort(name: string, text = ''): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`${name} must have a port from 1 to ${MAX_PORT}, got "${text}"`);
  }
  return port;
}

function findNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

export function getDatabaseUrl(): URL {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url || !/^postgres(ql)?:$/.test(url.protocol)) {
    throw new Error(
      'DATABASE_URL must be postgres://user:password@host:port/database, with the password percent-encoded',
    );
  }
  return url;
}

export function getServerAddress(): ServerAddress {
  const bindAddress = process.env.BIND_ADDRESS || `${ALL_INTERFACES}:3000`;
  const [host, portText] = bindAddress.replace('localhost', LOOPBACK_HOST).split(':');
  if (host !== ALL_INTERFACES && host !== LOOPBACK_HOST) {
    throw new Error(
      `BIND_ADDRESS must be ${ALL_INTERFACES}:PORT or ${LOOPBACK_HOST}:PORT in development, got "${bindAddress}"`,
    );
  }
  const port = parsePort('BIND_ADDRESS', portText);
  const publicHost = (host === ALL_INTERFACES && findNetworkAddress()) || 'localhost';
  return {
    host,
    port,
    publicUrl: process.env.PUBLIC_URL?.replace(/\/$/, '') || `http://${publicHost}:${port}`,
    loopbackUrl: `http://${LOOPBACK_HOST}:${port}`,
  };
}

export function getExpoPort(): number {
  return parsePort('EXPO_PORT', process.env.EXPO_PORT || '8081');
}
