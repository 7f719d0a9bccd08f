import { type RefObject, useCallback, useState } from 'react';

import { useLocation } from '../../../core/location/useLocation';
import { STREET_ZOOM } from '../../../core/map/AppMap';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import type { MapHandle } from '../../../shared/services/map';
import type { LatLon } from '../../../shared/types/geo';

const OVERVIEW_MAX_ZOOM = 15;

/** `overview` frames `extent` and the walker, `position` stays close on the walker, and `free` follows gestures. */
export type CameraMode = 'overview' | 'position' | 'free';

export function useTrekCamera(
  map: RefObject<MapHandle | null>,
  extent: LatLon[],
  includesPosition: boolean,
): [CameraMode, (mode: CameraMode) => void] {
  const [mode, setMode] = useState<CameraMode>('overview');
  const position = useLocation(({ fix }) => fix && { lat: fix.lat, lon: fix.lon });

  const moveCamera = useCallback(() => {
    if (mode === 'overview') {
      const points = position && includesPosition ? [...extent, position] : extent;
      map.current?.fitTo(points, { maxZoom: OVERVIEW_MAX_ZOOM });
    } else if (mode === 'position' && position) {
      map.current?.moveTo(position, STREET_ZOOM);
    }
  }, [extent, includesPosition, map, mode, position]);
  // Fixes go on arriving for hours while the screen is off.
  useActiveEffect(moveCamera);

  return [mode, setMode];
}
