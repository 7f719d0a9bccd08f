import { createFix } from '../../../../dev/fakes/fakeLocation';
import { createFormatter } from '../../../shared/utils/formatter';
import example from '../snapshot.example.json';
import { buildSnapshot } from './buildSnapshot';

const NOW_MILLIS = Date.parse('2027-01-10T12:00:00Z');

function buildTestSnapshot({
  fix = {},
  units = 'metric',
  coordinateFormat = 'decimal',
  ...overrides
} = {}) {
  return buildSnapshot({
    fix:
      fix &&
      createFix({
        lat: 60.16952,
        lon: 24.94545,
        timestampMillis: NOW_MILLIS,
        speedMs: 42 / 3.6,
        altitudeM: 18,
        accuracyM: 4,
        ...fix,
      }),
    heading: { magneticDeg: 48, timestampMillis: NOW_MILLIS },
    limitMs: 50 / 3.6,
    northRef: 'magnetic',
    weather: { fetchedAt: '2027-01-10T11:30:00Z', current: { tempC: 12, code: 2, isDay: true } },
    formatter: createFormatter({ units, coordinateFormat, locale: 'en-GB', uses24HourClock: true }),
    ...overrides,
  });
}

it('produces the example snapshot', () => {
  expect(buildTestSnapshot()).toEqual(example);
});

it('converts every reading to imperial units', () => {
  expect(buildTestSnapshot({ units: 'imperial' })).toMatchObject({
    speed: { value: '26', unit: 'mph', limit: { value: '31' } },
    altitude: { value: '59', unit: 'ft' },
    position: { value: '±13', unit: 'ft' },
    weather: { value: '54', unit: '°F' },
  });
});

it('uses the chosen coordinate format', () => {
  expect(buildTestSnapshot({ coordinateFormat: 'dms' }).position.coordinates).toEqual([
    '60°10\'10.3"N',
    '24°56\'43.6"E',
  ]);
});

it('omits a speed and an altitude that the fix lacks', () => {
  expect(buildTestSnapshot({ fix: { speedMs: null, altitudeM: null } })).toMatchObject({
    speed: null,
    altitude: null,
  });
});

it('rounds a fractional fix time to an integer', () => {
  const { position } = buildTestSnapshot({ fix: { timestampMillis: NOW_MILLIS + 0.25 } });

  expect(position.timestampMillis).toBe(NOW_MILLIS);
});

describe('speed', () => {
  it('exceeds the limit when the displayed speed is higher', () => {
    expect(buildTestSnapshot({ fix: { speedMs: 51 / 3.6 } }).speed.limit.isExceeded).toBe(true);
  });

  it('does not exceed a limit that it rounds to', () => {
    expect(buildTestSnapshot({ fix: { speedMs: 50.3 / 3.6 } }).speed.limit.isExceeded).toBe(false);
  });

  it('has an empty gauge at rest without a limit', () => {
    expect(buildTestSnapshot({ fix: { speedMs: 0 }, limitMs: null }).speed).toMatchObject({
      gaugeFraction: 0,
      limit: null,
    });
  });

  it('extends the gauge to 960 km/h for an aircraft', () => {
    expect(buildTestSnapshot({ fix: { speedMs: 720 / 3.6 } }).speed.gaugeFraction).toBe(0.75);
  });

  it('extends the gauge to include the limit', () => {
    expect(buildTestSnapshot({ limitMs: 180 / 3.6 }).speed.limit.gaugeFraction).toBe(0.75);
  });
});

describe('heading with true north selected', () => {
  it('adds the declination', () => {
    // WMM2025 gives 68.5° east at this position in 2027.
    const { heading } = buildTestSnapshot({
      northRef: 'true',
      fix: { lat: -80, lon: -120 },
      heading: { magneticDeg: 300, timestampMillis: NOW_MILLIS },
    });

    expect(heading).toMatchObject({ value: '9°', headingDeg: 9, detail: 'N · true' });
  });

  it('stays magnetic without a fix', () => {
    expect(buildTestSnapshot({ northRef: 'true', fix: null }).heading).toEqual(example.heading);
  });

  it('stays magnetic when the fix is a day old', () => {
    const { heading } = buildTestSnapshot({
      northRef: 'true',
      fix: { timestampMillis: NOW_MILLIS - 86_400_000 },
    });

    expect(heading).toEqual(example.heading);
  });
});

describe('weather', () => {
  function buildWeather(current) {
    return buildTestSnapshot({ weather: { fetchedAt: '2027-01-10T11:30:00Z', current } }).weather;
  }

  it('uses the night icon for a clear night', () => {
    expect(buildWeather({ tempC: -3, code: 0, isDay: false }).icon).toBe('clearNight');
  });

  it('keeps the rain icon at night', () => {
    expect(buildWeather({ tempC: 4, code: 63, isDay: false }).icon).toBe('rain');
  });

  it('shows dashes for a missing temperature and condition', () => {
    expect(buildWeather({ tempC: null, code: null, isDay: null })).toMatchObject({
      value: '–',
      detail: '–',
    });
  });
});
