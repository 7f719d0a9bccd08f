import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { useNow } from '../../../core/runtime/useNow';
import type { AlertReport } from '../../../shared/services/weatherSource';
import { selectLatestAlerts } from '../../../store/weatherStore';
import { listActiveAlerts } from '../utils/alerts';
import { createForecastFormatter, type ForecastFormatter } from '../utils/forecastFormatter';
import { CLOCK_INTERVAL_MILLIS } from './useForecast';
import { useIsElsewhere } from './useIsElsewhere';

export type ActiveAlerts = AlertReport & {
  checkedAt: string | null;
  /** True when the user is known to have left the area that was checked. */
  isElsewhere: boolean;
  nowMillis: number;
  format: ForecastFormatter;
};

/** The alerts that have not expired, or null when none were ever requested. */
export function useAlerts(): ActiveAlerts | null {
  const { weather } = useRuntime().stores;
  const report = useStore(weather, selectLatestAlerts);
  const checkedAt = useStore(weather, state => state.alertsCheckedAt);
  const isElsewhere = useIsElsewhere(report);
  const formatter = useFormatter();
  const nowMillis = useNow(CLOCK_INTERVAL_MILLIS);
  return (
    report && {
      alerts: listActiveAlerts(report, nowMillis),
      alertStatus: report.alertStatus,
      checkedAt,
      isElsewhere,
      nowMillis,
      format: createForecastFormatter(formatter, report, nowMillis),
    }
  );
}
