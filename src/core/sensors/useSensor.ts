import { useCallback, useState } from 'react';

import { useLatestRef } from '../../shared/hooks/useLatestRef';
import type { SensorName, SensorReadings } from '../../shared/services/sensors';
import { useServices } from '../runtime/RuntimeContext';
import { useActiveEffect } from '../runtime/useActiveEffect';

export type SensorStatus = 'waiting' | 'available' | 'unavailable';

/** Calls `onReading` while the screen is active. A reading does not re-render the caller. */
export function useSensor<Name extends SensorName>(
  name: Name,
  intervalMillis: number,
  onReading: (reading: SensorReadings[Name]) => void,
): SensorStatus {
  const { sensors } = useServices();
  const [status, setStatus] = useState<SensorStatus>('waiting');
  const onReadingRef = useLatestRef(onReading);

  useActiveEffect(
    useCallback(() => {
      let hasReading = false;
      return sensors.subscribe(name, {
        intervalMillis,
        onReading: reading => {
          onReadingRef.current(reading);
          if (!hasReading) {
            hasReading = true;
            setStatus('available');
          }
        },
        onUnavailable: () => setStatus('unavailable'),
      });
    }, [intervalMillis, name, onReadingRef, sensors]),
  );
  return status;
}
