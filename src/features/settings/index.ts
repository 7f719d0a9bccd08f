import type { FeatureModule } from '../../core/runtime/featureModule';
import { LicensesScreen } from './screens/LicensesScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsFeature: FeatureModule = {
  tools: [],
  routes: {
    Settings: { getComponent: () => SettingsScreen },
    Licenses: { getComponent: () => LicensesScreen },
  },
};
