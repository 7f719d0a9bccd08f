import { computeDeclinationDeg } from './declination';

const DATES = { 2025: new Date('2025-01-01T00:00:00Z'), 2027.5: new Date('2027-07-02T12:00:00Z') };

// The sea-level rows of the test values published with WMM2025 by NOAA and the British Geological Survey.
it.each([
  [2025, 80, 0, 1.28],
  [2025, 0, 120, -0.16],
  [2025, -80, -120, 68.78],
  [2027.5, 80, 0, 2.59],
  [2027.5, 0, 120, -0.24],
  [2027.5, -80, -120, 68.49],
])('in %d at (%d, %d) gives the official declination of %d°', (year, lat, lon, expectedDeg) => {
  expect(computeDeclinationDeg({ lat, lon }, DATES[year])).toBeCloseTo(expectedDeg, 2);
});
