import type { FeatureModule } from '../../core/runtime/featureModule';

export const gpsTimeFeature: FeatureModule = { tools: [], routes: {} };
