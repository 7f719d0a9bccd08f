import { createStore, type StoreApi } from 'zustand';

import type { Vector3 } from '../../../shared/services/sensors';

export const SAMPLE_INTERVAL_MILLIS = 50;
export const HISTORY_SAMPLE_COUNT = 120;
const SAMPLES_PER_SUMMARY = 4;

export const VECTOR_SENSOR_NAMES = ['accelerometer', 'gyroscope', 'magnetometer'] as const;
export const SCALAR_SENSOR_NAMES = ['barometer', 'light'] as const;
export const SENSOR_NAMES = [...VECTOR_SENSOR_NAMES, ...SCALAR_SENSOR_NAMES];

export type VectorSensorName = (typeof VECTOR_SENSOR_NAMES)[number];
export type ScalarSensorName = (typeof SCALAR_SENSOR_NAMES)[number];
export type RecordedSensorName = VectorSensorName | ScalarSensorName;

/** One value per channel: x, y and z, or a single value. */
export type Sample = number[];

/** `min` and `max` span every channel of the history. */
export type Summary = { latest: Sample; min: number; max: number };

type BySensor<Value> = Partial<Record<RecordedSensorName, Value>>;

export type SensorRecorder = {
  /** Oldest first. It changes with every sample, so it feeds shared values and not React. */
  histories: StoreApi<BySensor<Sample[]>>;
  /** It changes five times a second, for all sensors at once. */
  summaries: StoreApi<BySensor<Summary>>;
  addReading(name: RecordedSensorName, reading: Vector3 | number): void;
  /** Returns a function that stops recording and discards what was recorded. */
  start(): () => void;
};

function summarizeHistory(history: Sample[], latest: Sample): Summary {
  const values = history.flat();
  return { latest, min: Math.min(...values), max: Math.max(...values) };
}

/** Samples each sensor's latest reading at one fixed rate, since some sensors report only changes. */
export function createSensorRecorder(): SensorRecorder {
  const latestSamples = new Map<RecordedSensorName, Sample>();
  const histories = createStore<BySensor<Sample[]>>(() => ({}));
  const summaries = createStore<BySensor<Summary>>(() => ({}));
  let sampleCount = 0;

  function mapSensors<Value>(
    getValue: (history: Sample[], latest: Sample) => Value,
  ): BySensor<Value> {
    return Object.fromEntries(
      [...latestSamples].map(([name, latest]) => [
        name,
        getValue(histories.getState()[name] ?? [], latest),
      ]),
    );
  }

  function recordSamples(): void {
    histories.setState(
      mapSensors((history, latest) => [...history, latest].slice(-HISTORY_SAMPLE_COUNT)),
    );
    if (sampleCount % SAMPLES_PER_SUMMARY === 0) {
      summaries.setState(mapSensors(summarizeHistory));
    }
    sampleCount += 1;
  }

  function start(): () => void {
    const timer = setInterval(recordSamples, SAMPLE_INTERVAL_MILLIS);
    return () => {
      clearInterval(timer);
      latestSamples.clear();
      histories.setState({}, true);
      summaries.setState({}, true);
    };
  }

  return {
    histories,
    summaries,
    addReading: (name, reading) =>
      latestSamples.set(
        name,
        typeof reading === 'number' ? [reading] : [reading.x, reading.y, reading.z],
      ),
    start,
  };
}
