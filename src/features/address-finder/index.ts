import type { FeatureModule } from '../../core/runtime/featureModule';

export const addressFinderFeature: FeatureModule = { tools: [], routes: {} };
