import type { Fix, LatLon } from '../types/geo';
import type { Unsubscribe } from './subscription';

export type LocationRate = { intervalMillis: number; distanceFilterM: number };

/** Delivers fixes while the app is open. At most one watch is active at a time. */
export interface ForegroundLocation {
  watchPosition(rate: LocationRate, onFix: (fix: Fix) => void, onError: () => void): Unsubscribe;
}

export type Geofence = LatLon & { id: string; radiusM: number };

/** A fix and the ID of its row in the tracker's own database. */
export type TrackedFix = { id: string; fix: Fix };

export type TrackerConfig = LocationRate & {
  /** Keeps GPS on while the phone seems stationary. Otherwise a heartbeat takes one fix per interval. */
  isContinuous: boolean;
  geofences: Geofence[];
  /** Text of the Android foreground service notification. */
  notificationText: string;
};

export type TrackerListener = {
  onFix(trackedFix: TrackedFix): Promise<void>;
  onGeofenceEnter(geofenceId: string, fix: Fix): Promise<void>;
};

/** Delivers fixes in the background, after termination and after a reboot, and stores each one until it is deleted. */
export interface BackgroundTracker {
  setListener(listener: TrackerListener): void;
  /** Starts the tracker, or reconfigures it when it is running. */
  start(config: TrackerConfig): Promise<void>;
  /** Stops the tracker and removes its geofences. */
  stop(): Promise<void>;
  /** Returns stored fixes, oldest first. */
  readBacklog(page: { offset: number; limit: number }): Promise<TrackedFix[]>;
  deleteFromBacklog(id: string): Promise<void>;
  /** Deletes the stored fixes and the tracker's log. */
  clearBacklog(): Promise<void>;
}
