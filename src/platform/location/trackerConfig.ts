import { Platform } from 'react-native';
import {
  ActivityType,
  type Config,
  DesiredAccuracy,
  type GeoConfig,
  LocationFilterPolicy,
  LogLevel,
  PersistMode,
} from 'react-native-background-geolocation';

import { i18n } from '../../i18n';
import { colors } from '../../shared/constants/theme';
import type { TrackerConfig } from '../../shared/services/location';

const BACKLOG_RETENTION_DAYS = 60;
const MIN_HEARTBEAT_INTERVAL_SECONDS = 60;
const MIN_PERIODIC_DISTANCE_FILTER_M = 100;
const MAX_SPEED_MS = 350;
const MAX_ACCURACY_M = 5_000;
// The tracker activates a geofence only within this distance of its centre. The default is 1 km.
const GEOFENCE_PROXIMITY_RADIUS_M = 100_000;

/** The settings that are the same for every use. */
export const BASE_CONFIG = {
  geolocation: {
    activityType: ActivityType.OtherNavigation,
    locationAuthorizationRequest: 'WhenInUse',
    disableLocationAuthorizationAlert: true,
    disableElasticity: true,
    geofenceProximityRadius: GEOFENCE_PROXIMITY_RADIUS_M,
    // Each feature filters fixes by its own rules, identically for both location sources.
    allowIdenticalLocations: true,
    filter: {
      policy: LocationFilterPolicy.PassThrough,
      useKalman: false,
      maxImpliedSpeed: MAX_SPEED_MS,
      trackingAccuracyThreshold: MAX_ACCURACY_M,
    },
  },
  activity: { disableMotionActivityUpdates: true },
  app: { stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
  persistence: {
    persistMode: PersistMode.Location,
    maxDaysToPersist: BACKLOG_RETENTION_DAYS,
    disableProviderChangeRecord: true,
  },
  logger: { debug: false, logLevel: LogLevel.Off },
} satisfies Config;

function selectSampling({ isContinuous, distanceFilterM }: TrackerConfig): GeoConfig {
  if (isContinuous) {
    return { desiredAccuracy: DesiredAccuracy.High, distanceFilter: distanceFilterM };
  }
  // Android applies the interval only without a distance filter.
  if (Platform.OS === 'android') {
    return { desiredAccuracy: DesiredAccuracy.High, distanceFilter: 0 };
  }
  // iOS has no interval: only a lower accuracy switches GPS off while the phone moves.
  return {
    desiredAccuracy: DesiredAccuracy.Low,
    distanceFilter: Math.max(distanceFilterM, MIN_PERIODIC_DISTANCE_FILTER_M),
  };
}

export function buildNativeConfig(config: TrackerConfig, hasBackgroundPermission: boolean): Config {
  const { isContinuous, intervalMillis } = config;
  return {
    ...BASE_CONFIG,
    geolocation: {
      ...BASE_CONFIG.geolocation,
      ...selectSampling(config),
      locationUpdateInterval: intervalMillis,
      fastestLocationUpdateInterval: intervalMillis,
      pausesLocationUpdatesAutomatically: !isContinuous,
      // The tracker prompts whenever this exceeds the granted permission.
      locationAuthorizationRequest: hasBackgroundPermission ? 'Always' : 'WhenInUse',
    },
    activity: { ...BASE_CONFIG.activity, disableStopDetection: isContinuous },
    app: {
      ...BASE_CONFIG.app,
      heartbeatInterval: Math.max(
        MIN_HEARTBEAT_INTERVAL_SECONDS,
        Math.round(intervalMillis / 1000),
      ),
      // iOS fires heartbeats only with this option.
      preventSuspend: !isContinuous,
      notification: {
        title: i18n.t('platform.trackerTitle'),
        text: config.notificationText,
        channelName: i18n.t('platform.trackerChannel'),
        smallIcon: 'drawable/ic_notification',
        color: colors.accent,
        sticky: true,
      },
    },
  };
}
