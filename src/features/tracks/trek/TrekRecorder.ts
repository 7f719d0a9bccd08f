import type { LocationRegistration } from '../../../core/location/LocationManager';
import { type AppRuntime, definePerRuntime } from '../../../core/runtime/appRuntime';
import { i18n } from '../../../i18n';
import { createId } from '../../../shared/utils/createId';
import { createSerialQueue } from '../../../shared/utils/serialQueue';
import { selectCanTrackInBackground } from '../../../store/locationStore';
import {
  findTrack,
  getTrackSummaries,
  isTrackJournaled,
  journalTrack,
  removeTrack,
} from '../library/trackLibrary';
import { type PressureMonitor, startPressureMonitor } from './pressureMonitor';
import type { TrekFix } from './smoothAltitude';
import { addFixToTrek, createTrek, endTrekSegment, getOpenPoint, type Trek } from './trek';
import { flushTail, getTrekStore, saveTrekAsTrack, TREK_CHUNK_POINT_COUNT } from './trekStorage';

const TREK_RATE = { intervalMillis: 2000, distanceFilterM: 0 };
/** While no point is accepted, the state is still written this often, so that the clock survives a restart. */
const HEARTBEAT_MILLIS = 30_000;
const BACKLOG_PAGE_SIZE = 500;
const CLOCK_TOLERANCE_MILLIS = 60_000;

type FixSource = 'live' | 'replay';

/** A longer time without fixes means that nothing was recording, and ends the segment. */
const MAX_GAP_MILLIS = {
  /** The recorder was running throughout, so this is a tunnel or a hut. More than a day is a change of the clock. */
  live: 24 * 60 * 60_000,
  replay: 30 * 60_000,
  afterInterruption: 2 * 60_000,
};

export type TrekClock = { elapsedMillis: number; runningSinceMillis: number | null };

/** Records one trek at a time. Commands and fixes run in call order. */
class TrekRecorder {
  private readonly enqueue = createSerialQueue();
  private readonly store: ReturnType<typeof getTrekStore>;
  /** Ahead of the store by the fixes since the last write, none of which added a point. */
  private trek: Trek | null = null;
  private sources: { location: LocationRegistration; pressure: PressureMonitor } | null = null;
  /** Null after a launch, and after a time in which no source of fixes could run. */
  private lastSource: FixSource | null = null;
  private isStored = true;

  constructor(private readonly runtime: AppRuntime) {
    this.store = getTrekStore(runtime);
    const { device, location } = runtime.stores;
    const detectInterruption = (): void => {
      const state = location.getState();
      const canRun = device.getState().isForeground || selectCanTrackInBackground(state);
      if (!canRun || !state.isLocationEnabled || state.permission !== 'granted') {
        this.lastSource = null;
      }
    };
    device.subscribe(detectInterruption);
    location.subscribe(detectInterruption);
    // Retries a read that failed at launch.
    device.subscribe(() => this.store.load());
  }

  /** Continues the trek that an earlier process left, recording or paused. */
  async restore(): Promise<void> {
    if (!(await this.store.load())) {
      // The store's next change is a later read that succeeded.
      const unsubscribe = this.store.subscribe(() => {
        unsubscribe();
        this.adoptStoredTrek();
      });
      return;
    }
    this.adoptStoredTrek();
    if (this.trek && (await this.hasEnded(this.trek))) {
      await this.save(null);
    }
  }

  /** Starts a trek, or resumes the paused one. */
  start(): Promise<void> {
    return this.enqueue(async () => {
      if (!(await this.store.load())) {
        return;
      }
      const { trek } = this;
      if (trek === null) {
        await this.save(createTrek(createId(), Date.now()));
      } else if (trek.status === 'paused') {
        await this.save({ ...trek, status: 'recording', resumedAtMillis: Date.now() });
      }
    });
  }

  pause(): Promise<void> {
    return this.enqueue(() => this.pauseNow());
  }

  /** Saves the trek under `name`. A trek without points is dropped, and one that cannot be saved stays paused. */
  stop(name: string): Promise<'saved' | 'empty' | 'failed'> {
    return this.enqueue(async () => {
      await this.pauseNow();
      const { trek } = this;
      if (trek?.lastPoint && !(await saveTrekAsTrack(this.runtime, trek, name))) {
        return 'failed';
      }
      await this.save(null);
      return trek?.lastPoint ? 'saved' : 'empty';
    });
  }

  discard(): Promise<void> {
    return this.enqueue(async () => {
      const { trek } = this;
      if (trek === null) {
        return;
      }
      await journalTrack(this.runtime, trek.id);
      if (await this.save(null)) {
        await removeTrack(this.runtime, trek.id);
      }
    });
  }

  /** The duration of the stored points, plus the time since the last one while its segment goes on. */
  getClock(trek: Trek): TrekClock {
    const { durationMillis } = trek.totals;
    const openPoint = getOpenPoint(trek);
    if (openPoint === null) {
      return { elapsedMillis: durationMillis, runningSinceMillis: null };
    }
    const standingMillis = (trek.lastFixMillis ?? 0) - openPoint.timestampMillis;
    return this.isContinuous(trek, Date.now() - trek.clockOffsetMillis, 'live')
      ? {
          elapsedMillis: durationMillis,
          runningSinceMillis: openPoint.timestampMillis + trek.clockOffsetMillis,
        }
      : { elapsedMillis: durationMillis + standingMillis, runningSinceMillis: null };
  }

