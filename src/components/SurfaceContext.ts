import { createContext, use } from 'react';

import { useTheme } from '@/themes';

/** What a control is drawn on: the screen's gradient, or the solid surface of a panel or sheet. */
export const SurfaceContext = createContext<'background' | 'panel'>('background');

/** The fill of an unselected control on the current surface. */
export function useControlColor(): string {
  const { colors } = useTheme();
  return use(SurfaceContext) === 'background' ? colors.translucentSurface : colors.surfaceVariant;
}
