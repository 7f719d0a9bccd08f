import { Platform } from 'react-native';
import NativeBackgroundFetch from 'react-native-background-fetch';

import type { BackgroundFetch } from '../../shared/services/device';
import { createSerialQueue } from '../../shared/utils/serialQueue';
import { logFailure } from '../logFailure';

const FETCH_INTERVAL_MINUTES = 60;

function finishTask(taskId: string): void {
  NativeBackgroundFetch.finish(taskId);
}

/** Also registers Android's headless task, so it must be called while the bundle loads. */
export function createBackgroundFetch(): BackgroundFetch {
  let task: (() => Promise<void>) | null = null;
  const enqueue = createSerialQueue();

  async function runTask(taskId: string): Promise<void> {
    await task?.().catch(logFailure('Background fetch'));
    finishTask(taskId);
  }

  async function scheduleTask(): Promise<void> {
    // `configure` rejects while Background App Refresh is off.
    if ((await NativeBackgroundFetch.status()) !== NativeBackgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await NativeBackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      runTask,
      finishTask,
    );
  }

  if (Platform.OS === 'android') {
    NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
  }

  return {
    setTask(nextTask) {
      task = nextTask;
    },
    start: () => enqueue(scheduleTask),
    stop: () =>
      enqueue(async () => {
        await NativeBackgroundFetch.stop();
      }),
  };
}
