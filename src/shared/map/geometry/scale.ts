import type { MapCamera } from '../../services/map';
import type { UnitSystem } from '../../types/units';
import { DISPLAY_UNITS } from '../../utils/units';
import { computeMetersPerPoint } from './mercator';

const MAX_BAR_WIDTH = 80;
const ROUND_FACTORS = [5, 2.5, 2, 1];

/** The longest round distance that fits the scale bar, and its width in pt. */
export function computeScale(
  camera: MapCamera,
  units: UnitSystem,
): { width: number; label: string } {
  const metersPerPoint = computeMetersPerPoint(camera);
  const maxDistanceM = MAX_BAR_WIDTH * metersPerPoint;
  const { length, longDistance } = DISPLAY_UNITS[units];
  const unit = longDistance.fromStored(maxDistanceM) >= 1 ? longDistance : length;
  const maxValue = unit.fromStored(maxDistanceM);
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value =
    ROUND_FACTORS.map(factor => factor * magnitude).find(
      candidate => candidate <= maxValue && Number.isInteger(candidate),
    ) ?? magnitude;
  return { width: unit.toStored(value) / metersPerPoint, label: `${value} ${unit.symbol}` };
}
