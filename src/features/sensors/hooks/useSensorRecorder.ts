import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import { type SensorStatus, useSensor } from '../../../core/sensors/useSensor';
import {
  createSensorRecorder,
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

/** One sensor's history for the UI thread, and its summary for the figures. */
export function useRecording(
  recorder: SensorRecorder,
  name: RecordedSensorName,
): { history: SharedValue<Sample[]>; summary: Summary | null } {
  const history = useSharedValue<Sample[]>([]);
  useEffect(
    () => recorder.histories.subscribe(histories => history.set(histories[name] ?? [])),
    [history, name, recorder],
  );
  return { history, summary: useStore(recorder.summaries, summaries => summaries[name] ?? null) };
}
