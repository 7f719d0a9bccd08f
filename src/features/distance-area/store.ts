import { z } from 'zod';

import { definePerRuntime } from '../../core/runtime/appRuntime';
import { createCollectionStore } from '../../shared/storage/createCollectionStore';
import { latLonSchema, namedPositionSchema, nameSchema } from '../../shared/utils/schemas';
import { createDraftStore } from './createDraftStore';

const areaShapeSchema = z.object({
  id: z.string(),
  name: nameSchema,
  vertices: z.array(latLonSchema).min(3),
  areaM2: z.number().nonnegative(),
  perimeterM: z.number().nonnegative(),
  createdAt: z.iso.datetime(),
});

export type AreaShape = z.infer<typeof areaShapeSchema>;

export const getMeasureStores = definePerRuntime(({ persistence }) => ({
  shapes: createCollectionStore(persistence, {
    name: 'areaShapes',
    version: 1,
    schema: areaShapeSchema,
  }),
  areaDraft: createDraftStore(persistence, 'areaDraft', latLonSchema),
  distanceDraft: createDraftStore(persistence, 'distanceDraft', namedPositionSchema),
}));
