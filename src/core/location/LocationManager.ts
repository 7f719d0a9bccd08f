import { i18n } from '../../i18n';
import type { AppServices } from '../../shared/services/appServices';
import type { LocationRate } from '../../shared/services/location';
import type { Unsubscribe } from '../../shared/services/subscription';
import type { Fix } from '../../shared/types/geo';
import { createSerialQueue } from '../../shared/utils/serialQueue';
import type { Stores } from '../../store/createStores';
import { selectCanTrackInBackground } from '../../store/locationStore';
import { LatestFix } from './LatestFix';
import {
  type LocationNeed,
  type LocationPlan,
  type LocationRequest,
  planLocation,
} from './locationPlan';
import { type ReplayOptions, TrackerBacklog } from './TrackerBacklog';

const ACCESS_POLL_MILLIS = 3000;

export type LocationRegistration = { update(need: LocationNeed): void; release(): void };

type Services = Pick<AppServices, 'foregroundLocation' | 'backgroundTracker' | 'permissions'>;

/** Owns the foreground watcher and the background tracker, and runs at most one of them for all requests. */
export class LocationManager {
  private readonly requests = new Map<symbol, LocationRequest>();
  private readonly enqueueDelivery = createSerialQueue();
  private readonly enqueueTransition = createSerialQueue();
  private readonly backlog: TrackerBacklog;
  private readonly latestFix: LatestFix;
  /** Null while the tracker's state is unknown. */
  private plan: LocationPlan | null = null;
  private wakeUpTasks: Promise<unknown> = Promise.resolve();
  private isStarted = false;
  private stopWatcher: Unsubscribe | null = null;
  private accessTimer: ReturnType<typeof setTimeout> | undefined;
  private resolveStart: (options: ReplayOptions) => void = () => undefined;

  /** `requestStart` is called for each tracker event that has to wait for `start`. */
  constructor(
    private readonly services: Services,
    private readonly stores: Pick<Stores, 'location' | 'device' | 'toasts'>,
    private readonly requestStart: () => void = () => undefined,
  ) {
    this.latestFix = new LatestFix(stores.location);
    this.backlog = new TrackerBacklog(services.backgroundTracker, (fix, isReplay) =>
      this.deliverFix(fix, isReplay),
    );
    // Tracker events can arrive before `start`. They queue behind the backlog replay.
    const started = new Promise<ReplayOptions>(resolve => (this.resolveStart = resolve));
    this.enqueueDelivery(() => started.then(options => this.backlog.replay(options)));
    services.backgroundTracker.setListener({
      onFix: row => this.handleTrackerEvent(() => this.backlog.deliverLiveRow(row)),
      onGeofenceEnter: (id, fix) =>
        this.handleTrackerEvent(() => this.deliverGeofenceEvent(id, fix)),
    });
  }

  /** Call once every saved background task has registered: until then the tracker is left as it is. */
  start({ keepsBacklog = false } = {}): void {
    this.isStarted = true;
    this.stores.device.subscribe((device, previousDevice) => {
      if (device.isForeground !== previousDevice.isForeground) {
        this.stores.location.setState({ hasTrackerFailed: false });
        this.latestFix.updateStaleness();
        this.refreshAccess();
      }
      if (device.isForeground && !previousDevice.isForeground && this.plan?.source === 'tracker') {
        this.enqueueDelivery(() => this.backlog.replay());
      }
    });
    this.resolveStart({ keepsRows: keepsBacklog });
    this.applyPlan();
  }

  register(request: LocationRequest): LocationRegistration {
    const key = Symbol('locationRequest');
    this.requests.set(key, request);
    this.applyPlan();
    return {
      update: need => {
        if (this.requests.has(key)) {
          this.requests.set(key, { ...request, ...need });
          this.applyPlan();
        }
      },
      release: () => {
        this.requests.delete(key);
        this.applyPlan();
      },
    };
  }

  /** Reads the permissions and the location switch into the store. */
  async refreshAccess(): Promise<void> {
    const { permissions } = this.services;
    const previous = this.stores.location.getState();
    // These two only describe the fixes. Their failure must not hide a granted permission and stop the tracker.
    const [permission, backgroundPermission, isPrecise, isLocationEnabled] = await Promise.all([
      permissions.check('location'),
      permissions.check('backgroundLocation'),
      permissions.checkPreciseLocation().catch(() => previous.isPrecise),
      permissions.checkLocationEnabled().catch(() => previous.isLocationEnabled),
    ]);
    this.stores.location.setState({
      permission,
      backgroundPermission,
      isPrecise,
      isLocationEnabled,
    });
    this.applyPlan();
    // Switching location on from Android's quick settings sends no event.
    clearTimeout(this.accessTimer);
    if (!isLocationEnabled && this.stores.device.getState().isForeground) {
      this.accessTimer = setTimeout(() => this.refreshAccess(), ACCESS_POLL_MILLIS);
    }
  }

  /** Shows the system prompt, and resolves to whether the permission is granted afterwards. */
  async requestPermission(name: 'location' | 'backgroundLocation'): Promise<boolean> {
    const status = await this.services.permissions.request(name);
    await this.refreshAccess();
    // Android reports `blocked` only in the answer to a request.
    this.stores.location.setState(
      name === 'location' ? { permission: status } : { backgroundPermission: status },
    );
    this.applyPlan();
    return status === 'granted';
  }

