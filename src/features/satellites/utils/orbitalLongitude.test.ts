import { parseOrbitalLongitude } from './orbitalLongitude';

it.each([
  ['19.2', 19.2],
  ['19,2° E', 19.2],
  [' 28.2e ', 28.2],
  ['13 east', 13],
  ['30 W', -30],
  ['W30', -30],
  ['0.8°West', -0.8],
  ['-101', -101],
  ['−5', -5],
  ['330', -30],
  ['359.2 E', -0.8],
  ['180', 180],
])('reads %j as %d', (text, expectedLonDeg) => {
  expect(parseOrbitalLongitude(text)).toBe(expectedLonDeg);
});

it.each([
  '',
  'Astra',
  '19.2 N',
  '-30 W',
  '-30 E',
  'E 30 W',
  '192 W',
  '-181',
  '361',
  '1.2.3',
  '19 2 E',
])('rejects %j', text => {
  expect(parseOrbitalLongitude(text)).toBeNull();
});
