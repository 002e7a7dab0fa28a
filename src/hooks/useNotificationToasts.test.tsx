import { notifyUser } from '@dev/server/domain/notifications';
import { createTestServer, renderApp } from '@test/app';
import { fireEvent, screen } from '@testing-library/react-native';

import type { AlertCategory, NotificationKind } from '@/api/types';

/** Launches with one unread notification, whose badge shows that the inbox has loaded. */
async function launchApp(mutedAlerts: AlertCategory[] = []) {
  const server = createTestServer();
  const promoter = await server.scenario.createPromoter({ mutedAlerts });
  const sendNotification = (kind: NotificationKind) =>
    notifyUser(server.state, promoter.user.id, kind, { amount: '25.00', currency: 'USD' });
  sendNotification('campaign_paused');
  await renderApp({ server, user: promoter });
  await screen.findByLabelText('Notifications, 1 unread');
  return { sendNotification };
}

test('shows a toast for a notification that arrives while the app is open', async () => {
  const { sendNotification } = await launchApp();

  sendNotification('withdrawal_paid');

  expect(await screen.findByText('$25.00 was sent to your payout account.')).toBeOnTheScreen();
});

test('shows no toast for what arrived before the launch', async () => {
  await launchApp();

  expect(screen.queryByText('Campaign paused')).toBeNull();
});

test('tapping the toast opens the screen of its notification', async () => {
  const { sendNotification } = await launchApp();
  sendNotification('withdrawal_paid');

  fireEvent.press(await screen.findByText('Withdrawal paid'));

  expect(await screen.findByRole('tab', { name: 'Earnings' })).toBeSelected();
});

test('summarizes notifications that arrive together in one toast', async () => {
  const { sendNotification } = await launchApp();

  sendNotification('withdrawal_failed');
  sendNotification('withdrawal_paid');

  expect(await screen.findByText('And 1 more notification')).toBeOnTheScreen();
});

test('does not repeat the toast of a group that keeps growing', async () => {
  const { sendNotification } = await launchApp();
  sendNotification('conversion_recorded');
  await screen.findByText('New conversion');

  sendNotification('withdrawal_paid');
  sendNotification('conversion_recorded');

  expect(await screen.findByText('$25.00 was sent to your payout account.')).toBeOnTheScreen();
});

test('a muted category is counted but shows no toast', async () => {
  const { sendNotification } = await launchApp(['payments']);

  sendNotification('withdrawal_paid');
  await screen.findByLabelText('Notifications, 2 unread');

  expect(screen.queryByText('Withdrawal paid')).toBeNull();
});
