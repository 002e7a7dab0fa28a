import type { Account, Scenario } from '@dev/scenario';

import type { CreateStatementRequest } from '@/api/types';

import { expect, test } from './support';

async function downloadConversions(
  scenario: Scenario,
  { api }: Account,
  filters: Partial<CreateStatementRequest>,
) {
  const { url } = await api.post('/statements', {
    body: { kind: 'promoter_conversions', ...filters },
  });
  const csv = await (await scenario.fetchPath(url)).text();
  return csv.trim().split('\r\n').slice(1);
}

for (const [kind, reader] of [
  ['promoter_conversions', 'promoter'],
  ['withdrawals', 'promoter'],
  ['brand_conversions', 'owner'],
  ['fundings', 'owner'],
] as const) {
  test(`a statement of ${kind} downloads as CSV without a session`, async ({ scenario }) => {
    const referral = await scenario.createAvailableBalance('125');
    await referral.promoter.api.post('/withdrawals');

    const { url } = await referral[reader].api.post('/statements', { body: { kind } });

    const response = await scenario.fetchPath(url);
    expect(response.headers.get('Content-Type')).toContain('text/csv');
    expect(await response.text()).toContain('125.00');
  });
}

test('a promoter’s statement is filtered by status', async ({ scenario }) => {
  const referral = await scenario.createReferral();
  await scenario.createConversion(referral, { saleAmount: '50' });
  await scenario.createAvailableBalance('125', { promoter: referral.promoter });

  const rows = await downloadConversions(scenario, referral.promoter, { status: 'pending' });

  expect(rows).toEqual([expect.stringContaining(',6.00,')]);
});

test('a promoter’s statement is filtered by link', async ({ scenario }) => {
  const { promoter, link } = await scenario.createAvailableBalance('25');
  await scenario.createAvailableBalance('125', { promoter });

  const rows = await downloadConversions(scenario, promoter, { linkId: link.id });

  expect(rows).toEqual([expect.stringContaining(',25.00,')]);
});
