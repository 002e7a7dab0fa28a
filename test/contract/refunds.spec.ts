import type { Referral } from '@dev/scenario';

import type { Conversion } from '@/api/types';

import { expect, expectRefusal, test } from './support';

const orderRef = 'order-1';
let referral: Referral;
let conversion: Conversion;

test.beforeEach(async ({ scenario }) => {
  referral = await scenario.createReferral();
  conversion = await scenario.createConversion(referral, { orderRef, saleAmount: '50.00' });
});

test('a partial refund recomputes a percent commission', async ({ scenario }) => {
  expect(await scenario.sendRefund(referral.campaign, { orderRef, amount: '20' })).toMatchObject({
    status: 'pending',
    saleAmount: '50.00',
    refundedAmount: '20.00',
    commission: '3.60',
  });
});

test('a full refund rejects the conversion', async ({ scenario }) => {
  expect(await scenario.sendRefund(referral.campaign, { orderRef })).toMatchObject({
    status: 'rejected',
    cancellationCause: 'refund',
    rejectionReason: null,
  });
});

test('a repeated refundRef changes nothing', async ({ scenario }) => {
  const refund = { orderRef, refundRef: 'refund-1', amount: '20' };
  await scenario.sendRefund(referral.campaign, refund);

  expect(await scenario.sendRefund(referral.campaign, refund)).toMatchObject({
    refundedAmount: '20.00',
    duplicate: true,
  });
});

test('a refund after approval is refused', async ({ scenario }) => {
  await scenario.approveConversion(referral.owner, conversion);

  await expectRefusal(
    scenario.sendRefund(referral.campaign, { orderRef }),
    409,
    'conversion_not_pending',
  );
});

test('a refund above the sale amount is refused', async ({ scenario }) => {
  await expectRefusal(
    scenario.sendRefund(referral.campaign, { orderRef, amount: '50.01' }),
    422,
    'invalid_refund_amount',
  );
});

test('a refund of an unknown order is refused', async ({ scenario }) => {
  await expectRefusal(
    scenario.sendRefund(referral.campaign, { orderRef: 'order-2' }),
    422,
    'order_not_found',
  );
});
