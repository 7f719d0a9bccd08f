import { Platform } from 'react-native';
import BackgroundGeolocation, {
  type GeofenceEvent,
  type HeadlessEvent,
  type Location,
} from 'react-native-background-geolocation';

import type { TrackerListener } from '../../shared/services/location';
import { logFailure } from '../logFailure';
import { normalizeTrackerLocation } from './normalizeTrackerLocation';

const RECENT_DELIVERY_COUNT = 32;
// The timeout is in seconds, and shorter than the 30 s that iOS grants a background task.
const HEARTBEAT_REQUEST = {
  maximumAge: 0,
  samples: 3,
  desiredAccuracy: 50,
  timeout: 20,
  persist: true,
};

/** Keeps iOS from suspending the app before `task` has finished. */
async function runAsBackgroundTask(task: () => Promise<void>): Promise<void> {
  if (Platform.OS !== 'ios') {
    return task();
  }
  const taskId = await BackgroundGeolocation.startBackgroundTask();
  try {
    await task();
  } finally {
    await BackgroundGeolocation.stopBackgroundTask(taskId);
  }
}

/** The tracker restarts in stationary mode after a reboot, with GPS off. */
async function resumeContinuousTracking(): Promise<void> {
  const { enabled, isMoving, activity } = await BackgroundGeolocation.getState();
  if (enabled && !isMoving && activity?.disableStopDetection) {
    await BackgroundGeolocation.changePace(true);
  }
}

/** Forwards the tracker's events, from its emitter and from Android's headless task, to the listener. */
export function forwardTrackerEvents(getListener: () => TrackerListener | null): void {
  // A heartbeat's fix arrives as a result and as an event, and a headless process can receive an event on both paths.
  const recentDeliveries = new Map<string, Promise<void> | undefined>();

  async function handleLocation(location: Location): Promise<void> {
    const fix = location.sample ? null : normalizeTrackerLocation(location);
    if (!fix) {
      return;
    }
    const id = location.uuid;
    if (!recentDeliveries.has(id)) {
      recentDeliveries.set(id, getListener()?.onFix({ id, fix }));
      const [oldestId] = recentDeliveries.keys();
      if (oldestId !== undefined && recentDeliveries.size > RECENT_DELIVERY_COUNT) {
        recentDeliveries.delete(oldestId);
      }
    }
    await recentDeliveries.get(id);
  }

  async function handleGeofence({ action, identifier, location }: GeofenceEvent): Promise<void> {
    const fix = action === 'ENTER' ? normalizeTrackerLocation(location) : null;
    if (fix) {
      await getListener()?.onGeofenceEnter(identifier, fix);
    }
  }

  // The heartbeat event itself carries only the last known position.
  async function handleHeartbeat(): Promise<void> {
    await handleLocation(await BackgroundGeolocation.getCurrentPosition(HEARTBEAT_REQUEST));
  }

  async function handleHeadlessEvent({ name, params }: HeadlessEvent): Promise<void> {
    switch (name) {
      case 'location':
        return handleLocation(params as Location);
      case 'geofence':
        return handleGeofence(params as GeofenceEvent);
      case 'heartbeat':
        return handleHeartbeat();
      case 'boot':
        return resumeContinuousTracking();
    }
  }

  function runHandler(handler: () => Promise<void>): Promise<void> {
    return runAsBackgroundTask(handler).catch(logFailure('Handling a tracker event'));
  }

  // Without an error callback, the library passes errors to the location callback.
  BackgroundGeolocation.onLocation(
    location => runHandler(() => handleLocation(location)),
    logFailure('Background location'),
  );
  BackgroundGeolocation.onGeofence(event => runHandler(() => handleGeofence(event)));
  BackgroundGeolocation.onHeartbeat(() => runHandler(handleHeartbeat));
  if (Platform.OS === 'android') {
    BackgroundGeolocation.registerHeadlessTask(event =>
      runHandler(() => handleHeadlessEvent(event)),
    );
  }
}
