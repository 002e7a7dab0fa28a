import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Campaign, PostbackLogEntry } from '@/api/types';
import { Banner } from '@/components/Banner';
import { useFormatters } from '@/i18n';

interface PostbackStatusBannerProps {
  campaign: Campaign;
  latestEntry: PostbackLogEntry | undefined;
  /** A postback with a wrong secret leaves only this time, and no log entry. */
  wrongSecretSeenAt: string | null;
}

/** Whether the integration works, judged by the latest postback. */
export function PostbackStatusBanner({
  campaign,
  latestEntry,
  wrongSecretSeenAt,
}: PostbackStatusBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  const formatReceiptTime = (timestamp: string): string =>
    t('setup.status.receivedAt', { time: formatDateTime(timestamp) });

  if (wrongSecretSeenAt && dayjs(wrongSecretSeenAt).isAfter(latestEntry?.receivedAt ?? 0)) {
    return (
      <Banner
        tone="warning"
        title={t('setup.status.wrongSecret')}
        message={formatReceiptTime(wrongSecretSeenAt)}
      />
    );
  }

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
  const receiptTime = formatReceiptTime(receivedAt);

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
