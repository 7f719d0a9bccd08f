import { i18n } from '../../i18n';
import { MISSING_VALUE } from './formatter';

const WMO_CODES_BY_CONDITION = {
  clear: [0],
  mainlyClear: [1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  freezingDrizzle: [56, 57],
  lightRain: [61],
  rain: [63],
  heavyRain: [65],
  freezingRain: [66, 67],
  lightSnow: [71, 77],
  snow: [73],
  heavySnow: [75],
  showers: [80, 81],
  heavyShowers: [82],
  snowShowers: [85, 86],
  thunderstorm: [95, 97],
  thunderstormWithHail: [96, 99],
};

export type WeatherCondition = keyof typeof WMO_CODES_BY_CONDITION;

const CONDITIONS = Object.keys(WMO_CODES_BY_CONDITION) as WeatherCondition[];

/** Null for a missing or unknown WMO weather code. */
export function getWeatherCondition(code: number | null): WeatherCondition | null {
  return (
    CONDITIONS.find(
      condition => code !== null && WMO_CODES_BY_CONDITION[condition].includes(code),
    ) ?? null
  );
}

/** A WMO weather code in words, such as "Partly cloudy", or a dash. */
export function describeWeatherCode(code: number | null): string {
  const condition = getWeatherCondition(code);
  return condition === null ? MISSING_VALUE : i18n.t(`weather.conditions.${condition}`);
}
