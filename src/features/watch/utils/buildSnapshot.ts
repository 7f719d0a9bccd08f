import { i18n } from '../../../i18n';
import type { WeatherCache } from '../../../shared/services/weatherSource';
import type { Fix } from '../../../shared/types/geo';
import type { NorthReference } from '../../../shared/types/units';
import { formatCoordinateParts } from '../../../shared/utils/coordinates/formatCoordinates';
import { computeDeclinationDeg } from '../../../shared/utils/declination';
import { describeDirection } from '../../../shared/utils/describe';
import { formatBearing, type Formatter } from '../../../shared/utils/formatter';
import { normalizeBearingDeg } from '../../../shared/utils/geodesy';
import {
  type AltitudeReading,
  type HeadingReading,
  type PositionReading,
  type Snapshot,
  SNAPSHOT_VERSION,
  type SpeedReading,
} from '../snapshot';
import type { LastReadings } from '../store';
import { buildWeatherReading } from './buildWeatherReading';

const MOTION_STALE_AFTER_MILLIS = 15_000;
const POSITION_STALE_AFTER_MILLIS = 120_000;
/** An older fix may be far enough away to have another declination. */
const MAX_DECLINATION_FIX_AGE_MILLIS = 3_600_000;
/** 120 km/h. The range doubles until it includes both the speed and the limit. */
const BASE_GAUGE_RANGE_MS = 120 / 3.6;

export type SnapshotInput = LastReadings & {
  limitMs: number | null;
  northRef: NorthReference;
  weather: WeatherCache | null;
  formatter: Formatter;
};

function computeGaugeRangeMs(highestMs: number): number {
  const doublingCount = Math.ceil(Math.log2(highestMs / BASE_GAUGE_RANGE_MS));
  return BASE_GAUGE_RANGE_MS * 2 ** Math.max(0, doublingCount);
}

function buildSpeedReading(
  { speedMs, timestampMillis }: Fix,
  { limitMs, formatter }: SnapshotInput,
): SpeedReading | null {
  if (speedMs === null) {
    return null;
  }
  const rangeMs = computeGaugeRangeMs(Math.max(speedMs, limitMs ?? 0));
  const computeGaugeFraction = (valueMs: number): number => Number((valueMs / rangeMs).toFixed(3));
  const speed = formatter.formatQuantity('speed', speedMs);
  const limitText = formatter.formatQuantity('speed', limitMs).value;
  return {
    timestampMillis,
    staleAfterMillis: MOTION_STALE_AFTER_MILLIS,
    ...speed,
    gaugeFraction: computeGaugeFraction(speedMs),
    limit:
      limitMs === null
        ? null
        : {
            value: limitText,
            gaugeFraction: computeGaugeFraction(limitMs),
            // A speed that rounds to the limit is not shown as over it.
            isExceeded: speedMs > limitMs && speed.value !== limitText,
          },
  };
}

function buildHeadingReading({ heading, fix, northRef }: SnapshotInput): HeadingReading | null {
  if (heading === null) {
    return null;
  }
  const { magneticDeg, timestampMillis } = heading;
  const isTrueNorth =
    northRef === 'true' &&
    fix !== null &&
    timestampMillis - fix.timestampMillis <= MAX_DECLINATION_FIX_AGE_MILLIS;
  const declinationDeg = isTrueNorth ? computeDeclinationDeg(fix, new Date(timestampMillis)) : 0;
  const headingDeg = normalizeBearingDeg(Math.round(magneticDeg + declinationDeg));
  return {
    timestampMillis,
    staleAfterMillis: MOTION_STALE_AFTER_MILLIS,
    value: formatBearing(headingDeg),
    unit: '',
    detail: i18n.t(isTrueNorth ? 'watch.trueHeading' : 'watch.magneticHeading', {
      direction: describeDirection(headingDeg),
    }),
    headingDeg,
  };
}

function buildAltitudeReading(
  { altitudeM, timestampMillis }: Fix,
  formatter: Formatter,
): AltitudeReading | null {
  if (altitudeM === null) {
    return null;
  }
  return {
    timestampMillis,
    staleAfterMillis: POSITION_STALE_AFTER_MILLIS,
    ...formatter.formatQuantity('length', altitudeM),
    detail: i18n.t('watch.altitude'),
  };
}

function buildPositionReading(fix: Fix, formatter: Formatter): PositionReading {
  return {
    timestampMillis: fix.timestampMillis,
    staleAfterMillis: POSITION_STALE_AFTER_MILLIS,
    ...formatter.formatAccuracy(fix.accuracyM),
    coordinates: formatCoordinateParts(fix, formatter.coordinateFormat),
  };
}

export function buildSnapshot(input: SnapshotInput): Snapshot {
  const { weather, formatter } = input;
  // The Wear OS app decodes times as integers.
  const fix = input.fix && { ...input.fix, timestampMillis: Math.round(input.fix.timestampMillis) };
  return {
    version: SNAPSHOT_VERSION,
    speed: fix && buildSpeedReading(fix, input),
    heading: buildHeadingReading(input),
    altitude: fix && buildAltitudeReading(fix, formatter),
    position: fix && buildPositionReading(fix, formatter),
    weather: weather && buildWeatherReading(weather, formatter),
  };
}
