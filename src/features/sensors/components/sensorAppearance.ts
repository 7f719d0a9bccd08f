import { colors } from '../../../shared/constants/theme';
import type { IconName } from '../../../shared/types/icon';
import type { RecordedSensorName } from '../utils/sensorRecorder';

export const AXES = [
  { name: 'x', color: colors.accent },
  { name: 'y', color: colors.success },
  { name: 'z', color: colors.tintMeasure },
] as const;

export const SENSOR_ICONS: Record<RecordedSensorName, IconName> = {
  accelerometer: 'axis-arrow',
  gyroscope: 'rotate-orbit',
  magnetometer: 'magnet',
  barometer: 'gauge',
  light: 'white-balance-sunny',
};
