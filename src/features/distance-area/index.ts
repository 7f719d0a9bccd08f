import type { FeatureModule } from '../../core/runtime/featureModule';

export const distanceAreaFeature: FeatureModule = { tools: [], routes: {} };
