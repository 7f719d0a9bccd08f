import { createFix } from '../../../../dev/fakes/fakeLocation';
import { computeGuidance } from './guidance';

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
