import { ApiError, type ApiErrorKind } from '../src/shared/api/apiError';
import type {
  AlertReport,
  WeatherAlert,
  WeatherCache,
  WeatherLayers,
  WeatherRequestOptions,
  WeatherSource,
} from '../src/shared/services/weatherSource';
import type { LatLon } from '../src/shared/types/geo';

const HOUR_MILLIS = 3_600_000;
const UTC_OFFSET_MILLIS = 2 * HOUR_MILLIS;

const HOURLY_TEMPS_C = [
  16, 16, 15, 13, 12, 12, 11, 11, 10, 10, 10, 9, 9, 9, 9, 10, 10, 11, 12, 13, 13, 14, 14, 14,
];
const HOURLY_PRECIP_PROBS = [0, 20, 70, 90, 80, 40, 10];
const HOURLY_CODES = [2, 3, 61, 63, 61, 3, 3, 2, 2, 1, 0, 0, 0, 1, 2, 45, 45, 3];
const DAYS = [
  { minC: 10, maxC: 17, code: 63, precipProb: 90 },
  { minC: 9, maxC: 14, code: 61, precipProb: 60 },
  { minC: 8, maxC: 13, code: 3, precipProb: 15 },
  { minC: 7, maxC: 15, code: 2, precipProb: 5 },
  { minC: 9, maxC: 18, code: 0, precipProb: 0 },
  { minC: 11, maxC: 19, code: 95, precipProb: 55 },
  { minC: 10, maxC: 16, code: 80, precipProb: 40 },
];

function formatHourFrom(startMillis: number, hourCount: number): string {
  return new Date((Math.floor(startMillis / HOUR_MILLIS) + hourCount) * HOUR_MILLIS).toISOString();
}

/** A forecast for Helsinki that starts at `fetchedAt`, which defaults to now. Rain is likely from its third hour. */
export function createWeatherCache(overrides: Partial<WeatherCache> = {}): WeatherCache {
  const { fetchedAt = new Date().toISOString() } = overrides;
  const startMillis = Date.parse(fetchedAt);
  return {
    lat: 60.17,
    lon: 24.95,
    fetchedAt,
    townName: 'Helsinki',
    timeZone: 'Europe/Helsinki',
    utcOffsetS: UTC_OFFSET_MILLIS / 1000,
    current: {
      tempC: 16,
      feelsC: 14,
      humidity: 72,
      pressureHpa: 1008,
      windMs: 6.1,
      windDeg: 225,
      code: 2,
      isDay: true,
    },
    hourly: HOURLY_TEMPS_C.map((tempC, index) => {
      const precipProb = HOURLY_PRECIP_PROBS[index] ?? 0;
      return {
        time: formatHourFrom(startMillis, index),
        tempC,
        precipMm: precipProb >= 60 ? 1.2 : 0,
        precipProb,
        code: HOURLY_CODES[index] ?? 2,
        isDay: index < 7 || index > 15,
      };
    }),
    daily: DAYS.map((day, index) => ({
      ...day,
      date: formatHourFrom(startMillis + UTC_OFFSET_MILLIS, index * 24).slice(0, 10),
    })),
    aqi: 14,
    aqiScale: 'european',
    uv: 3,
    alerts: [],
    alertStatus: 'ok',
    attributions: [
      { text: 'Weather data by Open-Meteo.com (CC BY 4.0)', url: 'https://open-meteo.com/' },
      { text: 'Air quality: Copernicus CAMS', url: 'https://atmosphere.copernicus.eu/' },
    ],
    ...overrides,
  };
}

export function createWeatherAlert(overrides: Partial<WeatherAlert> = {}): WeatherAlert {
  return {
    id: 'wind',
    event: 'Strong wind warning',
    severity: 'moderate',
    start: formatHourFrom(Date.now(), 2),
    end: formatHourFrom(Date.now(), 7),
    headline: 'Gusts up to 65 km/h',
    text: 'South-westerly wind strengthens towards the evening. Gusts reach 65 km/h on the coast and in open country, and may bring down branches.',
    instruction: 'Secure loose objects outdoors. Keep away from trees and exposed shores.',
    area: 'Uusimaa and the Gulf of Finland',
    sender: 'Example Weather Service',
    ...overrides,
  };
}

export function createWeatherLayers(): WeatherLayers {
  const createLegend = (values: number[], colors: string[]) =>
    values.map((value, index) => ({ value, color: colors[index] ?? '' }));
  const ramp = ['#2563C9', '#19A7F0', '#3DDC97', '#FFD166', '#FF8A3D', '#FF5A52'];
  return {
    validAt: formatHourFrom(Date.now(), 0),
    attribution: 'Weather data by Open-Meteo.com (CC BY 4.0)',
    layers: [
      {
        id: 'precipitation',
        urlTemplate: '/weather/tiles/precipitation/{z}/{x}/{y}.png',
        maxZoom: 10,
        isContinuous: false,
        legend: createLegend([0.1, 0.5, 1, 4, 10, 25], ramp),
      },
      {
        id: 'temperature',
        urlTemplate: '/weather/tiles/temperature/{z}/{x}/{y}.png',
        maxZoom: 10,
        isContinuous: true,
        legend: createLegend([-20, -10, 0, 10, 20, 30, 40], ['#B69CFF', ...ramp]),
      },
    ],
  };
}

type FakeWeatherOptions = Partial<
  Pick<FakeWeatherSource, 'weather' | 'layers' | 'errorKind' | 'isForecastDown' | 'delayMillis'>
>;

/** Answers with the fixed forecast of `createWeatherCache`, at the requested position. */
export class FakeWeatherSource implements WeatherSource {
  /** Overrides of the fixed forecast. */
  weather: Partial<WeatherCache> = {};
  layers: WeatherLayers | null = null;
  errorKind: ApiErrorKind | null = null;
  /** The forecast fails while the alerts work. */
  isForecastDown = false;
  delayMillis = 0;
  readonly weatherRequests: (LatLon & WeatherRequestOptions)[] = [];
  readonly alertRequests: (LatLon & WeatherRequestOptions)[] = [];

  constructor(options: FakeWeatherOptions = {}) {
    Object.assign(this, options);
  }

  async getWeather({ lat, lon }: LatLon, options: WeatherRequestOptions): Promise<WeatherCache> {
    this.weatherRequests.push({ lat, lon, ...options });
    await this.simulateNetwork();
    if (this.isForecastDown) {
      throw new ApiError('serverError');
    }
    return createWeatherCache({ lat, lon, ...this.weather });
  }

  async getAlerts({ lat, lon }: LatLon, options: WeatherRequestOptions): Promise<AlertReport> {
    this.alertRequests.push({ lat, lon, ...options });
    await this.simulateNetwork();
    const { alerts, alertStatus } = createWeatherCache(this.weather);
    return { alerts, alertStatus };
  }

  async getLayers(): Promise<WeatherLayers> {
    await this.simulateNetwork();
    return this.layers ?? createWeatherLayers();
  }

  private async simulateNetwork(): Promise<void> {
    if (this.delayMillis > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, this.delayMillis));
    }
    if (this.errorKind !== null) {
      throw new ApiError(this.errorKind);
    }
  }
}
