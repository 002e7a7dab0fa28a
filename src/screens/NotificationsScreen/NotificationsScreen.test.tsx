import { notifyUser } from '@dev/server/domain/notifications';
import { createTestServer, pressButton, renderApp } from '@test/app';
import { screen, waitFor } from '@testing-library/react-native';

async function openInboxWithSales(saleCount: number, route = '/notifications') {
  const server = createTestServer();
  const referral = await server.scenario.createReferral();
  for (let index = 0; index < saleCount; index++) await server.scenario.createConversion(referral);
  return renderApp({ server, user: referral.promoter, route });
}

test('shows the empty state to a new account', async () => {
  await openInboxWithSales(0);

  expect(await screen.findByText('Nothing new yet')).toBeVisible();
});

test('the bell counts unread notifications and opens the inbox', async () => {
  await openInboxWithSales(1, '/discover');

  await pressButton('Notifications, 1 unread');

  expect(await screen.findByText('New conversion')).toBeVisible();
});

test('shows a burst of sales as one item with their total', async () => {
  await openInboxWithSales(3);

  expect(await screen.findByText('3 new conversions')).toBeVisible();
  expect(screen.getByText('$18.00 in commission on “Fresh beans, monthly”.')).toBeVisible();
});

test('marks all as read', async () => {
  await openInboxWithSales(1);
  await screen.findByLabelText('Unread');

  await pressButton('Mark all as read');

  await waitFor(() => expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen());
});

test('opening an item marks it as read', async () => {
  await openInboxWithSales(1);

  await pressButton(/New conversion/);
  await pressButton('Back');
  await screen.findByText('New conversion');

  await waitFor(() => expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen());
});

test('offers Retry when the inbox cannot be loaded', async () => {
  const server = createTestServer();
  server.failRoute('GET /notifications');

  await renderApp({
    server,
    user: await server.scenario.createPromoter(),
    route: '/notifications',
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});

// Each screen is recognized by a request that only it makes.
test.each([
  ['promoter', 'conversion_rejected', /Conversion rejected/, 'GET /conversions'],
  ['promoter', 'withdrawal_failed', /Withdrawal failed/, 'GET /withdrawals'],
  ['promoter', 'campaign_paused', /Campaign paused/, 'GET /campaigns/{id}'],
  ['owner', 'conversion_recorded', /New conversion/, 'GET /campaigns/{id}/conversions'],
  ['owner', 'budget_cap_reached', /Budget cap reached/, 'GET /campaigns/{id}/stats'],
  ['owner', 'funds_needed', /Funds needed/, 'GET /fundings'],
] as const)('opens the %s’s screen for %s', async (reader, kind, title, expectedRequest) => {
  const server = createTestServer();
  const referral = await server.scenario.createReferral();
  const linkId = reader === 'promoter' ? referral.link.id : null;
  notifyUser(server.state, referral[reader].user.id, kind, {
    campaignId: referral.campaign.id,
    linkId,
  });
  await renderApp({ server, user: referral[reader], route: '/notifications' });

  await pressButton(title);

  await waitFor(() => expect(server.countRequests(expectedRequest)).toBeGreaterThan(0));
});

test('opens the paywall for an expired plan', async () => {
  const server = createTestServer();
  const owner = await server.scenario.createBrandOwner({ hasPlan: false });
  notifyUser(server.state, owner.user.id, 'plan_expired');
  await renderApp({ server, user: owner, route: '/notifications' });

  await pressButton(/Your plan has expired/);

  expect(await screen.findByRole('button', { name: /Subscribe/ })).toBeVisible();
});
