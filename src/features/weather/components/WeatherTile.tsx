import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';

import { TileContent } from '../../../shared/components/TileContent';
import { DISABLED_OPACITY } from '../../../shared/constants/theme';
import { describeAge } from '../../../shared/utils/describe';
import { MISSING_VALUE } from '../../../shared/utils/formatter';
import { useForecast } from '../hooks/useForecast';
import { useWeatherUpdates } from '../hooks/useWeatherUpdates';
import { DAY_MILLIS, isOlderThan } from '../utils/durations';
import { hasRecentConditions } from '../utils/forecast';
import { ConditionGlyph } from './ConditionIcon';

const PARTLY_CLOUDY_CODE = 2;

export function WeatherTile() {
  const { t } = useTranslation();
  useWeatherUpdates({ includesAlerts: false });
  const forecast = useForecast();

  if (
    !forecast ||
    forecast.isElsewhere ||
    isOlderThan(forecast.cache.fetchedAt, DAY_MILLIS, forecast.nowMillis)
  ) {
    return (
      <TileContent value={MISSING_VALUE}>
        <G opacity={DISABLED_OPACITY}>
          <ConditionGlyph code={PARTLY_CLOUDY_CODE} isDay />
        </G>
      </TileContent>
    );
  }
  const { cache, nowMillis, format } = forecast;
  const uvLabel =
    cache.uv === null ? undefined : t('weather.tileUv', { index: Math.round(cache.uv) });
  return (
    <TileContent
      value={format.formatTemperature(cache.current.tempC)}
      unit={
        hasRecentConditions(cache, nowMillis)
          ? uvLabel
          : describeAge(nowMillis - Date.parse(cache.fetchedAt))
      }
    >
      <ConditionGlyph code={cache.current.code} isDay={cache.current.isDay} />
    </TileContent>
  );
}
