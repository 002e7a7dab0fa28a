import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CreateStatementRequest } from '@/api/types';
import { useDownloadStatement } from '@/hooks/useDownloadStatement';

import { ActionRow } from './ActionRow';

/** A row that downloads a CSV statement. */
export function StatementRow({ kind, campaignId }: CreateStatementRequest): ReactElement {
  const { t } = useTranslation();
  const { downloadStatement, isPending } = useDownloadStatement({ kind, campaignId });

  return (
    <ActionRow
      icon="tray-arrow-down"
      title={t(`statements.kinds.${kind}`)}
      subtitle={t('statements.format')}
      isLoading={isPending}
      onPress={downloadStatement}
    />
  );
}
