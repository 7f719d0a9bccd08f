import { createWeatherAlert, createWeatherCache } from '../../../../test/FakeWeatherSource';
import { listActiveAlerts, unwrapLines } from './alerts';

const FULL_LINE = 'Thunderstorms with very heavy rain are moving across the';

it.each([
  ['2027-01-16T11:59:00Z', 1],
  ['2027-01-16T12:00:00Z', 0],
])('keeps an alert without an end for a day: at %s there are %d', (now, expectedCount) => {
  const cache = createWeatherCache({
    alerts: [createWeatherAlert({ start: '2027-01-15T12:00:00Z', end: null })],
  });

  expect(listActiveAlerts(cache, Date.parse(now))).toHaveLength(expectedCount);
});

it('joins lines that were wrapped at a fixed width', () => {
  expect(unwrapLines(`${FULL_LINE}\nregion.`)).toBe(`${FULL_LINE} region.`);
});

it.each(['\n\nNext paragraph', '\n* List item', '\nSTATUS: Out of control'])(
  'keeps the line break in %j',
  rest => {
    expect(unwrapLines(FULL_LINE + rest)).toBe(FULL_LINE + rest);
  },
);
