import { i18n } from '../../../i18n';
import type {
  ForecastArea,
  ForecastHour,
  WeatherAlert,
  WeatherCache,
} from '../../../shared/services/weatherSource';
import { type Formatter, MISSING_VALUE } from '../../../shared/utils/formatter';
import { isDryCode, isSnowCode } from './conditionGraphics';
import { HOUR_MILLIS } from './durations';
import { findLikelyPrecipitation } from './forecast';

const OUTLOOK_WINDOW_MILLIS = 12 * HOUR_MILLIS;
const MAX_INLINE_HEADLINE_LENGTH = 40;
const DAY_AND_MONTH: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'numeric' };

export type ForecastFormatter = ReturnType<typeof createForecastFormatter>;

export function formatTemperature(formatter: Formatter, tempC: number | null): string {
  return tempC === null
    ? MISSING_VALUE
    : `${formatter.formatQuantity('temperature', tempC).value}°`;
}

/**
 * Hermes throws for a zone name that the system does not list, such as Europe/Kyiv on an old Android
 * or Asia/Kolkata on iOS. Times are then shifted by the area's offset and formatted as UTC.
 */
function resolveTimeZone(
  formatter: Formatter,
  { timeZone, utcOffsetS }: ForecastArea,
): { timeZone: string; shiftMillis: number } {
  try {
    formatter.formatTime(0, timeZone);
    return { timeZone, shiftMillis: 0 };
  } catch {
    return { timeZone: 'UTC', shiftMillis: utcOffsetS * 1000 };
  }
}

/** Words and figures for one area at `nowMillis`. Times are in the area's time zone. */
export function createForecastFormatter(
  formatter: Formatter,
  area: ForecastArea,
  nowMillis: number,
) {
  const now = new Date(nowMillis).toISOString();
  const { timeZone, shiftMillis } = resolveTimeZone(formatter, area);

  function formatLocalDate(time: string, options: Intl.DateTimeFormatOptions): string {
    return formatter.formatDateTime(Date.parse(time) + shiftMillis, { ...options, timeZone });
  }

  function formatTime(time: string): string {
    return formatter.formatTime(Date.parse(time) + shiftMillis, timeZone);
  }

  /** "16:00", or "4 pm" on a 12-hour clock, where the full time is too wide for a column. */
  function formatHour(time: string): string {
    return formatTime(time).replace(/[:.]00(?=\s*\D)/, '');
  }

  function formatTimeWithDay(time: string): string {
    const isToday = formatLocalDate(time, DAY_AND_MONTH) === formatLocalDate(now, DAY_AND_MONTH);
    return isToday
      ? formatTime(time)
      : `${formatLocalDate(time, { weekday: 'short' })} ${formatTime(time)}`;
  }

  function describePrecipitation(hour: ForecastHour): string {
    // A likely hour can still have a dry code, and then its temperature decides.
    const isFreezing = hour.tempC !== null && hour.tempC < 0;
    const kind = isSnowCode(hour.code) || (isDryCode(hour.code) && isFreezing) ? 'snow' : 'rain';
    return Date.parse(hour.time) <= nowMillis
      ? i18n.t(`weather.outlook.${kind}Now`)
      : i18n.t(`weather.outlook.${kind}From`, { time: formatHour(hour.time) });
  }

  function describeOutlook(cache: WeatherCache): string | null {
    const hour = findLikelyPrecipitation(cache, nowMillis, OUTLOOK_WINDOW_MILLIS);
    return hour ? describePrecipitation(hour) : null;
  }

  function describeAlertPeriod(alert: WeatherAlert): string {
    const start = formatTimeWithDay(alert.start);
    const hasStarted = Date.parse(alert.start) <= nowMillis;
    if (alert.end === null) {
      return hasStarted
        ? i18n.t('weather.alerts.periodOpen')
        : i18n.t('weather.alerts.periodFrom', { start });
    }
    const end = formatTimeWithDay(alert.end);
    return i18n.t(hasStarted ? 'weather.alerts.periodUntil' : 'weather.alerts.period', {
      start,
      end,
    });
  }

  /** The period, after the headline when that is short and adds to the event's name. */
  function summarizeAlert(alert: WeatherAlert): string {
    const { headline, event } = alert;
    const hasUsefulHeadline =
      headline !== '' &&
      headline.length <= MAX_INLINE_HEADLINE_LENGTH &&
      headline.toLowerCase() !== event.toLowerCase();
    return hasUsefulHeadline
      ? `${headline} · ${describeAlertPeriod(alert)}`
      : describeAlertPeriod(alert);
  }

  return {
    townName:
      area.townName ??
      `${formatter.formatNumber(area.lat, 2)}°, ${formatter.formatNumber(area.lon, 2)}°`,
    isPhoneTimeZone: formatTime(now) === formatter.formatTime(nowMillis),
    formatTime,
    formatHour,
    formatLocalDate,
    /** `date` is YYYY-MM-DD. */
    formatDay: (date: string, options: Intl.DateTimeFormatOptions): string =>
      formatter.formatDateTime(Date.parse(date), { ...options, timeZone: 'UTC' }),
    formatTemperature: (tempC: number | null): string => formatTemperature(formatter, tempC),
    formatChance: (percent: number | null): string =>
      percent === null ? MISSING_VALUE : `${formatter.formatNumber(percent)}%`,
    describePrecipitation,
    describeOutlook,
    summarizeAlert,
  };
}
