import { createWeatherCache } from '../../../../test/FakeWeatherSource';
import { HOUR_MILLIS } from './durations';
import {
  findLikelyPrecipitation,
  listUpcomingDays,
  listUpcomingHours,
  mergeCurrentConditions,
} from './forecast';

const FETCHED_AT = '2027-01-15T12:00:00Z';

function createCacheWithChances(precipProbs) {
  const cache = createWeatherCache({ fetchedAt: FETCHED_AT });
  return {
    ...cache,
    hourly: cache.hourly.map((hour, index) => ({
      ...hour,
      precipProb: precipProbs[index] ?? null,
    })),
  };
}

it('starts the hours with the one in progress', () => {
  const hours = listUpcomingHours(
    createWeatherCache({ fetchedAt: FETCHED_AT }),
    Date.parse('2027-01-15T14:59:00Z'),
  );

  expect(hours[0]?.time).toBe('2027-01-15T14:00:00.000Z');
});

it('drops a day at midnight at the forecast’s position', () => {
  const days = listUpcomingDays(
    createWeatherCache({ fetchedAt: FETCHED_AT }),
    Date.parse('2027-01-15T22:00:00Z'),
  );

  expect(days[0]?.date).toBe('2027-01-16');
});

it.each([
  ['60% in the current hour', [60], true],
  ['59% throughout', [59, 59, 59], false],
  ['60% in an hour that starts within the window', [0, 0, 60], true],
  ['100% in an hour that starts after the window', [0, 0, 0, 100], false],
  ['no probabilities', [], false],
])('decides on precipitation within 2 hours of 12:30 for %s', (_, precipProbs, expected) => {
  const hour = findLikelyPrecipitation(
    createCacheWithChances(precipProbs),
    Date.parse('2027-01-15T12:30:00Z'),
    2 * HOUR_MILLIS,
  );

  expect(hour !== undefined).toBe(expected);
});

describe('mergeCurrentConditions', () => {
  const cache = createWeatherCache({ fetchedAt: '2027-01-15T12:55:00Z' });
  const withCode = code => ({ ...cache, current: { ...cache.current, code } });

  it('applies the conditions to the hour in which they were received', () => {
    expect(mergeCurrentConditions(withCode(95), cache.hourly[0]).code).toBe(95);
  });

  it('keeps the forecast of the next hour', () => {
    expect(mergeCurrentConditions(withCode(0), cache.hourly[1]).code).toBe(3);
  });

  it('keeps a forecast value that the conditions lack', () => {
    expect(mergeCurrentConditions(withCode(null), cache.hourly[0]).code).toBe(2);
  });
});
