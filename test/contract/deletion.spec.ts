import type { Referral } from '@dev/scenario';

import {
  createPendingConversion,
  expect,
  expectRefusal,
  FIXED_8_USD,
  test,
  withId,
} from './support';

let referral: Referral;

// The brand has 10.00 of funds and two pending conversions of 8.00.
test.beforeEach(async ({ scenario }) => {
  referral = await scenario.createReferral(FIXED_8_USD);
  await scenario.fundBrand(referral.owner, '10');
  await createPendingConversion(scenario, referral);
  await createPendingConversion(scenario, referral);
});

test('a promoter’s preview states the commission given up', async () => {
  expect(await referral.promoter.api.get('/me/deletion-preview')).toMatchObject({
    forfeitedCommission: [{ amount: '16.00', currency: 'USD' }],
    owedCommission: [],
    refundReference: null,
  });
});

test('a brand’s preview states what its funds cover', async () => {
  expect(await referral.owner.api.get('/me/deletion-preview')).toEqual({
    hasWithdrawalInProgress: false,
    forfeitedCommission: [],
    owedCommission: [{ amount: '16.00', currency: 'USD' }],
    uncoveredCommission: [{ amount: '8.00', currency: 'USD' }],
    unspentFunds: [{ amount: '2.00', currency: 'USD' }],
    refundReference: referral.owner.brand.id,
  });
});

test('deletion revokes the session', async () => {
  await referral.promoter.api.delete('/me');

  await expectRefusal(referral.promoter.api.get('/me'), 401, 'unauthorized');
});

test('a deleted promoter’s link is not found', async ({ scenario }) => {
  await referral.promoter.api.delete('/me');

  expect((await scenario.openLink(referral.link)).status).toBe(404);
});

test('a deleted promoter’s conversions are voided and anonymous', async () => {
  await referral.promoter.api.delete('/me');

  const { items } = await referral.owner.api.get(
    '/campaigns/{id}/conversions',
    withId(referral.campaign),
  );

  const expected = { promoterId: null, promoterName: null, voidReason: 'promoter_deleted' };
  expect(items).toMatchObject([expected, expected]);
});

test('a deleted brand pays what its funds cover and voids the rest', async () => {
  await referral.owner.api.delete('/me');

  expect((await referral.promoter.api.get('/conversions')).items).toMatchObject([
    { voidReason: 'brand_deleted' },
    { voidReason: null, status: 'approved', awaitingFunds: false },
  ]);
});

test('a brand’s deletion voids the commission that its preview states', async ({ scenario }) => {
  const { owner, promoter } = referral;
  const fields = { commissionType: 'fixed', commissionValue: '5', holdDays: 60 } as const;
  await createPendingConversion(scenario, await scenario.createReferral(fields, referral));
  await createPendingConversion(scenario, referral);
  await scenario.fundBrand(owner, '15');
  const { uncoveredCommission } = await owner.api.get('/me/deletion-preview');

  await owner.api.delete('/me');

  const { items } = await promoter.api.get('/conversions');
  expect(uncoveredCommission).toMatchObject([{ amount: '8.00' }]);
  expect(items.filter(({ voidedAt }) => voidedAt)).toMatchObject([{ commission: '8.00' }]);
});
