import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/api/errorMessages';
import {
  useMarkReadMutation,
  useNotificationsQuery,
  useUnreadCountQuery,
} from '@/api/notifications';
import type { Notification } from '@/api/types';
import type { ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { SectionHeader } from '@/components/SectionHeader';
import type { RootScreenProps } from '@/navigation/types';

import { NotificationRow } from './NotificationRow';

function renderNotification(notification: Notification): ReactElement {
  return <NotificationRow notification={notification} />;
}

export function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const notificationsQuery = useNotificationsQuery();
  const unreadCountQuery = useUnreadCountQuery();
  const markRead = useMarkReadMutation();

  const markAllAction: ButtonProps = {
    icon: 'check-all',
    label: t('notifications.markAllRead'),
    isLoading: markRead.isPending,
    requiresConnection: true,
    onPress: () => markRead.mutate({}, { onError: showErrorToast }),
  };

  return (
    <ListScreen
      title={t('notifications.title')}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('notifications.settings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      query={notificationsQuery}
      onRefresh={unreadCountQuery.refetch}
      layout="grouped"
      renderItem={renderNotification}
      listHeader={
        notificationsQuery.data?.length ? (
          <SectionHeader
            title={t('notifications.recent')}
            action={unreadCountQuery.data ? markAllAction : undefined}
          />
        ) : null
      }
      emptyState={
        <EmptyState
          icon="bell-outline"
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
          action={{
            label: t('brand.empty.action'),
            variant: 'secondary',
            onPress: () => navigation.popTo('Home', { screen: 'Discover' }),
          }}
        />
      }
    />
  );
}
