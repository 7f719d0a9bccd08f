import type { FeatureModule } from '../../core/runtime/featureModule';

export const sensorsFeature: FeatureModule = { tools: [], routes: {} };
