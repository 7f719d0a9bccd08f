import type { FeatureModule } from '../../core/runtime/featureModule';

export const findDeviceFeature: FeatureModule = { tools: [], routes: {} };
