import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { createTestServer, enterText, pressButton, renderApp } from '@test/app';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(() => Promise.resolve({ type: 'cancel' })),
}));

/** Opens the Fund sheet of a brand that owes 6.00 USD and has no funds. */
async function openFundSheet() {
  const server = createTestServer();
  const referral = await server.scenario.createReferral();
  const { owner } = referral;
  await server.scenario.approveConversion(owner, await server.scenario.createConversion(referral));
  await renderApp({ server, user: owner, route: '/earnings' });
  await pressButton('Fund $6.00');
  return { server, owner };
}

async function submitAmount(amount: string) {
  await enterText('Amount', amount);
  await pressButton('Continue to checkout');
}

async function renderUnpaidFunding() {
  const server = createTestServer();
  const owner = await server.scenario.createBrandOwner();
  const funding = await owner.api.post('/fundings', { body: { amount: '80.00', currency: 'USD' } });
  await renderApp({ server, user: owner, route: '/earnings' });
  return { server, funding, row: await screen.findByRole('button', { name: 'Awaiting payment' }) };
}

test('suggests the shortfall as the amount', async () => {
  await openFundSheet();

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('6.00');
});

test('opens the checkout for an amount typed with a decimal comma', async () => {
  const { owner } = await openFundSheet();

  await submitAmount('120,5');

  await screen.findByText('$120.50');
  const [funding] = (await owner.api.get('/fundings')).items;
  expect(openBrowserAsync).toHaveBeenLastCalledWith(funding?.checkoutUrl, expect.anything());
});

test('leaves a funding unpaid when the browser returns', async () => {
  await openFundSheet();

  await submitAmount('6');

  expect(await screen.findByText('Awaiting payment')).toBeOnTheScreen();
});

test('refuses an ambiguous amount and names the cause', async () => {
  const { server } = await openFundSheet();

  await submitAmount('1,234');

  expect(await screen.findByText(/could mean thousands or decimals/)).toBeOnTheScreen();
  expect(server.countRequests('POST /fundings')).toBe(0);
});

test('keeps the typed amount when the checkout cannot be created', async () => {
  const { server } = await openFundSheet();
  server.failRoute('POST /fundings', { message: 'The provider is unavailable.' });

  await submitAmount('75');

  await screen.findByText('The provider is unavailable.');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('75');
});

test('reopens the checkout of an unpaid funding', async () => {
  const { funding, row } = await renderUnpaidFunding();

  await userEvent.press(row);

  await waitFor(() =>
    expect(openBrowserAsync).toHaveBeenLastCalledWith(funding.checkoutUrl, expect.anything()),
  );
});

test('shows a funding as completed when the provider confirms it', async () => {
  const { server, funding } = await renderUnpaidFunding();

  await act(() => server.scenario.settleFunding(funding, 'complete'));

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});
