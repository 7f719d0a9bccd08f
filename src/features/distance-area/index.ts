import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { AreaTile, DistanceTile } from './components/tiles';
import { AreaScreen } from './screens/AreaScreen';
import { AreaShapesScreen } from './screens/AreaShapesScreen';
import { DistanceScreen } from './screens/DistanceScreen';
import { getMeasureStores } from './store';

export const distanceAreaFeature: FeatureModule = {
  tools: [
    {
      id: 'area',
      nameKey: 'distanceArea.area.name',
      icon: 'vector-polygon',
      tint: colors.tintMeasure,
      route: 'Area',
      defaultOrder: 90,
      placement: 'grid',
      Tile: AreaTile,
    },
    {
      id: 'distance',
      nameKey: 'distanceArea.distance.name',
      icon: 'map-marker-distance',
      tint: colors.tintMeasure,
      route: 'Distance',
      defaultOrder: 130,
      placement: 'grid',
      Tile: DistanceTile,
    },
  ],
  routes: {
    Area: { getComponent: () => AreaScreen },
    AreaShapes: { getComponent: () => AreaShapesScreen },
    Distance: { getComponent: () => DistanceScreen },
  },
  async start(runtime) {
    await Promise.all(Object.values(getMeasureStores(runtime)).map(store => store.load()));
  },
};
