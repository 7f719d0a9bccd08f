import type { Quantity, UnitSystem } from '../../../shared/types/units';
import { clamp } from '../../../shared/utils/clamp';
import type { Formatter } from '../../../shared/utils/formatter';
import { DISPLAY_UNITS } from '../../../shared/utils/units';

export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 5000;
export const DEFAULT_RADIUS_M = 1000;

const LOG_RANGE = Math.log(MAX_RADIUS_M / MIN_RADIUS_M);

function convertToRadiiM(units: UnitSystem, shortValues: number[], longValues: number[]): number[] {
  const { length, longDistance } = DISPLAY_UNITS[units];
  return [...shortValues.map(length.toStored), ...longValues.map(longDistance.toStored)].map(
    radiusM => clamp(Math.round(radiusM), MIN_RADIUS_M, MAX_RADIUS_M),
  );
}

/** The selectable radii, ascending. Each is a round number in its display unit. */
const STEPS_M: Record<UnitSystem, number[]> = {
  metric: convertToRadiiM(
    'metric',
    [100, 120, 150, 200, 250, 300, 350, 400, 500, 600, 700, 800, 900],
    [1, 1.2, 1.5, 1.7, 2, 2.5, 3, 3.5, 4, 4.5, 5],
  ),
  imperial: convertToRadiiM(
    'imperial',
    [328, 400, 500, 600, 700, 800, 900],
    [0.2, 0.25, 0.3, 0.4, 0.5, 0.6, 0.75, 0.9, 1, 1.25, 1.5, 1.75, 2, 2.5, 3, 3.1],
  ),
};

/** The radii that are labelled under the slider. */
export const TICKS_M: Record<UnitSystem, number[]> = {
  metric: convertToRadiiM('metric', [100, 500], [1, 2, 5]),
  imperial: convertToRadiiM('imperial', [328], [0.25, 0.5, 1, 3.1]),
};

/** The position of `radiusM` on the logarithmic slider, from 0 to 1. */
export function convertRadiusToFraction(radiusM: number): number {
  return Math.log(radiusM / MIN_RADIUS_M) / LOG_RANGE;
}

export function convertFractionToRadiusM(fraction: number): number {
  return MIN_RADIUS_M * Math.exp(fraction * LOG_RANGE);
}

export function snapRadiusM(radiusM: number, units: UnitSystem): number {
  return STEPS_M[units].reduce((nearestM, stepM) =>
    Math.abs(stepM - radiusM) < Math.abs(nearestM - radiusM) ? stepM : nearestM,
  );
}

export function increaseRadiusM(radiusM: number, units: UnitSystem): number {
  return STEPS_M[units].find(stepM => stepM > radiusM) ?? radiusM;
}

export function decreaseRadiusM(radiusM: number, units: UnitSystem): number {
  return STEPS_M[units].filter(stepM => stepM < radiusM).at(-1) ?? radiusM;
}

/** Omits trailing zeros, and rounds to 10 ft because a radius is stored in whole metres. */
export function formatRadius(formatter: Formatter, radiusM: number): Quantity {
  const { length, longDistance } = formatter.displayUnits;
  const shortValue = Math.round(length.fromStored(radiusM) / 10) * 10;
  if (shortValue < 1000) {
    return { value: formatter.formatNumber(shortValue), unit: length.symbol };
  }
  const hundredths = Math.round(longDistance.fromStored(radiusM) * 100);
  const fractionDigits = [100, 10].filter(divisor => hundredths % divisor !== 0).length;
  return formatter.formatQuantity('longDistance', radiusM, fractionDigits);
}
