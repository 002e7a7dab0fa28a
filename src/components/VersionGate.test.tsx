import { createTestServer, pressButton, renderApp } from '@test/app';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

const BANNER_TEXT = 'A new version of Vouchmint is available.';

function createServerWithVersions(latestVersion: string, minVersion: string) {
  const server = createTestServer();
  Object.assign(server.state.config, { latestVersion, minVersion });
  return server;
}

test('a version below the latest shows a banner whose button opens the store', async () => {
  const { services } = await renderApp({ server: createServerWithVersions('1.1.0', '1.0.0') });
  await screen.findByText(BANNER_TEXT);

  await pressButton('Update');

  expect(Linking.openURL).toHaveBeenCalledWith(services.storeUrl);
});

test('the banner can be dismissed', async () => {
  await renderApp({ server: createServerWithVersions('1.1.0', '1.0.0') });

  await pressButton('Dismiss');

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('a version below the minimum leaves Update as the only action', async () => {
  await renderApp({ server: createServerWithVersions('2.0.0', '2.0.0') });

  await screen.findByText('Update to continue');

  expect(screen.getByRole('button')).toHaveAccessibleName('Update');
});

test('an unreachable /config shows no alert', async () => {
  const server = createServerWithVersions('2.0.0', '2.0.0');
  server.disconnectRoute('GET /config');

  await renderApp({ server });
  await screen.findByText(/sign-in is unavailable/);

  expect(screen.queryByRole('button', { name: 'Update' })).toBeNull();
});
