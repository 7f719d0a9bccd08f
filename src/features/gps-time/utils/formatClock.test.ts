import { createFormatter, joinQuantity } from '../../../shared/utils/formatter';
import { formatClockError, formatUtcOffset } from './formatClock';

const formatter = createFormatter({
  units: 'metric',
  coordinateFormat: 'decimal',
  locale: 'en-GB',
  uses24HourClock: true,
});

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  [2, '0.00 s'],
  [420, '+0.42 s'],
  [-90_000, '−90.00 s'],
  [-438_000, '−7.3 min'],
  [10_800_000, '+3.0 h'],
  [259_200_000, '+3.0 days'],
])('formats an error of %d ms as %s', (errorMillis, expectedText) => {
  expect(joinQuantity(formatClockError(errorMillis, formatter))).toBe(expectedText);
});

it.each([
  [0, 'UTC+0'],
  [-345, 'UTC+5:45'],
  [210, 'UTC−3:30'],
])('formats a time zone offset of %d min as %s', (offsetMinutes, expectedText) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);

  expect(formatUtcOffset(0)).toBe(expectedText);
});
