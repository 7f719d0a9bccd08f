import type { SensorName, SensorReadings, SensorSubscriber } from '../../shared/services/sensors';
import type { Unsubscribe } from '../../shared/services/subscription';

/** Starts a sensor for one subscriber. */
export type SensorSource<Name extends SensorName> = (
  subscriber: SensorSubscriber<Name>,
) => Unsubscribe;

/** Serves any number of subscribers from one run of `source`, at the shortest requested interval. */
export function shareSensor<Name extends SensorName>(
  source: SensorSource<Name>,
): SensorSource<Name> {
  const subscribers = new Set<SensorSubscriber<Name>>();
  let activeIntervalMillis = Infinity;
  let stopSource: Unsubscribe | null = null;
  let latestResult: SensorReadings[Name] | 'unavailable' | null = null;

  function notifySubscriber(subscriber: SensorSubscriber<Name>): void {
    if (latestResult === 'unavailable') {
      subscriber.onUnavailable();
    } else if (latestResult !== null) {
      subscriber.onReading(latestResult);
    }
  }

  function publishResult(result: typeof latestResult): void {
    latestResult = result;
    subscribers.forEach(notifySubscriber);
  }

  // Android applies an interval only when the sensor starts, so a change restarts it.
  function updateSource(): void {
    const intervalMillis = Math.min(...Array.from(subscribers, each => each.intervalMillis));
    if (intervalMillis === activeIntervalMillis) {
      return;
    }
    activeIntervalMillis = intervalMillis;
    stopSource?.();
    stopSource = null;
    latestResult = null;
    if (subscribers.size > 0) {
      stopSource = source({
        intervalMillis,
        onReading: publishResult,
        // Deferred, since a source can report this before `subscribe` has returned.
        onUnavailable: () => Promise.resolve().then(() => publishResult('unavailable')),
      });
    }
  }

  return subscriber => {
    // A wrapper, so that one subscriber object can hold several subscriptions.
    const subscription: SensorSubscriber<Name> = {
      intervalMillis: subscriber.intervalMillis,
      onReading: reading => subscriber.onReading(reading),
      onUnavailable: () => subscriber.onUnavailable(),
    };
    subscribers.add(subscription);
    updateSource();
    // The light sensor reports only changes, and absence is reported once.
    if (latestResult !== null) {
      Promise.resolve().then(() => subscribers.has(subscription) && notifySubscriber(subscription));
    }
    return () => {
      subscribers.delete(subscription);
      updateSource();
    };
  };
}
