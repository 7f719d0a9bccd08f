import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { SpeedometerTile } from './components/SpeedometerTile';
import { SpeedometerScreen } from './screens/SpeedometerScreen';
import { TripsScreen } from './screens/TripsScreen';
import { getSpeedometer } from './SpeedometerController';

export const speedometerFeature: FeatureModule = {
  tools: [
    {
      id: 'speedometer',
      nameKey: 'speedometer.name',
      icon: 'speedometer',
      tint: colors.accent,
      route: 'Speedometer',
      defaultOrder: 10,
      placement: 'grid',
      Tile: SpeedometerTile,
    },
  ],
  routes: {
    Speedometer: { getComponent: () => SpeedometerScreen },
    Trips: { getComponent: () => TripsScreen },
  },
  start: runtime => getSpeedometer(runtime).start(),
  deleteData: runtime => getSpeedometer(runtime).discardTrip(),
};
