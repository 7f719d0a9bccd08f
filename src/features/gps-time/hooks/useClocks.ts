import { useCallback, useState } from 'react';

import { useCanReadGnss } from '../../../core/location/useCanReadGnss';
import { useServices } from '../../../core/runtime/RuntimeContext';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import {
  type ClockSync,
  computeSatelliteTime,
  createClockSync,
  readDeviceClocks,
  type SatelliteTime,
} from '../utils/satelliteClock';

export type Clocks = {
  deviceMillis: number;
  /** Null until the receiver has reported a time. */
  satellite: SatelliteTime | null;
};

type Options = { tickMillis: number; usesReceiver: boolean };

/** Both clocks, refreshed whenever satellite time, or the device clock without it, passes a multiple of `tickMillis`. */
export function useClocks({ tickMillis, usesReceiver }: Options): Clocks {
  const { gnss } = useServices();
  const isListening = useCanReadGnss() && usesReceiver;
  const [clocks, setClocks] = useState<Clocks>(() => ({
    deviceMillis: Date.now(),
    satellite: null,
  }));

  useActiveEffect(
    useCallback(() => {
      // The monotonic clock can stop while the phone sleeps, so a sync lasts only as long as this effect.
      let sync: ClockSync | null = null;
      let timer: ReturnType<typeof setTimeout> | undefined;

      function publishClocks(): void {
        const deviceClocks = readDeviceClocks();
        const satellite = sync && computeSatelliteTime(sync, deviceClocks);
        setClocks({ deviceMillis: deviceClocks.wallMillis, satellite });
        const shownMillis = satellite?.utcMillis ?? deviceClocks.wallMillis;
        clearTimeout(timer);
        timer = setTimeout(publishClocks, Math.ceil(tickMillis - (shownMillis % tickMillis)));
      }

      const unsubscribe = isListening
        ? gnss.subscribeToTime(time => {
            const isFirstSync = sync === null;
            sync = createClockSync(time, readDeviceClocks());
            if (isFirstSync) {
              publishClocks();
            }
          })
        : undefined;
      publishClocks();
      return () => {
        unsubscribe?.();
        clearTimeout(timer);
      };
    }, [gnss, isListening, tickMillis]),
  );
  return clocks;
}
