import { useCallback, useState } from 'react';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import type { LatLon } from '../../../shared/types/geo';
import { computeDistanceM } from '../../../shared/utils/geodesy';
import { selectLiveFix } from '../../../store/locationStore';

const RESORT_DISTANCE_M = 250;

/** The position that the list is sorted from. It follows the user in steps, so rows do not move on each fix. */
export function useSortOrigin(): LatLon | null {
  const { location } = useRuntime().stores;
  const [origin, setOrigin] = useState<LatLon | null>(() => selectLiveFix(location.getState()));
  useActiveEffect(
    useCallback(() => {
      function updateOrigin(): void {
        const fix = selectLiveFix(location.getState());
        if (fix && (origin === null || computeDistanceM(origin, fix) > RESORT_DISTANCE_M)) {
          setOrigin(fix);
        }
      }
      updateOrigin();
      return location.subscribe(updateOrigin);
    }, [location, origin]),
  );
  return origin;
}
