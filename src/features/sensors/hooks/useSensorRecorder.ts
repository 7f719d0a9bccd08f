import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import { type SensorStatus, useSensor } from '../../../core/sensors/useSensor';
import {
  createSensorRecorder,
  HISTORY_SAMPLE_COUNT,
  type RecordedSensorName,
  type Sample,
  SAMPLE_INTERVAL_MILLIS,
  type SensorRecorder,
  type Summary,
} from '../utils/sensorRecorder';

function useRecordedSensor(recorder: SensorRecorder, name: RecordedSensorName): SensorStatus {
  return useSensor(name, SAMPLE_INTERVAL_MILLIS, reading => recorder.addReading(name, reading));
}

/** Records all five sensors while the screen is active. */
export function useSensorRecorder(): {
  recorder: SensorRecorder;
  statuses: Record<RecordedSensorName, SensorStatus>;
} {
  const [recorder] = useState(createSensorRecorder);
  useActiveEffect(recorder.start);
  const statuses = {
    accelerometer: useRecordedSensor(recorder, 'accelerometer'),
    gyroscope: useRecordedSensor(recorder, 'gyroscope'),
    magnetometer: useRecordedSensor(recorder, 'magnetometer'),
    barometer: useRecordedSensor(recorder, 'barometer'),
    light: useRecordedSensor(recorder, 'light'),
  };
  return { recorder, statuses };
}

/** Sends only the new sample to the UI thread. Setting the whole history would copy it with every sample. */
function appendSample(history: SharedValue<Sample[]>, sample: Sample): void {
  history.modify(samples => {
    'worklet';
    return [...samples, sample].slice(-HISTORY_SAMPLE_COUNT);
  });
}

/** One sensor's history for the UI thread, and its summary for the figures. */
export function useRecording(
  recorder: SensorRecorder,
  name: RecordedSensorName,
): { history: SharedValue<Sample[]>; summary: Summary | null } {
  const history = useSharedValue<Sample[]>([]);
  useEffect(
    () =>
      recorder.histories.subscribe(histories => {
        const sample = histories[name]?.at(-1);
        if (sample) {
          appendSample(history, sample);
        } else {
          history.set([]);
        }
      }),
    [history, name, recorder],
  );
  return { history, summary: useStore(recorder.summaries, summaries => summaries[name] ?? null) };
}
