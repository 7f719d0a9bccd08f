import type {
  BackgroundTracker,
  ForegroundLocation,
  LocationRate,
  TrackedFix,
  TrackerConfig,
  TrackerListener,
} from '../../src/shared/services/location';
import type { Unsubscribe } from '../../src/shared/services/subscription';
import type { Fix } from '../../src/shared/types/geo';

/** Mikonkatu, Helsinki. */
export const DEFAULT_POSITION = { lat: 60.16952, lon: 24.94545 };

export function createFix(overrides: Partial<Fix> = {}): Fix {
  return {
    ...DEFAULT_POSITION,
    timestampMillis: Date.now(),
    accuracyM: 4,
    altitudeM: 18,
    altitudeAccuracyM: 4,
    speedMs: 0,
    headingDeg: null,
    ...overrides,
  };
}

export class FakeForegroundLocation implements ForegroundLocation {
  watch: { rate: LocationRate; onFix(fix: Fix): unknown; onError(): void } | null = null;

  watchPosition(rate: LocationRate, onFix: (fix: Fix) => void, onError: () => void): Unsubscribe {
    const watch = { rate, onFix, onError };
    this.watch = watch;
    return () => {
      this.watch = this.watch === watch ? null : this.watch;
    };
  }
}

export class FakeBackgroundTracker implements BackgroundTracker {
  /** Null while the tracker is stopped. */
  config: TrackerConfig | null = null;
  listener: TrackerListener | null = null;
  failsToStart = false;
  readonly backlog = new Map<string, Fix>();
  private nextId = 0;

  setListener(listener: TrackerListener): void {
    this.listener = listener;
  }

  async start(config: TrackerConfig): Promise<void> {
    if (this.failsToStart) {
      throw new Error('The tracker has no valid licence');
    }
    this.config = config;
  }

  async stop(): Promise<void> {
    this.config = null;
  }

  async readBacklog({ offset, limit }: { offset: number; limit: number }): Promise<TrackedFix[]> {
    return [...this.backlog].slice(offset, offset + limit).map(([id, fix]) => ({ id, fix }));
  }

  async deleteFromBacklog(id: string): Promise<void> {
    this.backlog.delete(id);
  }

  async clearBacklog(): Promise<void> {
    this.backlog.clear();
  }

  /** Stores the fix, and delivers it when the app's process is running. */
  async recordFix(fix: Fix): Promise<void> {
    const id = String(this.nextId++);
    this.backlog.set(id, fix);
    await this.listener?.onFix({ id, fix });
  }

  async enterGeofence(geofenceId: string, fix: Fix): Promise<void> {
    await this.listener?.onGeofenceEnter(geofenceId, fix);
  }
}
