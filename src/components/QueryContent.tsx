import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/themes';

import { ErrorState, NOTICE_COMPONENTS, type NoticeLayout } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  layout?: NoticeLayout;
  /** Replaces `query.refetch` as the action of Retry. */
  onRetry?: () => unknown;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data whenever it has any, and otherwise its offline, error or loading state. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton layout="grouped" />,
  layout = 'screen',
  onRetry = query.refetch,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data !== undefined) return children(query.data);

  if (!isOnline) {
    const Notice = NOTICE_COMPONENTS[layout];
    return (
      <Notice
        icon="cloud-off-outline"
        tone="warning"
        title={t('components.notSaved.title')}
        message={t('components.notSaved.message')}
      />
    );
  }

  if (query.error) return <ErrorState error={query.error} layout={layout} onRetry={onRetry} />;

  return (
    <View accessible aria-busy aria-label={t('components.loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
