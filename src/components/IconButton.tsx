import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, useTheme } from '@/themes';

import { Icon, type IconName } from './Icon';
import { useControlColor } from './SurfaceContext';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  neutral: 'onSurface',
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'onSurfaceVariant',
} as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size = sizes.touchTarget,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const backgroundColor = {
    neutral: controlColor,
    primary: colors.primary,
    secondary: colors.primaryContainer,
    plain: 'transparent',
  }[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  disabled: { opacity: 0.45 },
});
