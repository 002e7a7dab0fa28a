import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { type ColorName, radii, sizes, spacing, useTheme } from '@/themes';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryContainer' },
  destructive: { foreground: 'onError', background: 'error' },
  text: { foreground: 'primary' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shown under the button while `isDisabled` is true. */
  disabledReason?: string;
  /** Marks a write action, which is disabled while the device is offline. */
  requiresConnection?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  requiresConnection = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  const { foreground, background } = VARIANT_COLORS[variant];
  const lacksConnection = requiresConnection && !isOnline;
  const isUnavailable = isDisabled || lacksConnection;
  // Compact buttons repeat down a list, where the offline banner gives the reason once.
  const offlineReason =
    lacksConnection && size === 'regular' ? t('components.unavailableOffline') : undefined;
  const reason = offlineReason ?? (isDisabled ? disabledReason : undefined);

  return (
    <View style={[background && styles.container, style]}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        accessibilityHint={reason}
        disabled={isUnavailable || isLoading}
        onPress={() => onPress()}
        style={[
          styles.button,
          styles[size],
          background && { backgroundColor: colors[background] },
          isUnavailable && styles.unavailable,
        ]}
      >
        {isLoading ? <ActivityIndicator color={colors[foreground]} /> : null}
        {icon && !isLoading ? <Icon name={icon} size={20} color={foreground} /> : null}
        <Text
          variant={size === 'regular' ? 'row' : 'bodyStrong'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
      {reason ? (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {reason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  regular: { minHeight: sizes.button },
  compact: { minHeight: sizes.touchTarget },
  unavailable: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
