import Geolocation from 'react-native-geolocation-service';

import type { AppLifecycle } from '../../shared/services/device';
import type { ForegroundLocation } from '../../shared/services/location';
import { normalizeFix } from './normalizeFix';

export function createForegroundLocation(appLifecycle: AppLifecycle): ForegroundLocation {
  return {
    watchPosition(rate, onFix, onError) {
      let watchId: number | null = null;

      function startWatch(): void {
        watchId = Geolocation.watchPosition(
          ({ coords, timestamp }) => {
            const fix = normalizeFix(coords, timestamp);
            if (fix) {
              onFix(fix);
            }
          },
          () => onError(),
          {
            enableHighAccuracy: true,
            interval: rate.intervalMillis,
            fastestInterval: rate.intervalMillis,
            distanceFilter: rate.distanceFilterM,
            showLocationDialog: false,
            // Uses GPS alone when network location is off, as in flight mode.
            forceRequestLocation: true,
          },
        );
      }

      function stopWatch(): void {
        if (watchId !== null) {
          Geolocation.clearWatch(watchId);
          watchId = null;
        }
      }

      // The app has the location background mode, so iOS would keep the watch running.
      const unsubscribe = appLifecycle.subscribe(isForeground =>
        isForeground ? startWatch() : stopWatch(),
      );
      return () => {
        unsubscribe();
        stopWatch();
      };
    },
  };
}
