import { i18n } from '../../../i18n';
import { colors } from '../../../shared/constants/theme';
import type { IconName } from '../../../shared/types/icon';
import { MISSING_VALUE } from '../../../shared/utils/formatter';

const LOW_BATTERY_PCT = 15;

const LEVEL_ICONS: IconName[] = [
  'battery-outline',
  'battery-20',
  'battery-40',
  'battery-60',
  'battery-80',
  'battery',
];

type BatteryDescription = { text: string; icon: IconName; warningColor: string | undefined };

export function describeBattery(batteryPct: number | null): BatteryDescription {
  if (batteryPct === null) {
    return { text: MISSING_VALUE, icon: 'battery-unknown', warningColor: undefined };
  }
  return {
    text: i18n.t('findDevice.log.batteryLevel', { level: batteryPct }),
    icon: LEVEL_ICONS[Math.round(batteryPct / 20)] ?? 'battery',
    warningColor: batteryPct <= LOW_BATTERY_PCT ? colors.warning : undefined,
  };
}
