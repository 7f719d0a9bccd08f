import { i18n } from '../../i18n';
import type { AppServices } from '../../shared/services/appServices';
import type { LocationRate, TrackedFix } from '../../shared/services/location';
import type { Unsubscribe } from '../../shared/services/subscription';
import type { Fix } from '../../shared/types/geo';
import { createSerialQueue } from '../../shared/utils/serialQueue';
import type { Stores } from '../../store/createStores';
import { completeSpeed } from './completeSpeed';
import {
  type LocationNeed,
  type LocationPlan,
  type LocationRequest,
  planLocation,
} from './locationPlan';

const BACKLOG_PAGE_SIZE = 500;
const ACCESS_POLL_MILLIS = 3000;
const STALE_AFTER_MILLIS = 15_000;
/** With a distance filter, a phone that stands still gets no fixes, so silence means less. */
const FILTERED_STALE_AFTER_MILLIS = 120_000;

export type LocationRegistration = { update(need: LocationNeed): void; release(): void };

type Services = Pick<AppServices, 'foregroundLocation' | 'backgroundTracker' | 'permissions'>;

/** Owns the foreground watcher and the background tracker, and runs at most one of them for all requests. */
export class LocationManager {
  private readonly requests = new Map<symbol, LocationRequest>();
  private readonly enqueueDelivery = createSerialQueue();
  private readonly enqueueTransition = createSerialQueue();
  private plan: LocationPlan | null = null;
  private isStarted = false;
  private hasTrackerFailed = false;
  private hasLiveFix = false;
  private fixSeenMillis = 0;
  private stopWatcher: Unsubscribe | null = null;
  private staleTimer: ReturnType<typeof setTimeout> | undefined;
  private accessTimer: ReturnType<typeof setTimeout> | undefined;
  private resolveStart: () => void = () => undefined;

  constructor(
    private readonly services: Services,
    private readonly stores: Pick<Stores, 'location' | 'device' | 'toasts'>,
  ) {
    // Tracker events can arrive before `start`. They queue behind the backlog replay.
    const started = new Promise<void>(resolve => (this.resolveStart = resolve));
    this.enqueueDelivery(() => started.then(() => this.replayBacklog()));
    services.backgroundTracker.setListener({
      onFix: trackedFix =>
        this.enqueueDelivery(() => this.deliverTrackedFix(trackedFix, false)).then(() =>
          this.waitUntilIdle(),
        ),
      onGeofenceEnter: (id, fix) => this.enqueueDelivery(() => this.deliverGeofenceEvent(id, fix)),
    });
  }

  /** Call once every saved background task has registered: until then the tracker is left as it is. */
  start(): void {
    this.isStarted = true;
    this.stores.device.subscribe((device, previousDevice) => {
      if (device.isForeground !== previousDevice.isForeground) {
        this.hasTrackerFailed = false;
        this.updateStaleness();
        this.refreshAccess();
      }
    });
    this.resolveStart();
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
    const [permission, backgroundPermission, isPrecise, isLocationEnabled] = await Promise.all([
      permissions.check('location'),
      permissions.check('backgroundLocation'),
      permissions.checkPreciseLocation(),
      permissions.checkLocationEnabled(),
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

  /** Resolves when the running source matches the requests. */
  waitUntilIdle(): Promise<void> {
    return this.enqueueTransition(async () => undefined);
  }

  /** Drops the background requests, the latest fix and the tracker's stored data. */
  async deleteData(): Promise<void> {
    this.requests.forEach((request, key) => request.background && this.requests.delete(key));
    await this.applyPlan();
    await this.enqueueDelivery(() => this.services.backgroundTracker.clearBacklog());
    this.stores.location.setState({ fix: null, isStale: false });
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
    const { permission, backgroundPermission, isLocationEnabled } = this.stores.location.getState();
    const plan = planLocation([...this.requests.values()], {
      isForeground: this.stores.device.getState().isForeground,
      hasPermission: permission === 'granted',
      canTrack: backgroundPermission === 'granted' && !this.hasTrackerFailed,
    });
    // The tracker resumes by itself when location is switched on again; the watcher must be restarted.
    return plan.source === 'watcher' && !isLocationEnabled ? { source: 'none' } : plan;
  }

  private async switchSource(plan: LocationPlan): Promise<void> {
    const { backgroundTracker } = this.services;
    const mayBeTracking = this.plan === null || this.plan.source === 'tracker';
    this.hasLiveFix &&= plan.source === this.plan?.source && plan.source === 'tracker';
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
    if (plan.source === 'tracker') {
      this.hasTrackerFailed = true;
      this.stores.toasts.show({ message: i18n.t('common.location.trackerFailed'), tone: 'danger' });
      this.applyPlan();
    }
  }

  private startWatcher(rate: LocationRate): void {
    this.stopWatcher = this.services.foregroundLocation.watchPosition(
      rate,
      fix => this.enqueueDelivery(() => this.deliverFix(fix, false)),
      () => this.refreshAccess(),
    );
  }

  private async replayBacklog(): Promise<void> {
    let keptCount = 0;
    let page: TrackedFix[];
    do {
      page = await this.services.backgroundTracker.readBacklog({
        offset: keptCount,
        limit: BACKLOG_PAGE_SIZE,
      });
      for (const trackedFix of page) {
        keptCount += (await this.deliverTrackedFix(trackedFix, true)) ? 0 : 1;
      }
    } while (page.length === BACKLOG_PAGE_SIZE);
  }

  private async deliverTrackedFix({ id, fix }: TrackedFix, isReplay: boolean): Promise<boolean> {
    const isStored = await this.deliverFix(fix, isReplay);
    if (isStored) {
      await this.services.backgroundTracker.deleteFromBacklog(id);
    }
    return isStored;
  }

  /** Requests get the fix as reported, because a computed speed would defeat the odometer's drift test. */
  private async deliverFix(fix: Fix, isReplay: boolean): Promise<boolean> {
    const { location, device } = this.stores;
    // A source's first fix may come from the system's cache. Later ones are new, even if the phone's clock is wrong.
    this.fixSeenMillis = this.hasLiveFix ? Date.now() : fix.timestampMillis;
    this.hasLiveFix = !isReplay;
    location.setState(state => ({
      fix: completeSpeed(fix, state.fix),
      isStale: this.getFreshMillis() <= 0,
    }));
    this.updateStaleness();
    const includesForeground = !isReplay && device.getState().isForeground;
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

  private getFreshMillis(): number {
    const isFiltered =
      this.plan !== null && this.plan.source !== 'none' && this.plan.rate.distanceFilterM > 0;
    return (
      this.fixSeenMillis +
      (isFiltered ? FILTERED_STALE_AFTER_MILLIS : STALE_AFTER_MILLIS) -
      Date.now()
    );
  }

  private updateStaleness(): void {
    const { fix, isStale } = this.stores.location.getState();
    const freshMillis = this.getFreshMillis();
    clearTimeout(this.staleTimer);
    if (freshMillis > 0) {
      this.staleTimer = setTimeout(() => this.updateStaleness(), freshMillis);
    } else if (fix && !isStale) {
      this.stores.location.setState({ isStale: true });
    }
  }
}
