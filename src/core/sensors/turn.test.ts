import { computeDisplayedTurnDeg, computeTurnDeg } from './turn';

it.each([
  [350, 10, 20],
  [10, 350, -20],
  [-725, 10, 15],
])('turns from %d° to %d° by %d°', (headingDeg, bearingDeg, expectedDeg) => {
  expect(computeTurnDeg(headingDeg, bearingDeg)).toBe(expectedDeg);
});

it('displays the turn between the rounded angles', () => {
  expect(computeDisplayedTurnDeg(48.4, 74.6)).toBe(27);
});
