import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLive } from '@/hooks/useIsLive';

import { StatusBadge } from './StatusBadge';

/** Shown only while the event stream is connected. */
export function LiveBadge(): ReactElement | null {
  const { t } = useTranslation();
  const isLive = useIsLive();

  return isLive ? (
    <StatusBadge label={t('components.live')} tone="success" icon="circle-medium" />
  ) : null;
}
