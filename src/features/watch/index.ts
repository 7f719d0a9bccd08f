import type { FeatureModule } from '../../core/runtime/featureModule';

export const watchFeature: FeatureModule = { tools: [], routes: {} };
