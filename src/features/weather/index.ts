import type { FeatureModule } from '../../core/runtime/featureModule';

export const weatherFeature: FeatureModule = { tools: [], routes: {} };
