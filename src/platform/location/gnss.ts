import { type EventSubscription, Platform } from 'react-native';

import type { Constellation, Gnss, GnssSignal } from '../../shared/services/gnss';
import type { Unsubscribe } from '../../shared/services/subscription';
import NativeTrigpoint, { type NativeGnssSignal } from '../specs/NativeTrigpoint';

/** Indexed by the `GnssStatus.CONSTELLATION_*` constants. */
const CONSTELLATIONS: Constellation[] = [
  'unknown',
  'gps',
  'sbas',
  'glonass',
  'qzss',
  'beidou',
  'galileo',
  'navic',
];

function normalizeSignal({ constellationType, ...signal }: NativeGnssSignal): GnssSignal {
  return { ...signal, constellation: CONSTELLATIONS[constellationType] ?? 'unknown' };
}

export function createGnss(): Gnss {
  const subscriptions = new Set<EventSubscription>();

  function keepReceiverOn(subscription: EventSubscription): Unsubscribe {
    subscriptions.add(subscription);
    if (subscriptions.size === 1) {
      NativeTrigpoint.startGnss();
    }
    return () => {
      subscription.remove();
      if (subscriptions.delete(subscription) && subscriptions.size === 0) {
        NativeTrigpoint.stopGnss();
      }
    };
  }

  return {
    isSupported: Platform.OS === 'android',
    subscribeToSignals: listener =>
      keepReceiverOn(
        NativeTrigpoint.onGnssStatus(({ signals }) => listener(signals.map(normalizeSignal))),
      ),
    subscribeToTime: listener => keepReceiverOn(NativeTrigpoint.onGnssTime(listener)),
  };
}
