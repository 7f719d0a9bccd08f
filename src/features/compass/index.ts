import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { CompassTile } from './components/CompassTile';
import { CompassScreen } from './screens/CompassScreen';

export const compassFeature: FeatureModule = {
  tools: [
    {
      id: 'compass',
      nameKey: 'compass.name',
      icon: 'compass-outline',
      tint: colors.accent,
      route: 'Compass',
      defaultOrder: 20,
      placement: 'grid',
      Tile: CompassTile,
    },
  ],
  routes: { Compass: { getComponent: () => CompassScreen } },
};
