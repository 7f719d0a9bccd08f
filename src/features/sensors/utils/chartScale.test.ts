import { buildTracePath, selectFullScale, selectSteppedRange } from './chartScale';

it.each([
  [0, 0, 12],
  [-1, 9.8, 12],
  [-13, 9.8, 24],
  [0, 50, 96],
])('fits values from %d to %d into ±%d', (min, max, expectedScale) => {
  expect(selectFullScale({ min, max }, 12)).toBe(expectedScale);
});

it('gives a constant value a range that is not empty or negative', () => {
  expect(selectSteppedRange({ min: 0, max: 0 }, 20)).toEqual({ min: 0, max: 20 });
});

it('draws the newest sample at the right edge', () => {
  const layout = { min: 0, max: 10, width: 100, height: 12, capacity: 5 };

  expect(buildTracePath([[0], [10]], 0, layout)).toMatch(/M75 11L100 1$/);
});
