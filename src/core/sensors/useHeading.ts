import { useMemo, useRef } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { HeadingAccuracy } from '../../shared/services/sensors';
import { computeDeclinationDeg } from '../../shared/utils/declination';
import {
  coarsenPosition,
  normalizeBearingDeg,
  normalizeSignedDeg,
} from '../../shared/utils/geodesy';
import { useLocation } from '../location/useLocation';
import { useRuntime } from '../runtime/RuntimeContext';
import { type SensorStatus, useSensor } from './useSensor';

const SMOOTHING_MILLIS = 120;
const PUBLISH_INTERVAL_MILLIS = 200;

export type HeadingReading = {
  status: SensorStatus;
  /** Low-pass filtered and unwrapped, so a dial that follows it turns the short way through north. */
  dialDeg: SharedValue<number>;
  /** Whole degrees from magnetic north, updated at most five times a second. */
  magneticDeg: number | null;
  accuracy: HeadingAccuracy | null;
};

/** Measures the magnetic heading while the screen is active. */
export function useHeading(intervalMillis: number): HeadingReading {
  const store = useRuntime().stores.heading;
  const dialDeg = useSharedValue(0);
  const filter = useRef<{ angleDeg: number; timestampMillis: number } | null>(null);

  const status = useSensor('heading', intervalMillis, ({ magneticDeg, accuracy }) => {
    const timestampMillis = Date.now();
    const previous = filter.current ?? { angleDeg: magneticDeg, timestampMillis: 0 };
    const weight = 1 - Math.exp((previous.timestampMillis - timestampMillis) / SMOOTHING_MILLIS);
    const angleDeg =
      previous.angleDeg + weight * normalizeSignedDeg(magneticDeg - previous.angleDeg);
    filter.current = { angleDeg, timestampMillis };
    dialDeg.set(angleDeg);

    const publishedMillis = store.getState().heading?.timestampMillis ?? 0;
    if (Math.abs(timestampMillis - publishedMillis) >= PUBLISH_INTERVAL_MILLIS) {
      store.setState({
        heading: {
          magneticDeg: normalizeBearingDeg(Math.round(angleDeg)),
          accuracy,
          timestampMillis,
        },
      });
    }
  });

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
