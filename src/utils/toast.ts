import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { IconName } from '@/components/Icon';

export type ToastTone = 'success' | 'error' | 'primary';

interface ToastOptions {
  message: string;
  /** A second line under the message. */
  description?: string;
  tone?: ToastTone;
  /** Replaces the tone's icon. */
  icon?: IconName;
  onPress?: () => void;
}

const VISIBILITY_MS: Record<ToastTone, number> = { success: 2500, primary: 4000, error: 6000 };

export function showToast({
  message,
  description,
  tone = 'success',
  icon,
  onPress,
}: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(description ? `${message}\n${description}` : message);
  Toast.show({
    type: tone,
    text1: message,
    text2: description,
    props: { icon },
    visibilityTime: VISIBILITY_MS[tone],
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}
