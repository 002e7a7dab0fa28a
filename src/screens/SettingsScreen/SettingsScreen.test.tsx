import { screen } from '@testing-library/react-native';

import { darkPalette } from '@/themes/palettes';
import {
  createTestServer,
  createTestServices,
  pressButton,
  renderApp,
  selectOption,
} from '@test/app';

async function createSettingsOptions() {
  const server = createTestServer();
  const user = await server.scenario.createPromoter();
  return { server, user, services: createTestServices(server), route: '/settings' };
}

test('applies the dark appearance at once', async () => {
  await renderApp(await createSettingsOptions());

  await selectOption('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: darkPalette.onSurface,
  });
});

test('applies the appearance to the views that the system draws', async () => {
  const { services } = await renderApp(await createSettingsOptions());

  await selectOption('Dark');

  expect(services.systemAppearance.setAppearance).toHaveBeenLastCalledWith('dark');
});

test('shows the version of the app', async () => {
  const { services } = await renderApp(await createSettingsOptions());

  expect(await screen.findByText(services.appVersion)).toBeOnTheScreen();
});

test('omits Passkeys on a device without support', async () => {
  const options = await createSettingsOptions();
  options.services.passkeys.isSupported.mockReturnValue(false);

  await renderApp(options);

  await screen.findByRole('heading', { name: 'Security' });
  expect(screen.queryByText('Passkeys')).not.toBeOnTheScreen();
});

test('revokes the session of another device with Sign out on all devices', async () => {
  const options = await createSettingsOptions();
  const otherDevice = await options.server.scenario.createPromoter({
    email: options.user.user.email,
  });
  await renderApp(options);

  await pressButton('Sign out on all devices');
  await pressButton('Sign out');

  await screen.findByRole('button', { name: 'Email me a code' });
  await expect(otherDevice.api.get('/me')).rejects.toMatchObject({ status: 401 });
});
