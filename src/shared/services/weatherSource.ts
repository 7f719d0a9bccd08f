import { z } from 'zod';

import type { LatLon } from '../types/geo';
import { latLonSchema } from '../utils/schemas';

const instantSchema = z.iso.datetime({ offset: true });
const readingSchema = z.number().nullable();

const weatherAlertSchema = z.object({
  /** Stays the same when the issuer updates the alert. */
  id: z.string(),
  event: z.string(),
  severity: z.enum(['extreme', 'severe', 'moderate', 'minor', 'unknown']),
  start: instantSchema,
  end: instantSchema.nullable(),
  headline: z.string(),
  text: z.string(),
  instruction: z.string(),
  area: z.string(),
  sender: z.string(),
});

export const alertReportSchema = z.object({
  alerts: z.array(weatherAlertSchema),
  /** An empty `alerts` means that there is no alert only when this is `ok`. */
  alertStatus: z.enum(['ok', 'incomplete', 'failing', 'notCovered']),
});

/** Precipitation is for the hour that starts at `time`. */
const forecastHourSchema = z.object({
  time: instantSchema,
  tempC: readingSchema,
  precipMm: readingSchema,
  precipProb: readingSchema,
  code: readingSchema,
  isDay: z.boolean().nullable(),
});

const forecastDaySchema = z.object({
  /** The date at the forecast's position. */
  date: z.iso.date(),
  minC: readingSchema,
  maxC: readingSchema,
  code: readingSchema,
  precipProb: readingSchema,
});

const forecastAreaSchema = latLonSchema.extend({
  townName: z.string().nullable(),
  timeZone: z.string(),
  utcOffsetS: z.number(),
});

export const areaAlertsSchema = forecastAreaSchema.extend(alertReportSchema.shape);

export const weatherCacheSchema = areaAlertsSchema.extend({
  /** When the server received the forecast from its provider. */
  fetchedAt: instantSchema,
  current: z.object({
    tempC: readingSchema,
    feelsC: readingSchema,
    humidity: readingSchema,
    /** At mean sea level. */
    pressureHpa: readingSchema,
    windMs: readingSchema,
    windDeg: readingSchema,
    /** A WMO weather code. */
    code: readingSchema,
    isDay: z.boolean().nullable(),
  }),
  hourly: z.array(forecastHourSchema),
  daily: z.array(forecastDaySchema),
  aqi: readingSchema,
  aqiScale: z.enum(['european', 'us']),
  uv: readingSchema,
  attributions: z.array(z.object({ text: z.string(), url: z.url({ protocol: /^https$/ }) })),
});

const weatherLayerSchema = z.object({
  id: z.enum(['precipitation', 'temperature']),
  urlTemplate: z.string(),
  maxZoom: z.number(),
  /** True when colours blend between the stops. Otherwise each stop starts a band. */
  isContinuous: z.boolean(),
  /** Ascending values in mm per hour or °C. */
  legend: z.array(z.object({ value: z.number(), color: z.string() })),
});

export const weatherLayersSchema = z.object({
  /** The start of the hour that the tiles show. */
  validAt: instantSchema,
  layers: z.array(weatherLayerSchema),
  attribution: z.string(),
});

export type WeatherAlert = z.infer<typeof weatherAlertSchema>;
export type AlertReport = z.infer<typeof alertReportSchema>;
export type ForecastArea = z.infer<typeof forecastAreaSchema>;
export type AreaAlerts = z.infer<typeof areaAlertsSchema>;
export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type ForecastDay = z.infer<typeof forecastDaySchema>;
export type WeatherCache = z.infer<typeof weatherCacheSchema>;
export type WeatherLayer = z.infer<typeof weatherLayerSchema>;
export type WeatherLayers = z.infer<typeof weatherLayersSchema>;

export type WeatherRequestOptions = { countryCode: string | null };

/** Every method rejects with an `ApiError`, of kind `refused` when the country is not served. */
export interface WeatherSource {
  getWeather(position: LatLon, options: WeatherRequestOptions): Promise<WeatherCache>;
  getAlerts(position: LatLon, options: WeatherRequestOptions): Promise<AlertReport>;
  getLayers(options: WeatherRequestOptions): Promise<WeatherLayers>;
}
