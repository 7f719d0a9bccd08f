import { chooseFullScale } from './gaugeRange';

it.each([
  ['metric', 42, 120],
  ['metric', 130, 240],
  ['metric', 320, 360],
  ['metric', 1100, 1500],
  ['metric', 2000, 1500],
  ['imperial', 70, 90],
  ['imperial', 560, 900],
])('in %s units shows a speed of %d on a scale to %d', (units, speed, expected) => {
  expect(chooseFullScale(units, { speed, limit: null })).toBe(expected);
});

it('keeps the limit on the scale', () => {
  expect(chooseFullScale('metric', { speed: 0, limit: 130 })).toBe(240);
});

it('keeps the larger scale just below the speed at which it grew', () => {
  expect(chooseFullScale('metric', { speed: 110, limit: null, previousFullScale: 240 })).toBe(240);
});

it('returns to the smaller scale well below that speed', () => {
  expect(chooseFullScale('metric', { speed: 80, limit: null, previousFullScale: 240 })).toBe(120);
});
