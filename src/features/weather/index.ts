import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { WeatherTile } from './components/WeatherTile';
import { WeatherAlertScreen } from './screens/WeatherAlertScreen';
import { WeatherMapScreen } from './screens/WeatherMapScreen';
import { WeatherScreen } from './screens/WeatherScreen';
import { openNotification, runBackgroundCheck, startWeather } from './startWeather';
import { WEATHER_TOOL_ID } from './store';
import { getWeatherUpdater } from './WeatherUpdater';

export const weatherFeature: FeatureModule = {
  tools: [
    {
      id: WEATHER_TOOL_ID,
      nameKey: 'weather.title',
      icon: 'weather-partly-cloudy',
      tint: colors.tintSky,
      route: 'Weather',
      defaultOrder: 40,
      placement: 'grid',
      Tile: WeatherTile,
    },
  ],
  routes: {
    Weather: { getComponent: () => WeatherScreen },
    WeatherAlert: { getComponent: () => WeatherAlertScreen },
    WeatherMap: { getComponent: () => WeatherMapScreen },
  },
  start: startWeather,
  onNotificationEvent: openNotification,
  onBackgroundFetch: runBackgroundCheck,
  deleteData: async runtime => getWeatherUpdater(runtime).resetAttempts(),
};
