import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as NativeStatus,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '../shared/services/permissions';

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'PreciseLocation';
const FIRST_API_LEVEL_WITH_BACKGROUND_LOCATION = 29;

/** Returns the system permissions of which any one grants `name`. */
function listNativePermissions(name: Exclude<PermissionName, 'notifications'>): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return {
      location: [IOS.LOCATION_WHEN_IN_USE],
      backgroundLocation: [IOS.LOCATION_ALWAYS],
      camera: [IOS.CAMERA],
    }[name];
  }
  const location = [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  const isBackgroundSeparate = Number(Platform.Version) >= FIRST_API_LEVEL_WITH_BACKGROUND_LOCATION;
  return {
    location,
    backgroundLocation: isBackgroundSeparate ? [ANDROID.ACCESS_BACKGROUND_LOCATION] : location,
    camera: [ANDROID.CAMERA],
  }[name];
}

function mergeStatuses(statuses: NativeStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  return mergeStatuses(
    name === 'notifications'
      ? [(await checkNotifications()).status]
      : Object.values(await checkMultiple(listNativePermissions(name))),
  );
}

async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  return mergeStatuses(
    name === 'notifications'
      ? [(await requestNotifications(['alert', 'sound'])).status]
      : Object.values(await requestMultiple(listNativePermissions(name))),
  );
}

async function checkPreciseLocation(): Promise<boolean> {
  if ((await checkPermission('location')) !== 'granted') {
    return true;
  }
  return Platform.OS === 'ios'
    ? (await checkLocationAccuracy()) === 'full'
    : (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted';
}

export function createPermissions(): Permissions {
  // Android reveals that a permission is blocked only in the result of a request.
  const blockedNames = new Set<PermissionName>();

  function openAppSettings(): Promise<void> {
    blockedNames.clear();
    return openSettings();
  }

  return {
    async check(name) {
      const status = await checkPermission(name);
      return status === 'requestable' && blockedNames.has(name) ? 'blocked' : status;
    },
    async request(name) {
      // Android offers the upgrade from approximate location in its ordinary prompt.
      if (name === 'location' && Platform.OS === 'ios' && !(await checkPreciseLocation())) {
        await requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY });
      }
      const status = await requestPermission(name);
      if (status === 'blocked') {
        blockedNames.add(name);
      } else {
        blockedNames.delete(name);
      }
      return status;
    },
    checkPreciseLocation,
    checkLocationEnabled: isLocationEnabled,
    openAppSettings,
    // iOS has no public link to the system's location switch.
    openLocationSettings: () =>
      Platform.OS === 'ios'
        ? openAppSettings()
        : Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}
