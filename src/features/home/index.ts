import type { FeatureModule } from '../../core/runtime/featureModule';
import { getToolConfigStore } from '../../core/tools/useToolLayout';
import { EditToolsScreen } from './screens/EditToolsScreen';
import { HomeScreen } from './screens/HomeScreen';

export const homeFeature: FeatureModule = {
  tools: [],
  routes: {
    Home: { getComponent: () => HomeScreen },
    EditTools: { getComponent: () => EditToolsScreen },
  },
  start: async runtime => {
    await getToolConfigStore(runtime).load();
  },
};
