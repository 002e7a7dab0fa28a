import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@dev/scripts/settings';

import { expect, test } from './support';

const CLIENT_CALL = /\.(get|post|put|patch|delete)\(\s*'(\/[^']*)'/g;

function listCalledRoutes(directory: string) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory))
    .filter((file) => !file.includes('.test.'))
    .flatMap((file) => [
      ...readFileSync(path.join(ROOT_DIRECTORY, directory, file), 'utf8').matchAll(CLIENT_CALL),
    ])
    .map(([, method, route]) => `${method} ${route}`);
}

test('the suite calls every route that the app calls', () => {
  const appRoutes = listCalledRoutes('src/api');
  const testedRoutes = ['test/contract', 'dev/scenario'].flatMap(listCalledRoutes);

  expect(appRoutes).toContain('get /links');
  expect(appRoutes.filter((route) => !testedRoutes.includes(route))).toEqual([]);
});
