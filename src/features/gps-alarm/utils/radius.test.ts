import { createFormatter, joinQuantity } from '../../../shared/utils/formatter';
import {
  convertFractionToRadiusM,
  decreaseRadiusM,
  formatRadius,
  increaseRadiusM,
  snapRadiusM,
} from './radius';

it('puts the geometric mean of the limits at the middle of the slider', () => {
  expect(convertFractionToRadiusM(0.5)).toBeCloseTo(707.1, 1);
});

it.each([
  ['metric', 3, 100],
  ['metric', 1040, 1000],
  ['metric', 90_000, 5000],
  ['imperial', 3, 100],
  ['imperial', 1580, 1609],
  ['imperial', 90_000, 4989],
] as const)('snaps a %s radius of %d m to %d m', (units, radiusM, expectedM) => {
  expect(snapRadiusM(radiusM, units)).toBe(expectedM);
});

it('steps from a radius that was chosen in other units to its neighbours', () => {
  expect([decreaseRadiusM(1000, 'imperial'), increaseRadiusM(1000, 'imperial')]).toEqual([
    966, 1207,
  ]);
});

it('does not step beyond the limits', () => {
  expect([decreaseRadiusM(100, 'metric'), increaseRadiusM(5000, 'metric')]).toEqual([100, 5000]);
});

it.each([
  ['metric', 250, '250 m'],
  ['metric', 1000, '1 km'],
  ['metric', 1500, '1.5 km'],
  ['imperial', 152, '500 ft'],
  ['imperial', 402, '0.25 mi'],
  ['imperial', 1609, '1 mi'],
] as const)('formats a %s radius of %d m as %s', (units, radiusM, expectedText) => {
  const formatter = createFormatter({
    units,
    coordinateFormat: 'decimal',
    locale: 'en-GB',
    uses24HourClock: true,
  });

  expect(joinQuantity(formatRadius(formatter, radiusM))).toBe(expectedText);
});