  /** The remedy for `selectCanTrackInBackground` being false: the prompt, the settings, or another start. */
  async enableBackgroundTracking(): Promise<void> {
    const { backgroundPermission } = this.stores.location.getState();
    if (backgroundPermission === 'requestable') {
      await this.requestPermission('backgroundLocation');
    } else if (backgroundPermission === 'granted') {
      this.stores.location.setState({ hasTrackerFailed: false });
      await this.applyPlan();
    } else {
      await this.services.permissions.openAppSettings();
    }
  }

  /** Keeps a background process running until `task` settles, without delaying any fix. `task` needs a timeout. */
  extendWakeUp(task: Promise<unknown>): void {
    this.wakeUpTasks = Promise.allSettled([this.wakeUpTasks, task]).then(() => undefined);
  }

  /** Resolves when the running source matches the requests. */
  waitUntilIdle(): Promise<void> {
    return this.enqueueTransition(async () => undefined);
  }

  /** Drops the background requests, the latest fix and the tracker's stored data. */
  async deleteData(): Promise<void> {
    this.requests.forEach((request, key) => request.background && this.requests.delete(key));
    await this.applyPlan();
    await this.enqueueDelivery(() => this.backlog.clear());
    this.stores.location.setState({ fix: null, isStale: false });
  }

  /** The system may suspend the process once this resolves, so it also waits for the work that the event started. */
  private async handleTrackerEvent(deliver: () => Promise<void>): Promise<void> {
    if (!this.isStarted) {
      this.requestStart();
    }
    await this.enqueueDelivery(deliver);
    await Promise.all([this.waitUntilIdle(), this.wakeUpTasks]);
  }

  /** Transitions are queued, so a release followed by an equal request does not restart the source. */
  private applyPlan(): Promise<void> {
    return this.enqueueTransition(async () => {
      const plan = this.computePlan();
      if (this.isStarted && JSON.stringify(plan) !== JSON.stringify(this.plan)) {
        await this.switchSource(plan);
      }
    });
  }

  private computePlan(): LocationPlan {
    const state = this.stores.location.getState();
    const plan = planLocation([...this.requests.values()], {
      isForeground: this.stores.device.getState().isForeground,
      hasPermission: state.permission === 'granted',
      canTrack: selectCanTrackInBackground(state),
    });
    // The tracker resumes by itself when location is switched on again; the watcher must be restarted.
    return plan.source === 'watcher' && !state.isLocationEnabled ? { source: 'none' } : plan;
  }

  private async switchSource(plan: LocationPlan): Promise<void> {
    const { backgroundTracker } = this.services;
    const mayBeTracking = this.plan === null || this.plan.source === 'tracker';
    this.latestFix.setSource({
      isRestarted: !(mayBeTracking && plan.source === 'tracker'),
      hasDistanceFilter: plan.source !== 'none' && plan.rate.distanceFilterM > 0,
    });
    this.plan = plan;
    this.stopWatcher?.();
    this.stopWatcher = null;
    try {
      if (plan.source === 'tracker') {
        const { rate, isContinuous, geofences, labels } = plan;
        const notificationText = i18n.t('common.location.trackerNotification', {
          tasks: labels.join(', '),
        });
        await backgroundTracker.start({ ...rate, isContinuous, geofences, notificationText });
      } else if (mayBeTracking) {
        await backgroundTracker.stop();
      }
    } catch {
      this.handleTrackerFailure(plan);
    }
    if (plan.source === 'watcher') {
      this.startWatcher(plan.rate);
    }
  }

  private handleTrackerFailure(plan: LocationPlan): void {
    if (plan.source !== 'tracker') {
      return;
    }
    if (!this.stores.device.getState().isForeground) {
      // There is no fallback in the background. A running tracker keeps its configuration until the next attempt.
      this.plan = null;
      return;
    }
    this.stores.location.setState({ hasTrackerFailed: true });
    this.stores.toasts.show({ message: i18n.t('common.location.trackerFailed'), tone: 'danger' });
    this.applyPlan();
  }

  private startWatcher(rate: LocationRate): void {
    this.stopWatcher = this.services.foregroundLocation.watchPosition(
      rate,
      fix => this.enqueueDelivery(() => this.deliverFix(fix, false)),
      () => this.refreshAccess(),
    );
  }

  /** Requests get the fix as reported, because a computed speed would defeat the odometer's drift test. */
  private async deliverFix(fix: Fix, isReplay: boolean): Promise<boolean> {
    this.latestFix.update(fix, isReplay);
    const includesForeground = !isReplay && this.stores.device.getState().isForeground;
    const recipients = [...this.requests.values()].filter(
      request => request.background || includesForeground,
    );
    const results = await Promise.allSettled(
      recipients.map(async request => request.onFix?.(fix, { isReplay })),
    );
    return results.every(result => result.status === 'fulfilled' && result.value !== false);
  }

  private async deliverGeofenceEvent(geofenceId: string, fix: Fix): Promise<void> {
    await Promise.all(
      [...this.requests.values()].map(request => request.onGeofenceEnter?.(geofenceId, fix)),
    );
  }
}
