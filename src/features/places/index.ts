import type { FeatureModule } from '../../core/runtime/featureModule';
import { PlaceFormScreen } from './screens/PlaceFormScreen';
import { PositionPickerScreen } from './screens/PositionPickerScreen';

export const placesFeature: FeatureModule = {
  tools: [],
  routes: {
    PlaceForm: { getComponent: () => PlaceFormScreen },
    PositionPicker: { getComponent: () => PositionPickerScreen },
  },
};
