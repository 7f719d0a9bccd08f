import { getWeatherCondition, type WeatherCondition } from '../../../shared/utils/weatherCondition';

/** `sky` is the part that shows the sun or the moon. `detail` is drawn under the cloud. */
export type ConditionGraphic = {
  sky: 'open' | 'mostlyOpen' | 'partlyOpen' | 'covered';
  detail?: 'drizzle' | 'rain' | 'sleet' | 'snow' | 'lightning' | 'fog';
};

const GRAPHICS: Record<WeatherCondition, ConditionGraphic> = {
  clear: { sky: 'open' },
  mainlyClear: { sky: 'mostlyOpen' },
  partlyCloudy: { sky: 'partlyOpen' },
  overcast: { sky: 'covered' },
  fog: { sky: 'covered', detail: 'fog' },
  drizzle: { sky: 'covered', detail: 'drizzle' },
  freezingDrizzle: { sky: 'covered', detail: 'sleet' },
  lightRain: { sky: 'covered', detail: 'rain' },
  rain: { sky: 'covered', detail: 'rain' },
  heavyRain: { sky: 'covered', detail: 'rain' },
  freezingRain: { sky: 'covered', detail: 'sleet' },
  lightSnow: { sky: 'covered', detail: 'snow' },
  snow: { sky: 'covered', detail: 'snow' },
  heavySnow: { sky: 'covered', detail: 'snow' },
  showers: { sky: 'partlyOpen', detail: 'rain' },
  heavyShowers: { sky: 'partlyOpen', detail: 'rain' },
  snowShowers: { sky: 'partlyOpen', detail: 'snow' },
  thunderstorm: { sky: 'covered', detail: 'lightning' },
  thunderstormWithHail: { sky: 'covered', detail: 'lightning' },
};

export function getConditionGraphic(code: number | null): ConditionGraphic | null {
  const condition = getWeatherCondition(code);
  return condition && GRAPHICS[condition];
}

export function isSnowCode(code: number | null): boolean {
  return getConditionGraphic(code)?.detail === 'snow';
}

export function isDryCode(code: number | null): boolean {
  const graphic = getConditionGraphic(code);
  return graphic !== null && (graphic.detail === undefined || graphic.detail === 'fog');
}
