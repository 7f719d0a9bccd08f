import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { SatellitesTile } from './components/SatellitesTile';
import { SatellitesScreen } from './screens/SatellitesScreen';
import { getDishStore } from './store';

export const satellitesFeature: FeatureModule = {
  tools: [
    {
      id: 'satellites',
      nameKey: 'satellites.name',
      icon: 'satellite-variant',
      tint: colors.tintSky,
      route: 'Satellites',
      defaultOrder: 50,
      placement: 'grid',
      Tile: SatellitesTile,
    },
  ],
  routes: { Satellites: { getComponent: () => SatellitesScreen } },
  start: async runtime => {
    await getDishStore(runtime).load();
  },
};
