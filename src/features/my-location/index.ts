import type { FeatureModule } from '../../core/runtime/featureModule';

export const myLocationFeature: FeatureModule = { tools: [], routes: {} };
