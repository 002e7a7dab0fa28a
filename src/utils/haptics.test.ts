import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playSelectionHaptic, playSuccessHaptic } from './haptics';

const isAndroid = Platform.OS === 'android';

test('a selection plays the platform’s tick', () => {
  playSelectionHaptic();

  const expectedFunction = isAndroid ? Haptics.performAndroidHapticsAsync : Haptics.selectionAsync;
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test.each(
  isAndroid
    ? [
        { version: 29, play: Haptics.performAndroidHapticsAsync, expectedType: 'virtual-key' },
        { version: 30, play: Haptics.performAndroidHapticsAsync, expectedType: 'confirm' },
      ]
    : [{ version: '18.0', play: Haptics.notificationAsync, expectedType: 'success' }],
)('a success on version $version plays $expectedType', ({ version, play, expectedType }) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  playSuccessHaptic();

  expect(play).toHaveBeenCalledWith(expectedType);
});
