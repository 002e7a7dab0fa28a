import { screen, userEvent } from '@testing-library/react-native';

import { createTestServer, pressButton, renderApp } from '@test/app';

const route = '/settings/delete';

async function openConfirmation() {
  await userEvent.press(
    await screen.findByRole('button', { name: 'Delete my account', disabled: false }),
  );
  await screen.findByText('Delete your account?');
}

test('confirms the unpaid commission that a promoter gives up', async () => {
  const server = createTestServer();
  const { promoter } = await server.scenario.createAvailableBalance('25.00');
  await renderApp({ server, user: promoter, route });

  await openConfirmation();

  expect(screen.getByText('Unpaid commission')).toBeOnTheScreen();
  expect(screen.getByText('$25.00')).toBeOnTheScreen();
});

test('confirms the owed commission and unspent funds of a brand', async () => {
  const server = createTestServer();
  const referral = await server.scenario.createReferral();
  await server.scenario.createConversion(referral, { saleAmount: '50.00' });
  await server.scenario.fundBrand(referral.owner, '100.00');
  await renderApp({ server, user: referral.owner, route });

  await openConfirmation();

  expect(screen.getByText('$6.00')).toBeOnTheScreen();
  expect(screen.getByText('$94.00')).toBeOnTheScreen();
});

test('blocks deletion while a withdrawal is in progress', async () => {
  const server = createTestServer();
  const { promoter } = await server.scenario.createAvailableBalance('25.00');
  await promoter.api.post('/withdrawals');

  await renderApp({ server, user: promoter, route });

  expect(await screen.findByText(/^A withdrawal is on its way/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('deletes the account and returns to Welcome', async () => {
  const server = createTestServer();
  const user = await server.scenario.createPromoter();
  await renderApp({ server, user, route });
  await openConfirmation();

  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  await expect(user.api.get('/me')).rejects.toMatchObject({ status: 401 });
});
