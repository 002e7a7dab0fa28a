import { useWindowDimensions } from 'react-native';

import { spacing } from '@/themes';

/** The width between the screen's margins. */
export function useContentWidth(): number {
  return useWindowDimensions().width - 2 * spacing.screen;
}
