import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';

import { Banner } from './Banner';

interface RetryBannerProps {
  error: unknown;
  onRetry: () => void;
}

/** Offers Retry for a connection error, and renders nothing for any other `error`. */
export function RetryBanner({ error, onRetry }: RetryBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isConnectionError(error)) return null;

  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
