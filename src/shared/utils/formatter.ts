import type { LatLon } from '../types/geo';
import type { CoordinateFormat, Quantity, UnitSystem } from '../types/units';
import { formatCoordinates } from './coordinates/formatCoordinates';
import { normalizeBearingDeg } from './geodesy';
import { type Dimension, DISPLAY_UNITS } from './units';

export const MISSING_VALUE = '–';

/** Distances switch from m or ft to km or mi at this value. */
const MAX_SHORT_DISTANCE = 1000;

export type FormatterOptions = {
  units: UnitSystem;
  coordinateFormat: CoordinateFormat;
  locale: string;
  uses24HourClock: boolean;
};

export type Formatter = ReturnType<typeof createFormatter>;

export function joinQuantity({ value, unit }: Quantity): string {
  return value === MISSING_VALUE || unit === '' ? value : `${value} ${unit}`;
}

/** `m:ss` below an hour, `h:mm:ss` from then on. */
export function formatDuration(durationS: number | null): string {
  if (durationS === null) {
    return MISSING_VALUE;
  }
  const totalS = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(totalS / 3600);
  const minutes = String(Math.floor(totalS / 60) % 60);
  const seconds = String(totalS % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatBearing(bearingDeg: number | null): string {
  return bearingDeg === null ? MISSING_VALUE : `${normalizeBearingDeg(Math.round(bearingDeg))}°`;
}

/** Constructing an Intl formatter is slow on Hermes, so each one is created once. */
function memoizeByOptions<Options, Format>(
  create: (options: Options) => Format,
): (options: Options) => Format {
  const formats = new Map<string, Format>();
  return options => {
    // A date format keeps the time zone that it was created in, and the phone's changes with travel.
    const key = JSON.stringify([options, new Date().getTimezoneOffset()]);
    const format = formats.get(key) ?? create(options);
    formats.set(key, format);
    return format;
  };
}

/** Formats stored values in the user's units and locale. A null value becomes a dash. */
export function createFormatter({
  units,
  coordinateFormat,
  locale,
  uses24HourClock,
}: FormatterOptions) {
  const displayUnits = DISPLAY_UNITS[units];
  const getNumberFormat = memoizeByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );
  const getDateFormat = memoizeByOptions(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
  );

  function formatNumber(value: number | null, fractionDigits = 0, useGrouping = true): string {
    if (value === null) {
      return MISSING_VALUE;
    }
    // Adding 0 turns a rounded -0 into 0.
    const rounded = Number(value.toFixed(fractionDigits)) + 0;
    return getNumberFormat({
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
      useGrouping,
    })
      .format(rounded)
      .replace('-', '−');
  }

  function formatQuantity(
    dimension: Dimension,
    storedValue: number | null,
    fractionDigits = 0,
  ): Quantity {
    const { symbol, fromStored } = displayUnits[dimension];
    const displayValue = storedValue === null ? null : fromStored(storedValue);
    return {
      value: formatNumber(displayValue, fractionDigits, dimension !== 'pressure'),
      unit: symbol,
    };
  }

  function formatDistance(distanceM: number | null): Quantity {
    if (
      distanceM === null ||
      Math.round(displayUnits.length.fromStored(distanceM)) < MAX_SHORT_DISTANCE
    ) {
      return formatQuantity('length', distanceM);
    }
    const longDistance = displayUnits.longDistance.fromStored(distanceM);
    const fractionDigits = [9.995, 999.95].filter(limit => longDistance < limit).length;
    return formatQuantity('longDistance', distanceM, fractionDigits);
  }

  function formatAccuracy(accuracyM: number | null): Quantity {
    const { value, unit } = formatDistance(accuracyM);
    return { value: accuracyM === null ? value : `±${value}`, unit };
  }

  function formatDateTime(timestampMillis: number, options: Intl.DateTimeFormatOptions): string {
    const format = getDateFormat({ hourCycle: uses24HourClock ? 'h23' : 'h12', ...options });
    const text = format.format(timestampMillis);
    if (!options.hour || !text.includes('24')) {
      return text;
    }
    // Hermes on Android can write the hour after midnight as 24.
    return format
      .formatToParts(timestampMillis)
      .map(({ type, value }) => (type === 'hour' && value === '24' ? '00' : value))
      .join('');
  }

  return {
    units,
    displayUnits,
    coordinateFormat,
    formatNumber,
    formatQuantity,
    formatDistance,
    formatAccuracy,
    formatDateTime,
    formatTime: (timestampMillis: number, timeZone?: string): string =>
      formatDateTime(timestampMillis, {
        hour: uses24HourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        timeZone,
      }),
    formatDate: (timestampMillis: number): string => {
      const isCurrentYear = new Date(timestampMillis).getFullYear() === new Date().getFullYear();
      const detail: Intl.DateTimeFormatOptions = isCurrentYear
        ? { weekday: 'short' }
        : { year: 'numeric' };
      return formatDateTime(timestampMillis, { day: 'numeric', month: 'short', ...detail });
    },
    formatPosition: (position: LatLon): string => formatCoordinates(position, coordinateFormat),
  };
}
