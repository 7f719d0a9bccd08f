import { computeDishPointing } from './computeDishPointing';

// Azimuth and elevation come from pymap3d's ecef2aer. Skew is the Earth's axis projected onto the dish, in ECEF vectors.
it.each([
  ['Helsinki', 60.1695, 24.9455, 19.2, 186.62, 21.61, 3.32],
  ['London', 51.5074, -0.1278, 28.2, 145.42, 25.39, -20.86],
  ['Los Angeles', 34.0522, -118.2437, -101, 150.98, 46.33, -23.82],
  ['Honolulu, across the antimeridian', 21.3069, -157.8583, 166, 243.57, 42.39, 56.71],
  ['Quito, near the equator', -0.1807, -78.4678, -61, 89.43, 69.49, 89.4],
  ['Sydney', -33.8688, 151.2093, 156, 8.56, 50.32, 7.13],
  ['Auckland', -36.8485, 174.7633, 160, 336.26, 44.53, -18.89],
  ['Cape Town', -33.9249, 18.4241, 68.5, 64.99, 24.26, 49.03],
  ['Helsinki, below the horizon', 60.1695, 24.9455, -101, 302.19, -24.84, 25.1],
  ['Alert, beyond the coverage of the orbit', 82.5, -62.35, -61, 178.64, -1.17, -0.18],
])(
  'matches the reference angles from %s',
  (_name, lat, lon, satelliteLonDeg, azimuthDeg, elevationDeg, skewDeg) => {
    expect(computeDishPointing({ lat, lon }, satelliteLonDeg)).toEqual({
      azimuthDeg: expect.closeTo(azimuthDeg, 2),
      elevationDeg: expect.closeTo(elevationDeg, 2),
      skewDeg: expect.closeTo(skewDeg, 2),
    });
  },
);

it('points straight up, with finite angles, directly below the satellite', () => {
  const pointing = computeDishPointing({ lat: 0, lon: 13 }, 13);

  expect(pointing.elevationDeg).toBeCloseTo(90);
  expect(Object.values(pointing).every(Number.isFinite)).toBe(true);
});
