import { useSetting } from '../../../core/runtime/RuntimeContext';
import {
  type HeadingReading,
  useDeclinationDeg,
  useHeading,
} from '../../../core/sensors/useHeading';
import type { NorthReference } from '../../../shared/types/units';
import { normalizeBearingDeg } from '../../../shared/utils/geodesy';

export type CompassReading = HeadingReading & {
  /** The north in use: magnetic without a position, whatever the setting. */
  northRef: NorthReference;
  declinationDeg: number | null;
  /** Converts a magnetic heading to the north in use, by addition. */
  correctionDeg: number;
  headingDeg: number | null;
};

export function useCompass(intervalMillis: number): CompassReading {
  const reading = useHeading(intervalMillis);
  const declinationDeg = useDeclinationDeg();
  const isTrueNorth = useSetting('northRef') === 'true' && declinationDeg !== null;
  const correctionDeg = isTrueNorth ? declinationDeg : 0;
  const { magneticDeg } = reading;
  return {
    ...reading,
    northRef: isTrueNorth ? 'true' : 'magnetic',
    declinationDeg,
    correctionDeg,
    headingDeg: magneticDeg === null ? null : normalizeBearingDeg(magneticDeg + correctionDeg),
  };
}
