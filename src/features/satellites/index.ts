import type { FeatureModule } from '../../core/runtime/featureModule';

export const satellitesFeature: FeatureModule = { tools: [], routes: {} };
