import BackgroundGeolocation, {
  AuthorizationStatus,
  type Location,
  SQLQueryOrder,
} from 'react-native-background-geolocation';

import type { AppLifecycle } from '../../shared/services/device';
import type {
  BackgroundTracker,
  TrackedFix,
  TrackerConfig,
  TrackerListener,
} from '../../shared/services/location';
import { createSerialQueue } from '../../shared/utils/serialQueue';
import { logFailure } from '../logFailure';
import { normalizeTrackerLocation } from './normalizeTrackerLocation';
import { BASE_CONFIG, buildNativeConfig } from './trackerConfig';
import { forwardTrackerEvents } from './trackerEvents';
import { reconcileGeofences } from './trackerGeofences';

async function startTracker(config: TrackerConfig): Promise<void> {
  const { status } = await BackgroundGeolocation.getProviderState();
  const hasBackgroundPermission = status === AuthorizationStatus.Always;
  // Starting without permission would show the tracker's own prompt.
  if (!hasBackgroundPermission && status !== AuthorizationStatus.WhenInUse) {
    throw new Error(
      `The tracker needs location permission, received authorization status ${status}`,
    );
  }

  let state = await BackgroundGeolocation.setConfig(
    buildNativeConfig(config, hasBackgroundPermission),
  );
  if (!state.enabled) {
    state = await BackgroundGeolocation.start();
  }
  if (config.isContinuous && !state.isMoving) {
    // Not awaited: the promise can depend on a first fix, which may never come indoors.
    BackgroundGeolocation.changePace(true).catch(logFailure('Leaving stationary mode'));
  }
  // Geofences need background permission. They only supplement the fixes, so tracking continues without them.
  await reconcileGeofences(hasBackgroundPermission ? config.geofences : []).catch(
    logFailure('Registering geofences'),
  );
}

async function stopTracker(): Promise<void> {
  await BackgroundGeolocation.stop();
  await BackgroundGeolocation.removeGeofences();
}

/** Deletes and replaces invalid rows, so that only the last page is shorter than `limit`. */
async function readBacklogPage(offset: number, limit: number): Promise<TrackedFix[]> {
  const query = { offset, limit, order: SQLQueryOrder.Asc };
  const locations = (await BackgroundGeolocation.getLocations(query)) as Location[];
  const trackedFixes: TrackedFix[] = [];
  for (const location of locations) {
    const fix = normalizeTrackerLocation(location);
    if (fix) {
      trackedFixes.push({ id: location.uuid, fix });
    } else {
      await BackgroundGeolocation.destroyLocation(location.uuid);
    }
  }
  return trackedFixes.length === locations.length ? trackedFixes : readBacklogPage(offset, limit);
}

/** Also registers Android's headless task, so it must be called while the bundle loads. */
export function createBackgroundTracker(appLifecycle: AppLifecycle): BackgroundTracker {
  let listener: TrackerListener | null = null;
  let readiness: Promise<unknown>;
  const enqueue = createSerialQueue();

  function prepareTracker(): void {
    // `reset: false` keeps the stored config of a tracker that is already running.
    readiness = BackgroundGeolocation.ready({ ...BASE_CONFIG, reset: false });
    readiness.catch(logFailure('Preparing the tracker'));
  }

  async function runWhenReady<Result>(task: () => Promise<Result>): Promise<Result> {
    await readiness;
    return task();
  }

  forwardTrackerEvents(() => listener);
  prepareTracker();
  // On Android this process outlives its activity, and a new activity receives events only after another `ready`.
  let wasForeground = true;
  appLifecycle.subscribe(isForeground => {
    if (isForeground && !wasForeground) {
      prepareTracker();
    }
    wasForeground = isForeground;
  });

  return {
    setListener(nextListener) {
      listener = nextListener;
    },
    start: config => enqueue(() => runWhenReady(() => startTracker(config))),
    stop: () => enqueue(() => runWhenReady(stopTracker)),
    readBacklog: ({ offset, limit }) => runWhenReady(() => readBacklogPage(offset, limit)),
    deleteFromBacklog: id =>
      runWhenReady(async () => {
        await BackgroundGeolocation.destroyLocation(id);
      }),
    clearBacklog: () =>
      runWhenReady(async () => {
        await BackgroundGeolocation.destroyLocations();
        await BackgroundGeolocation.logger.destroyLog();
      }),
  };
}
