import { screen } from '@testing-library/react-native';

import { createTestServer, pressButton, renderApp, selectOption } from '@test/app';

beforeEach(async () => {
  const server = createTestServer();
  const referral = await server.scenario.createReferral();
  await server.scenario.createConversion(referral, { saleAmount: '50.00' });
  const rejectedConversion = await server.scenario.createConversion(referral, {
    saleAmount: '80.00',
  });
  await server.scenario.rejectConversion(referral.owner, rejectedConversion, 'Duplicate order');
  await renderApp({ server, user: referral.promoter, route: '/conversions' });
});

test('shows the approval date of a pending conversion', async () => {
  expect(await screen.findByText(/^Pending · Approves on /)).toBeOnTheScreen();
});

test('shows the reason for a rejection', async () => {
  expect(await screen.findByText('Reason: Duplicate order')).toBeOnTheScreen();
});

test('filters by status', async () => {
  await selectOption('Rejected');

  expect(await screen.findByText('$9.60')).toBeOnTheScreen();
  expect(screen.queryByText('$6.00')).not.toBeOnTheScreen();
});

test('offers to clear a filter that matches nothing', async () => {
  await selectOption('Paid');

  await pressButton('Show all');

  expect(await screen.findByText('$6.00')).toBeOnTheScreen();
});
