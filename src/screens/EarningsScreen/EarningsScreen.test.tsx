import { act, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createTestServer, renderApp, selectOption } from '@test/app';

test('shows Funding, with no switch, to a brand', async () => {
  const server = createTestServer();
  const owner = await server.scenario.createBrandOwner();

  await renderApp({ server, user: owner, route: '/earnings' });

  expect(await screen.findByText('No funds added yet')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Earnings' })).not.toBeOnTheScreen();
});

test('switches from Earnings to Funding for an account with both roles', async () => {
  const server = createTestServer();
  const user = await server.scenario.createBrandOwner({ roles: ['promoter', 'brand'] });
  await renderApp({ server, user, route: '/earnings' });
  await screen.findByText('No withdrawals yet');

  await selectOption('Funding');

  expect(await screen.findByText('No funds added yet')).toBeOnTheScreen();
});

test('opens on the only currency with a balance', async () => {
  const server = createTestServer();
  const promoter = await server.scenario.createPromoter({ currency: 'USD' });
  await server.scenario.createAvailableBalance('2400', { promoter, currency: 'JPY' });

  await renderApp({ server, user: promoter, route: '/earnings' });

  expect(await screen.findByText('¥2,400')).toBeOnTheScreen();
});

describe('with balances in two currencies', () => {
  beforeEach(async () => {
    const server = createTestServer();
    const promoter = await server.scenario.createPromoter({ currency: 'USD' });
    await server.scenario.createAvailableBalance('4.00', { promoter, currency: 'EUR' });
    await server.scenario.createAvailableBalance('25.00', { promoter, currency: 'USD' });
    await renderApp({ server, user: promoter, route: '/earnings' });
  });

  test('opens on the currency of the profile', async () => {
    expect(await screen.findByText('$25.00')).toBeOnTheScreen();
  });

  test('switches to the other currency', async () => {
    await selectOption('EUR');

    expect(await screen.findByText('€4.00')).toBeOnTheScreen();
  });

  test('names both amounts on Withdraw, without summing them', async () => {
    expect(await screen.findByRole('button', { name: 'Withdraw $25.00 + €4.00' })).toBeEnabled();
  });
});

describe('when the balances fail to load', () => {
  async function renderFailedEarnings() {
    const server = createTestServer();
    const { promoter } = await server.scenario.createAvailableBalance('25.00');
    const restoreRoute = server.failRoute('GET /earnings');
    await renderApp({ server, user: promoter, route: '/earnings' });
    return { restoreRoute, retryButton: await screen.findByRole('button', { name: 'Retry' }) };
  }

  test('shows no zero balance', async () => {
    await renderFailedEarnings();

    expect(screen.queryByText('$0.00')).not.toBeOnTheScreen();
  });

  test('loads them on Retry', async () => {
    const { restoreRoute, retryButton } = await renderFailedEarnings();
    restoreRoute();

    await userEvent.press(retryButton);

    expect(await screen.findByText('$25.00')).toBeOnTheScreen();
  });
});

test('reports a pull to refresh that fails', async () => {
  const server = createTestServer();
  await renderApp({ server, user: await server.scenario.createPromoter(), route: '/earnings' });
  await screen.findByText('No withdrawals yet');
  server.failRoute('GET /earnings', { message: 'Try again later.' });

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
});
