import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMeMutation } from '@/api/account';
import { showErrorToast } from '@/api/errorMessages';
import type { AlertCategory } from '@/api/types';
import { useCurrentUser } from '@/auth';
import type { IconName } from '@/components/Icon';
import { RowSection } from '@/components/RowSection';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useIsOnline';

import { PushPermissionBanner } from './PushPermissionBanner';

const ALERT_ROWS: { category: AlertCategory; icon: IconName }[] = [
  { category: 'conversions', icon: 'receipt-text-outline' },
  { category: 'payments', icon: 'wallet-outline' },
  { category: 'campaigns', icon: 'bullhorn-outline' },
];

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const mutation = useUpdateMeMutation();
  // A switch moves at once, and moves back if the request fails.
  const mutedAlerts = (mutation.isPending && mutation.variables.mutedAlerts) || user.mutedAlerts;

  function setAlertEnabled(category: AlertCategory, isEnabled: boolean): void {
    const otherAlerts = mutedAlerts.filter((mutedCategory) => mutedCategory !== category);
    mutation.mutate(
      { mutedAlerts: isEnabled ? otherAlerts : [...otherAlerts, category] },
      { onError: showErrorToast },
    );
  }

  return (
    <ScrollScreen title={t('notifications.title')}>
      <PushPermissionBanner />
      <RowSection label={t('settings.notifications.alerts')}>
        {ALERT_ROWS.map(({ category, icon }) => (
          <SwitchRow
            key={category}
            icon={icon}
            title={t(`settings.notifications.categories.${category}.title`)}
            subtitle={t(`settings.notifications.categories.${category}.description`)}
            isDisabled={!isOnline}
            value={!mutedAlerts.includes(category)}
            onValueChange={(isEnabled) => setAlertEnabled(category, isEnabled)}
          />
        ))}
      </RowSection>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('settings.notifications.inboxNote')}
      </Text>
    </ScrollScreen>
  );
}
