import { createWeatherAlert, createWeatherCache } from '../../../../test/FakeWeatherSource';
import { createFormatter } from '../../../shared/utils/formatter';
import { createForecastFormatter } from './forecastFormatter';

const NOW = '2027-01-15T12:10:00Z';

function createFormat(cacheOverrides = {}, formatterOverrides = {}, now = NOW) {
  const formatter = createFormatter({
    units: 'metric',
    coordinateFormat: 'decimal',
    locale: 'en-GB',
    uses24HourClock: true,
    ...formatterOverrides,
  });
  return createForecastFormatter(
    formatter,
    createWeatherCache({ fetchedAt: NOW, ...cacheOverrides }),
    Date.parse(now),
  );
}

it('uses the UTC offset when the phone does not know the time zone', () => {
  expect(createFormat({ timeZone: 'Europe/Unknown', utcOffsetS: 10_800 }).formatTime(NOW)).toBe(
    '15:10',
  );
});

it('shortens a whole hour on a 12-hour clock', () => {
  expect(
    createFormat({}, { locale: 'en-US', uses24HourClock: false }).formatHour(
      '2027-01-15T14:00:00Z',
    ),
  ).toMatch(/^4\sPM$/);
});

it('shows a temperature just below zero without a sign', () => {
  expect(createFormat().formatTemperature(-0.3)).toBe('0°');
});

it('names the position when no town is near', () => {
  expect(createFormat({ townName: null }).townName).toBe('60.17°, 24.95°');
});

it('names the first hour with likely rain', () => {
  expect(createFormat().describeOutlook(createWeatherCache({ fetchedAt: NOW }))).toBe(
    'Rain likely from 16:00',
  );
});

it('says snow for a likely hour below freezing', () => {
  const hour = {
    time: '2027-01-15T12:00:00Z',
    tempC: -5,
    precipMm: 0,
    precipProb: 70,
    code: 3,
    isDay: true,
  };

  expect(createFormat().describePrecipitation(hour)).toBe('Snow likely this hour');
});

it.each([
  ['2027-01-15T16:00:00Z', '2027-01-15T23:00:00Z', '18:00 to Sat 01:00'],
  ['2027-01-15T10:00:00Z', '2027-01-15T14:00:00Z', 'Until 16:00'],
  ['2027-01-15T16:00:00Z', null, 'From 18:00'],
  ['2027-01-15T10:00:00Z', null, 'Until further notice'],
])('describes an alert from %s to %s as "%s"', (start, end, expected) => {
  expect(createFormat().summarizeAlert(createWeatherAlert({ start, end, headline: '' }))).toBe(
    expected,
  );
});

it('names the day of an alert that ends after midnight on the day that summer time starts', () => {
  const format = createFormat({}, {}, '2027-03-28T00:30:00Z');
  const alert = createWeatherAlert({
    start: '2027-03-28T00:00:00Z',
    end: '2027-03-28T21:30:00Z',
    headline: '',
  });

  expect(format.summarizeAlert(alert)).toBe('Until Mon 00:30');
});
