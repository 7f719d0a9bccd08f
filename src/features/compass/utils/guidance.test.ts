import { createFix } from '../../../../dev/fakes/fakeLocation';
import { computeGuidance, computeTurnDeg } from './guidance';

const TARGET_111_M_NORTH = { lat: 46.001, lon: 8 };

it('measures the bearing from magnetic north across 0°', () => {
  const fix = createFix({ lat: 46, lon: 8 });

  expect(computeGuidance(fix, TARGET_111_M_NORTH, 10).bearingDeg).toBeCloseTo(350);
});

it('reports arrival within the accuracy of the fix', () => {
  const fix = createFix({ lat: 46.0009, lon: 8, accuracyM: 15 });

  expect(computeGuidance(fix, TARGET_111_M_NORTH, 0).state).toBe('arrived');
});

it('gives neither arrival nor a bearing from an approximate position', () => {
  const fix = createFix({ lat: 46, lon: 8, accuracyM: 2000 });

  expect(computeGuidance(fix, TARGET_111_M_NORTH, 0)).toMatchObject({
    state: 'imprecise',
    bearingDeg: null,
  });
});

it.each([
  [350, 10, 20],
  [10, 350, -20],
  [48.4, 74.6, 27],
])('turns from %d° to %d° by %d°', (headingDeg, bearingDeg, expectedDeg) => {
  expect(computeTurnDeg(headingDeg, bearingDeg)).toBe(expectedDeg);
});
