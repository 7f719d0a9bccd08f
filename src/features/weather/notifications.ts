import {
  type AppRuntime,
  definePerRuntime,
  type RouteRequest,
} from '../../core/runtime/appRuntime';
import { getFormatter } from '../../core/runtime/useFormatter';
import { i18n } from '../../i18n';
import type { AreaAlerts, WeatherAlert, WeatherCache } from '../../shared/services/weatherSource';
import type { LatLon } from '../../shared/types/geo';
import { createSerialQueue } from '../../shared/utils/serialQueue';
import { selectLatestAlerts, type WeatherState } from '../../store/weatherStore';
import { getWeatherPreferences } from './store';
import { getAlertExpiryMillis, getAlertTitle, isSevere, listActiveAlerts } from './utils/alerts';
import { DAY_MILLIS, HOUR_MILLIS, isOlderThan } from './utils/durations';
import { findLikelyPrecipitation, isSameArea } from './utils/forecast';
import { createForecastFormatter } from './utils/forecastFormatter';
import { getWeatherUpdater } from './WeatherUpdater';

const RAIN_NOTIFICATION_ID = 'weather-rain';
const ALERT_NOTIFICATION_PREFIX = 'weather-alert:';

const RAIN_WINDOW_MILLIS = 2 * HOUR_MILLIS;
const RAIN_NOTIFICATION_INTERVAL_MILLIS = 3 * HOUR_MILLIS;
const MAX_RAIN_FORECAST_AGE_MILLIS = 6 * HOUR_MILLIS;

/** Checks run one at a time, so that two of them cannot both find the same thing unannounced. */
const getQueue = definePerRuntime(createSerialQueue);

/** Runs `check` on the selected data, unless that is for another area or notifications are not allowed. */
function runCheck<Data extends LatLon>(
  runtime: AppRuntime,
  select: (state: WeatherState) => Data | null,
  check: (data: Data, nowMillis: number) => Promise<void>,
): Promise<void> {
  return getQueue(runtime)(async () => {
    const permission = await runtime.services.permissions.check('notifications');
    const data = select(runtime.stores.weather.getState());
    const position = getWeatherUpdater(runtime).getPosition();
    if (permission === 'granted' && data && position && isSameArea(data, position)) {
      await check(data, Date.now());
    }
  });
}

function selectCache(state: WeatherState): WeatherCache | null {
  return state.cache;
}

export function notifyOfRain(runtime: AppRuntime): Promise<void> {
  return runCheck(runtime, selectCache, async (cache, nowMillis) => {
    const preferences = getWeatherPreferences(runtime);
    const { enabled, lastNotifiedAt } = preferences.getState().rainAlert;
    const hour = findLikelyPrecipitation(cache, nowMillis, RAIN_WINDOW_MILLIS);
    if (
      !enabled ||
      !hour ||
      isOlderThan(cache.fetchedAt, MAX_RAIN_FORECAST_AGE_MILLIS, nowMillis) ||
      !isOlderThan(lastNotifiedAt, RAIN_NOTIFICATION_INTERVAL_MILLIS, nowMillis)
    ) {
      return;
    }
    const format = createForecastFormatter(getFormatter(runtime), cache, nowMillis);
    await runtime.services.notifications.showNotification('rain', {
      id: RAIN_NOTIFICATION_ID,
      title: format.describePrecipitation(hour),
      body: i18n.t('weather.notifications.rainBody', {
        chance: format.formatChance(hour.precipProb),
        town: format.townName,
      }),
    });
    await preferences.update(({ rainAlert }) => ({
      rainAlert: { ...rainAlert, lastNotifiedAt: new Date(nowMillis).toISOString() },
    }));
  });
}

/** An alert notifies once, and once more if it is raised from severe to extreme. */
export function notifyOfSevereAlerts(runtime: AppRuntime): Promise<void> {
  return runCheck(runtime, selectLatestAlerts, async (report, nowMillis) => {
    const preferences = getWeatherPreferences(runtime);
    for (const alert of listActiveAlerts(report, nowMillis).filter(isSevere)) {
      const { enabled, notified } = preferences.getState().severeAlert;
      if (!enabled) {
        return;
      }
      const previous = notified.find(({ id }) => id === alert.id);
      const record = {
        id: alert.id,
        isExtreme: alert.severity === 'extreme' || (previous?.isExtreme ?? false),
        expiryMillis: getAlertExpiryMillis(alert),
      };
      const isNews = record.isExtreme !== previous?.isExtreme;
      if (isNews) {
        await showAlertNotification(runtime, report, alert);
      }
      if (isNews || record.expiryMillis !== previous?.expiryMillis) {
        // Records outlast their alerts, because an issuer can extend one that has just expired.
        const others = notified.filter(
          other => other !== previous && other.expiryMillis + DAY_MILLIS > nowMillis,
        );
        await preferences.update(({ severeAlert }) => ({
          severeAlert: { ...severeAlert, notified: [...others, record] },
        }));
      }
    }
  });
}

function showAlertNotification(
  runtime: AppRuntime,
  report: AreaAlerts,
  alert: WeatherAlert,
): Promise<void> {
  const format = createForecastFormatter(getFormatter(runtime), report, Date.now());
  return runtime.services.notifications.showNotification('severeWeather', {
    id: ALERT_NOTIFICATION_PREFIX + alert.id,
    title: getAlertTitle(alert),
    body: i18n.t('weather.notifications.alertBody', {
      town: format.townName,
      summary: format.summarizeAlert(alert),
    }),
  });
}

/** The screen that a notification opens, or null when it is not about the weather. */
export function getNotificationRoute(notificationId: string): RouteRequest | null {
  if (notificationId.startsWith(ALERT_NOTIFICATION_PREFIX)) {
    return {
      name: 'WeatherAlert',
      params: { alertId: notificationId.slice(ALERT_NOTIFICATION_PREFIX.length) },
    };
  }
  return notificationId === RAIN_NOTIFICATION_ID ? { name: 'Weather' } : null;
}
