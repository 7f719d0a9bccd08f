import { useStore } from 'zustand';

import { createFormatter, type Formatter } from '../../shared/utils/formatter';
import { type AppRuntime, definePerRuntime } from './appRuntime';
import { useRuntime } from './RuntimeContext';

const getFormatterCache = definePerRuntime(() => new Map<string, Formatter>());

/** The formatter for the current settings. The same settings give the same object. */
export function getFormatter(runtime: AppRuntime): Formatter {
  const { units, coordinateFormat } = runtime.stores.settings.getState();
  const { locale, uses24HourClock } = runtime.services.deviceInfo;
  const cache = getFormatterCache(runtime);
  const key = `${units}/${coordinateFormat}`;
  const formatter =
    cache.get(key) ?? createFormatter({ units, coordinateFormat, locale, uses24HourClock });
  cache.set(key, formatter);
  return formatter;
}

export function useFormatter(): Formatter {
  const runtime = useRuntime();
  return useStore(runtime.stores.settings, () => getFormatter(runtime));
}
