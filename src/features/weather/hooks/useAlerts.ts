import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { useNow } from '../../../core/runtime/useNow';
import type { AlertReport } from '../../../shared/services/weatherSource';
import { selectLatestAlerts } from '../../../store/weatherStore';
import { listActiveAlerts } from '../utils/alerts';
import { createForecastFormatter, type ForecastFormatter } from '../utils/forecastFormatter';
import { CLOCK_INTERVAL_MILLIS } from './useForecast';

type ActiveAlerts = AlertReport & {
  checkedAt: string | null;
  nowMillis: number;
  format: ForecastFormatter;
};

/** The alerts that have not expired, or null when none were ever requested. */
export function useAlerts(): ActiveAlerts | null {
  const { weather } = useRuntime().stores;
  const report = useStore(weather, selectLatestAlerts);
  const checkedAt = useStore(weather, state => state.alertsCheckedAt);
  const formatter = useFormatter();
  const nowMillis = useNow(CLOCK_INTERVAL_MILLIS);
  return (
    report && {
      alerts: listActiveAlerts(report, nowMillis),
      alertStatus: report.alertStatus,
      checkedAt,
      nowMillis,
      format: createForecastFormatter(formatter, report, nowMillis),
    }
  );
}
