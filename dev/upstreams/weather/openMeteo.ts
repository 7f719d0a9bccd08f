import type { LatLon } from '../../../src/shared/types/geo';
import { isValidPosition } from '../../../src/shared/utils/geodesy';
import type { FakeResponse, FakeUpstream } from '../types';
import { computeWeather, DAY_S, HOUR_S } from './model';

function readList(query: URLSearchParams, name: string): string[] {
  return query.get(name)?.split(',') ?? [];
}

/** Finland has its real zone, for the preview's position. Elsewhere the longitude decides. */
function findTimeZone({ lat, lon }: LatLon): { timezone: string; utc_offset_seconds: number } {
  if (lat > 59 && lat < 70 && lon > 20 && lon < 31) {
    const offsetName = new Date().toLocaleString('en', {
      timeZone: 'Europe/Helsinki',
      timeZoneName: 'shortOffset',
    });
    return {
      timezone: 'Europe/Helsinki',
      utc_offset_seconds: Number(offsetName.split('GMT')[1]) * HOUR_S,
    };
  }
  const offsetHours = Math.round(lon / 15);
  // The sign of an Etc zone is inverted.
  const timezone = `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
  return { timezone, utc_offset_seconds: offsetHours * HOUR_S };
}

function listTimes(startS: number, count: number, stepS: number): number[] {
  return Array.from({ length: count }, (_, index) => startS + index * stepS);
}

function computeDay(position: LatLon, startS: number): Record<string, number> {
  const hours = listTimes(startS, 24, HOUR_S).map(timeS => computeWeather(position, timeS));
  const listValues = (name: string): number[] => hours.map(hour => hour[name] ?? NaN);
  return {
    temperature_2m_min: Math.min(...listValues('temperature_2m')),
    temperature_2m_max: Math.max(...listValues('temperature_2m')),
    weather_code: Math.max(...listValues('weather_code')),
    precipitation_probability_max: Math.max(...listValues('precipitation_probability')),
  };
}

function buildSeries(
  names: string[],
  times: number[],
  computeRow: (timeS: number) => Record<string, number>,
) {
  if (names.length === 0) {
    return undefined;
  }
  const rows = times.map(computeRow);
  return {
    time: times,
    ...Object.fromEntries(names.map(name => [name, rows.map(row => row[name] ?? null)])),
  };
}

function buildLocation(position: LatLon, query: URLSearchParams): object {
  const nowS = Math.floor(Date.now() / 1000);
  const zone =
    query.get('timezone') === 'auto'
      ? findTimeZone(position)
      : { timezone: 'GMT', utc_offset_seconds: 0 };
  const pastHourCount = Number(query.get('past_hours'));
  const hourCount = pastHourCount + Number(query.get('forecast_hours'));
  const hourTimes = listTimes(nowS - (nowS % HOUR_S) - pastHourCount * HOUR_S, hourCount, HOUR_S);
  const dayTimes = listTimes(
    nowS - ((nowS + zone.utc_offset_seconds) % DAY_S),
    Number(query.get('forecast_days')),
    DAY_S,
  );
  const current = computeWeather(position, nowS);
  return {
    latitude: position.lat,
    longitude: position.lon,
    ...zone,
    current_units: { wind_speed_10m: 'm/s' },
    current: Object.fromEntries(
      readList(query, 'current').map(name => [name, current[name] ?? null]),
    ),
    hourly: buildSeries(readList(query, 'hourly'), hourTimes, timeS =>
      computeWeather(position, timeS),
    ),
    daily: buildSeries(readList(query, 'daily'), dayTimes, timeS => computeDay(position, timeS)),
  };
}

/** Several coordinates give an array, and one gives an object. */
function answerRequest({ searchParams }: URL): FakeResponse {
  const lons = readList(searchParams, 'longitude');
  const positions = readList(searchParams, 'latitude').map((lat, index) => ({
    lat: Number(lat),
    lon: Number(lons[index]),
  }));
  if (positions.length === 0 || !positions.every(isValidPosition)) {
    return { status: 400, body: { error: true, reason: 'Invalid latitude or longitude' } };
  }
  const locations = positions.map(position => buildLocation(position, searchParams));
  return { body: locations.length === 1 ? locations[0] : locations };
}

export const forecastUpstream: FakeUpstream = {
  name: 'forecast',
  routes: { '/v1/forecast': answerRequest },
  getEnvironment: baseUrl => ({
    FORECAST_URL: baseUrl,
    FORECAST_CACHE_SECONDS: '60',
    TILE_POINTS_PER_MINUTE: '1000000',
    TILE_POINTS_PER_HOUR: '10000000',
    TILE_POINTS_PER_DAY: '100000000',
    THROTTLE_RATES: 'weather=6000/min,weather_tiles=60000/min',
  }),
};

export const airQualityUpstream: FakeUpstream = {
  name: 'air-quality',
  routes: { '/v1/air-quality': answerRequest },
  getEnvironment: baseUrl => ({ AIR_QUALITY_URL: baseUrl }),
};
