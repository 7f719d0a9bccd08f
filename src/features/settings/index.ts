import type { FeatureModule } from '../../core/runtime/featureModule';

export const settingsFeature: FeatureModule = { tools: [], routes: {} };
