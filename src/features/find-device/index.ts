import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { FindDeviceTile } from './components/FindDeviceTile';
import { getDeviceLogEraser } from './controllers/DeviceLogEraser';
import { getDeviceLogger } from './controllers/DeviceLogger';
import { DeviceLogScreen } from './screens/DeviceLogScreen';
import { FindDeviceScreen } from './screens/FindDeviceScreen';

export const findDeviceFeature: FeatureModule = {
  tools: [
    {
      id: 'find-device',
      nameKey: 'findDevice.title',
      icon: 'cellphone-marker',
      tint: colors.tintSafety,
      route: 'FindDevice',
      defaultOrder: 120,
      placement: 'grid',
      Tile: FindDeviceTile,
    },
  ],
  routes: {
    FindDevice: { getComponent: () => FindDeviceScreen },
    DeviceLog: { getComponent: () => DeviceLogScreen },
  },
  start: runtime => getDeviceLogger(runtime).start(),
  deleteData: runtime => getDeviceLogEraser(runtime).deleteData(),
};
