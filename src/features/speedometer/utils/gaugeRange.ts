import type { UnitSystem } from '../../../shared/types/units';

/** Full-scale values in km/h and mph, from road to air. Each divides into six round intervals. */
const FULL_SCALES: Record<UnitSystem, number[]> = {
  metric: [120, 240, 360, 600, 1500],
  imperial: [90, 150, 240, 480, 900],
};
const GROW_RATIO = 0.95;
const SHRINK_RATIO = 0.75;

export const GAUGE_START_DEG = -135;
export const GAUGE_END_DEG = 135;

type GaugeInput = { speed: number; limit: number | null; previousFullScale?: number };

/** Values are in display units. The scale shrinks later than it grows, so it does not alternate. */
export function chooseFullScale(
  units: UnitSystem,
  { speed, limit, previousFullScale = 0 }: GaugeInput,
): number {
  const fullScales = FULL_SCALES[units];
  const fittingScale = fullScales.find(
    fullScale =>
      (limit ?? 0) < fullScale &&
      speed <= fullScale * (fullScale < previousFullScale ? SHRINK_RATIO : GROW_RATIO),
  );
  return fittingScale ?? Math.max(...fullScales);
}

export function computeGaugeAngleDeg(value: number, fullScale: number): number {
  return GAUGE_START_DEG + (GAUGE_END_DEG - GAUGE_START_DEG) * Math.min(1, value / fullScale);
}
