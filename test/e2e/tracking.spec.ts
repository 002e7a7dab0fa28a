import { Hono } from 'hono';

import { expect, expectMetric, expectText, getButton, selectOption, test } from './support';
import { createShop } from './shop';

test('acceptance 5: a link redirects with ref, and its count rises within 5 seconds', async ({
  scenario,
  openApp,
  serveSite,
  page: visitorPage,
}) => {
  const destinationUrl = await serveSite(new Hono().get('/', (context) => context.text('Shop')));
  const { promoter, link } = await scenario.createReferral({ destinationUrl });
  const page = await openApp('/links', promoter);
  await expectText(page, 'Live');

  await visitorPage.goto(link.url);

  expect(visitorPage.url()).toContain(`${destinationUrl}/?ref=${link.code}&`);
  await expectMetric(page, 'Clicks', '1', { timeout: 5000 });
});

test('acceptance 6: 12% of a 50.00 sale is a pending conversion of 6.00', async ({
  scenario,
  openApp,
}) => {
  const referral = await scenario.createReferral({ commissionValue: '12' });
  const page = await openApp('/links', referral.promoter);
  await expectMetric(page, 'Pending', '$0.00');

  await scenario.createConversion(referral, { saleAmount: '50.00' });

  await expectMetric(page, 'Pending', '$6.00');
});

test('acceptance 7: a repeated orderRef leaves one conversion', async ({ scenario, openApp }) => {
  const referral = await scenario.createReferral();
  await scenario.createConversion(referral, { orderRef: '1042' });
  await scenario.createConversion(referral, { orderRef: '1042' });

  const page = await openApp(`/campaigns/${referral.campaign.id}/dashboard`, referral.owner);
  await selectOption(page, 'Conversions');

  await expect(page.getByText('Order 1042')).toHaveCount(1);
});

test('totals keep updating while the stream is blocked', async ({ scenario, openApp }) => {
  const { promoter, link } = await scenario.createReferral();
  const page = await openApp('/links', promoter);
  await page.route('**/stream', (route) => route.abort());
  await page.reload();
  await expectMetric(page, 'Clicks', '0');

  // The first click could reach the screen through the fetch at launch; the second cannot.
  for (const expectedCount of ['1', '2']) {
    await scenario.createClick(link);
    await expectMetric(page, 'Clicks', expectedCount);
  }

  await expect(page.getByText('Live', { exact: true })).toBeHidden();
});

test('a shop that follows the integration guide credits an order placed on a later page', async ({
  scenario,
  serveSite,
  page,
}) => {
  const { owner, promoter, campaign, link } = await scenario.createReferral();
  const path = { id: campaign.id };
  const destinationUrl = await serveSite(
    createShop(await owner.api.get('/campaigns/{id}/setup', { path })),
  );
  await owner.api.patch('/campaigns/{id}', { path, body: { destinationUrl } });

  await page.goto(link.url);
  await page.getByRole('link', { name: 'Checkout' }).click();
  await getButton(page, 'Pay').click();

  await expectText(page, 'Postback status: 201');
  expect(await promoter.api.get('/conversions')).toMatchObject({
    items: [{ linkId: link.id, commission: '6.00' }],
  });
});
