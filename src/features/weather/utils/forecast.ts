import type {
  ForecastArea,
  ForecastDay,
  ForecastHour,
  WeatherCache,
} from '../../../shared/services/weatherSource';
import type { LatLon } from '../../../shared/types/geo';
import { computeDistanceM } from '../../../shared/utils/geodesy';
import { HOUR_MILLIS, isOlderThan } from './durations';

const LIKELY_PRECIP_PROB = 60;

const MAX_FORECAST_DISTANCE_M = 5000;
const MAX_CURRENT_AGE_MILLIS = HOUR_MILLIS;

/** Whether one forecast serves both positions. */
export function isSameArea(first: LatLon, second: LatLon): boolean {
  return computeDistanceM(first, second) <= MAX_FORECAST_DISTANCE_M;
}

/** Whether `cache.current` may still be presented as the weather now. */
export function hasRecentConditions(cache: WeatherCache, nowMillis: number): boolean {
  return !isOlderThan(cache.fetchedAt, MAX_CURRENT_AGE_MILLIS, nowMillis);
}

/** The current hour and the ones after it. */
export function listUpcomingHours(cache: WeatherCache, nowMillis: number): ForecastHour[] {
  return cache.hourly.filter(hour => Date.parse(hour.time) + HOUR_MILLIS > nowMillis);
}

/** Merges `cache.current` into the hour in which it was received, so that the two agree on screen. */
export function mergeCurrentConditions(cache: WeatherCache, hour: ForecastHour): ForecastHour {
  const offsetMillis = Date.parse(cache.fetchedAt) - Date.parse(hour.time);
  if (offsetMillis < 0 || offsetMillis >= HOUR_MILLIS) {
    return hour;
  }
  const { tempC, code, isDay } = cache.current;
  return {
    ...hour,
    tempC: tempC ?? hour.tempC,
    code: code ?? hour.code,
    isDay: isDay ?? hour.isDay,
  };
}

/** The date at the forecast's position, as YYYY-MM-DD. The provider divides days by this same offset. */
export function getLocalDate(area: ForecastArea, timeMillis: number): string {
  return new Date(timeMillis + area.utcOffsetS * 1000).toISOString().slice(0, 10);
}

export function listUpcomingDays(cache: WeatherCache, nowMillis: number): ForecastDay[] {
  const today = getLocalDate(cache, nowMillis);
  return cache.daily.filter(day => day.date >= today);
}

export function isPrecipitationLikely(precipProb: number | null): boolean {
  return precipProb !== null && precipProb >= LIKELY_PRECIP_PROB;
}

/** The first hour with likely precipitation that overlaps the next `windowMillis`. */
export function findLikelyPrecipitation(
  cache: WeatherCache,
  nowMillis: number,
  windowMillis: number,
): ForecastHour | undefined {
  return listUpcomingHours(cache, nowMillis).find(
    hour =>
      Date.parse(hour.time) < nowMillis + windowMillis && isPrecipitationLikely(hour.precipProb),
  );
}
