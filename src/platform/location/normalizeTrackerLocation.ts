import { Platform } from 'react-native';
import type { Coords, Location } from 'react-native-background-geolocation';

import type { Fix } from '../../shared/types/geo';
import { normalizeFix } from './normalizeFix';

const ANDROID_UNKNOWN_ALTITUDES = [0, -1];

function readAndroidAltitude(coords: Coords): number | null {
  const altitude = coords.ellipsoidal_altitude ?? coords.altitude ?? null;
  // A missing accuracy alone proves nothing: Android 7 never reports one.
  const hasAccuracy = (coords.altitude_accuracy ?? 0) > 0;
  return altitude !== null && !hasAccuracy && ANDROID_UNKNOWN_ALTITUDES.includes(altitude)
    ? null
    : altitude;
}

export function normalizeTrackerLocation({ coords, timestamp }: Location): Fix | null {
  return normalizeFix(
    {
      ...coords,
      altitude: Platform.OS === 'android' ? readAndroidAltitude(coords) : coords.altitude,
      altitudeAccuracy: coords.altitude_accuracy,
    },
    new Date(timestamp).getTime(),
  );
}
