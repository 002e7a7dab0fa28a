import { screen } from '@testing-library/react-native';

import { createTestServer, enterText, pressButton, renderApp } from '@test/app';

const ACCOUNT_EMAIL = 'ana@example.com';

async function renderPayoutAccount() {
  const server = createTestServer();
  const user = await server.scenario.createPromoter({
    email: ACCOUNT_EMAIL,
    hasPayoutEmail: false,
  });
  await renderApp({ server, user, route: '/settings/payout' });
  return { server, api: user.api };
}

async function submitField(label: string, text: string, buttonName: string) {
  await enterText(label, text);
  await pressButton(buttonName);
}

test('saves the address of the account, in any letter case, without a code', async () => {
  const { api } = await renderPayoutAccount();

  await submitField('Payout email', ' Ana@Example.com ', 'Save');

  await screen.findByText('Payout email saved');
  expect(await api.get('/me')).toMatchObject({ payoutEmail: ACCOUNT_EMAIL });
});

test('saves another address with the code sent to the account', async () => {
  const { server, api } = await renderPayoutAccount();
  await submitField('Payout email', 'payouts@example.com', 'Email me a code');
  await screen.findByText('Code sent');

  await submitField('Confirmation code', await server.scenario.getCode(ACCOUNT_EMAIL), 'Save');

  await screen.findByText('Payout email saved');
  expect(await api.get('/me')).toMatchObject({ payoutEmail: 'payouts@example.com' });
});

test('shows a refused code beside its field', async () => {
  const { server } = await renderPayoutAccount();
  server.failRoute('PUT /me/payout-email', {
    status: 422,
    code: 'invalid_code',
    message: 'Wrong code.',
  });
  await submitField('Payout email', 'payouts@example.com', 'Email me a code');

  await submitField('Confirmation code', '123456', 'Save');

  expect(await screen.findByHintText('Wrong code.')).toHaveDisplayValue('123456');
});

test('requests no code for a malformed address', async () => {
  const { server } = await renderPayoutAccount();

  await submitField('Payout email', 'payouts@example', 'Email me a code');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(server.countRequests('POST /me/payout-email/code')).toBe(0);
});
