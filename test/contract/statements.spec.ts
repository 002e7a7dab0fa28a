import { expect, test } from './support';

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
