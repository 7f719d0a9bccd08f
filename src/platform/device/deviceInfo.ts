import { Platform } from 'react-native';
import { getBatteryLevel, getVersion, syncUniqueId } from 'react-native-device-info';
import { getLocales, uses24HourClock, usesMetricSystem } from 'react-native-localize';

import type { Battery, DeviceInfo } from '../../shared/services/device';

export function createDeviceInfo(): DeviceInfo {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: getVersion(),
    locale: getLocales()[0]?.languageTag ?? 'en',
    usesMetricSystem: usesMetricSystem(),
    uses24HourClock: uses24HourClock(),
    // On iOS `getUniqueId` returns a stored copy, which a backup carries to another phone.
    getDeviceId: syncUniqueId,
  };
}

export const battery: Battery = {
  async getBatteryPct() {
    // An unknown level is -1 on iOS and 0 on Android.
    const level = await getBatteryLevel();
    return level > 0 ? Math.round(level * 100) : null;
  },
};
