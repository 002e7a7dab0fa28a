import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** Every push mirrors an inbox item, so the app reads the content from the inbox. */
export interface PushMessage {
  /** True when the user tapped the system's alert; false when it arrived in the foreground. */
  wasTapped: boolean;
}

export interface Push {
  getPermission: () => Promise<PushPermission>;
  /** Requests permission if needed. Resolves to the device token, or null on denial or failure. */
  register: () => Promise<string | null>;
  /** Returns a function that unsubscribes `handler`. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
}

/** Matches `defaultChannel` in app.json. */
const CHANNEL_ID = 'default';

async function requestDeviceToken(): Promise<string | null> {
  // Android 13 and later show the permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('notifications.title'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
}

export const devicePush: Push = {
  getPermission: async () => {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    // Android reports the status `denied` before the first prompt, so `status` is not usable.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  register: () => requestDeviceToken().catch(() => null),

  onMessage: (handler) => {
    function handleTap(): void {
      Notifications.clearLastNotificationResponse();
      handler({ wasTapped: true });
    }

    // The tap that launched the app happened before any listener existed.
    if (Notifications.getLastNotificationResponse()) handleTap();

    const subscriptions = [
      Notifications.addNotificationReceivedListener(() => handler({ wasTapped: false })),
      Notifications.addNotificationResponseReceivedListener(handleTap),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
