import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, spacing, useStyles } from '@/themes';

const OVERSCROLL_SPREAD = 400;

interface ContentPanelEndProps {
  /** A footer under the scroll view clears the bottom inset by itself. */
  hasFooter: boolean;
}

/** Extends the panel to the screen's bottom, and keeps content clear of the tab bar and home bar. */
export function ContentPanelEnd({ hasFooter }: ContentPanelEndProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) ?? insets.bottom;

  return <View style={[styles.end, { minHeight: spacing.xxl + (hasFooter ? 0 : bottomInset) }]} />;
}

const createStyles = defineStyles(({ colors }) => ({
  end: {
    flexGrow: 1,
    backgroundColor: colors.surface,
    // The shadow continues the panel into iOS's overscroll area without adding to the content size.
    boxShadow: `0 ${OVERSCROLL_SPREAD}px 0 ${OVERSCROLL_SPREAD}px ${colors.surface}`,
  },
}));
