import { z } from 'zod';

import { createPersistedStore, type PersistedStore } from '../shared/storage/createPersistedStore';
import type { Persistence } from '../shared/storage/persistence';

const toolConfigSchema = z.object({ toolId: z.string(), visible: z.boolean(), order: z.int() });

export type ToolConfig = z.infer<typeof toolConfigSchema>;

/** `configs` is empty until the user changes Home. */
export type ToolConfigState = { configs: ToolConfig[] };

export function createToolConfigStore(persistence: Persistence): PersistedStore<ToolConfigState> {
  return createPersistedStore<ToolConfigState>(persistence, {
    key: 'toolConfig',
    version: 1,
    schema: z.object({ configs: z.array(toolConfigSchema) }),
    initialState: { configs: [] },
  });
}
