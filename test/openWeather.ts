import { FakePhone } from '../dev/fakes/FakePhone';
import type { AppRuntime } from '../src/core/runtime/appRuntime';
import type { WeatherCache } from '../src/shared/services/weatherSource';
import { createWeatherCache, FakeWeatherSource } from './FakeWeatherSource';
import { renderApp } from './renderApp';

/** Opens Weather, or the route in `renderOptions`, and delivers a fix. */
export async function openWeather(
  sourceOptions: ConstructorParameters<typeof FakeWeatherSource>[0] = {},
  renderOptions: Parameters<typeof renderApp>[0] = {},
) {
  const weatherSource = new FakeWeatherSource(sourceOptions);
  const app = await renderApp({ route: 'Weather', weatherSource, ...renderOptions });
  await app.emitFix();
  return { ...app, weatherSource };
}

export function createOfflinePhone(): FakePhone {
  const phone = new FakePhone();
  phone.connectivity.set(false);
  return phone;
}

export function seedCache(overrides: Partial<WeatherCache>) {
  const cache = createWeatherCache(overrides);
  return (runtime: AppRuntime) =>
    runtime.stores.weather.update({ cache, alertsCheckedAt: cache.fetchedAt });
}
