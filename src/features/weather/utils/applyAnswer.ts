import type { AreaAlerts, AlertReport, WeatherCache } from '../../../shared/services/weatherSource';
import type { LatLon } from '../../../shared/types/geo';
import { coarsenPosition } from '../../../shared/utils/geodesy';
import { selectLatestAlerts, type WeatherState } from '../../../store/weatherStore';
import { isSameArea } from './forecast';

/** A server that cannot read its alerts lists none, which does not end the ones that the phone has. */
function keepKnownAlerts<Answer extends AreaAlerts>(state: WeatherState, answer: Answer): Answer {
  const previous = selectLatestAlerts(state);
  const isUnknown = answer.alertStatus === 'failing' && answer.alerts.length === 0;
  return isUnknown && previous && isSameArea(answer, previous)
    ? { ...answer, alerts: previous.alerts }
    : answer;
}

export function applyForecast(state: WeatherState, cache: WeatherCache): Partial<WeatherState> {
  return { cache: keepKnownAlerts(state, cache), alertsWithoutForecast: null };
}

/** The alerts join the forecast of their area. Without one, they are kept apart, in the phone's time zone. */
export function applyAlertReport(
  state: WeatherState,
  report: AlertReport,
  position: LatLon,
): Partial<WeatherState> {
  if (state.cache && isSameArea(state.cache, position)) {
    return applyForecast(state, { ...state.cache, ...report });
  }
  const area = {
    ...coarsenPosition(position),
    townName: null,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    utcOffsetS: -60 * new Date().getTimezoneOffset(),
  };
  return { alertsWithoutForecast: keepKnownAlerts(state, { ...area, ...report }) };
}
