// Exports the production app, and checks the size and the sources of each platform's bundle.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exportApp } from './expo';
import { runScript } from './processes';
import { ROOT_DIRECTORY } from './settings';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_MB = 7;

type Platform = (typeof PLATFORMS)[number];

interface Metadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readOutputJson<Content>(file: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8')) as Content;
}

function checkBundle(platform: Platform): void {
  const { bundle } = readOutputJson<Metadata>('metadata.json').fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  // Without this, a change in the form of the paths would make the next check pass always.
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`${bundle}.map does not list /src/App.tsx`);
  const devSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains development files: ${devSources.join(', ')}`);

  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  const summary = `The ${platform} bundle is ${sizeMb.toFixed(2)} MB of Hermes bytecode`;
  if (sizeMb > MAX_BYTECODE_MB) throw new Error(`${summary}; the limit is ${MAX_BYTECODE_MB} MB`);
  console.log(`${summary}, with no file of dev/ or test/.`);
}

runScript(async (signal) => {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await exportApp(
    ['--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...platformArgs],
    'https://api.vouchmint.example',
    signal,
  );
  PLATFORMS.forEach(checkBundle);
});
