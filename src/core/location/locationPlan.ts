import type { Geofence, LocationRate } from '../../shared/services/location';
import type { Fix } from '../../shared/types/geo';

export const HIGH_RATE: LocationRate = { intervalMillis: 1000, distanceFilterM: 0 };
export const BALANCED_RATE: LocationRate = { intervalMillis: 10_000, distanceFilterM: 20 };

export type BackgroundOptions = {
  /** The translated name of the task, for the Android notification. */
  label: string;
  /** Keeps GPS on while the phone seems stationary. */
  isContinuous: boolean;
  geofences?: Geofence[];
};

export type LocationNeed = LocationRate & {
  /** Without it, or without background permission, fixes arrive only while the app is open. */
  background?: BackgroundOptions;
};

export type LocationRequest = LocationNeed & {
  /**
   * Called once per fix, in order. The next fix waits for the returned promise, so await only local writes,
   * and pass a network request to `extendWakeUp`.
   * Resolve to false when the fix was not stored: it then stays in the tracker's backlog.
   * Only background requests get replayed fixes, which can repeat a fix or predate the request.
   */
  onFix?(fix: Fix, source: { isReplay: boolean }): Promise<boolean | void> | void;
  onGeofenceEnter?(geofenceId: string, fix: Fix): Promise<void> | void;
};

export type LocationPlan =
  | { source: 'none' }
  | { source: 'watcher'; rate: LocationRate }
  | {
      source: 'tracker';
      rate: LocationRate;
      isContinuous: boolean;
      geofences: Geofence[];
      labels: string[];
    };

type Conditions = { isForeground: boolean; hasPermission: boolean; canTrack: boolean };

/** Chooses the cheapest source and rate that serve every request. */
export function planLocation(requests: LocationNeed[], conditions: Conditions): LocationPlan {
  const { isForeground, hasPermission, canTrack } = conditions;
  const activeRequests = requests.filter(
    request => isForeground || (request.background && canTrack),
  );
  if (!hasPermission || activeRequests.length === 0) {
    return { source: 'none' };
  }
  const rate = {
    intervalMillis: Math.min(...activeRequests.map(request => request.intervalMillis)),
    distanceFilterM: Math.min(...activeRequests.map(request => request.distanceFilterM)),
  };
  const tasks = activeRequests.flatMap(request => request.background ?? []);
  if (!canTrack || tasks.length === 0) {
    return { source: 'watcher', rate };
  }
  return {
    source: 'tracker',
    rate,
    isContinuous: activeRequests.some(request => request.background?.isContinuous ?? true),
    geofences: tasks.flatMap(task => task.geofences ?? []),
    labels: tasks.map(task => task.label),
  };
}
