import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

/** `banner` is for one part of a screen whose other parts have loaded. */
export const NOTICE_COMPONENTS = { screen: EmptyState, banner: Banner };

export type NoticeLayout = keyof typeof NOTICE_COMPONENTS;

interface ErrorStateProps {
  error: unknown;
  layout: NoticeLayout;
  onRetry: () => void;
}

export function ErrorState({ error, layout, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const Notice = NOTICE_COMPONENTS[layout];

  return (
    <Notice
      icon="alert-circle-outline"
      tone="error"
      title={t('components.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
