import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { AltimeterTile } from './components/AltimeterTile';
import { AltimeterScreen } from './screens/AltimeterScreen';

export const altimeterFeature: FeatureModule = {
  tools: [
    {
      id: 'altimeter',
      nameKey: 'altimeter.name',
      icon: 'image-filter-hdr',
      tint: colors.tintOutdoor,
      route: 'Altimeter',
      defaultOrder: 30,
      placement: 'grid',
      Tile: AltimeterTile,
    },
  ],
  routes: { Altimeter: { getComponent: () => AltimeterScreen } },
};
