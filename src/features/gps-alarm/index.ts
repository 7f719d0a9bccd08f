import type { FeatureModule } from '../../core/runtime/featureModule';

export const gpsAlarmFeature: FeatureModule = { tools: [], routes: {} };
