import { AQI_BANDS, classifyIndex, UV_BANDS } from './indexes';

it.each([
  [20, 'good'],
  [21, 'fair'],
  [44, 'moderate'],
  [101, 'extremelyPoor'],
])('classifies a European AQI of %d as %s', (value, expected) => {
  expect(classifyIndex(value, AQI_BANDS.european).name).toBe(expected);
});

it.each([
  [44, 'good'],
  [51, 'moderate'],
  [150, 'sensitive'],
  [301, 'hazardous'],
])('classifies a US AQI of %d as %s', (value, expected) => {
  expect(classifyIndex(value, AQI_BANDS.us).name).toBe(expected);
});

it.each([
  [2.4, 'low'],
  [2.5, 'moderate'],
  [8, 'veryHigh'],
  [11, 'extreme'],
])('classifies a UV index of %d by its rounded value as %s', (value, expected) => {
  expect(classifyIndex(value, UV_BANDS).name).toBe(expected);
});

it('keeps a value beyond the scale at the end of the bar', () => {
  expect(classifyIndex(900, AQI_BANDS.us).fraction).toBe(1);
});
