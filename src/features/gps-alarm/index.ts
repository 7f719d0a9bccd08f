import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { GpsAlarmTile } from './components/GpsAlarmTile';
import { deleteAllAlarms } from './controllers/alarmActions';
import { getAlarmMonitor } from './controllers/AlarmMonitor';
import { getAlarmRinger } from './controllers/AlarmRinger';
import { GpsAlarmEditorScreen } from './screens/GpsAlarmEditorScreen';
import { GpsAlarmRingingScreen } from './screens/GpsAlarmRingingScreen';
import { GpsAlarmsScreen } from './screens/GpsAlarmsScreen';

export const gpsAlarmFeature: FeatureModule = {
  tools: [
    {
      id: 'gps-alarm',
      nameKey: 'gpsAlarm.title',
      icon: 'bell-ring-outline',
      tint: colors.tintSafety,
      route: 'GpsAlarms',
      defaultOrder: 80,
      placement: 'grid',
      Tile: GpsAlarmTile,
    },
  ],
  routes: {
    GpsAlarms: { getComponent: () => GpsAlarmsScreen },
    GpsAlarmEditor: { getComponent: () => GpsAlarmEditorScreen },
    GpsAlarmRinging: {
      getComponent: () => GpsAlarmRingingScreen,
      options: { animation: 'fade', gestureEnabled: false },
    },
  },
  async start(runtime) {
    await Promise.all([getAlarmRinger(runtime).start(), getAlarmMonitor(runtime).start()]);
  },
  onReady: runtime => getAlarmRinger(runtime).resumeInterruptedAlarms(),
  onNotificationEvent: (runtime, event) => getAlarmRinger(runtime).handleNotificationEvent(event),
  deleteData: deleteAllAlarms,
};
