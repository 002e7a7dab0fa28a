import { setStringAsync } from 'expo-clipboard';
import Toast from 'react-native-toast-message';

import { copyToClipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('a refused copy shows an error in place of the confirmation', async () => {
  jest.mocked(setStringAsync).mockRejectedValue(new Error('clipboard service unavailable'));
  const showToast = jest.spyOn(Toast, 'show');

  await copyToClipboard('K7M2QX9A', 'Copied');

  expect(showToast.mock.calls).toEqual([[expect.objectContaining({ type: 'error' })]]);
});
