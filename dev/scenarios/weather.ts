import type { AppRuntime } from '../../src/core/runtime/appRuntime';
import { getWeatherPreferences } from '../../src/features/weather/store';
import { HOUR_MILLIS, MINUTE_MILLIS } from '../../src/features/weather/utils/durations';
import type { WeatherCache, WeatherLayers } from '../../src/shared/services/weatherSource';
import {
  createWeatherAlert,
  createWeatherCache,
  createWeatherLayers,
  FakeWeatherSource,
} from '../../test/FakeWeatherSource';
import type { FakePhone } from '../fakes/FakePhone';
import type { Scenario } from './scenario';

const WEATHER: Scenario['routes'] = [{ name: 'Weather' }];
const MAP: Scenario['routes'] = [{ name: 'Weather' }, { name: 'WeatherMap' }];
const SCROLL_TO_END = [{ scrollBy: 2000 }];

const WIND_ALERT = createWeatherAlert();
const FLOOD_ALERT = createWeatherAlert({
  id: 'flood',
  event: 'Flash flood and severe thunderstorm warning for coastal areas',
  severity: 'extreme',
  start: formatTimeAgo(HOUR_MILLIS),
  end: null,
  headline:
    'Flash flood warning issued by the Example Weather Service, in effect until further notice',
  text: 'Thunderstorms with very heavy rain are moving slowly across the\nregion. Between 40 and 70 mm has already fallen.\n\n* HAZARD: Life-threatening flash flooding of streams and low roads.\n* IMPACT: Trails and fords may be impassable.',
  instruction: 'Move to higher ground now. Do not walk or drive through flood water.',
  area: 'Helsinki; Espoo; Vantaa; Kirkkonummi; Sipoo; Porvoo; Loviisa; Raseborg; Hanko',
});

function formatTimeAgo(ageMillis: number): string {
  return new Date(Date.now() - ageMillis).toISOString();
}

function serve(weather: Partial<WeatherCache>): Scenario['configure'] {
  return () => ({
    weatherSource: new FakeWeatherSource({
      weather: { fetchedAt: formatTimeAgo(4 * MINUTE_MILLIS), ...weather },
    }),
  });
}

function serveWith(
  options: ConstructorParameters<typeof FakeWeatherSource>[0],
): Scenario['configure'] {
  return () => ({ weatherSource: new FakeWeatherSource(options) });
}

function seedCache(ageMillis: number, overrides: Partial<WeatherCache> = {}): Scenario['seed'] {
  const fetchedAt = formatTimeAgo(ageMillis);
  return runtime =>
    runtime.stores.weather.update({
      cache: createWeatherCache({ fetchedAt, ...overrides }),
      alertsCheckedAt: fetchedAt,
    });
}

function switchRainAlertOn(runtime: AppRuntime): Promise<boolean> {
  return getWeatherPreferences(runtime).update({
    rainAlert: { enabled: true, lastNotifiedAt: null },
  });
}

function goOffline(phone: FakePhone): void {
  phone.connectivity.set(false);
}

function blockLocation(phone: FakePhone): void {
  phone.permissions.statuses.location = 'blocked';
}

function buildWinterNight(): Partial<WeatherCache> {
  const { current, hourly, daily } = createWeatherCache();
  const cool = (tempC: number | null): number | null => (tempC === null ? null : tempC - 28);
  const codes = [1, 0, 85, 73, 66, 51, 95];
  return {
    townName: 'Saint-Rémy-en-Bouzemont-Saint-Genest-et-Isson',
    timeZone: 'America/Phoenix',
    utcOffsetS: -7 * 3600,
    current: { ...current, tempC: -12, feelsC: -19, code: 2, isDay: false },
    hourly: hourly.map((hour, index) => ({
      ...hour,
      tempC: cool(hour.tempC),
      code: codes[index] ?? 45,
      isDay: false,
    })),
    daily: daily.map((day, index) => ({
      ...day,
      minC: cool(day.minC),
      maxC: cool(day.maxC),
      code: [73, 45, 1, 85, 0, 66, 80][index] ?? 3,
    })),
    aqi: 132,
    aqiScale: 'us',
    uv: 0,
    alertStatus: 'notCovered',
  };
}

