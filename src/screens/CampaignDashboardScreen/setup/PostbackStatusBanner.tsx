import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Campaign, PostbackLogEntry } from '@/api/types';
import { Banner } from '@/components/Banner';
import { useFormatters } from '@/i18n';

interface PostbackStatusBannerProps {
  campaign: Campaign;
  latestEntry: PostbackLogEntry | undefined;
}

/** Whether the integration works, judged by the latest postback. */
export function PostbackStatusBanner({
  campaign,
  latestEntry,
}: PostbackStatusBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  if (!latestEntry) {
    const state = campaign.destinationUrl ? 'waiting' : 'optional';
    return (
      <Banner
        icon="access-point"
        title={t(`setup.status.${state}Title`)}
        message={t(`setup.status.${state}Message`)}
      />
    );
  }

  const { result, errorMessage, receivedAt } = latestEntry;
  const receiptTime = t('setup.status.receivedAt', { time: formatDateTime(receivedAt) });

  return result === 'refused' ? (
    <Banner tone="error" title={t('setup.status.refused')} message={errorMessage ?? receiptTime} />
  ) : (
    <Banner
      tone="success"
      title={t(result === 'validated' ? 'setup.status.validated' : 'setup.status.accepted')}
      message={receiptTime}
    />
  );
}
