import fc from 'fast-check';

import { computeDestination } from '../../../shared/utils/geodesy';
import { computePolygonAreaM2 } from './computePolygonAreaM2';

const RADIUS_M = 6_371_000;

const createDegrees = limit =>
  fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map(value => value / 1e4);
const anyCenter = fc.record({ lat: createDegrees(89.99), lon: createDegrees(180) });
const anyRadii = fc.array(fc.integer({ min: 5, max: 5000 }), { minLength: 3, maxLength: 20 });

/** A polygon, often concave, with one vertex at each of the evenly spaced bearings. */
function createStar(center, radiiM) {
  return radiiM.map((radiusM, index) =>
    computeDestination(center, (index * 360) / radiiM.length, radiusM),
  );
}

function computePlanarStarAreaM2(radiiM) {
  const sine = Math.sin((2 * Math.PI) / radiiM.length);
  return radiiM.reduce(
    (sum, radiusM, index) => sum + (radiusM * radiiM.at(index - 1) * sine) / 2,
    0,
  );
}

function expectStarArea(center, radiiM, reorder = vertices => vertices) {
  expect(
    computePolygonAreaM2(reorder(createStar(center, radiiM))) / computePlanarStarAreaM2(radiiM),
  ).toBeCloseTo(1, 3);
}

it('matches the planar area of a plot at any latitude', () => {
  fc.assert(fc.property(anyCenter, anyRadii, (center, radiiM) => expectStarArea(center, radiiM)));
});

it('matches the planar area of a plot across the antimeridian', () => {
  fc.assert(
    fc.property(createDegrees(89), anyRadii, (lat, radiiM) =>
      expectStarArea({ lat, lon: 180 }, radiiM),
    ),
  );
});

it('gives the same area in the opposite orientation', () => {
  fc.assert(
    fc.property(anyCenter, anyRadii, (center, radiiM) =>
      expectStarArea(center, radiiM, vertices => vertices.reverse()),
    ),
  );
});

it('gives the same area from another first vertex', () => {
  fc.assert(
    fc.property(anyCenter, anyRadii, (center, radiiM) =>
      expectStarArea(center, radiiM, ([first, ...others]) => [...others, first]),
    ),
  );
});

it('measures a square around the pole', () => {
  const lat = 90 - (1000 / RADIUS_M) * (180 / Math.PI);

  expect(computePolygonAreaM2([0, 90, 180, -90].map(lon => ({ lat, lon })))).toBeCloseTo(
    2_000_000,
    -1,
  );
});

it('measures an octant as an eighth of the sphere', () => {
  const octant = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 90 },
    { lat: 90, lon: 0 },
  ];

  expect(computePolygonAreaM2(octant) / (4 * Math.PI * RADIUS_M ** 2)).toBeCloseTo(1 / 8, 10);
});

it.each([0, 1, 2])('is 0 for %d vertices', count => {
  expect(
    computePolygonAreaM2(
      [
        { lat: 1, lon: 1 },
        { lat: 2, lon: 3 },
      ].slice(0, count),
    ),
  ).toBe(0);
});
