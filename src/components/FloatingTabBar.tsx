import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, radii, sizes, spacing, useStyles } from '@/themes';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon, type IconName } from './Icon';
import { SurfaceFade } from './SurfaceFade';
import { TabBarItem } from './TabBarItem';

const SELECTED_TAB_WIDTH = 124;

interface FloatingTabBarProps extends BottomTabBarProps {
  /** A round button beside the bar. Pass one only where `useHasRoomForTabBarAction` allows. */
  action?: ReactNode;
}

/** Takes each tab's label from its `title` option and its icon from `tabBarIcon`. */
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  action,
}: FloatingTabBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const hasRoomForLabel = useSpareWidth(state.routes.length) >= 0;

  const selectTab = (route: (typeof state.routes)[number]): void => {
    playSelectionHaptic();
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  };

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.lg) },
      ]}
    >
      <SurfaceFade />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isSelected = index === state.index;

          return (
            <TabBarItem
              key={route.key}
              label={options?.title ?? route.name}
              renderIcon={options?.tabBarIcon}
              isSelected={isSelected}
              isLabelVisible={isSelected && hasRoomForLabel}
              onPress={() => selectTab(route)}
            />
          );
        })}
      </View>
      {action}
    </View>
  );
}

export function createTabBarIcon(
  name: IconName,
): (props: { focused: boolean; size: number }) => ReactElement {
  return function TabBarIcon({ focused, size }) {
    return <Icon name={name} size={size} color={focused ? 'primary' : 'onSurfaceVariant'} />;
  };
}

/** Whether a round button fits beside a bar of `tabCount` tabs without shrinking a touch target. */
export function useHasRoomForTabBarAction(tabCount: number): boolean {
  return useSpareWidth(tabCount) >= spacing.sm + sizes.tabBar;
}

/** The window width left over by the narrowest bar that still shows the selected tab's label. */
function useSpareWidth(tabCount: number): number {
  const barWidth = SELECTED_TAB_WIDTH + (tabCount - 1) * sizes.touchTarget + 2 * spacing.sm;
  return useWindowDimensions().width - barWidth - 2 * spacing.lg;
}

const createStyles = defineStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.tabBar,
    paddingHorizontal: spacing.sm - 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.round,
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
}));
