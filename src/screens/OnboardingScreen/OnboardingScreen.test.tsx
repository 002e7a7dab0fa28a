import { createTestServer, enterText, pressButton, renderApp, selectOption } from '@test/app';
import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

async function startOnboarding(role: 'Promoter' | 'Brand' | 'Both') {
  const server = createTestServer();
  const user = await server.scenario.createUser();
  await renderApp({ server, user });
  await selectOption(role);
  await pressButton('Continue');
  await enterText('Display name', ' Maya Chen ');
  return { server, api: user.api };
}

async function enterBrand() {
  await enterText('Brand name', 'Ember Roasters');
  await enterText('Website', 'ember.example/shop');
}

async function pickLogo(fileSize = 1000) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///logo.png', width: 512, height: 512, fileSize }],
  });
  await pressButton(/logo/);
}

async function finishOnboarding() {
  await pressButton('Get started');
  await screen.findByRole('tab', { name: 'Profile' });
}

test('saves a promoter with the country and currency of the device', async () => {
  const { api } = await startOnboarding('Promoter');

  await finishOnboarding();

  expect(await api.get('/me')).toMatchObject({
    displayName: 'Maya Chen',
    country: 'US',
    currency: 'USD',
    roles: ['promoter'],
  });
});

test('saves both roles when Both is chosen', async () => {
  const { api } = await startOnboarding('Both');
  await enterBrand();

  await finishOnboarding();

  expect((await api.get('/me')).roles).toEqual(['promoter', 'brand']);
});

test('creates the brand with its website and logo', async () => {
  const { api } = await startOnboarding('Brand');
  await enterBrand();
  await pickLogo();

  await finishOnboarding();

  expect(await api.get('/me/brand')).toMatchObject({
    name: 'Ember Roasters',
    website: 'https://ember.example/shop',
    logoUrl: expect.any(String),
  });
});

test('requires a website for an online brand', async () => {
  await startOnboarding('Brand');
  await enterText('Brand name', 'Ember Roasters');

  await pressButton('Get started');

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill in this field.');
});

test('accepts a local business without a website', async () => {
  const { api } = await startOnboarding('Brand');
  await enterText('Brand name', 'Corner Cafe');
  await pressButton('Category');
  await selectOption('Local');

  await finishOnboarding();

  expect(await api.get('/me/brand')).toMatchObject({ category: 'local', website: null });
});

test('refuses a logo over 10 MB when it is picked', async () => {
  await startOnboarding('Brand');

  await pickLogo(11 * 1024 * 1024);

  expect(await screen.findByText('Choose an image of 10 MB or less.')).toBeVisible();
});

test('shows the refusal of a logo beside its field', async () => {
  const { server } = await startOnboarding('Brand');
  server.failRoute('PUT /me/brand/logo', { status: 422, message: 'Use a PNG image.' });
  await enterBrand();
  await pickLogo();

  await pressButton('Get started');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use a PNG image.');
});

test('a second attempt reuses the brand that the first one created', async () => {
  const { server } = await startOnboarding('Brand');
  const reconnect = server.disconnectRoute('PATCH /me');
  await enterBrand();
  await pressButton('Get started');
  await screen.findByText(/can’t reach Vouchmint/);

  reconnect();
  await finishOnboarding();

  expect(server.countRequests('POST /brands')).toBe(1);
});

test('asks before Back discards typed text', async () => {
  await startOnboarding('Promoter');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
