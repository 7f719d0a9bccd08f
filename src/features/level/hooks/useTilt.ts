import { useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { type SensorStatus, useSensor } from '../../../core/sensors/useSensor';
import { getLevelStore } from '../store';
import type { TiltSample } from '../utils/calibration';
import { createTiltFilter } from '../utils/createTiltFilter';
import { computeSlopeDeg, subtractTilt, type Tilt, ZERO_TILT } from '../utils/tilt';

const PUBLISH_INTERVAL_MILLIS = 200;

export type TiltReading = TiltSample & { slopeDeg: number };

export type TiltState = {
  status: SensorStatus;
  /** Calibrated, and updated with every sample. */
  bubbleTilt: SharedValue<Tilt>;
  /** Calibrated, rounded to 0.1°, and updated at most five times a second. */
  reading: TiltReading | null;
};

function roundToTenth(angleDeg: number): number {
  // Adding 0 turns a rounded -0 into 0.
  return Math.round(angleDeg * 10) / 10 + 0;
}

/** Measures the phone's tilt while the screen is active. `onSample` gets each sample before calibration. */
export function useTilt(
  intervalMillis: number,
  onSample?: (sample: TiltSample) => void,
): TiltState {
  const store = getLevelStore(useRuntime());
  const [filterTilt] = useState(createTiltFilter);
  const bubbleTilt = useSharedValue(ZERO_TILT);
  const [reading, setReading] = useState<TiltReading | null>(null);
  const publishedMillis = useRef(-Infinity);

  const status = useSensor('accelerometer', intervalMillis, acceleration => {
    const nowMillis = Date.now();
    const sample = filterTilt(acceleration, nowMillis);
    const tilt = subtractTilt(sample, store.getState().offsets[sample.pose] ?? ZERO_TILT);
    onSample?.(sample);
    bubbleTilt.set(tilt);

    const nextReading = {
      pose: sample.pose,
      xDeg: roundToTenth(tilt.xDeg),
      yDeg: roundToTenth(tilt.yDeg),
      slopeDeg: roundToTenth(computeSlopeDeg(tilt, sample.pose)),
    };
    const isDue = Math.abs(nowMillis - publishedMillis.current) >= PUBLISH_INTERVAL_MILLIS;
    if (isDue && !shallow(nextReading, reading)) {
      publishedMillis.current = nowMillis;
      setReading(nextReading);
    }
  });
  return { status, bubbleTilt, reading };
}
