import type { FeatureModule } from '../../core/runtime/featureModule';

export const tracksFeature: FeatureModule = { tools: [], routes: {} };
