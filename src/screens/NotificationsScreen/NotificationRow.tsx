import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notification } from '@/api/types';
import { DetailRow } from '@/components/DetailRow';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { useFormatters } from '@/i18n';
import { defineStyles, radii, useStyles } from '@/themes';
import { getNotificationContent } from '@/utils/notificationContent';

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const styles = useStyles(createStyles);
  const openNotification = useOpenNotification();
  const { body, ...content } = getNotificationContent(notification, t, formatters);

  return (
    <DetailRow
      {...content}
      details={[body, formatters.formatRelativeTime(notification.createdAt)]}
      iconBadge={
        notification.readAt ? null : (
          <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
        )
      }
      onPress={() => openNotification(notification)}
    />
  );
}

const createStyles = defineStyles(({ colors }) => ({
  unreadDot: {
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.round,
    backgroundColor: colors.error,
  },
}));