  private adoptStoredTrek(): void {
    this.trek = this.store.getState().trek;
    this.updateSources();
  }

  private isContinuous(trek: Trek, timeMillis: number, source: FixSource): boolean {
    const maxGapMillis = MAX_GAP_MILLIS[source === this.lastSource ? source : 'afterInterruption'];
    return timeMillis - (trek.lastFixMillis ?? timeMillis) <= maxGapMillis;
  }

  /** True when the trek was discarded or saved as a track, and the process ended before it was cleared. */
  private async hasEnded({ id, status }: Trek): Promise<boolean> {
    if (await isTrackJournaled(this.runtime, id)) {
      return true;
    }
    if (status === 'recording') {
      return false;
    }
    const summaries = getTrackSummaries(this.runtime);
    return (await summaries.load()) && findTrack(summaries.getState().items, id) !== undefined;
  }

  private async pauseNow(): Promise<void> {
    if (this.trek?.status === 'recording' && this.lastSource !== 'live') {
      await this.recordBacklog();
    }
    const { trek } = this;
    if (trek?.status === 'recording') {
      const nowMillis = Date.now() - trek.clockOffsetMillis;
      const isContinuous = this.isContinuous(trek, nowMillis, 'live');
      const endMillis = isContinuous ? nowMillis : (trek.lastFixMillis ?? nowMillis);
      await this.save({ ...endTrekSegment(trek, endMillis), status: 'paused' });
    }
  }

  /** After a launch the backlog is replayed gradually. Pausing meanwhile must not drop the rest of it. */
  private async recordBacklog(): Promise<void> {
    const { backgroundTracker } = this.runtime.services;
    for (let offset = 0, isLastPage = false; !isLastPage; offset += BACKLOG_PAGE_SIZE) {
      const page = await backgroundTracker
        .readBacklog({ offset, limit: BACKLOG_PAGE_SIZE })
        .catch(() => []);
      for (const { fix } of page) {
        await this.recordFix(fix, 'replay');
      }
      isLastPage = page.length < BACKLOG_PAGE_SIZE;
    }
  }

  /** The trek that a fix at `timeMillis` extends, or null when that fix is a repeat or predates the recording. */
  private continueUntil(trek: Trek, timeMillis: number, source: FixSource): Trek | null {
    const lastMillis = Math.max(trek.lastFixMillis ?? 0, trek.lastPoint?.timestampMillis ?? 0);
    const wasClockSetBack =
      source === 'live' &&
      lastMillis - timeMillis > CLOCK_TOLERANCE_MILLIS &&
      Math.abs(Date.now() - timeMillis) < CLOCK_TOLERANCE_MILLIS / 2;
    if (wasClockSetBack) {
      return endTrekSegment(trek, timeMillis);
    }
    if (timeMillis <= lastMillis || (source === 'replay' && timeMillis < trek.resumedAtMillis)) {
      return null;
    }
    return this.isContinuous(trek, timeMillis, source) ? trek : endTrekSegment(trek, lastMillis);
  }

  /** Resolves to false while there are points that storage has refused. */
  private async recordFix(fix: TrekFix, source: FixSource): Promise<boolean> {
    const { trek } = this;
    const { timestampMillis } = fix;
    const continuedTrek =
      trek?.status === 'recording' && this.continueUntil(trek, timestampMillis, source);
    if (!trek || !continuedTrek) {
      return this.isStored;
    }
    const nextTrek = {
      ...addFixToTrek(continuedTrek, fix),
      clockOffsetMillis: source === 'live' ? Date.now() - timestampMillis : trek.clockOffsetMillis,
    };
    const storedFixMillis = this.store.getState().trek?.lastFixMillis ?? 0;
    const isWriteDue =
      nextTrek.tail !== trek.tail ||
      source !== this.lastSource ||
      Math.abs(timestampMillis - storedFixMillis) >= HEARTBEAT_MILLIS;
    this.lastSource = source;
    this.trek = nextTrek;
    return isWriteDue ? this.save(nextTrek) : this.isStored;
  }

  private async save(trek: Trek | null): Promise<boolean> {
    this.trek = trek && (await flushTail(this.runtime.persistence, trek, TREK_CHUNK_POINT_COUNT));
    this.updateSources();
    this.isStored = await this.store.update({ trek: this.trek });
    return this.isStored;
  }

  /** GPS and the barometer run only while the trek is recording. */
  private updateSources(): void {
    if (this.trek?.status !== 'recording') {
      this.sources?.location.release();
      this.sources?.pressure.stop();
      this.sources = null;
      return;
    }
    this.sources ??= this.startSources();
  }

  private startSources() {
    const pressure = startPressureMonitor(this.runtime.services.sensors);
    const location = this.runtime.location.register({
      ...TREK_RATE,
      background: { label: i18n.t('tracks.trekking.name'), isContinuous: true },
      onFix: (fix, { isReplay }) => {
        if (isReplay) {
          return this.enqueue(() => this.recordFix(fix, 'replay'));
        }
        // The first live fix can be an old one from the system's cache.
        const isCached = this.runtime.stores.location.getState().isStale;
        const trekFix = { ...fix, pressureHpa: pressure.getPressureHpa() };
        return isCached ? undefined : this.enqueue(() => this.recordFix(trekFix, 'live'));
      },
    });
    return { location, pressure };
  }
}

export const getTrekRecorder = definePerRuntime(runtime => new TrekRecorder(runtime));
