import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '@/themes';

/** Fades scrolling content out just above its parent, a footer or the tab bar. */
export function SurfaceFade(): ReactElement {
  const { surface } = useTheme().colors;

  // 'transparent' is transparent black, which iOS would blend through grey.
  return <LinearGradient colors={[`${surface}00`, surface]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -spacing.xl,
    right: 0,
    left: 0,
    height: spacing.xl,
    pointerEvents: 'none',
  },
});
