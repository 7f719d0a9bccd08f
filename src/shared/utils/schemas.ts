import { z } from 'zod';

import { i18n } from '../../i18n';

export const MAX_NAME_LENGTH = 60;

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const fixSchema = latLonSchema.extend({
  timestampMillis: z.number(),
  accuracyM: z.number(),
  altitudeM: z.number().nullable(),
  altitudeAccuracyM: z.number().nullable(),
  speedMs: z.number().nullable(),
  headingDeg: z.number().nullable(),
});

export const namedPositionSchema = latLonSchema.extend({
  name: z.string().nullable(),
  address: z.string().nullable(),
  altitudeM: z.number().nullable(),
});

/** The name of a place, track, shape, alarm or device. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, { error: () => i18n.t('common.nameRequired') })
  .max(MAX_NAME_LENGTH, { error: () => i18n.t('common.nameTooLong') });
