import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationsQuery } from '@/api/notifications';
import type { Notification } from '@/api/types';
import { useCurrentUser } from '@/auth';
import { useFormatters } from '@/i18n';
import { getNotificationContent } from '@/utils/notificationContent';
import { showToast } from '@/utils/toast';

import { useOpenNotification } from './useOpenNotification';

/** A group that keeps growing, such as a burst of sales, gets at most one toast in this time. */
const GROUP_TOAST_INTERVAL_MS = 30_000;

/** Shows a toast for the notifications that arrive while the app is running. */
export function useNotificationToasts(): void {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const openNotification = useOpenNotification();
  const { mutedAlerts } = useCurrentUser();
  const lastToastTimeRef = useRef(0);

  useNewNotifications((newNotifications) => {
    const allowsGroups = Date.now() - lastToastTimeRef.current >= GROUP_TOAST_INTERVAL_MS;
    const notifications = newNotifications.filter(
      ({ readAt, category, count }) =>
        !readAt && !mutedAlerts.includes(category) && (count === 1 || allowsGroups),
    );
    const [newest] = notifications;
    if (!newest) return;

    lastToastTimeRef.current = Date.now();
    const { icon, title, body } = getNotificationContent(newest, t, formatters);
    if (notifications.length === 1) {
      showToast({
        tone: 'primary',
        icon,
        message: title,
        description: body,
        onPress: () => openNotification(newest),
      });
    } else {
      showToast({
        tone: 'primary',
        message: title,
        description: t('notifications.more', { count: notifications.length - 1 }),
        onPress: () => navigation.navigate('Notifications'),
      });
    }
  });
}

/** Calls `onArrival`, newest first, with what each refetch adds to the first fetch of the inbox. */
function useNewNotifications(onArrival: (notifications: Notification[]) => void): void {
  const { data, dataUpdatedAt } = useNotificationsQuery();
  const [mountTime] = useState(Date.now);
  // Data from the offline cache would make everything since the last launch count as new.
  const notifications = dataUpdatedAt >= mountTime ? data : undefined;
  const knownIdsRef = useRef<Set<string>>(null);
  const handleArrival = useEffectEvent(onArrival);

  useEffect(() => {
    if (!notifications) return;
    const knownIds = knownIdsRef.current;
    knownIdsRef.current = new Set(notifications.map(({ id }) => id));
    if (!knownIds) return;

    // A group gets a new id whenever it grows. Unknown ids after a known one are older pages.
    const knownIndex = notifications.findIndex(({ id }) => knownIds.has(id));
    handleArrival(knownIndex === -1 ? notifications : notifications.slice(0, knownIndex));
  }, [notifications]);
}
