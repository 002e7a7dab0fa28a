import { advanceTime, createTestServer, enableFakeTimers, renderApp } from '@test/app';
import { screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from './LiveUpdatesProvider';

async function openMyLinks(server = createTestServer()) {
  const referral = await server.scenario.createReferral();
  const app = await renderApp({ server, user: referral.promoter, route: '/links' });
  await screen.findByText(referral.campaign.title);
  return { ...app, recordSale: () => server.scenario.createConversion(referral) };
}

test('a sale appears without a refresh, and before the polling interval', async () => {
  enableFakeTimers();
  const { recordSale } = await openMyLinks();
  await advanceTime(1000);

  await recordSale();
  await advanceTime(500);

  expect(screen.getAllByText('$6.00')).not.toHaveLength(0);
});

test('totals are polled while the stream is blocked', async () => {
  enableFakeTimers();
  const server = createTestServer();
  server.hangRoute('GET /stream');
  const { recordSale } = await openMyLinks(server);

  await recordSale();
  await advanceTime(POLL_INTERVAL_MS + 500);

  expect(screen.getAllByText('$6.00')).not.toHaveLength(0);
});

test('nothing is polled while the stream is open', async () => {
  enableFakeTimers();
  const { server } = await openMyLinks();
  await advanceTime(1000);
  const expectedCount = server.countRequests('GET /links');

  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(server.countRequests('GET /links')).toBe(expectedCount);
});

test('the stream closes in the background', async () => {
  const { server, setAppState } = await openMyLinks();
  await screen.findByText('Live');

  setAppState('background');

  expect(server.state.streams.size).toBe(0);
});

test('returning to the foreground shows what happened in the background', async () => {
  enableFakeTimers();
  const { recordSale, setAppState } = await openMyLinks();
  await advanceTime(1000);
  setAppState('background');
  await recordSale();

  setAppState('active');
  await advanceTime(500);

  expect(screen.getAllByText('$6.00')).not.toHaveLength(0);
});
