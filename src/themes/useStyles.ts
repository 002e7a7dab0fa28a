import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from './theme';
import { useTheme } from './ThemeProvider';

/**
 * Declares a component's themed styles, with property values checked as `StyleSheet.create` does:
 * `const createStyles = defineStyles(({ colors }) => ({ card: { backgroundColor: colors.card } }))`.
 */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): (theme: Theme) => Styles {
  return (theme) => StyleSheet.create(buildStyles(theme));
}

export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
