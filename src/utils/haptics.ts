// Android has its own calls: there, the others use the Vibrator API, which is not meant for haptics.
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** The API level that added `AndroidHaptics.Confirm`. */
const ANDROID_CONFIRM_API_LEVEL = 30;

/** For a changed selection, such as a tab or a chip. */
export function playSelectionHaptic(): void {
  if (Platform.OS === 'android') {
    void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick);
  } else {
    void Haptics.selectionAsync();
  }
}

/** For a completed action: copy, join, approve, withdraw. */
export function playSuccessHaptic(): void {
  if (Platform.OS === 'android') {
    void Haptics.performAndroidHapticsAsync(
      Platform.Version >= ANDROID_CONFIRM_API_LEVEL
        ? Haptics.AndroidHaptics.Confirm
        : Haptics.AndroidHaptics.Virtual_Key,
    );
  } else {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }
}
