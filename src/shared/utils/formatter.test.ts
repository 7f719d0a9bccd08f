import { createFormatter, formatBearing, formatDuration, joinQuantity } from './formatter';
import { parseDecimal } from './parseDecimal';

const createFor = (units, locale = 'en-GB') =>
  createFormatter({ units, locale, coordinateFormat: 'decimal', uses24HourClock: true });

it.each([
  ['metric', 380.4, '380 m'],
  ['metric', 999.6, '1.00 km'],
  ['metric', 12_440, '12.4 km'],
  ['metric', 1_284_600, '1,285 km'],
  ['imperial', 100, '328 ft'],
  ['imperial', 16_093.44, '10.0 mi'],
  ['metric', null, '–'],
])('formats a %s distance of %s m as %s', (units, distanceM, expected) => {
  expect(joinQuantity(createFor(units).formatDistance(distanceM))).toBe(expected);
});

it.each([
  ['speed', 26.8224, 0, '60 mph'],
  ['temperature', 100, 0, '212 °F'],
  ['pressure', 1013.25, 2, '29.92 inHg'],
  ['landArea', 10_000, 2, '2.47 acres'],
])('converts %s to imperial units', (dimension, storedValue, fractionDigits, expected) => {
  expect(
    joinQuantity(createFor('imperial').formatQuantity(dimension, storedValue, fractionDigits)),
  ).toBe(expected);
});

it('uses the separators of the locale', () => {
  expect(createFor('metric', 'de-DE').formatNumber(1284.6, 1)).toBe('1.284,6');
});

it('never shows a negative zero', () => {
  expect(createFor('metric').formatNumber(-0.04, 1)).toBe('0.0');
});

it('rounds a bearing of 359.6° to 0°', () => {
  expect(formatBearing(359.6)).toBe('0°');
});

it.each([
  [1488, '24:48'],
  [180_005, '50:00:05'],
])('formats %i s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it.each([
  ['12.5', 12.5],
  [' 12,5 ', 12.5],
  ['−3', -3],
  ['1 200', 1200],
  ['', null],
  ['1,200.5', null],
  ['12 km', null],
])('parses the typed number %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it('writes the hour after midnight as 00 when the engine gives 24', () => {
  const options = { hour: '2-digit', minute: '2-digit', hourCycle: 'h24', timeZone: 'UTC' };

  expect(createFor('metric').formatDateTime(Date.UTC(2027, 0, 1, 0, 24), options)).toBe('00:24');
});
