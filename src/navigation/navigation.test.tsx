import { createTestServer, pressButton, renderApp } from '@test/app';
import { screen } from '@testing-library/react-native';

test.each([
  { roles: ['promoter'], expectedTabs: ['Discover', 'My Links', 'Earnings', 'Profile'] },
  { roles: ['brand'], expectedTabs: ['Discover', 'Campaigns', 'Earnings', 'Profile'] },
  {
    roles: ['promoter', 'brand'],
    expectedTabs: ['Discover', 'My Links', 'Campaigns', 'Earnings', 'Profile'],
  },
])('shows the tabs of the roles $roles', async ({ roles, expectedTabs }) => {
  const server = createTestServer();

  await renderApp({ server, user: await server.scenario.createBrandOwner({ roles }) });

  const tabs = await screen.findAllByRole('tab');
  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expectedTabs);
});

test('a brand starts on Campaigns', async () => {
  const server = createTestServer();

  await renderApp({ server, user: await server.scenario.createBrandOwner() });

  expect(await screen.findByRole('tab', { name: 'Campaigns' })).toBeSelected();
});

test('Back leads from a deep-linked screen to the tabs', async () => {
  const server = createTestServer();
  await renderApp({
    server,
    user: await server.scenario.createPromoter(),
    route: '/notifications',
  });

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('a deep link opens Welcome while signed out', async () => {
  await renderApp({ route: '/settings' });

  expect(screen.getByLabelText('Email address')).toBeVisible();
});
