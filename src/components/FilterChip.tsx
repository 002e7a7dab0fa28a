import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '@/themes';

import { Icon, type IconName } from './Icon';
import { useControlColor } from './SurfaceContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Transparent padding above and below a chip that brings it to the minimum touch target. */
export const CHIP_TOUCH_PADDING = (sizes.touchTarget - sizes.chip) / 2;

interface FilterChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function FilterChip({
  label,
  icon,
  isSelected,
  isDisabled = false,
  onPress,
  onLayout,
}: FilterChipProps): ReactElement {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const foreground = isSelected ? 'onPrimary' : 'onSurface';

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.primary : controlColor }]}>
        {icon ? <Icon name={icon} size={16} color={foreground} /> : null}
        <Text variant="chip" color={foreground} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', paddingVertical: CHIP_TOUCH_PADDING },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.card,
    borderRadius: radii.round,
  },
});
