import type { Account } from '@dev/scenario';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createTestServer,
  createTestServices,
  enterText,
  pressButton,
  renderApp,
  waitUntilCached,
  type TestServer,
} from '@test/app';
import { act, screen, waitFor } from '@testing-library/react-native';

import { OFFLINE_CACHE_KEY } from '@/api/offlineCache';

async function signIn(server: TestServer, email: string) {
  await enterText('Email address', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  await enterText('Sign-in code', await server.scenario.getCode(email));
}

async function signOut() {
  await pressButton('Sign out');
  // The confirmation's button has the same name.
  await pressButton('Sign out');
  await screen.findByLabelText('Email address');
}

async function openSettings() {
  const server = createTestServer();
  const promoter = await server.scenario.createPromoter({ displayName: 'Maya Chen' });
  return { promoter, ...(await renderApp({ server, user: promoter, route: '/settings' })) };
}

function waitUntilRevoked({ api }: Account) {
  return waitFor(() => expect(api.get('/me')).rejects.toMatchObject({ status: 401 }));
}

describe('sign-in', () => {
  test('lasts across a relaunch', async () => {
    const { server, services, unmount } = await renderApp();
    const { user } = await server.scenario.createPromoter();
    await signIn(server, user.email);
    await screen.findByRole('heading', { name: 'Discover' });

    unmount();
    await renderApp({ services });

    expect(await screen.findByRole('heading', { name: 'Discover' })).toBeVisible();
  });

  test('switches a new device to the language of the account', async () => {
    const { server } = await renderApp();
    const { user } = await server.scenario.createPromoter({ language: 'ja' });

    await signIn(server, user.email);
    expect(await screen.findByRole('tab', { name: '探す' })).toBeSelected();
  });

  test('is offered when the keystore cannot be read', async () => {
    const services = createTestServices(createTestServer());
    jest.spyOn(services.tokenStore, 'load').mockRejectedValue(new Error('decryption failed'));

    await renderApp({ services });

    expect(screen.getByLabelText('Email address')).toBeVisible();
  });
});

describe('sign-out', () => {
  test('revokes the token', async () => {
    const { promoter } = await openSettings();

    await signOut();

    await waitUntilRevoked(promoter);
  });

  test('revokes the token when the keystore cannot be written', async () => {
    const { promoter, services } = await openSettings();
    const error = new Error('encryption failed');
    jest.spyOn(services.tokenStore, 'saveRevocationQueue').mockRejectedValue(error);
    jest.spyOn(services.tokenStore, 'clear').mockRejectedValue(error);

    await signOut();

    await waitUntilRevoked(promoter);
  });

  test('ends the session on the device without waiting for the server', async () => {
    const { server, services } = await openSettings();
    server.hangRoute('DELETE /auth/session');

    await signOut();

    expect(await services.tokenStore.load()).toBeNull();
  });

  test('removes the offline cache', async () => {
    await openSettings();
    await waitUntilCached('Maya Chen');

    await signOut();

    expect(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)).toBeNull();
  });

  test('is offered before onboarding', async () => {
    const server = createTestServer();
    await renderApp({ server, user: await server.scenario.createUser() });

    await pressButton('Use a different account');

    expect(await screen.findByLabelText('Email address')).toBeVisible();
  });
});

describe('sign-out while offline', () => {
  async function signOutOffline() {
    const app = await openSettings();
    app.setOnline(false);
    await signOut();
    return app;
  }

  test('revokes the token when the connection returns', async () => {
    const { promoter, setOnline } = await signOutOffline();

    setOnline(true);

    await waitUntilRevoked(promoter);
  });

  test('revokes the token at the next launch', async () => {
    const { promoter, services, unmount } = await signOutOffline();

    unmount();
    await renderApp({ services });

    await waitUntilRevoked(promoter);
  });

  test('retries a server error on return to the foreground', async () => {
    const { promoter, server, setOnline, setAppState } = await signOutOffline();
    const restoreRoute = server.failRoute('DELETE /auth/session');
    setOnline(true);
    await waitFor(() => expect(server.countRequests('DELETE /auth/session')).toBe(1));
    restoreRoute();

    setAppState('background');
    setAppState('active');

    await waitUntilRevoked(promoter);
  });

  test('discards a token that another device has revoked', async () => {
    const { promoter, services, setOnline } = await signOutOffline();
    await promoter.api.delete('/auth/sessions');

    setOnline(true);

    await waitFor(async () => expect(await services.tokenStore.loadRevocationQueue()).toEqual([]));
  });
});

describe('a revoked token', () => {
  test('returns to Welcome with an explanation', async () => {
    const { promoter } = await openSettings();

    await act(() => promoter.api.delete('/auth/sessions'));

    expect(await screen.findByLabelText('Email address')).toBeVisible();
    expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
  });

  test('leaves none of its data to the next account', async () => {
    const server = createTestServer();
    const { promoter, campaign } = await server.scenario.createReferral();
    const nextPromoter = await server.scenario.createPromoter();
    await renderApp({ server, user: promoter, route: '/links' });
    await waitUntilCached(campaign.title);
    await act(() => promoter.api.delete('/auth/sessions'));
    server.hangRoute('GET /links');

    await signIn(server, nextPromoter.user.email);
    await screen.findByRole('heading', { name: 'My Links' });

    expect(screen.queryByText(campaign.title)).toBeNull();
  });
});

test('a server error at launch offers Retry and keeps the session', async () => {
  const server = createTestServer();
  const restoreRoute = server.failRoute('GET /me');
  server.hangRoute('GET /stream');
  await renderApp({ server, user: await server.scenario.createPromoter() });
  await screen.findByText('We couldn’t load this');

  restoreRoute();
  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeVisible();
});
