import { useLocation } from '../../../core/location/useLocation';
import { useFormatter } from '../../../core/runtime/useFormatter';
import type { LatLon } from '../../../shared/types/geo';
import { describeDirection } from '../../../shared/utils/describe';
import { computeBearingDeg, computeDistanceM } from '../../../shared/utils/geodesy';
import type { Quantity } from '../../../shared/types/units';
import { selectLiveFix } from '../../../store/locationStore';

type Offset = Quantity & {
  /** Null while `position` is within the fix's accuracy, where a direction would be noise. */
  direction: string | null;
};

/** The formatted distance and direction from the live fix. It re-renders only when that text changes. */
export function useOffsetToPlace(position: LatLon): Offset | null {
  const { formatDistance } = useFormatter();
  return useLocation(state => {
    const fix = selectLiveFix(state);
    if (fix === null) {
      return null;
    }
    const distanceM = computeDistanceM(fix, position);
    const direction =
      distanceM > fix.accuracyM ? describeDirection(computeBearingDeg(fix, position)) : null;
    return { ...formatDistance(distanceM), direction };
  });
}
