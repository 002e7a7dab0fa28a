import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import type { Billing, BillingResult } from '@/services';
import { unavailableBilling } from '@/services/billing';
import {
  createTestServer,
  createTestServices,
  pressButton,
  renderApp,
  selectOption,
} from '@test/app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

/** Taps Create as a brand without a plan. */
async function openPaywall(billingOverrides: Partial<Billing> = {}, server = createTestServer()) {
  const user = await server.scenario.createBrandOwner({ hasPlan: false, email: 'sam@example.com' });
  const services = createTestServices(server);
  Object.assign(services.billing, billingOverrides);
  await renderApp({ server, services, user, route: '/campaigns' });
  await pressButton('Create campaign');

  const getPlanStatus = async () => (await user.api.get('/me/brand')).planStatus;
  return { server, user, getPlanStatus };
}

test('acceptance 2: Create without a plan opens the paywall, and a purchase opens the editor', async () => {
  const { getPlanStatus } = await openPaywall();

  await pressButton('Subscribe');

  expect(await screen.findByText('New campaign')).toBeOnTheScreen();
  expect(await getPlanStatus()).toBe('active');
});

test('the paywall lists the plan with its monthly price from the store', async () => {
  await openPaywall();

  expect(await screen.findByRole('radio', { name: /Vouchmint Brand/ })).toHaveTextContent(
    /\$29\.00per month/,
  );
});

test('Subscribe purchases the selected plan', async () => {
  const purchase = jest.fn().mockResolvedValue({ status: 'cancelled' });
  const plans = ['Starter', 'Growth'].map((name) => ({
    id: name.toLowerCase(),
    name,
    price: '9',
    currency: 'USD',
  }));
  await openPaywall({ purchase, getPlans: async () => plans });

  await selectOption(/Growth/);
  await pressButton('Subscribe');

  expect(purchase).toHaveBeenCalledWith('growth');
});

test('a slow purchase shows a spinner and ignores a second tap', async () => {
  const purchase = jest.fn(() => new Promise<BillingResult>(() => undefined));
  await openPaywall({ purchase });

  await pressButton('Subscribe');
  await screen.findByRole('button', { name: 'Subscribe', busy: true });
  await pressButton('Subscribe');

  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a cancelled purchase returns to the paywall without a message', async () => {
  let resolvePurchase = (_: BillingResult) => {};
  await openPaywall({ purchase: () => new Promise((resolve) => (resolvePurchase = resolve)) });
  await pressButton('Subscribe');
  await screen.findByRole('button', { name: 'Subscribe', busy: true });

  resolvePurchase({ status: 'cancelled' });

  expect(await screen.findByRole('button', { name: 'Subscribe', busy: false })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed purchase shows an error and leaves the plan unchanged', async () => {
  const { getPlanStatus } = await openPaywall({ purchase: async () => ({ status: 'failed' }) });

  await pressButton('Subscribe');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Your plan hasn’t changed/);
  expect(await getPlanStatus()).toBe('none');
});

test('Restore completes a purchase whose receipt did not reach the server', async () => {
  const { server } = await openPaywall();
  const reconnectRoute = server.disconnectRoute('POST /billing/receipts');
  await pressButton('Subscribe');
  await screen.findByText(/You won’t be charged again/);
  reconnectRoute();

  await pressButton('Restore purchase');

  expect(await screen.findByText('New campaign')).toBeOnTheScreen();
});

test('Restore says so when there is no earlier purchase', async () => {
  await openPaywall();

  await pressButton('Restore purchase');

  expect(await screen.findByText(/no earlier purchase/)).toBeOnTheScreen();
});

describe('where store purchases are unavailable', () => {
  test('the plan request is a mail to the operator that names the account', async () => {
    await openPaywall(unavailableBilling);

    await pressButton('Request a plan by email');

    expect(openURL).toHaveBeenCalledWith(
      expect.stringMatching(/^mailto:support@vouchmint\.example\?.*sam%40example\.com/),
    );
  });

  test('without a support address, the paywall shows the account email to pass on', async () => {
    const server = createTestServer();
    server.state.config.supportEmail = null;

    await openPaywall(unavailableBilling, server);

    expect(await screen.findByText('sam@example.com')).toBeOnTheScreen();
  });

  test('the editor opens when the plan is activated outside the app', async () => {
    const { server, user } = await openPaywall(unavailableBilling);
    await screen.findByText('Ask us to activate your plan');

    await server.scenario.purchasePlan(user);

    expect(await screen.findByText('New campaign')).toBeOnTheScreen();
  });
});
