import { createSensorRecorder } from './sensorRecorder';

function startRecorder() {
  const recorder = createSensorRecorder();
  return { recorder, stop: recorder.start() };
}

it('repeats the reading of a sensor that reports only changes', () => {
  const { recorder } = startRecorder();

  recorder.addReading('light', 320);
  jest.advanceTimersByTime(150);

  expect(recorder.histories.getState().light).toEqual([[320], [320], [320]]);
});

it('keeps six seconds of history', () => {
  const { recorder } = startRecorder();

  recorder.addReading('light', 320);
  jest.advanceTimersByTime(60_000);

  expect(recorder.histories.getState().light).toHaveLength(120);
});

it('publishes five summaries a second for all sensors together', () => {
  const { recorder } = startRecorder();
  const listener = jest.fn();
  recorder.summaries.subscribe(listener);

  for (let index = 0; index < 100; index += 1) {
    recorder.addReading('light', index);
    recorder.addReading('gyroscope', { x: index, y: 0, z: 0 });
    jest.advanceTimersByTime(10);
  }

  expect(listener).toHaveBeenCalledTimes(5);
});

it('discards its readings when stopped', () => {
  const { recorder, stop } = startRecorder();
  recorder.addReading('light', 320);
  jest.advanceTimersByTime(500);

  stop();
  recorder.start();
  jest.advanceTimersByTime(500);

  expect(recorder.summaries.getState()).toEqual({});
});
