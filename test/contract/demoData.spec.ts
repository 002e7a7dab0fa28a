import { seedDemoData } from '@dev/demo';
import { TEST_LOGINS } from '@dev/demo/logins';

import { expect, test } from './support';

test('seeding twice adds the demo data once', async ({ scenario }) => {
  test.slow();
  await seedDemoData(scenario);
  await seedDemoData(scenario);

  const { api } = await scenario.signIn(TEST_LOGINS.brand);

  const { items } = await api.get('/me/campaigns');
  expect(items.map(({ status, pauseReason }) => pauseReason ?? status)).toEqual([
    'active',
    'active',
    'draft',
    'budget_cap',
    'manual',
    'archived',
  ]);
});