function buildMissingValues(): Partial<WeatherCache> {
  const { current, hourly, daily } = createWeatherCache();
  const missing = { code: null, precipProb: null };
  return {
    townName: null,
    current: { ...current, feelsC: null, humidity: null, windMs: null, windDeg: null },
    hourly: hourly.map((hour, index) =>
      index === 3 ? { ...hour, ...missing, tempC: null } : hour,
    ),
    daily: daily.map((day, index) =>
      index === 1 ? { ...day, ...missing, minC: null, maxC: null } : day,
    ),
    aqi: null,
    uv: null,
    alertStatus: 'failing',
  };
}

function buildUnreadableLayers(): WeatherLayers {
  const overlays = createWeatherLayers();
  const urlTemplate = 'data:image/png,{z}-{x}-{y}';
  return { ...overlays, layers: overlays.layers.map(layer => ({ ...layer, urlTemplate })) };
}

export const scenarios: Record<string, Scenario> = {
  forecast: { routes: WEATHER, configure: serve({ alerts: [WIND_ALERT] }) },
  forecastEnd: {
    routes: WEATHER,
    configure: serve({}),
    seed: switchRainAlertOn,
    steps: SCROLL_TO_END,
  },
  tile: { configure: serve({}) },
  winterNight: { routes: WEATHER, configure: serve(buildWinterNight()) },
  winterNightEnd: { routes: WEATHER, configure: serve(buildWinterNight()), steps: SCROLL_TO_END },
  missingValues: { routes: WEATHER, configure: serve(buildMissingValues()) },
  twoAlerts: {
    routes: WEATHER,
    configure: serve({ alerts: [FLOOD_ALERT, WIND_ALERT], alertStatus: 'incomplete' }),
  },
  notificationsOff: {
    routes: WEATHER,
    configure: (phone, simulator) => {
      phone.permissions.statuses.notifications = 'blocked';
      return serve(buildMissingValues())?.(phone, simulator);
    },
    seed: switchRainAlertOn,
    steps: SCROLL_TO_END,
  },
  offlineCached: { routes: WEATHER, configure: goOffline, seed: seedCache(3 * HOUR_MILLIS) },
  offlineElsewhere: {
    routes: WEATHER,
    configure: goOffline,
    seed: seedCache(50 * HOUR_MILLIS, { lat: 61.5, lon: 23.76, townName: 'Tampere' }),
  },
  offlineEmpty: { routes: WEATHER, configure: goOffline },
  loading: { routes: WEATHER, configure: serveWith({ delayMillis: HOUR_MILLIS }) },
  waitingForPosition: {
    routes: WEATHER,
    configure: (_, simulator) => {
      simulator.hasSignal = false;
    },
  },
  failed: { routes: WEATHER, configure: serveWith({ errorKind: 'serverError' }) },
  failedWithAlert: {
    routes: WEATHER,
    configure: serveWith({ isForecastDown: true, weather: { alerts: [WIND_ALERT] } }),
  },
  refused: { routes: WEATHER, configure: serveWith({ errorKind: 'refused' }) },
  locationDenied: { routes: WEATHER, configure: blockLocation },
  locationDeniedCached: {
    routes: WEATHER,
    configure: blockLocation,
    seed: seedCache(12 * MINUTE_MILLIS),
  },
  alert: {
    routes: WEATHER,
    configure: serve({ alerts: [WIND_ALERT] }),
    steps: [{ press: WIND_ALERT.event }],
  },
  alertExtreme: {
    routes: WEATHER,
    configure: serve({ alerts: [FLOOD_ALERT] }),
    steps: [{ press: FLOOD_ALERT.event }],
  },
  alertEnded: { routes: [{ name: 'WeatherAlert', params: { alertId: 'ended' } }] },
  mapPrecipitation: { routes: MAP, configure: serve({}), steps: [{ waitMillis: 1500 }] },
  mapTemperature: {
    routes: MAP,
    configure: serve({}),
    steps: [{ waitMillis: 1500 }, { press: 'Temperature' }, { waitMillis: 1500 }],
  },
  mapFailedTiles: {
    routes: MAP,
    configure: serveWith({ layers: buildUnreadableLayers() }),
    steps: [{ waitMillis: 1500 }],
  },
  mapLoading: { routes: MAP, configure: serveWith({ delayMillis: HOUR_MILLIS }) },
  mapOffline: { routes: MAP, configure: goOffline },
  mapFailed: { routes: MAP, configure: serveWith({ errorKind: 'serverError' }) },
};
