import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/themes';

import { ListRow, type ListRowProps } from './ListRow';

interface ActionRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isLoading: boolean;
  onPress: () => void;
}

/** A row that sends a request: it shows a spinner meanwhile and is disabled while offline. */
export function ActionRow({ isLoading, ...rowProps }: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  return (
    <ListRow
      {...rowProps}
      aria-busy={isLoading}
      isDisabled={isLoading || !isOnline}
      trailing={isLoading ? <ActivityIndicator color={colors.primary} /> : null}
    />
  );
}
