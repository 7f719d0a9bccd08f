import { z } from 'zod';

import { i18n } from '../../../i18n';
import type { Formatter } from '../../../shared/utils/formatter';
import { parseDecimal } from '../../../shared/utils/parseDecimal';

const LONGITUDE_PATTERN = /^(e|east|w|west)?\s*([-−+]?[\d.,]+)\s*[°º]?\s*(e|east|w|west)?$/;

/**
 * Reads "19.2 E", "30° W", "W30", "-30", or "330" from a list that counts eastwards to 360. East is positive.
 * Returns null for other text, and for a sign together with a direction.
 */
export function parseOrbitalLongitude(text: string): number | null {
  const [, prefix, numberText = '', suffix] =
    LONGITUDE_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const value = parseDecimal(numberText);
  const direction = prefix ?? suffix;
  if (value === null || (prefix && suffix) || (direction && value < 0)) {
    return null;
  }
  const lonDeg = direction?.startsWith('w') ? -value : value;
  if (lonDeg < -180 || lonDeg > 360) {
    return null;
  }
  return Number((lonDeg > 180 ? lonDeg - 360 : lonDeg).toFixed(2));
}

export const orbitalLongitudeSchema = z
  .string()
  .transform(parseOrbitalLongitude)
  .pipe(z.number({ error: () => i18n.t('satellites.longitude.invalid') }));

/** Such as "19.2° E", with only the decimals that the value has. */
export function formatOrbitalLongitude(lonDeg: number, { formatNumber }: Formatter): string {
  const fractionDigits = String(lonDeg).split('.')[1]?.length ?? 0;
  const direction = i18n.t(lonDeg < 0 ? 'common.directions.w' : 'common.directions.e');
  return `${formatNumber(Math.abs(lonDeg), fractionDigits)}° ${direction}`;
}
