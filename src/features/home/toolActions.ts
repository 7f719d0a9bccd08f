import type { AppRuntime } from '../../core/runtime/appRuntime';
import { completeConfigs } from '../../core/tools/toolLayout';
import { getToolConfigStore } from '../../core/tools/useToolLayout';
import { i18n } from '../../i18n';
import type { ToolConfig } from '../../store/toolConfigStore';

export function updateToolConfigs(
  runtime: AppRuntime,
  change: (configs: ToolConfig[]) => ToolConfig[],
): Promise<boolean> {
  return getToolConfigStore(runtime).update(({ configs }) => ({
    configs: change(completeConfigs(runtime.tools, configs)),
  }));
}

export async function resetToolConfigs(runtime: AppRuntime): Promise<void> {
  const store = getToolConfigStore(runtime);
  const { configs } = store.getState();
  if (await store.update({ configs: [] })) {
    runtime.stores.toasts.show({
      message: i18n.t('home.edit.resetDone'),
      action: { label: i18n.t('common.undo'), onPress: () => store.update({ configs }) },
    });
  }
}
