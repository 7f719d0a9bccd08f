import { z } from 'zod';

import { createPersistedStore, type PersistedStore } from '../shared/storage/createPersistedStore';
import type { Persistence } from '../shared/storage/persistence';
import type { NamedPosition } from '../shared/types/geo';
import { namedPositionSchema } from '../shared/utils/schemas';

export type CompassTargetState = { target: NamedPosition | null };

export function createCompassTargetStore(
  persistence: Persistence,
): PersistedStore<CompassTargetState> {
  return createPersistedStore<CompassTargetState>(persistence, {
    key: 'compassTarget',
    version: 1,
    schema: z.object({ target: namedPositionSchema.nullable() }),
    initialState: { target: null },
  });
}
