import { useLocation } from '../../../core/location/useLocation';
import type { LatLon } from '../../../shared/types/geo';
import { isSameArea } from '../utils/forecast';

/** Whether the latest fix is outside `area`. It is false while either is unknown. */
export function useIsElsewhere(area: LatLon | null): boolean {
  return useLocation(({ fix }) => fix !== null && area !== null && !isSameArea(area, fix));
}
