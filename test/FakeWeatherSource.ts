import type { WeatherSource } from '../src/shared/services/weatherSource';

export class FakeWeatherSource implements WeatherSource {}
