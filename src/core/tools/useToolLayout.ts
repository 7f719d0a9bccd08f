import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createToolConfigStore } from '../../store/toolConfigStore';
import { definePerRuntime } from '../runtime/appRuntime';
import { useRuntime } from '../runtime/RuntimeContext';
import { buildToolLayout, type ToolLayout } from './toolLayout';

export const getToolConfigStore = definePerRuntime(runtime =>
  createToolConfigStore(runtime.persistence),
);

export function useToolLayout(): ToolLayout {
  const runtime = useRuntime();
  const configs = useStore(getToolConfigStore(runtime), state => state.configs);
  const unavailableIds = useStore(runtime.stores.unavailableTools, state => state.toolIds);
  return useMemo(
    () => buildToolLayout(runtime.tools, configs, unavailableIds),
    [configs, runtime, unavailableIds],
  );
}
