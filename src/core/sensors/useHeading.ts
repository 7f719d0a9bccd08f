import { useCallback, useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { type StoreApi, useStore } from 'zustand';

import type { Heading, HeadingAccuracy } from '../../shared/services/sensors';
import { computeDeclinationDeg } from '../../shared/utils/declination';
import {
  coarsenPosition,
  normalizeBearingDeg,
  normalizeSignedDeg,
} from '../../shared/utils/geodesy';
import type { HeadingState } from '../../store/createStores';
import { useLocation } from '../location/useLocation';
import { useRuntime } from '../runtime/RuntimeContext';
import { useActiveEffect } from '../runtime/useActiveEffect';
import { type SensorStatus, useSensor } from './useSensor';

const SMOOTHING_MILLIS = 120;
const PUBLISH_INTERVAL_MILLIS = 200;
const SETTLED_DEG = 0.1;

export type HeadingReading = {
  status: SensorStatus;
  /** Low-pass filtered and unwrapped, so a dial that follows it turns the short way through north. */
  dialDeg: SharedValue<number>;
  /** Whole degrees from magnetic north, updated at most five times a second. */
  magneticDeg: number | null;
  accuracy: HeadingAccuracy | null;
};

type HeadingFilter = { addReading(reading: Heading): void; stop(): void };

/** Filters readings into `dialDeg`, and publishes the result to `store` at a limited rate. */
function createHeadingFilter(
  dialDeg: SharedValue<number>,
  store: StoreApi<HeadingState>,
): HeadingFilter {
  let latest: { reading: Heading; angleDeg: number; timestampMillis: number } | null = null;
  let settleTimer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(settleTimer);
    settleTimer = undefined;
  }

  function repeatLatestReading(): void {
    stop();
    if (latest) {
      addReading(latest.reading);
    }
  }

  function addReading(reading: Heading): void {
    const timestampMillis = Date.now();
    const previous = latest ?? { angleDeg: reading.magneticDeg, timestampMillis };
    const elapsedMillis = Math.abs(timestampMillis - previous.timestampMillis);
    const errorDeg = normalizeSignedDeg(reading.magneticDeg - previous.angleDeg);
    const remainingDeg = errorDeg * Math.exp(-elapsedMillis / SMOOTHING_MILLIS);
    const angleDeg = previous.angleDeg + errorDeg - remainingDeg;
    latest = { reading, angleDeg, timestampMillis };
    dialDeg.set(angleDeg);

    const publishedMillis = store.getState().heading?.timestampMillis ?? -Infinity;
    const isDue = Math.abs(timestampMillis - publishedMillis) >= PUBLISH_INTERVAL_MILLIS;
    if (isDue) {
      const magneticDeg = normalizeBearingDeg(Math.round(angleDeg));
      store.setState({ heading: { magneticDeg, accuracy: reading.accuracy, timestampMillis } });
    }
    // A sensor that reports only changes falls silent before the filter has caught up.
    if (!isDue || Math.abs(remainingDeg) > SETTLED_DEG) {
      settleTimer ??= setTimeout(repeatLatestReading, PUBLISH_INTERVAL_MILLIS);
    }
  }

  return { addReading, stop };
}

/** Measures the magnetic heading while the screen is active. */
export function useHeading(intervalMillis: number): HeadingReading {
  const store = useRuntime().stores.heading;
  const dialDeg = useSharedValue(0);
  const filter = useMemo(() => createHeadingFilter(dialDeg, store), [dialDeg, store]);
  const status = useSensor('heading', intervalMillis, filter.addReading);
  useActiveEffect(useCallback(() => filter.stop, [filter]));

  const magneticDeg = useStore(store, state => state.heading?.magneticDeg ?? null);
  const accuracy = useStore(store, state => state.heading?.accuracy ?? null);
  return status === 'available'
    ? { status, dialDeg, magneticDeg, accuracy }
    : { status, dialDeg, magneticDeg: null, accuracy: null };
}

/** The declination at the latest position, or null without one. */
export function useDeclinationDeg(): number | null {
  const position = useLocation(state => state.fix && coarsenPosition(state.fix));
  return useMemo(() => position && computeDeclinationDeg(position, new Date()), [position]);
}
