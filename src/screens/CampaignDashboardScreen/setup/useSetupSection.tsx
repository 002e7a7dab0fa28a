import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePostbacksQuery } from '@/api/setup';
import type { PostbackLogEntry } from '@/api/types';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';

import type { SectionContext, SectionList } from '../sections';
import { PostbackLogRow } from './PostbackLogRow';
import { SetupPanel } from './SetupPanel';

/** The integration details, above the postback log. */
export function useSetupSection({
  campaignId,
  campaign,
  section,
}: SectionContext): SectionList<PostbackLogEntry> {
  const { t } = useTranslation();
  const query = usePostbacksQuery(campaignId, { enabled: section === 'setup' });

  return {
    query,
    renderItem: renderLogEntry,
    listHeader: campaign && (
      <>
        <SetupPanel campaign={campaign} logEntries={query.data} />
        <SectionHeader
          title={t('setup.log.title')}
          trailing={
            <Text variant="caption" color="onSurfaceVariant">
              {t('setup.log.limit')}
            </Text>
          }
        />
      </>
    ),
    emptyState: (
      <RowGroup>
        <ListRow
          icon="tray"
          tone="neutral"
          title={t('setup.log.emptyTitle')}
          subtitle={t('setup.log.emptyMessage')}
        />
      </RowGroup>
    ),
  };
}

function renderLogEntry(entry: PostbackLogEntry): ReactElement {
  return <PostbackLogRow entry={entry} />;
}
