import type { AppRuntime } from '../../core/runtime/appRuntime';
import { getFormatter } from '../../core/runtime/useFormatter';
import { createLastReadingsStore, type LastReadings } from './store';
import { buildSnapshot } from './utils/buildSnapshot';
import { createThrottle } from './utils/createThrottle';

const SEND_INTERVAL_MILLIS = 1000;
const SAVE_INTERVAL_MILLIS = 60_000;

/** Mirrors the shared stores to the watch. It only observes them, and requests no location or sensor. */
export async function startWatchSync(runtime: AppRuntime): Promise<void> {
  const { stores, services, persistence } = runtime;
  const savedReadings = createLastReadingsStore(persistence);
  if (!(await savedReadings.load())) {
    return;
  }
  let sentJson: string | null = null;

  function getLastReadings(): LastReadings {
    const saved = savedReadings.getState();
    return {
      fix: stores.location.getState().fix ?? saved.fix,
      heading: stores.heading.getState().heading ?? saved.heading,
    };
  }

  function sendChangedSnapshot(): boolean {
    const snapshotJson = JSON.stringify(
      buildSnapshot({
        ...getLastReadings(),
        limitMs: stores.speedSettings.getState().limitMs,
        northRef: stores.settings.getState().northRef,
        weather: stores.weather.getState().cache,
        formatter: getFormatter(runtime),
      }),
    );
    if (snapshotJson === sentJson) {
      return false;
    }
    sentJson = snapshotJson;
    services.watch.sendSnapshot(snapshotJson).catch(error => {
      sentJson = null;
      console.warn('Sending the watch snapshot failed', error);
    });
    return true;
  }

  function saveLastReadings(): boolean {
    savedReadings.update(getLastReadings());
    return true;
  }

  const sender = createThrottle(sendChangedSnapshot, SEND_INTERVAL_MILLIS);
  const saver = createThrottle(saveLastReadings, SAVE_INTERVAL_MILLIS);

  [stores.location, stores.heading, stores.speedSettings, stores.settings, stores.weather].forEach(
    store => store.subscribe(sender.schedule),
  );
  stores.location.subscribe(({ fix }, previous) => fix && fix !== previous.fix && saver.schedule());
  stores.heading.subscribe(({ heading }) => heading && saver.schedule());

  // The watch app may have been installed since the last snapshot.
  stores.device.subscribe(({ isForeground }, previous) => {
    if (isForeground && !previous.isForeground) {
      sentJson = null;
      sender.schedule();
    }
  });

  // Listeners run in the order of registration, so the stores above are already empty.
  persistence.addEraseListener(() => {
    saver.cancel();
    sender.runNow();
  });

  sender.schedule();
}
