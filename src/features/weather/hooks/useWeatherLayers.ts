import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useIsOnline, useServices, useSetting } from '../../../core/runtime/RuntimeContext';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import type { WeatherLayers } from '../../../shared/services/weatherSource';
import { MINUTE_MILLIS } from '../utils/durations';

/** The URL templates change every hour. */
const REFETCH_INTERVAL_MILLIS = 5 * MINUTE_MILLIS;

/** The overlays of the current hour. They are requested while the screen is active and online. */
export function useWeatherLayers(): UseQueryResult<WeatherLayers> {
  const { weatherSource } = useServices();
  const countryCode = useSetting('countryCode');
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: ['weatherLayers', countryCode],
    queryFn: () => weatherSource.getLayers({ countryCode }),
    enabled: isOnline,
  });
  const { refetch } = query;

  useActiveEffect(
    useCallback(() => {
      if (!isOnline) {
        return undefined;
      }
      refetch({ cancelRefetch: false });
      const timer = setInterval(() => refetch(), REFETCH_INTERVAL_MILLIS);
      return () => clearInterval(timer);
    }, [isOnline, refetch]),
  );
  return query;
}
