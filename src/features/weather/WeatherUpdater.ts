import type { StoreApi } from 'zustand';

import { type AppRuntime, definePerRuntime } from '../../core/runtime/appRuntime';
import { type ApiErrorKind, getApiErrorKind } from '../../shared/api/apiError';
import { createMemoryStore } from '../../shared/storage/createMemoryStore';
import type { LatLon } from '../../shared/types/geo';
import { selectLatestAlerts } from '../../store/weatherStore';
import { getWeatherPreferences } from './store';
import { applyAlertReport, applyForecast } from './utils/applyAnswer';
import { DAY_MILLIS, isOlderThan, MINUTE_MILLIS } from './utils/durations';
import { isSameArea } from './utils/forecast';

/** How often the open app calls `refreshIfDue`. */
export const DUE_CHECK_INTERVAL_MILLIS = 30_000;

const MAX_FORECAST_AGE_MILLIS = 30 * MINUTE_MILLIS;
const ALERT_POLL_MILLIS = 5 * MINUTE_MILLIS;
const RETRY_DELAY_MILLIS = MINUTE_MILLIS;

type Scope = 'forecast' | 'alerts';
type Attempt = { position: LatLon; countryCode: string | null; time: string };

/** Keeps the weather cache up to date, with one request at a time. */
class WeatherUpdater {
  /** Why the latest request for the forecast failed. */
  readonly state: StoreApi<{ errorKind: ApiErrorKind | null }>;
  /** They keep a failing or outdated server from being asked at every fix. */
  private readonly lastAttempts = new Map<Scope, Attempt>();
  private pendingRequest: Promise<void> | null = null;

  constructor(private readonly runtime: AppRuntime) {
    this.state = createMemoryStore<{ errorKind: ApiErrorKind | null }>(runtime.persistence, {
      errorKind: null,
    });
    runtime.persistence.addEraseListener(() => this.resetAttempts());
  }

  /** The latest fix, else the last position that was stored. */
  getPosition(): LatLon | null {
    const { location, weather } = this.runtime.stores;
    const { lastPosition } = getWeatherPreferences(this.runtime).getState();
    return location.getState().fix ?? lastPosition ?? selectLatestAlerts(weather.getState());
  }

  /** Requests the forecast whatever its age. It never rejects. */
  async refresh(): Promise<void> {
    await this.pendingRequest;
    await this.runRequest('forecast');
  }

  /** Requests the forecast when it is too old or too far away. Alerts are polled even while that fails. */
  async refreshIfDue({ includesAlerts }: { includesAlerts: boolean }): Promise<void> {
    await this.pendingRequest;
    if (this.isDue('forecast')) {
      await this.runRequest('forecast');
    }
    if (includesAlerts && this.isDue('alerts')) {
      await this.runRequest('alerts');
    }
  }

  /** Allows the next request at once, and discards the answer to a pending one. */
  resetAttempts(): void {
    this.lastAttempts.clear();
  }

  private getCountryCode(): string | null {
    return this.runtime.stores.settings.getState().countryCode;
  }

  private isDue(scope: Scope): boolean {
    const position = this.getPosition();
    if (position === null || this.wasJustAttempted(scope, position)) {
      return false;
    }
    const { refusal } = getWeatherPreferences(this.runtime).getState();
    if (refusal) {
      const hasLapsed =
        refusal.countryCode !== this.getCountryCode() ||
        isOlderThan(refusal.refusedAt, DAY_MILLIS, Date.now());
      return hasLapsed && scope === 'forecast';
    }
    const state = this.runtime.stores.weather.getState();
    if (scope === 'forecast') {
      const { cache } = state;
      return (
        !cache ||
        !isSameArea(cache, position) ||
        isOlderThan(cache.fetchedAt, MAX_FORECAST_AGE_MILLIS, Date.now())
      );
    }
    const alerts = selectLatestAlerts(state);
    return (
      !alerts ||
      !isSameArea(alerts, position) ||
      isOlderThan(state.alertsCheckedAt, ALERT_POLL_MILLIS, Date.now())
    );
  }

  private wasJustAttempted(scope: Scope, position: LatLon): boolean {
    const attempt = this.lastAttempts.get(scope);
    return (
      attempt !== undefined &&
      attempt.countryCode === this.getCountryCode() &&
      isSameArea(attempt.position, position) &&
      !isOlderThan(attempt.time, RETRY_DELAY_MILLIS, Date.now())
    );
  }

  private async runRequest(scope: Scope): Promise<void> {
    const position = this.getPosition();
    if (position !== null && this.runtime.stores.device.getState().isOnline) {
      this.pendingRequest ??= this.sendRequest(scope, position).finally(
        () => (this.pendingRequest = null),
      );
    }
    await this.pendingRequest;
  }

  private async sendRequest(scope: Scope, { lat, lon }: LatLon): Promise<void> {
    const { weatherSource } = this.runtime.services;
    const { weather } = this.runtime.stores;
    const preferences = getWeatherPreferences(this.runtime);
    const attempt = {
      position: { lat, lon },
      countryCode: this.getCountryCode(),
      time: new Date().toISOString(),
    };
    const { position, countryCode, time } = attempt;
    const isDiscarded = (): boolean => this.lastAttempts.get(scope) !== attempt;
    this.lastAttempts.set(scope, attempt);
    try {
      const change =
        scope === 'forecast'
          ? applyForecast(
              weather.getState(),
              await weatherSource.getWeather(position, { countryCode }),
            )
          : applyAlertReport(
              weather.getState(),
              await weatherSource.getAlerts(position, { countryCode }),
              position,
            );
      if (!isDiscarded()) {
        this.setForecastError(scope, null);
        await Promise.all([
          weather.update({ ...change, alertsCheckedAt: time }),
          preferences.getState().refusal && preferences.update({ refusal: null }),
        ]);
      }
    } catch (error) {
      const errorKind = getApiErrorKind(error);
      if (isDiscarded()) {
        return;
      }
      this.setForecastError(scope, errorKind);
      if (errorKind === 'refused') {
        await preferences.update({ refusal: { countryCode, refusedAt: time } });
      }
    }
  }

  private setForecastError(scope: Scope, errorKind: ApiErrorKind | null): void {
    if (scope === 'forecast') {
      this.state.setState({ errorKind });
    }
  }
}

export const getWeatherUpdater = definePerRuntime(runtime => new WeatherUpdater(runtime));
