import type { FeatureModule } from '../../core/runtime/featureModule';

export const placesFeature: FeatureModule = { tools: [], routes: {} };
