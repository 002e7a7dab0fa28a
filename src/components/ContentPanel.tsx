import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { defineStyles, radii, spacing, useStyles } from '@/themes';

import { SurfaceContext } from './SurfaceContext';

/** The rounded panel that holds a screen's content. It spaces its children evenly. */
export function ContentPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <SurfaceContext value="panel">
      <View {...viewProps} style={[styles.panel, style]} />
    </SurfaceContext>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  panel: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
}));
