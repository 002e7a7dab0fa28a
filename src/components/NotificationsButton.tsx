import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreadCountQuery } from '@/api/notifications';
import { defineStyles, radii, spacing, useStyles } from '@/themes';

import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_BADGE_COUNT = 99;

/** The bell that opens the inbox, with the number of unread notifications. */
export function NotificationsButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const count = useUnreadCountQuery().data ?? 0;

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={count > 0 ? t('notifications.openUnread', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 ? (
        <View aria-hidden style={styles.badge}>
          <Text variant="badge" color="onError" allowFontScaling={false} numberOfLines={1}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: -spacing.xs,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
