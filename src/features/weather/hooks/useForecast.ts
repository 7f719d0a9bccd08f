import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { useNow } from '../../../core/runtime/useNow';
import type { WeatherCache } from '../../../shared/services/weatherSource';
import { createForecastFormatter, type ForecastFormatter } from '../utils/forecastFormatter';
import { useIsElsewhere } from './useIsElsewhere';

export const CLOCK_INTERVAL_MILLIS = 30_000;

export type Forecast = {
  cache: WeatherCache;
  nowMillis: number;
  format: ForecastFormatter;
  /** True when the user is known to have left the forecast's area. */
  isElsewhere: boolean;
};

/** The cached forecast as of now, or null without one. */
export function useForecast(): Forecast | null {
  const cache = useStore(useRuntime().stores.weather, state => state.cache);
  const isElsewhere = useIsElsewhere(cache);
  const formatter = useFormatter();
  const nowMillis = useNow(CLOCK_INTERVAL_MILLIS);
  return useMemo(
    () =>
      cache && {
        cache,
        nowMillis,
        isElsewhere,
        format: createForecastFormatter(formatter, cache, nowMillis),
      },
    [cache, formatter, isElsewhere, nowMillis],
  );
}
