import { openURL } from 'expo-linking';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConfigQuery } from '@/api/config';
import { useServices } from '@/services';
import { showToast } from '@/utils/toast';
import { getUpdateRequirement } from '@/utils/versions';

import { EmptyState } from './EmptyState';
import { MessageScreen } from './MessageScreen';
import { UpdateBanner } from './UpdateBanner';

interface VersionGateProps extends PropsWithChildren {
  isBannerDismissed: boolean;
  onDismissBanner: () => void;
}

/** Puts a banner above `children` when an update exists, and replaces them when it is required. */
export function VersionGate({
  isBannerDismissed,
  onDismissBanner,
  children,
}: VersionGateProps): ReactElement {
  const { t } = useTranslation();
  const { appVersion, storeUrl } = useServices();
  const config = useConfigQuery().data;
  const requirement = config ? getUpdateRequirement(appVersion, config) : 'none';
  const hasBanner = requirement === 'optional' && !isBannerDismissed;

  // The banner covers the status bar, so the screens under it need no top inset.
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );

  const openStore = (): void => {
    openURL(storeUrl).catch(() => showToast({ message: t('update.storeFailed'), tone: 'error' }));
  };

  if (requirement === 'required') {
    return (
      <MessageScreen>
        <EmptyState
          icon="cellphone-arrow-down"
          title={t('update.required.title')}
          message={t('update.required.message', { version: appVersion })}
          action={{ label: t('update.action'), onPress: openStore }}
        />
      </MessageScreen>
    );
  }

  return (
    <>
      {hasBanner ? <UpdateBanner onUpdate={openStore} onDismiss={onDismissBanner} /> : null}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
