import type { FeatureModule } from '../../core/runtime/featureModule';

export const levelFeature: FeatureModule = { tools: [], routes: {} };
