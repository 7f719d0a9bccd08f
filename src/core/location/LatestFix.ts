import type { StoreApi } from 'zustand';

import type { Fix } from '../../shared/types/geo';
import type { LocationState } from '../../store/locationStore';
import { completeSpeed } from './completeSpeed';

const STALE_AFTER_MILLIS = 15_000;
/** With a distance filter, a stationary phone gets no fixes, so the timeout is longer. */
const FILTERED_STALE_AFTER_MILLIS = 120_000;

/** Maintains `fix` and `isStale` in the location store. */
export class LatestFix {
  private hasLiveFix = false;
  private seenMillis = 0;
  private staleAfterMillis = STALE_AFTER_MILLIS;
  private staleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly store: StoreApi<LocationState>) {}

  setSource(source: { isRestarted: boolean; hasDistanceFilter: boolean }): void {
    this.hasLiveFix &&= !source.isRestarted;
    this.staleAfterMillis = source.hasDistanceFilter
      ? FILTERED_STALE_AFTER_MILLIS
      : STALE_AFTER_MILLIS;
  }

  update(fix: Fix, isReplay: boolean): void {
    // A source's first fix may come from the system's cache. Later ones are new, even if the phone's clock is wrong.
    const isNew = this.hasLiveFix && !isReplay;
    this.seenMillis = isNew ? Date.now() : Math.min(fix.timestampMillis, Date.now());
    this.hasLiveFix ||= !isReplay;
    this.store.setState(state => ({
      fix: completeSpeed(fix, state.fix),
      isStale: this.getRemainingMillis() <= 0,
    }));
    this.updateStaleness();
  }

  /** Also call it on returning to the foreground, because timers do not run in the background. */
  updateStaleness(): void {
    const { fix, isStale } = this.store.getState();
    const remainingMillis = this.getRemainingMillis();
    clearTimeout(this.staleTimer);
    if (remainingMillis > 0) {
      this.staleTimer = setTimeout(() => this.updateStaleness(), remainingMillis);
    } else if (fix && !isStale) {
      this.store.setState({ isStale: true });
    }
  }

  private getRemainingMillis(): number {
    return this.seenMillis + this.staleAfterMillis - Date.now();
  }
}
