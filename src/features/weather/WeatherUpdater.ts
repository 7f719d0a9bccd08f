import type { StoreApi } from 'zustand';

import { type AppRuntime, definePerRuntime } from '../../core/runtime/appRuntime';
import { type ApiErrorKind, getApiErrorKind } from '../../shared/api/apiError';
import type { WeatherCache } from '../../shared/services/weatherSource';
import { createMemoryStore } from '../../shared/storage/createMemoryStore';
import type { LatLon } from '../../shared/types/geo';
import { getWeatherPreferences } from './store';
import { DAY_MILLIS, isOlderThan, MINUTE_MILLIS } from './utils/durations';
import { isSameArea } from './utils/forecast';

/** How often the open app calls `refreshIfDue`. */
export const DUE_CHECK_INTERVAL_MILLIS = 30_000;

const MAX_FORECAST_AGE_MILLIS = 30 * MINUTE_MILLIS;
const ALERT_POLL_MILLIS = 5 * MINUTE_MILLIS;
const RETRY_DELAY_MILLIS = MINUTE_MILLIS;

type UpdateState = {
  /** Why the latest request for the forecast failed. */
  errorKind: ApiErrorKind | null;
  /** The latest request, which keeps a failing or outdated server from being asked at every fix. */
  lastAttempt: { position: LatLon; countryCode: string | null; time: string } | null;
};

/** Keeps the weather cache up to date, with one request at a time. */
export class WeatherUpdater {
  readonly state: StoreApi<UpdateState>;
  private pendingRequest: Promise<void> | null = null;
  /** Incremented to discard the answer to the pending request. */
  private generation = 0;

  constructor(private readonly runtime: AppRuntime) {
    this.state = createMemoryStore<UpdateState>(runtime.persistence, {
      errorKind: null,
      lastAttempt: null,
    });
    runtime.persistence.addEraseListener(() => this.discardPendingRequest());
  }

  /** The latest fix, else the last position that was stored. */
  getPosition(): LatLon | null {
    const { location, weather } = this.runtime.stores;
    return (
      location.getState().fix ??
      getWeatherPreferences(this.runtime).getState().lastPosition ??
      weather.getState().cache
    );
  }

  /** Requests the forecast whatever its age. It never rejects. */
  refresh(): Promise<void> {
    return this.runRequest('forecast');
  }

  /** Requests the forecast when it is too old or too far away, else the alerts when asked for and due. */
  async refreshIfDue({ includesAlerts }: { includesAlerts: boolean }): Promise<void> {
    const position = this.getPosition();
    if (this.pendingRequest || position === null || this.wasJustAttempted(position)) {
      await this.pendingRequest;
    } else if (this.isForecastDue(position)) {
      await this.runRequest('forecast');
    } else if (includesAlerts && this.areAlertsDue()) {
      await this.runRequest('alerts');
    }
  }

  allowImmediateRetry(): void {
    this.state.setState({ lastAttempt: null });
  }

  discardPendingRequest(): void {
    this.generation += 1;
  }

  private getCountryCode(): string | null {
    return this.runtime.stores.settings.getState().countryCode;
  }

  private wasJustAttempted(position: LatLon): boolean {
    const { lastAttempt } = this.state.getState();
    return (
      lastAttempt !== null &&
      lastAttempt.countryCode === this.getCountryCode() &&
      isSameArea(lastAttempt.position, position) &&
      !isOlderThan(lastAttempt.time, RETRY_DELAY_MILLIS, Date.now())
    );
  }

  private isForecastDue(position: LatLon): boolean {
    const { refusal } = getWeatherPreferences(this.runtime).getState();
    if (refusal) {
      return (
        refusal.countryCode !== this.getCountryCode() ||
        isOlderThan(refusal.refusedAt, DAY_MILLIS, Date.now())
      );
    }
    const { cache } = this.runtime.stores.weather.getState();
    return (
      cache === null ||
      !isSameArea(cache, position) ||
      isOlderThan(cache.fetchedAt, MAX_FORECAST_AGE_MILLIS, Date.now())
    );
  }

  private areAlertsDue(): boolean {
    const { refusal } = getWeatherPreferences(this.runtime).getState();
    const { alertsCheckedAt } = this.runtime.stores.weather.getState();
    return refusal === null && isOlderThan(alertsCheckedAt, ALERT_POLL_MILLIS, Date.now());
  }

  private async runRequest(scope: 'forecast' | 'alerts'): Promise<void> {
    const position = this.getPosition();
    if (position !== null && this.runtime.stores.device.getState().isOnline) {
      this.pendingRequest ??= this.sendRequest(scope, position).finally(
        () => (this.pendingRequest = null),
      );
    }
    await this.pendingRequest;
  }

  private async sendRequest(scope: 'forecast' | 'alerts', { lat, lon }: LatLon): Promise<void> {
    const { services, stores } = this.runtime;
    const { generation } = this;
    const position = { lat, lon };
    const countryCode = this.getCountryCode();
    const time = new Date().toISOString();
    const { cache } = stores.weather.getState();
    this.state.setState({ lastAttempt: { position, countryCode, time } });
    try {
      const answer =
        scope === 'alerts' && cache
          ? { ...cache, ...(await services.weatherSource.getAlerts(position, { countryCode })) }
          : await services.weatherSource.getWeather(position, { countryCode });
      if (generation === this.generation) {
        await this.storeAnswer(keepKnownAlerts(answer, cache), time);
      }
    } catch (error) {
      const errorKind = getApiErrorKind(error);
      if (generation === this.generation && errorKind === 'refused') {
        await getWeatherPreferences(this.runtime).update({
          refusal: { countryCode, refusedAt: time },
        });
      } else if (generation === this.generation && scope === 'forecast') {
        this.state.setState({ errorKind });
      }
    }
  }

  private async storeAnswer(cache: WeatherCache, alertsCheckedAt: string): Promise<void> {
    const preferences = getWeatherPreferences(this.runtime);
    this.state.setState({ errorKind: null });
    await Promise.all([
      this.runtime.stores.weather.update({ cache, alertsCheckedAt }),
      preferences.getState().refusal && preferences.update({ refusal: null }),
    ]);
  }
}

/** A server that cannot read its alerts lists none, which does not end the ones that the phone has. */
function keepKnownAlerts(answer: WeatherCache, previous: WeatherCache | null): WeatherCache {
  const isUnknown = answer.alertStatus === 'failing' && answer.alerts.length === 0;
  return isUnknown && previous && isSameArea(answer, previous)
    ? { ...answer, alerts: previous.alerts }
    : answer;
}

export const getWeatherUpdater = definePerRuntime(runtime => new WeatherUpdater(runtime));
