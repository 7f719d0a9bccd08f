import type { LatLon } from '../../../src/shared/types/geo';
import { clamp } from '../../../src/shared/utils/clamp';
import { toRadians } from '../../../src/shared/utils/geodesy';

export const HOUR_S = 3600;
export const DAY_S = 24 * HOUR_S;

/** Parallel rain bands drift north-east, so that one passes every position in this time. */
const BAND_PERIOD_HOURS = 14;
const BAND_SPACING_DEG = 6;
const BAND_HALF_WIDTH_DEG = 0.55;

/** Smooth variation from -1 to 1, with features about `sizeDeg` across. */
function computeVariation({ lat, lon }: LatLon, sizeDeg: number, phase: number): number {
  const [x, y] = [(lon * 1.6) / sizeDeg, (lat * 3) / sizeDeg];
  return (
    (Math.sin(x + phase + Math.sin(y * 0.7)) + Math.sin(y - phase * 0.6 + Math.sin(x * 1.3))) / 2
  );
}

/** The distance to the nearest band's centre line, in band half-widths. */
function computeBandDistance(position: LatLon, hours: number): number {
  const acrossDeg =
    position.lat * 0.7 + position.lon * 0.4 + 0.2 * computeVariation(position, 2.4, hours / 9);
  const cycles = acrossDeg / BAND_SPACING_DEG - hours / BAND_PERIOD_HOURS;
  return (Math.abs(cycles - Math.round(cycles)) * BAND_SPACING_DEG) / BAND_HALF_WIDTH_DEG;
}

function computeSunHeight({ lat, lon }: LatLon, timeS: number, season: number): number {
  const declinationRad = toRadians(23.4 * season);
  const hourAngleRad = toRadians(((timeS % DAY_S) / HOUR_S - 12) * 15 + lon);
  return (
    Math.sin(toRadians(lat)) * Math.sin(declinationRad) +
    Math.cos(toRadians(lat)) * Math.cos(declinationRad) * Math.cos(hourAngleRad)
  );
}

function chooseWeatherCode(precipMm: number, tempC: number, cloudCover: number): number {
  if (precipMm >= 0.1) {
    const intensity = [1, 5].filter(limitMm => precipMm >= limitMm).length;
    return (tempC < 0 ? 71 : 61) + 2 * intensity;
  }
  return [0.15, 0.35, 0.7].filter(limit => cloudCover >= limit).length;
}

function roundToTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Plausible weather at any position and time, under Open-Meteo's variable names. */
export function computeWeather(position: LatLon, timeS: number): Record<string, number> {
  const hours = timeS / HOUR_S;
  // 1 at the June solstice, -1 at the December one.
  const season = Math.cos((2 * Math.PI * (timeS / DAY_S - 171)) / 365.2425);
  const sunHeight = computeSunHeight(position, timeS, season);
  const bandDistance = computeBandDistance(position, hours);
  const wetness = clamp(0.75 + Math.sin(hours / 17 + position.lon / 9), 0, 1);
  const showerFactor = 6 ** computeVariation(position, 0.55, hours / 5);
  const precipMm = 5 * wetness * showerFactor * Math.exp(-2 * bandDistance ** 2);
  const cloudCover = clamp((0.4 + wetness) * Math.exp(-(bandDistance ** 2) / 12), 0, 1);
  const tempC =
    29 -
    0.0055 * position.lat ** 2 +
    0.13 * position.lat * season +
    4 * computeSunHeight(position, timeS - 2 * HOUR_S, 0) +
    4 * computeVariation(position, 2.5, hours / 30) -
    4 * cloudCover;
  const windMs = 3 + 5 * cloudCover + computeVariation(position, 4, hours / 7);
  const pollution = 1.2 + computeVariation(position, 6, hours / 40) * 0.7;
  return {
    temperature_2m: roundToTenths(tempC),
    apparent_temperature: roundToTenths(tempC - windMs * 0.4),
    relative_humidity_2m: Math.round(55 + 40 * cloudCover),
    pressure_msl: roundToTenths(1019 - 14 * cloudCover),
    wind_speed_10m: roundToTenths(windMs),
    wind_direction_10m: Math.round(225 + 35 * computeVariation(position, 8, hours / 11)),
    precipitation: roundToTenths(precipMm),
    precipitation_probability:
      5 * Math.round(19 * Math.sqrt(wetness) * Math.exp(-(bandDistance ** 2) / 3)),
    weather_code: chooseWeatherCode(precipMm, tempC, cloudCover),
    is_day: sunHeight > 0 ? 1 : 0,
    uv_index: roundToTenths(11 * Math.max(0, sunHeight) ** 2 * (1 - 0.6 * cloudCover)),
    european_aqi: Math.round(20 * pollution),
    us_aqi: Math.round(35 * pollution),
  };
}
