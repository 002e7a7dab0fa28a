import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Switch } from 'react-native';

import type { PushPermission } from '@/services';
import { createTestServer, createTestServices, pressButton, renderApp, setSwitch } from '@test/app';

async function renderNotificationSettings(permission: PushPermission = 'granted') {
  const server = createTestServer();
  const services = createTestServices(server);
  services.push.permission = permission;
  const user = await server.scenario.createPromoter();
  await renderApp({ server, services, user, route: '/settings/notifications' });
  return { server, api: user.api };
}

test('saves a muted category', async () => {
  const { api } = await renderNotificationSettings();

  await setSwitch('Payments', false);

  await waitFor(() => expect(api.get('/me')).resolves.toMatchObject({ mutedAlerts: ['payments'] }));
});

test('turns a switch back on when the change is not saved', async () => {
  const { server } = await renderNotificationSettings();
  server.failRoute('PATCH /me', { message: 'Try again later.' });

  await setSwitch('Payments', false);

  await screen.findByText('Try again later.');
  // Testing Library reads a checked state only from the iOS switch.
  const getSwitchValues = () => screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.value);
  await waitFor(() => expect(getSwitchValues()).toEqual([true, true, true]));
});

test('requests push permission with Turn on', async () => {
  await renderNotificationSettings('undetermined');

  await pressButton('Turn on');

  expect(await screen.findByText(/^Push notifications are allowed/)).toBeOnTheScreen();
});

test('leads to the system settings after a denial', async () => {
  await renderNotificationSettings('denied');

  await pressButton('Open system settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});
