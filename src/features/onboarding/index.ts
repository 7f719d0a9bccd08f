import type { FeatureModule } from '../../core/runtime/featureModule';
import { OnboardingScreen } from './screens/OnboardingScreen';

export const onboardingFeature: FeatureModule = {
  tools: [],
  routes: { Onboarding: { getComponent: () => OnboardingScreen } },
};
