import { screen, waitFor } from '@testing-library/react-native';

import {
  createTestServer,
  createTestServices,
  enterText,
  pressButton,
  renderApp,
  selectOption,
} from '@test/app';

test('asks for the brand before it gives a promoter the brand role', async () => {
  const server = createTestServer();
  const user = await server.scenario.createPromoter();
  await renderApp({ server, user, route: '/profile' });

  await selectOption('Both');
  await enterText('Brand name', 'Ember Roasters');
  await enterText('Website', 'ember.example');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Ember Roasters' })).toBeOnTheScreen();
  expect(await user.api.get('/me')).toMatchObject({ roles: ['promoter', 'brand'] });
});

test('restores the brand role at once when the account already has a brand', async () => {
  const server = createTestServer();
  const user = await server.scenario.createBrandOwner();
  await user.api.patch('/me', { body: { roles: ['promoter'] } });
  await renderApp({ server, user, route: '/profile' });

  await selectOption('Brand');

  expect(await screen.findByRole('tab', { name: 'Campaigns' })).toBeOnTheScreen();
});

test('keeps the role when the switch fails', async () => {
  const server = createTestServer();
  server.failRoute('PATCH /me', { message: 'Try again later.' });
  await renderApp({ server, user: await server.scenario.createBrandOwner(), route: '/profile' });

  await selectOption('Promoter');

  await screen.findByText('Try again later.');
  expect(screen.getByRole('radio', { name: 'Brand' })).toBeChecked();
});

test('shows the plan as active after Restore', async () => {
  const server = createTestServer();
  const user = await server.scenario.createBrandOwner({ hasPlan: false });
  const { services } = await renderApp({ server, user, route: '/profile' });
  await screen.findByText('No plan');
  await services.billing.purchase('brand_monthly');

  await pressButton('Restore purchase');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('offers no Restore where there is no store', async () => {
  const server = createTestServer();
  const services = createTestServices(server);
  services.billing.plans = [];
  const user = await server.scenario.createBrandOwner({ hasPlan: false });

  await renderApp({ server, services, user, route: '/profile' });

  await screen.findByText('No plan');
  expect(screen.queryByText('Restore purchase')).not.toBeOnTheScreen();
});

test('revokes the session when sign-out is confirmed', async () => {
  const server = createTestServer();
  const user = await server.scenario.createPromoter();
  await renderApp({ server, user, route: '/profile' });

  await pressButton('Sign out');
  await screen.findByText('Sign out of Vouchmint?');
  await pressButton('Sign out');

  await waitFor(() => expect(user.api.get('/me')).rejects.toMatchObject({ status: 401 }));
});
