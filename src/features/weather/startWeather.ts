import type { AppRuntime } from '../../core/runtime/appRuntime';
import { i18n } from '../../i18n';
import type { NotificationEvent } from '../../shared/services/notifications';
import { coarsenPosition, computeDistanceM } from '../../shared/utils/geodesy';
import { getNotificationRoute, notifyOfRain, notifyOfSevereAlerts } from './notifications';
import {
  getWeatherPreferences,
  selectIsAnyAlertOn,
  WEATHER_TOOL_ID,
  type WeatherPreferences,
} from './store';
import { DUE_CHECK_INTERVAL_MILLIS, getWeatherUpdater } from './WeatherUpdater';

/** More than the rounding error, so that a phone on a rounding boundary does not write at every fix. */
const STORED_POSITION_TOLERANCE_M = 1000;

/** A press can be reported twice. Opening the route that is already on top changes nothing. */
export function openNotification(runtime: AppRuntime, event: NotificationEvent): void {
  const route = getNotificationRoute(event.notificationId);
  if (event.type === 'press' && route) {
    runtime.openRoute(route);
  }
}

export async function runBackgroundCheck(runtime: AppRuntime): Promise<void> {
  const preferences = getWeatherPreferences(runtime).getState();
  if (selectIsAnyAlertOn(preferences)) {
    await getWeatherUpdater(runtime).refreshIfDue({
      includesAlerts: preferences.severeAlert.enabled,
    });
    await Promise.all([notifyOfSevereAlerts(runtime), notifyOfRain(runtime)]);
  }
}

function storeLastPosition(runtime: AppRuntime): void {
  const preferences = getWeatherPreferences(runtime);
  const { lastPosition } = preferences.getState();
  const { fix } = runtime.stores.location.getState();
  if (!selectIsAnyAlertOn(preferences.getState())) {
    if (lastPosition) {
      preferences.update({ lastPosition: null });
    }
  } else if (
    fix &&
    (!lastPosition || computeDistanceM(fix, lastPosition) > STORED_POSITION_TOLERANCE_M)
  ) {
    preferences.update({ lastPosition: coarsenPosition(fix) });
  }
}

function publishAvailability(runtime: AppRuntime): void {
  const { unavailableTools } = runtime.stores;
  const { toolIds } = unavailableTools.getState();
  const isRefused = getWeatherPreferences(runtime).getState().refusal !== null;
  if (isRefused !== toolIds.includes(WEATHER_TOOL_ID)) {
    unavailableTools.setState({
      toolIds: isRefused
        ? [...toolIds, WEATHER_TOOL_ID]
        : toolIds.filter(id => id !== WEATHER_TOOL_ID),
    });
  }
}

async function scheduleBackgroundCheck(
  { services, stores }: AppRuntime,
  isOn: boolean,
): Promise<void> {
  try {
    await (isOn ? services.backgroundFetch.start() : services.backgroundFetch.stop());
  } catch {
    // A task that could not be stopped does nothing while both alerts are off.
    if (isOn) {
      stores.toasts.show({ message: i18n.t('weather.switches.scheduleFailed'), tone: 'danger' });
    }
  }
}

function applyPreferences(
  runtime: AppRuntime,
  state: WeatherPreferences,
  previous: WeatherPreferences,
): void {
  publishAvailability(runtime);
  storeLastPosition(runtime);
  if (selectIsAnyAlertOn(state) !== selectIsAnyAlertOn(previous)) {
    scheduleBackgroundCheck(runtime, selectIsAnyAlertOn(state));
  }
  if (state.severeAlert.enabled && !previous.severeAlert.enabled) {
    notifyOfSevereAlerts(runtime).catch(console.error);
  }
}

/** Severe alerts are polled on any screen, and a refusal is checked again although the tool is hidden. */
function selectNeedsPolling({ severeAlert, refusal }: WeatherPreferences): boolean {
  return severeAlert.enabled || refusal !== null;
}

function startForegroundPolling(runtime: AppRuntime): void {
  const { device, settings } = runtime.stores;
  const preferences = getWeatherPreferences(runtime);
  const updater = getWeatherUpdater(runtime);
  const poll = (): Promise<void> => updater.refreshIfDue({ includesAlerts: true });
  let timer: ReturnType<typeof setInterval> | undefined;

  function restartPolling(): void {
    clearInterval(timer);
    if (device.getState().isForeground && selectNeedsPolling(preferences.getState())) {
      timer = setInterval(poll, DUE_CHECK_INTERVAL_MILLIS);
      poll();
    }
  }

  device.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) {
      updater.resetAttempts();
    }
    restartPolling();
  });
  settings.subscribe(
    ({ countryCode }, previous) => countryCode !== previous.countryCode && restartPolling(),
  );
  preferences.subscribe(
    (state, previous) =>
      selectNeedsPolling(state) !== selectNeedsPolling(previous) && restartPolling(),
  );
  restartPolling();
}

export async function startWeather(runtime: AppRuntime): Promise<void> {
  const { stores } = runtime;
  const preferences = getWeatherPreferences(runtime);
  await preferences.load();
  applyPreferences(runtime, preferences.getState(), preferences.getInitialState());
  preferences.subscribe((state, previous) => applyPreferences(runtime, state, previous));
  stores.location.subscribe(() => storeLastPosition(runtime));
  stores.weather.subscribe(() => notifyOfSevereAlerts(runtime).catch(console.error));
  startForegroundPolling(runtime);
}
