import { z } from 'zod';

import { i18n } from '../../../i18n';
import type { NamedPosition } from '../../../shared/types/geo';
import { createId } from '../../../shared/utils/createId';
import { nameSchema } from '../../../shared/utils/schemas';
import type { Place } from '../../../store/placesStore';

const MAX_NOTE_LENGTH = 2000;

export const placeFormSchema = z.object({
  name: nameSchema,
  note: z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH, {
      error: () => i18n.t('places.form.noteTooLong', { count: MAX_NOTE_LENGTH }),
    }),
});

export type PlaceFormValues = z.infer<typeof placeFormSchema>;

/** An edit keeps the ID and the creation time of `existingPlace`. */
export function buildPlace(
  values: PlaceFormValues,
  { lat, lon, altitudeM, address }: NamedPosition,
  existingPlace: Place | undefined,
): Place {
  return {
    id: existingPlace?.id ?? createId(),
    createdAt: existingPlace?.createdAt ?? new Date().toISOString(),
    ...values,
    lat,
    lon,
    alt: altitudeM,
    address,
  };
}
