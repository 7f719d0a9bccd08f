import type { FeatureModule } from '../../core/runtime/featureModule';

export const altimeterFeature: FeatureModule = { tools: [], routes: {} };
