import { Platform } from 'react-native';
import NativeBackgroundFetch from 'react-native-background-fetch';

import { createBackgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  status: jest.fn(async () => 2),
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

function runHeadlessTask(task, timeout = false) {
  jest.replaceProperty(Platform, 'OS', 'android');
  createBackgroundFetch().setTask(task);
  return NativeBackgroundFetch.registerHeadlessTask.mock.lastCall[0]({ taskId: 'fetch', timeout });
}

beforeEach(() => jest.clearAllMocks());

it('schedules an hourly task that survives termination and reboot', async () => {
  await createBackgroundFetch().start();

  expect(NativeBackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
    minimumFetchInterval: 60,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

it('schedules nothing while background refresh is denied', async () => {
  NativeBackgroundFetch.status.mockResolvedValueOnce(1);

  await createBackgroundFetch().start();

  expect(NativeBackgroundFetch.configure).not.toHaveBeenCalled();
});

it('finishes a headless event only after the task', async () => {
  const completion = runHeadlessTask(() => new Promise(resolve => setTimeout(resolve, 1000)));

  await jest.advanceTimersByTimeAsync(999);
  expect(NativeBackgroundFetch.finish).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await completion;
  expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('finishes the event when the task fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await runHeadlessTask(() => Promise.reject(new Error('Offline')));

  expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('does not run the task for a timeout event', async () => {
  const task = jest.fn();

  await runHeadlessTask(task, true);

  expect(task).not.toHaveBeenCalled();
});
