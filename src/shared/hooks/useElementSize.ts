import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export type Size = { width: number; height: number };

/** Returns a view's size, and the `onLayout` handler that measures it. */
export function useElementSize(
  initialSize: Size = { width: 0, height: 0 },
): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen beneath the top of the stack can report an empty layout.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }, []);
  return [size, handleLayout];
}
