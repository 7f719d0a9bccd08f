import type { FeatureModule } from '../../core/runtime/featureModule';

export const onboardingFeature: FeatureModule = { tools: [], routes: {} };
