import {
  advanceTime,
  createTestServer,
  enableFakeTimers,
  createTestServices,
  enterText,
  pressButton,
  renderApp,
} from '@test/app';
import { screen, waitFor } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';

async function requestCode(email: string) {
  await enterText('Email address', email);
  await pressButton('Email me a code');
}

describe('email sign-in', () => {
  test('sends the code to the address without its spaces and capitals', async () => {
    await renderApp();

    await requestCode('  Maya@Example.com ');

    expect(await screen.findByText(/we sent to maya@example\.com/)).toBeVisible();
  });

  test('explains a malformed address without sending it', async () => {
    const { server } = await renderApp();

    await requestCode('maya@example');

    expect(await screen.findByText(/Enter an email address/)).toBeVisible();
    expect(server.countRequests('POST /auth/code/request')).toBe(0);
  });

  test('shows the message of a refusal', async () => {
    const { server } = await renderApp();
    server.failRoute('POST /auth/code/request', { status: 429, message: 'Too many attempts.' });

    await requestCode('maya@example.com');

    expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen();
  });

  test('ignores a second tap while the request is running', async () => {
    const { server } = await renderApp();
    server.hangRoute('POST /auth/code/request');

    await requestCode('maya@example.com');
    await pressButton('Email me a code');

    expect(server.countRequests('POST /auth/code/request')).toBe(1);
  });

  test('times out after 15 seconds, and Retry sends the request again', async () => {
    enableFakeTimers();
    const { server } = await renderApp();
    const resumeRoute = server.hangRoute('POST /auth/code/request');
    await requestCode('maya@example.com');

    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(await screen.findByText(/took too long/, {}, { timeout: 100 })).toBeVisible();
    resumeRoute();
    await pressButton('Retry');

    expect(await screen.findByText('Check your email')).toBeVisible();
  });
});

describe('an unreachable server', () => {
  test('disables sign-in with a message while the device is offline', async () => {
    await renderApp({ isOnline: false });

    expect(screen.getByText(/sign-in is unavailable/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Use a passkey' })).toBeDisabled();
  });

  test('enables sign-in when Retry reaches the server', async () => {
    const server = createTestServer();
    const reconnect = server.disconnectRoute('.*');
    await renderApp({ server });
    await screen.findByText(/sign-in is unavailable/);

    reconnect();
    await pressButton('Retry');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Email me a code' })).toBeEnabled(),
    );
  });
});

describe('passkey sign-in', () => {
  test('signs in without an email address', async () => {
    const { server } = await renderApp();
    const { api } = await server.scenario.createPromoter();
    const { challengeId } = await api.post('/auth/passkeys/registration/options');
    await api.post('/auth/passkeys/registration', {
      body: { challengeId, credential: { id: 'test-credential' } },
    });

    await pressButton('Use a passkey');

    expect(await screen.findByRole('heading', { name: 'Discover' })).toBeVisible();
  });

  test('is absent on a device without support', async () => {
    const services = createTestServices(createTestServer());
    services.passkeys.isSupported.mockReturnValue(false);

    await renderApp({ services });

    expect(screen.queryByRole('button', { name: 'Use a passkey' })).toBeNull();
  });

  test('shows no error when the user cancels', async () => {
    const { services } = await renderApp();
    services.passkeys.getCredential.mockResolvedValue(null);

    await pressButton('Use a passkey');
    await waitFor(() => expect(services.passkeys.getCredential).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Use a passkey', busy: false });

    expect(screen.queryByText(/couldn’t use a passkey/)).toBeNull();
  });

  test('suggests a code when the device has no passkey', async () => {
    const { services } = await renderApp();
    services.passkeys.getCredential.mockRejectedValue(new Error('NoCredentials'));

    await pressButton('Use a passkey');

    expect(await screen.findByText(/couldn’t use a passkey/)).toBeOnTheScreen();
  });
});
