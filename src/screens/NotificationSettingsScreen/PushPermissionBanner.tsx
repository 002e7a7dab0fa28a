import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/api/errorMessages';
import { Banner } from '@/components/Banner';
import { usePushPermission } from '@/hooks/usePushPermission';

export function PushPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();

  if (permission === undefined) return null;
  if (permission === 'granted') {
    return <Banner tone="success" message={t('settings.notifications.granted')} />;
  }

  // After a denial the system shows no further prompt, so only its settings can grant permission.
  const isDenied = permission === 'denied';
  const enablePush = isDenied ? openSettings : requestPermission;
  return (
    <Banner
      tone={isDenied ? 'warning' : 'primary'}
      icon="bell-off-outline"
      title={t('settings.notifications.pushOff.title')}
      message={t('settings.notifications.pushOff.message')}
      action={{
        label: t(`settings.notifications.pushOff.${isDenied ? 'openSettings' : 'turnOn'}`),
        onPress: () => void enablePush().catch(showErrorToast),
      }}
    />
  );
}
