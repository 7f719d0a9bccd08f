import type { Gnss, GnssSignal, GnssTime } from '../../src/shared/services/gnss';
import type {
  SensorName,
  SensorReadings,
  Sensors,
  SensorSubscriber,
} from '../../src/shared/services/sensors';
import type { Unsubscribe } from '../../src/shared/services/subscription';
import { Listeners } from './Listeners';

export class FakeSensors implements Sensors {
  readonly missingNames = new Set<SensorName>();
  readonly subscriptions = new Set<{
    name: SensorName;
    subscriber: SensorSubscriber<SensorName>;
  }>();

  subscribe<Name extends SensorName>(name: Name, subscriber: SensorSubscriber<Name>): Unsubscribe {
    const subscription = { name, subscriber };
    if (this.missingNames.has(name)) {
      subscriber.onUnavailable();
    } else {
      this.subscriptions.add(subscription);
    }
    return () => this.subscriptions.delete(subscription);
  }

  listActiveNames(): SensorName[] {
    return [...new Set([...this.subscriptions].map(({ name }) => name))].sort();
  }

  emit<Name extends SensorName>(name: Name, reading: SensorReadings[Name]): void {
    [...this.subscriptions]
      .filter(subscription => subscription.name === name)
      .forEach(({ subscriber }) => subscriber.onReading(reading));
  }
}

export class FakeGnss implements Gnss {
  isSupported = true;
  readonly signals = new Listeners<GnssSignal[]>();
  readonly time = new Listeners<GnssTime>();

  subscribeToSignals(listener: (signals: GnssSignal[]) => void): Unsubscribe {
    return this.signals.add(listener);
  }

  subscribeToTime(listener: (time: GnssTime) => void): Unsubscribe {
    return this.time.add(listener);
  }
}
