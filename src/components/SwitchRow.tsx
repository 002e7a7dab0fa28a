import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Switch } from 'react-native-paper';

import { useTheme } from '@/themes';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // iOS's white thumb is hard to see on the dark palette's cream track.
  const onColors = Platform.select({ ios: { thumbColor: colors.onPrimary } });
  const offColors = Platform.select({
    ios: {},
    default: { thumbColor: colors.placeholder, trackColor: { false: colors.outline } },
  });

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          {...(value ? onColors : offColors)}
          accessibilityLabel={rowProps.title}
          disabled={rowProps.isDisabled}
          value={value}
          onValueChange={onValueChange}
        />
      }
    />
  );
}
