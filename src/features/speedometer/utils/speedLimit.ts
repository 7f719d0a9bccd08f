import { z, type ZodType } from 'zod';

import { i18n } from '../../../i18n';
import type { UnitSystem } from '../../../shared/types/units';
import { parseDecimal } from '../../../shared/utils/parseDecimal';
import { DISPLAY_UNITS } from '../../../shared/utils/units';

const LIMIT_STEP = 5;
const MAX_LIMIT = 999;
const FIRST_LIMITS: Record<UnitSystem, number> = { metric: 50, imperial: 30 };

/** The limit in whole km/h or mph. */
export function convertLimitToDisplay(limitMs: number | null, units: UnitSystem): number | null {
  return limitMs === null ? null : Math.round(DISPLAY_UNITS[units].speed.fromStored(limitMs));
}

/** The next multiple of 5 km/h or mph in `direction`. Below the lowest step the limit is off. */
export function stepLimitMs(
  limitMs: number | null,
  direction: 1 | -1,
  units: UnitSystem,
): number | null {
  const { toStored } = DISPLAY_UNITS[units].speed;
  const limit = convertLimitToDisplay(limitMs, units);
  if (limit === null) {
    return direction > 0 ? toStored(FIRST_LIMITS[units]) : null;
  }
  const roundToStep = direction > 0 ? Math.floor : Math.ceil;
  const nextLimit = (roundToStep(limit / LIMIT_STEP) + direction) * LIMIT_STEP;
  return nextLimit > 0 ? toStored(Math.min(nextLimit, MAX_LIMIT)) : null;
}

/** Converts a typed limit to m/s. Separators are refused, since "1,000" would read as 1. */
export function createLimitSchema(units: UnitSystem): ZodType<number, string> {
  const error = i18n.t('speedometer.limit.invalid', { max: MAX_LIMIT });
  return z
    .string()
    .regex(/^[^.,]*$/, { error })
    .transform(parseDecimal)
    .pipe(z.number({ error }).min(1, { error }).max(MAX_LIMIT, { error }))
    .transform(DISPLAY_UNITS[units].speed.toStored);
}
