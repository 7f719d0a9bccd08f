import type { FeatureModule } from '../core/runtime/featureModule';
import { addressFinderFeature } from '../features/address-finder';
import { altimeterFeature } from '../features/altimeter';
import { compassFeature } from '../features/compass';
import { distanceAreaFeature } from '../features/distance-area';
import { findDeviceFeature } from '../features/find-device';
import { gpsAlarmFeature } from '../features/gps-alarm';
import { gpsTimeFeature } from '../features/gps-time';
import { homeFeature } from '../features/home';
import { levelFeature } from '../features/level';
import { myLocationFeature } from '../features/my-location';
import { onboardingFeature } from '../features/onboarding';
import { placesFeature } from '../features/places';
import { satellitesFeature } from '../features/satellites';
import { sensorsFeature } from '../features/sensors';
import { settingsFeature } from '../features/settings';
import { speedometerFeature } from '../features/speedometer';
import { tracksFeature } from '../features/tracks';
import { watchFeature } from '../features/watch';
import { weatherFeature } from '../features/weather';

export const FEATURES: FeatureModule[] = [
  addressFinderFeature,
  altimeterFeature,
  compassFeature,
  distanceAreaFeature,
  findDeviceFeature,
  gpsAlarmFeature,
  gpsTimeFeature,
  homeFeature,
  levelFeature,
  myLocationFeature,
  onboardingFeature,
  placesFeature,
  satellitesFeature,
  sensorsFeature,
  settingsFeature,
  speedometerFeature,
  tracksFeature,
  watchFeature,
  weatherFeature,
];
