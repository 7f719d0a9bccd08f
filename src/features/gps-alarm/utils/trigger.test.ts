import fc from 'fast-check';

import { createFix } from '../../../../dev/fakes/fakeLocation';
import {
  computeDestination,
  computeDistanceM,
  interpolatePosition,
} from '../../../shared/utils/geodesy';
import { computeSegmentDistanceM, hasReachedZone } from './trigger';

const ZONE = { center: { lat: 52, lon: 5 }, radiusM: 200 };
const SOUTH_FIX = createFix({ lat: 51.9964, lon: 5, timestampMillis: 0 });
const NORTH_FIX = createFix({ lat: 52.0036, lon: 5, timestampMillis: 18_000 });

it.each([
  { radiusM: 500, distanceM: 499.9, accuracyM: 5, expected: true },
  { radiusM: 500, distanceM: 500.1, accuracyM: 5, expected: false },
  { radiusM: 100, distanceM: 90, accuracyM: 150, expected: true },
  { radiusM: 500, distanceM: 50, accuracyM: 900, expected: true },
  { radiusM: 500, distanceM: 400, accuracyM: 900, expected: false },
  { radiusM: 5000, distanceM: 4900, accuracyM: 3000, expected: false },
])(
  'is $expected for a fix at $distanceM ± $accuracyM m and a radius of $radiusM m',
  ({ radiusM, distanceM, accuracyM, expected }) => {
    const fix = createFix({ ...computeDestination(ZONE.center, 70, distanceM), accuracyM });

    expect(hasReachedZone({ ...ZONE, radiusM }, fix, null)).toBe(expected);
  },
);

it('is true for a path through the zone between two fixes outside it', () => {
  expect(hasReachedZone(ZONE, NORTH_FIX, SOUTH_FIX)).toBe(true);
});

it('is false for a path that passes 240 m from the centre', () => {
  const lon = 5.0035;

  expect(hasReachedZone(ZONE, { ...NORTH_FIX, lon }, { ...SOUTH_FIX, lon })).toBe(false);
});

it('is false for a path that points at the zone but ends before it', () => {
  expect(hasReachedZone(ZONE, { ...NORTH_FIX, lat: 51.998 }, SOUTH_FIX)).toBe(false);
});

it('is false for a jump across the zone at an impossible speed', () => {
  expect(hasReachedZone(ZONE, { ...NORTH_FIX, timestampMillis: 1000 }, SOUTH_FIX)).toBe(false);
});

it('is false for a path that ends in a very inaccurate fix', () => {
  expect(hasReachedZone(ZONE, { ...NORTH_FIX, accuracyM: 2000 }, SOUTH_FIX)).toBe(false);
});

it('measures the same distance to a segment as sampling it, anywhere on Earth', () => {
  const offset = fc.tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 0, max: 5000 }));
  const position = fc.record({
    lat: fc.integer({ min: -89, max: 89 }),
    lon: fc.constantFrom(-180, -70, 0, 179.99),
  });

  fc.assert(
    fc.property(position, offset, offset, (point, fromOffset, toOffset) => {
      const from = computeDestination(point, ...fromOffset);
      const to = computeDestination(point, ...toOffset);
      const sampledM = Math.min(
        ...Array.from({ length: 501 }, (_, index) =>
          computeDistanceM(point, interpolatePosition(from, to, index / 500)),
        ),
      );

      expect(Math.abs(computeSegmentDistanceM(point, from, to) - sampledM)).toBeLessThan(11);
    }),
  );
});
