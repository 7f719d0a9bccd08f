import type { AppRuntime } from '../core/runtime/appRuntime';
import type { FeatureModule } from '../core/runtime/featureModule';
import { createSerialQueue } from '../shared/utils/serialQueue';
import { FEATURES } from './features';
import { runIndependently } from './runIndependently';

type CallHook = (feature: FeatureModule) => Promise<void> | void;

/**
 * Forwards notification and background-fetch events to the features once the runtime is ready. Call it while the
 * bundle loads: the event that launches a process is reported only once, and only to existing listeners.
 */
export function forwardSystemEvents(runtime: AppRuntime): void {
  const { notifications, backgroundFetch } = runtime.services;
  const enqueue = createSerialQueue();

  async function callFeaturesWhenReady(callHook: CallHook): Promise<void> {
    runtime.retryStart();
    await runtime.ready;
    await runIndependently(FEATURES.map(feature => () => callHook(feature)));
  }

  function enqueueCall(callHook: CallHook): Promise<void> {
    return enqueue(() => callFeaturesWhenReady(callHook));
  }

  notifications.subscribe(event =>
    enqueueCall(feature => feature.onNotificationEvent?.(runtime, event)),
  );
  backgroundFetch.setTask(() =>
    callFeaturesWhenReady(feature => feature.onBackgroundFetch?.(runtime)),
  );
  runtime.ready.then(() => enqueueCall(feature => feature.onReady?.(runtime)));
}
