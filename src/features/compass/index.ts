import type { FeatureModule } from '../../core/runtime/featureModule';

export const compassFeature: FeatureModule = { tools: [], routes: {} };
