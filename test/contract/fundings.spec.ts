import {
  createApprovedConversion,
  expect,
  expectFieldError,
  FIXED_8_USD,
  listNotifications,
  test,
} from './support';

const FUNDING = { body: { amount: '100', currency: 'USD' } };

test('a funding waits at a checkout page', async ({ scenario }) => {
  const { api } = await scenario.createBrandOwner();

  const funding = await api.post('/fundings', FUNDING);

  const page = await scenario.fetchPath(funding.checkoutUrl);
  expect(funding).toMatchObject({ status: 'created', amount: '100.00', completedAt: null });
  expect(await page.text()).toContain('100.00');
});

for (const [result, status, balances] of [
  ['complete', 'completed', [{ funded: '100.00' }]],
  ['fail', 'failed', []],
] as const) {
  test(`the checkout’s ${result} result makes the funding ${status}`, async ({ scenario }) => {
    const { api } = await scenario.createBrandOwner();

    await scenario.settleFunding(await api.post('/fundings', FUNDING), result);

    expect(await api.get('/fundings')).toMatchObject({ items: [{ status }] });
    expect(await api.get('/me/brand-balances')).toMatchObject({ balances });
  });
}

test('a funding of zero gets a field error', async ({ scenario }) => {
  await expectFieldError(scenario.fundBrand(await scenario.createBrandOwner(), '0'), 'amount');
});

test('funds are reserved for whole conversions', async ({ scenario }) => {
  const referral = await scenario.createReferral(FIXED_8_USD);
  await createApprovedConversion(scenario, referral);
  await createApprovedConversion(scenario, referral);

  await scenario.fundBrand(referral.owner, '10');

  expect(await referral.owner.api.get('/me/brand-balances')).toEqual({
    balances: [
      { currency: 'USD', owed: '16.00', funded: '10.00', shortfall: '6.00', pending: '0.00' },
    ],
  });
  expect(await referral.promoter.api.get('/earnings')).toMatchObject({
    balances: [{ available: '8.00', awaitingFunds: '8.00' }],
  });
});

test('an approval that the funds do not cover notifies the brand', async ({ scenario }) => {
  const referral = await scenario.createReferral();

  await createApprovedConversion(scenario, referral);

  expect(await listNotifications(referral.owner, 'funds_needed')).toMatchObject([
    { amount: '6.00', currency: 'USD', campaignId: null },
  ]);
});
