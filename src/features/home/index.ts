import type { FeatureModule } from '../../core/runtime/featureModule';
import { HomeScreen } from './screens/HomeScreen';

export const homeFeature: FeatureModule = {
  tools: [],
  routes: { Home: { getComponent: () => HomeScreen } },
};
