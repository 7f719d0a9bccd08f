import type { FeatureModule } from '../../core/runtime/featureModule';

export const speedometerFeature: FeatureModule = { tools: [], routes: {} };
