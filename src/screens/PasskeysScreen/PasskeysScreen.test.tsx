import { screen, waitFor } from '@testing-library/react-native';

import { createTestServer, pressButton, renderApp } from '@test/app';

async function renderPasskeys() {
  const server = createTestServer();
  const user = await server.scenario.createPromoter();
  const { services } = await renderApp({ server, user, route: '/settings/passkeys' });
  await screen.findByText('No passkeys yet');
  return { server, createCredential: services.passkeys.createCredential };
}

test('lists a passkey once it is registered', async () => {
  await renderPasskeys();

  await pressButton('Add a passkey');

  expect(await screen.findByText('Not used yet')).toBeOnTheScreen();
});

test('registers nothing when the system prompt is cancelled', async () => {
  const { server, createCredential } = await renderPasskeys();
  createCredential.mockResolvedValue(null);

  await pressButton('Add a passkey');

  await waitFor(() => expect(createCredential).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Add a passkey', busy: false });
  expect(server.countRequests('POST /auth/passkeys/registration')).toBe(0);
});

test('reports a device that cannot create a passkey', async () => {
  const { createCredential } = await renderPasskeys();
  createCredential.mockRejectedValue(new Error('InvalidStateError'));

  await pressButton('Add a passkey');

  expect(await screen.findByText(/couldn’t create a passkey/)).toBeOnTheScreen();
});

test('removes a passkey on confirmation', async () => {
  await renderPasskeys();
  await pressButton('Add a passkey');

  await pressButton(/^Remove passkey/);
  await pressButton('Remove');

  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});
