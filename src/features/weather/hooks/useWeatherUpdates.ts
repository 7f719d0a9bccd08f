import { useCallback } from 'react';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import { DUE_CHECK_INTERVAL_MILLIS, getWeatherUpdater } from '../WeatherUpdater';

/** Keeps the weather cache up to date while the screen is active. */
export function useWeatherUpdates({ includesAlerts }: { includesAlerts: boolean }): void {
  const runtime = useRuntime();
  useActiveEffect(
    useCallback(() => {
      const refreshIfDue = (): Promise<void> =>
        getWeatherUpdater(runtime).refreshIfDue({ includesAlerts });
      const timer = setInterval(refreshIfDue, DUE_CHECK_INTERVAL_MILLIS);
      const unsubscribeFromLocation = runtime.stores.location.subscribe(refreshIfDue);
      const unsubscribeFromDevice = runtime.stores.device.subscribe(refreshIfDue);
      refreshIfDue();
      return () => {
        clearInterval(timer);
        unsubscribeFromLocation();
        unsubscribeFromDevice();
      };
    }, [includesAlerts, runtime]),
  );
}
