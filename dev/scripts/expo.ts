import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { runProcess } from './processes';
import { ROOT_DIRECTORY } from './settings';

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
/** The end-to-end tests map this name to the port of their own server. */
export const PREVIEW_API_HOST = 'api.localhost';

const EXPORT_CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.data/export-cache');
const EXPO_BINARY = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');

/** Runs the Expo CLI in offline mode, since the project uses none of Expo's hosted services. */
export function runExpo(
  args: string[],
  env: Record<string, string>,
  signal: AbortSignal,
): Promise<void> {
  return runProcess(EXPO_BINARY, args, {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
    signal,
  });
}

/**
 * Runs `expo export` with a Metro cache of its own. Metro caches the inlined `apiUrl`, which would
 * otherwise pass between these exports and a release build.
 */
export function exportApp(args: string[], apiUrl: string, signal: AbortSignal): Promise<void> {
  mkdirSync(EXPORT_CACHE_DIRECTORY, { recursive: true });
  return runExpo(
    ['export', ...args],
    { EXPO_PUBLIC_API_URL: apiUrl, TMPDIR: EXPORT_CACHE_DIRECTORY },
    signal,
  );
}
