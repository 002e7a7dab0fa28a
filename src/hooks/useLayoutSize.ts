import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
}

/** A view's size, undefined before its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [LayoutSize | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<LayoutSize>();
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A view in a hidden screen reports a width of 0.
    if (layout.width > 0) setSize(layout);
  }, []);

  return [size, handleLayout];
}
