import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { showErrorToast } from '@/api/errorMessages';
import { useTheme } from '@/themes';

import { useIsOnline } from './useIsOnline';

/** A refetch does not reject: it resolves to its query's result. `result` may be a list of those. */
function findRefetchError(result: unknown): unknown {
  if (Array.isArray(result)) return result.map(findRefetchError).find(Boolean);
  return typeof result === 'object' && result !== null && 'error' in result ? result.error : null;
}

/** Pull to refresh. Its spinner follows the user's pull only, never a background refetch. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh())
      .then((result) => {
        // The screen keeps its older data, which must not be taken for current.
        const error = findRefetchError(result);
        if (error) showErrorToast(error);
      })
      .finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      // An offline refetch stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      tintColor={colors.primary}
    />
  );
}
