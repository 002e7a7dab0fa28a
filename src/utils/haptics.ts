import * as Haptics from 'expo-haptics';

/** For a changed selection, such as a tab or a chip. */
export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

/** For a completed action: copy, join, approve, withdraw. */
export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
