import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostbackLogEntry, PostbackResult } from '@/api/types';
import { DetailRow, type RowAppearance } from '@/components/DetailRow';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/i18n';

const RESULT_APPEARANCES: Record<PostbackResult, RowAppearance> = {
  created: { icon: 'check', tone: 'success' },
  validated: { icon: 'flask-outline', tone: 'success' },
  duplicate: { icon: 'content-duplicate', tone: 'neutral' },
  refunded: { icon: 'undo', tone: 'warning' },
  refused: { icon: 'close', tone: 'error' },
};

export function PostbackLogRow({ entry }: { entry: PostbackLogEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { result, orderRef } = entry;
  const time = formatDateTime(entry.receivedAt);

  return (
    <DetailRow
      {...RESULT_APPEARANCES[result]}
      title={t(`setup.log.results.${result}`)}
      trailing={entry.isTest ? <StatusBadge label={t('setup.log.test')} /> : null}
      details={[
        orderRef ? `${t('conversions.order', { orderRef })} · ${time}` : time,
        entry.errorMessage,
      ]}
    />
  );
}
