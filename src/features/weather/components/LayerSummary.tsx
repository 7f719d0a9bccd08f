import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocation } from '../../../core/location/useLocation';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { i18n } from '../../../i18n';
import { AppText } from '../../../shared/components/AppText';
import { Chip } from '../../../shared/components/Chip';
import { colors, spacing } from '../../../shared/constants/theme';
import type { WeatherLayer } from '../../../shared/services/weatherSource';
import { describeWeatherCode, getWeatherCondition } from '../../../shared/utils/weatherCondition';
import { type Forecast, useForecast } from '../hooks/useForecast';
import { isDryCode } from '../utils/conditionGraphics';
import {
  hasRecentConditions,
  isPrecipitationLikely,
  listUpcomingDays,
  listUpcomingHours,
} from '../utils/forecast';

type Summary = { title: string; detail: string | null };

function summarizePrecipitation({ cache, nowMillis, format }: Forecast): Summary | null {
  const { code } = cache.current;
  if (getWeatherCondition(code) === null) {
    return null;
  }
  const detail = format.describeOutlook(cache);
  if (!isDryCode(code)) {
    const condition = describeWeatherCode(code);
    return { title: i18n.t('weather.map.conditionNow', { condition }), detail };
  }
  // The conditions can be an hour old, so they count as dry only while this hour's forecast agrees.
  const [hour] = listUpcomingHours(cache, nowMillis);
  const isDry =
    hour !== undefined && isDryCode(hour.code) && !isPrecipitationLikely(hour.precipProb);
  return { title: i18n.t(isDry ? 'weather.map.dryNow' : 'weather.map.forecastTitle'), detail };
}

function summarizeTemperature({ cache, nowMillis, format }: Forecast): Summary | null {
  const [today] = listUpcomingDays(cache, nowMillis);
  if (cache.current.tempC === null || !today) {
    return null;
  }
  return {
    title: i18n.t('weather.map.temperatureNow', {
      temperature: format.formatTemperature(cache.current.tempC),
    }),
    detail: i18n.t('weather.map.range', {
      low: format.formatTemperature(today.minC),
      high: format.formatTemperature(today.maxC),
    }),
  };
}

const SUMMARIZERS = { precipitation: summarizePrecipitation, temperature: summarizeTemperature };

/** What the layer means at the user's position, and the time that it shows. */
export function LayerSummary({
  layerId,
  validAt,
}: {
  layerId: WeatherLayer['id'];
  validAt: string;
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const forecast = useForecast();
  const hasFix = useLocation(state => state.fix !== null);
  const isUsable =
    hasFix &&
    forecast !== null &&
    !forecast.isElsewhere &&
    hasRecentConditions(forecast.cache, forecast.nowMillis);
  const summary = isUsable ? SUMMARIZERS[layerId](forecast) : null;
  const time = isUsable
    ? forecast.format.formatTime(validAt)
    : formatter.formatTime(Date.parse(validAt));
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="heading">{summary?.title ?? t('weather.map.forecastTitle')}</AppText>
        {summary?.detail ? (
          <AppText variant="detail" color={colors.textSecondary}>
            {summary.detail}
          </AppText>
        ) : null}
      </View>
      <Chip tone="neutral" icon="clock-outline" label={t('weather.map.validAt', { time })} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
