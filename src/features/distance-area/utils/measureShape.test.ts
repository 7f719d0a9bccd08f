import fc from 'fast-check';

import { measureShape } from './measureShape';

const createVertices = (...coordinates) => coordinates.map(([lat, lon]) => ({ lat, lon }));

const [A, B, C, D] = createVertices([60, 10], [60, 10.0018], [60.0009, 10.0018], [60.0009, 10]);

it('includes the closing side in the perimeter', () => {
  expect(measureShape([A, B, C, D]).perimeterM).toBeCloseTo(400.3, 0);
});

it('gives two points one side and no area', () => {
  expect(measureShape([A, B])).toMatchObject({
    status: 'incomplete',
    areaM2: null,
    sides: [{ lengthM: expect.closeTo(100, 0) }],
  });
});

it('does not count a repeated point towards the three', () => {
  expect(measureShape([A, B, B]).status).toBe('incomplete');
});

it.each([
  ['a bow tie', [A, B, D, C]],
  [
    'a bow tie across the antimeridian',
    createVertices([0, 179.9], [0, -179.9], [0.1, 179.9], [0.1, -179.9]),
  ],
  [
    'a figure of eight through one vertex',
    createVertices([0, 0], [0.1, 0.1], [0.2, 0.2], [0.2, 0], [0.1, 0.1], [0, 0.2]),
  ],
])('gives no area for %s', (_, vertices) => {
  expect(measureShape(vertices)).toMatchObject({ status: 'crossing', areaM2: null });
});

it.each([
  ['a point that was added twice', [A, B, B, C, D]],
  ['a last point on the first', [A, B, C, D, A]],
  ['a concave shape', createVertices([0, 0], [0, 0.2], [0.2, 0.2], [0.05, 0.1], [0.2, 0])],
  [
    'a square across the antimeridian',
    createVertices([0, 179.9], [0, -179.9], [0.1, -179.9], [0.1, 179.9]),
  ],
  ['a square around the pole', createVertices([89, 0], [89, 90], [89, 180], [89, -90])],
  ['a continent', createVertices([35, -10], [30, 32], [10, 51], [-35, 20], [5, 8], [15, -17])],
])('finds no crossing in %s', (_, vertices) => {
  expect(measureShape(vertices).status).toBe('valid');
});

it('finds no crossing among many points on one straight side', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -80, max: 80 }),
      fc.integer({ min: -179, max: 179 }),
      (lat, lon) => {
        const side = Array.from({ length: 12 }, (_, index) => ({ lat: lat + index * 0.0003, lon }));
        return measureShape([...side, { lat, lon: lon + 0.002 }]).status === 'valid';
      },
    ),
  );
});
