import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/components/Skeleton';
import { useIsForeground } from '@/hooks/useIsForeground';
import { radii } from '@/themes';

import { ScannerNotice } from './ScannerNotice';
import { Viewfinder, VIEWFINDER_HEIGHT, type ViewfinderProps } from './Viewfinder';

/** The viewfinder, or whatever stands between the user and it. */
export function CodeScanner({ onScan }: Pick<ViewfinderProps, 'onScan'>): ReactElement {
  const { t } = useTranslation();
  const isForeground = useIsForeground();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });
  const [hasFailed, setHasFailed] = useState(false);

  // The permission may have changed in the system settings.
  useEffect(() => {
    if (isForeground) void refreshPermission();
  }, [isForeground, refreshPermission]);

  if (!permission) return <Skeleton height={VIEWFINDER_HEIGHT} radius={radii.metricsCard} />;

  if (hasFailed) {
    return (
      <ScannerNotice
        icon="camera-off-outline"
        title={t('recordSale.scanner.failedTitle')}
        message={t('recordSale.scanner.failedMessage')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }

  if (permission.granted) return <Viewfinder onScan={onScan} onError={() => setHasFailed(true)} />;

  return permission.canAskAgain ? (
    <ScannerNotice
      icon="qrcode-scan"
      title={t('recordSale.scanner.askTitle')}
      message={t('recordSale.scanner.askMessage')}
      action={{ label: t('recordSale.scanner.allow'), onPress: requestPermission }}
    />
  ) : (
    <ScannerNotice
      icon="camera-off-outline"
      title={t('recordSale.scanner.deniedTitle')}
      message={t('recordSale.scanner.deniedMessage')}
      action={{ label: t('recordSale.scanner.openSettings'), onPress: openSettings }}
    />
  );
}
