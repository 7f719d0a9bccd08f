import { averageFixes } from './averageFixes';

const createFix = (lat, lon, accuracyM = 5) => ({ lat, lon, accuracyM, altitudeM: null });

it('weights a fix by the inverse square of its accuracy', () => {
  expect(averageFixes([createFix(0, 0, 5), createFix(0.0005, 0, 10)]).lat).toBeCloseTo(0.0001, 8);
});

it('averages across the antimeridian', () => {
  expect(averageFixes([createFix(0, 179.9999), createFix(0, -179.9997)]).lon).toBeCloseTo(
    -179.9999,
    7,
  );
});

it('claims no better accuracy than the best fix', () => {
  expect(averageFixes([createFix(0, 0, 9), createFix(0, 0, 4), createFix(0, 0, 4)]).accuracyM).toBe(
    4,
  );
});

it('accepts a fix that reports an accuracy of 0', () => {
  expect(averageFixes([createFix(10, 20, 0)]).lat).toBeCloseTo(10, 8);
});
