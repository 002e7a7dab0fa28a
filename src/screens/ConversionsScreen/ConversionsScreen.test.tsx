import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestServer, pressButton, renderApp, selectOption, type TestServer } from '@test/app';

let server: TestServer;

beforeEach(async () => {
  server = createTestServer();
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

test('downloads the conversions that the filter shows', async () => {
  await selectOption('Rejected');

  await pressButton('Download conversions');

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
  const statementUrl = String(jest.mocked(Linking.openURL).mock.lastCall?.[0]);
  const csv = await (await server.fetch(new Request(statementUrl))).text();
  expect(csv).toContain(',9.60,');
  expect(csv).not.toContain(',6.00,');
});

test('offers to clear a filter that matches nothing', async () => {
  await selectOption('Paid');

  await pressButton('Show all');

  expect(await screen.findByText('$6.00')).toBeOnTheScreen();
});
