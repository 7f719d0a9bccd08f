import type { WeatherCache } from '../../../shared/services/weatherSource';
import type { Formatter } from '../../../shared/utils/formatter';
import {
  describeWeatherCode,
  getWeatherCondition,
  type WeatherCondition,
} from '../../../shared/utils/weatherCondition';
import type { WeatherIcon, WeatherReading } from '../snapshot';

const WEATHER_STALE_AFTER_MILLIS = 3 * 3_600_000;

const ICONS: Record<WeatherCondition, WeatherIcon> = {
  clear: 'clear',
  mainlyClear: 'clear',
  partlyCloudy: 'partlyCloudy',
  overcast: 'cloudy',
  fog: 'fog',
  drizzle: 'rain',
  freezingDrizzle: 'rain',
  lightRain: 'rain',
  rain: 'rain',
  heavyRain: 'rain',
  freezingRain: 'rain',
  lightSnow: 'snow',
  snow: 'snow',
  heavySnow: 'snow',
  showers: 'rain',
  heavyShowers: 'rain',
  snowShowers: 'snow',
  thunderstorm: 'thunderstorm',
  thunderstormWithHail: 'thunderstorm',
};

const NIGHT_ICONS: Partial<Record<WeatherIcon, WeatherIcon>> = {
  clear: 'clearNight',
  partlyCloudy: 'partlyCloudyNight',
};

function selectIcon({ code, isDay }: WeatherCache['current']): WeatherIcon {
  const icon = ICONS[getWeatherCondition(code) ?? 'overcast'];
  return isDay === false ? (NIGHT_ICONS[icon] ?? icon) : icon;
}

export function buildWeatherReading(
  { fetchedAt, current }: WeatherCache,
  formatter: Formatter,
): WeatherReading {
  return {
    timestampMillis: Date.parse(fetchedAt),
    staleAfterMillis: WEATHER_STALE_AFTER_MILLIS,
    ...formatter.formatQuantity('temperature', current.tempC),
    detail: describeWeatherCode(current.code),
    icon: selectIcon(current),
  };
}
