import type { Tone } from '../../../shared/constants/theme';
import type { AlertReport, WeatherAlert } from '../../../shared/services/weatherSource';
import type { IconName } from '../../../shared/types/icon';
import { DAY_MILLIS } from './durations';

/** An alert without an end lasts a day, as it does on the server. */
export function getAlertExpiryMillis(alert: WeatherAlert): number {
  return alert.end === null ? Date.parse(alert.start) + DAY_MILLIS : Date.parse(alert.end);
}

export function listActiveAlerts({ alerts }: AlertReport, nowMillis: number): WeatherAlert[] {
  return alerts.filter(alert => getAlertExpiryMillis(alert) > nowMillis);
}

export function isSevere(alert: WeatherAlert): boolean {
  return alert.severity === 'severe' || alert.severity === 'extreme';
}

export function getAlertTone(alert: WeatherAlert): Tone {
  return isSevere(alert) ? 'danger' : 'warning';
}

export function getAlertIcon(alert: WeatherAlert): IconName {
  return isSevere(alert) ? 'alert-octagon' : 'alert';
}

/** Some issuers write the event in lower case. */
export function getAlertTitle({ event }: WeatherAlert): string {
  return event.charAt(0).toUpperCase() + event.slice(1);
}

/** Joins the lines that an issuer wrapped at a fixed width, and keeps paragraphs and list items. */
export function unwrapLines(text: string): string {
  return text.replace(/([^\n]{45,})\n(?![\n*-]|[^\n:]{1,24}: )/g, '$1 ');
}
