import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';

import { createOwnedReferral, pressButton, renderApp } from '@test/app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

async function openScanner(permission = { granted: true, canAskAgain: true }) {
  const requestPermission = jest.fn();
  const refreshPermission = jest.fn();
  (useCameraPermissions as jest.Mock).mockReturnValue([
    permission,
    requestPermission,
    refreshPermission,
  ]);
  const fixture = await createOwnedReferral('sale', { acceptsLinkCodes: true });
  const app = await renderApp(fixture);
  await screen.findByLabelText('Promoter’s code');
  return { app, link: fixture.link, requestPermission, refreshPermission };
}

function emitCameraEvent(name: string, event: object) {
  return act(async () => fireEvent(screen.getByLabelText('Camera viewfinder'), name, event));
}

test('scanning a promoter’s link fills in its code', async () => {
  const { link } = await openScanner();

  await emitCameraEvent('barcodeScanned', { data: `${link.url}?c=instagram` });

  expect(screen.getByLabelText('Promoter’s code')).toHaveDisplayValue(link.code);
});

test('any other QR code is refused', async () => {
  await openScanner();

  await emitCameraEvent('barcodeScanned', { data: 'https://shop.example/menu' });

  expect(screen.getByText('That isn’t a Vouchmint code')).toBeOnTheScreen();
});

test('the camera permission is requested only on a tap', async () => {
  const { requestPermission } = await openScanner({ granted: false, canAskAgain: true });
  expect(requestPermission).not.toHaveBeenCalled();

  await pressButton('Use the camera');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a denied permission leads to the system settings', async () => {
  await openScanner({ granted: false, canAskAgain: false });

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the permission is read again on return to the app', async () => {
  const { app, refreshPermission } = await openScanner({ granted: false, canAskAgain: false });
  app.setAppState('background');
  refreshPermission.mockClear();

  app.setAppState('active');

  await waitFor(() => expect(refreshPermission).toHaveBeenCalledTimes(1));
});

test('a camera that fails to start can be retried', async () => {
  await openScanner();
  await emitCameraEvent('mountError', { message: 'Camera is in use' });

  await pressButton('Retry');

  expect(screen.getByLabelText('Camera viewfinder')).toBeOnTheScreen();
});
