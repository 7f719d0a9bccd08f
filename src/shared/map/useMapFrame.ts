import { useMemo } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { useElementSize } from '../hooks/useElementSize';
import type { MapPadding } from '../services/map';
import { createFrame, type MapFrame } from './geometry/camera';

/** Returns the map's frame and its `onLayout` handler. Until the first layout, the size is the window's. */
export function useMapFrame(
  padding: Partial<MapPadding> = {},
): [MapFrame, (event: LayoutChangeEvent) => void] {
  const [{ width, height }, handleLayout] = useElementSize(useWindowDimensions());
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const frame = useMemo(
    () => createFrame({ width, height }, { top, right, bottom, left }),
    [width, height, top, right, bottom, left],
  );
  return [frame, handleLayout];
}
