import type { Scenario } from '@dev/scenario';
import type { PayoutMode } from '@dev/server/state';

import { expect, expectRefusal, FIXED_TIME, test } from './support';

/** Withdraws 25.00 USD, sends its payout once, and returns the promoter's client. */
async function withdrawBalance(scenario: Scenario, mode: PayoutMode) {
  const { promoter } = await scenario.createAvailableBalance('25');
  await scenario.setPayoutMode(mode);
  await promoter.api.post('/withdrawals');
  await scenario.runJobs();
  return promoter.api;
}

test.beforeEach(({ scenario }) => scenario.setClock(FIXED_TIME));

test('a balance below the minimum reports the amount needed', async ({ scenario }) => {
  const { promoter } = await scenario.createAvailableBalance('7.50');

  expect(await promoter.api.get('/earnings')).toEqual({
    balances: [
      {
        currency: 'USD',
        pending: '0.00',
        awaitingFunds: '0.00',
        available: '7.50',
        processing: '0.00',
        paid: '0.00',
      },
    ],
    withdrawalBlockReason: 'below_minimum',
    amountNeeded: { amount: '2.50', currency: 'USD' },
    nextWithdrawalAt: null,
  });
});

test('a withdrawal needs a payout email', async ({ scenario }) => {
  const promoter = await scenario.createPromoter({ hasPayoutEmail: false });
  await scenario.createAvailableBalance('25', { promoter });

  await expectRefusal(promoter.api.post('/withdrawals'), 409, 'payout_email_missing');
});

test('one withdrawal is created for each currency with a balance', async ({ scenario }) => {
  const { promoter } = await scenario.createAvailableBalance('25');
  await scenario.createAvailableBalance('3', { promoter, currency: 'EUR' });

  const { items } = await promoter.api.post('/withdrawals');

  expect(items).toMatchObject([
    { amount: '3.00', currency: 'EUR', status: 'requested', payoutEmail: promoter.user.email },
    { amount: '25.00', currency: 'USD', status: 'requested', payoutEmail: promoter.user.email },
  ]);
});

for (const [mode, status, balance] of [
  ['complete', 'paid', 'paid'],
  ['fail', 'failed', 'available'],
  ['payThenTimeOut', 'processing', 'processing'],
] as const) {
  test(`the ${mode} payout mode leaves the withdrawal ${status} and its amount ${balance}`, async ({
    scenario,
  }) => {
    const api = await withdrawBalance(scenario, mode);

    expect(await api.get('/withdrawals')).toMatchObject({ items: [{ status }] });
    expect(await api.get('/earnings')).toMatchObject({ balances: [{ [balance]: '25.00' }] });
  });
}

test('a payout that timed out is confirmed by its retry', async ({ scenario }) => {
  const api = await withdrawBalance(scenario, 'payThenTimeOut');

  await scenario.advanceClock(1);
  await scenario.runJobs();

  expect(await api.get('/withdrawals')).toMatchObject({ items: [{ status: 'paid' }] });
});

test('a withdrawal blocks the next one until Monday', async ({ scenario }) => {
  const api = await withdrawBalance(scenario, 'complete');

  expect(await api.get('/earnings')).toMatchObject({
    withdrawalBlockReason: 'already_withdrawn_this_week',
    nextWithdrawalAt: expect.stringContaining('2026-06-15T00:00:00'),
  });
});

test('a failed withdrawal can be repeated in the same week', async ({ scenario }) => {
  const api = await withdrawBalance(scenario, 'fail');

  expect(await api.post('/withdrawals')).toMatchObject({ items: [{ amount: '25.00' }] });
});

test('a withdrawal in progress blocks account deletion', async ({ scenario }) => {
  const api = await withdrawBalance(scenario, 'payThenTimeOut');

  expect(await api.get('/me/deletion-preview')).toMatchObject({ hasWithdrawalInProgress: true });
  await expectRefusal(api.delete('/me'), 409, 'withdrawal_in_progress');
});
