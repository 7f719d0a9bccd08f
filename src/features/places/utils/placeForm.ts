import { z } from 'zod';

import { i18n } from '../../../i18n';
import { nameSchema } from '../../../shared/utils/schemas';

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
