import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { SensorsTile } from './components/SensorsTile';
import { SensorsScreen } from './screens/SensorsScreen';

export const sensorsFeature: FeatureModule = {
  tools: [
    {
      id: 'sensors',
      nameKey: 'sensors.name',
      icon: 'pulse',
      tint: colors.tintMeasure,
      route: 'Sensors',
      defaultOrder: 150,
      placement: 'grid',
      Tile: SensorsTile,
    },
  ],
  routes: { Sensors: { getComponent: () => SensorsScreen } },
};
