import { i18n } from '../../../i18n';
import type { Formatter } from '../../../shared/utils/formatter';
import type { WeatherState } from '../../../store/weatherStore';
import type { WeatherReading } from '../snapshot';

const WEATHER_STALE_AFTER_MILLIS = 3 * 3_600_000;

/** WMO weather interpretation codes. */
const CODES_BY_CONDITION = [
  ['clear', [0, 1]],
  ['partlyCloudy', [2]],
  ['cloudy', [3]],
  ['fog', [45, 48]],
  ['rain', [51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 80, 81, 82]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['thunderstorm', [95, 96, 99]],
] as const;

export function buildWeatherReading(
  { fetchedAt, current }: NonNullable<WeatherState['cache']>,
  formatter: Formatter,
): WeatherReading {
  const [condition] =
    CODES_BY_CONDITION.find(([, codes]) => codes.some(code => code === current.code)) ?? [];
  return {
    timestampMillis: Date.parse(fetchedAt),
    staleAfterMillis: WEATHER_STALE_AFTER_MILLIS,
    ...formatter.formatQuantity('temperature', current.tempC),
    detail: condition ? i18n.t(`watch.conditions.${condition}`) : '',
    icon: condition ?? 'cloudy',
  };
}
