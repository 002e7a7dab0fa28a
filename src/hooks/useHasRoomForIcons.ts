import { useWindowDimensions } from 'react-native';

/** The window's width divided by the text scale: 195 for 200% text on a 390-point phone. */
const MIN_SCALED_WIDTH = 190;

/** False for very large text on a narrow phone, where words beside an icon would break. */
export function useHasRoomForIcons(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_SCALED_WIDTH;
}
