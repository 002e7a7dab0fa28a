import path from 'node:path';

import { runProcess } from './processes';
import { ROOT_DIRECTORY } from './settings';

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
