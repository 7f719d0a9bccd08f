import { z, type ZodType } from 'zod';

import { i18n } from '../../../i18n';
import { type Formatter, joinQuantity } from '../../../shared/utils/formatter';
import { parseDecimal } from '../../../shared/utils/parseDecimal';
import { computeSeaLevelHpa } from './atmosphere';

const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;
/** Weather commonly moves the reading by 10 m or more in this time. */
const EXPIRY_MILLIS = 3 * 3_600_000;
/** In an elevation, a separator before exactly three digits groups thousands: "1,200" is not 1.2. */
const THOUSANDS_SEPARATOR = /(\d)[,.'’](\d{3})(?!\d)/;

export const calibrationSchema = z.object({
  source: z.enum(['elevation', 'gps']),
  seaLevelHpa: z.number().positive(),
  timestampMillis: z.number(),
});

export type Calibration = z.infer<typeof calibrationSchema>;

export function createCalibration(
  source: Calibration['source'],
  pressureHpa: number,
  altitudeM: number,
): Calibration {
  const seaLevelHpa = computeSeaLevelHpa(pressureHpa, altitudeM);
  return { source, seaLevelHpa, timestampMillis: Date.now() };
}

export function isCalibrationCurrent(calibration: Calibration, nowMillis: number): boolean {
  return nowMillis - calibration.timestampMillis < EXPIRY_MILLIS;
}

/** Converts an elevation typed in the user's units to metres. */
export function createElevationSchema(formatter: Formatter): ZodType<number, string> {
  const { fromStored, toStored } = formatter.displayUnits.length;
  const error = i18n.t('altimeter.calibration.invalid', {
    min: formatter.formatQuantity('length', MIN_ELEVATION_M).value,
    max: joinQuantity(formatter.formatQuantity('length', MAX_ELEVATION_M)),
  });
  const elevationSchema = z
    .number({ error })
    .min(Math.round(fromStored(MIN_ELEVATION_M)), { error })
    .max(Math.round(fromStored(MAX_ELEVATION_M)), { error });
  return z
    .string()
    .transform(text => parseDecimal(text.replace(THOUSANDS_SEPARATOR, '$1$2')))
    .pipe(elevationSchema)
    .transform(toStored);
}
