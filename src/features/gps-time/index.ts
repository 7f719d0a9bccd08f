import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { GpsTimeTile } from './components/GpsTimeTile';
import { GpsTimeScreen } from './screens/GpsTimeScreen';

export const gpsTimeFeature: FeatureModule = {
  tools: [
    {
      id: 'gps-time',
      nameKey: 'gpsTime.name',
      icon: 'clock-outline',
      tint: colors.tintSky,
      route: 'GpsTime',
      defaultOrder: 140,
      placement: 'grid',
      Tile: GpsTimeTile,
    },
  ],
  routes: { GpsTime: { getComponent: () => GpsTimeScreen } },
};
