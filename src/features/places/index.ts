import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { PlacesTile } from './components/PlacesTile';
import { PlaceFormScreen } from './screens/PlaceFormScreen';
import { PlacesScreen } from './screens/PlacesScreen';
import { PositionPickerScreen } from './screens/PositionPickerScreen';

export const placesFeature: FeatureModule = {
  tools: [
    {
      id: 'places',
      nameKey: 'places.title',
      icon: 'star',
      tint: colors.accent,
      route: 'Places',
      defaultOrder: 100,
      placement: 'grid',
      Tile: PlacesTile,
    },
  ],
  routes: {
    Places: { getComponent: () => PlacesScreen },
    PlaceForm: { getComponent: () => PlaceFormScreen },
    PositionPicker: { getComponent: () => PositionPickerScreen },
  },
};
