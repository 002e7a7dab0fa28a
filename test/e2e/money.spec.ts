import { expect, expectMetric, expectText, getButton, getSheet, openTab, test } from './support';

test('acceptance 8: with holdDays 0 a conversion is approved without the brand', async ({
  scenario,
  openApp,
}) => {
  const referral = await scenario.createReferral({ holdDays: 0 });
  const page = await openApp('/links', referral.promoter);
  await expectMetric(page, 'Approved', '$0.00');

  await scenario.createConversion(referral);

  await expectMetric(page, 'Approved', '$6.00');
});

test('acceptance 9: a second withdrawal in a week is disabled with its reason', async ({
  scenario,
  openApp,
}) => {
  await scenario.setClock('2026-06-10T12:00:00Z');
  const { promoter } = await scenario.createAvailableBalance('10');
  await promoter.api.post('/withdrawals');
  await scenario.createAvailableBalance('25', { promoter });

  const page = await openApp('/earnings', promoter);

  await expectText(page, '$25.00');
  await expectText(page, /already withdrawn this week/);
  await expect(getButton(page, /^Withdraw/)).toBeDisabled();
});

test('a sale is approved, funded, withdrawn and paid', async ({ scenario, openApp }) => {
  const referral = await scenario.createReferral();
  await scenario.createConversion(referral, { saleAmount: '100.00' });
  const promoterPage = await openApp('/earnings', referral.promoter);
  const brandPage = await openApp(`/campaigns/${referral.campaign.id}/dashboard`, referral.owner);

  await test.step('the brand approves', async () => {
    await getButton(brandPage, /^Approve/).click();
    await expectText(promoterPage, 'Awaiting brand funds');
  });

  await test.step('the brand funds the shortfall', async () => {
    await getButton(brandPage, 'Back').click();
    await openTab(brandPage, 'Earnings');
    await getButton(brandPage, 'Fund $12.00').click();
    const [checkoutPage] = await Promise.all([
      brandPage.context().waitForEvent('page'),
      getButton(brandPage, 'Continue to checkout').click(),
    ]);
    await getButton(checkoutPage, /^Complete/).click();
    await expectText(brandPage, 'Completed');
  });

  await test.step('the promoter withdraws', async () => {
    await getButton(promoterPage, 'Withdraw $12.00').click();
    await getButton(getSheet(promoterPage), /^Withdraw/).click();
  });

  await expectText(promoterPage, /^Paid\s*\$12\.00$/);
});
