import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { defineStyles, durations, radii, sizes, spacing, useStyles, useTheme } from '@/themes';

import { Text } from './Text';
import { Touchable } from './Touchable';

const ICON_SIZE = 22;
const LAYOUT_TRANSITION = LinearTransition.duration(durations.short);

interface TabBarItemProps {
  label: string;
  renderIcon: BottomTabNavigationOptions['tabBarIcon'];
  isSelected: boolean;
  isLabelVisible: boolean;
  onPress: () => void;
}

export function TabBarItem({
  label,
  renderIcon,
  isSelected,
  isLabelVisible,
  onPress,
}: TabBarItemProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <Animated.View
      layout={LAYOUT_TRANSITION}
      style={[styles.item, isLabelVisible && styles.labelledItem]}
    >
      <Touchable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={onPress}
        style={[styles.button, isSelected && styles.selectedButton]}
      >
        {renderIcon?.({ focused: isSelected, color: colors.primary, size: ICON_SIZE })}
        {isLabelVisible ? (
          <Text
            variant="bodyStrong"
            color="primary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {label}
          </Text>
        ) : null}
      </Touchable>
    </Animated.View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  item: { flexGrow: 1, minWidth: sizes.touchTarget },
  labelledItem: { flexGrow: 0.4, flexShrink: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: sizes.tabBar - 2 * spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radii.round,
  },
  selectedButton: { backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1, fontSize: 14 },
}));
