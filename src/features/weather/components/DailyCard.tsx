import { scaleLinear } from 'd3-scale';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Card, Divider } from '../../../shared/components/Card';
import { Readout } from '../../../shared/components/Readout';
import { colors, spacing } from '../../../shared/constants/theme';
import type { ForecastDay } from '../../../shared/services/weatherSource';
import { describeWeatherCode } from '../../../shared/utils/weatherCondition';
import type { Forecast } from '../hooks/useForecast';
import { getLocalDate, hasRecentConditions, listUpcomingDays } from '../utils/forecast';
import { CardHeading } from './CardHeading';
import { ConditionIcon } from './ConditionIcon';
import { GradientBar } from './GradientBar';

const MIN_SHOWN_PRECIP_PROB = 30;
const FULL_DATE: Intl.DateTimeFormatOptions = { weekday: 'long', day: 'numeric', month: 'long' };

const getTemperatureColor = scaleLinear(
  [-22, 6, 12, 18, 27, 35],
  [colors.tintMeasure, colors.rain, colors.success, colors.tintSky, colors.orange, colors.danger],
).clamp(true);

type RowProps = { forecast: Forecast; day: ForecastDay; getFraction(tempC: number): number };

function RangeBar({
  day: { minC, maxC },
  currentC,
  getFraction,
}: Omit<RowProps, 'forecast'> & { currentC: number | null }) {
  if (minC === null || maxC === null) {
    return <GradientBar stopColors={[]} />;
  }
  return (
    <GradientBar
      stopColors={[0.1, 0.3, 0.5, 0.7, 0.9].map(fraction =>
        getTemperatureColor(minC + fraction * (maxC - minC)),
      )}
      range={[getFraction(minC), getFraction(maxC)]}
      markerFraction={currentC === null ? null : getFraction(currentC)}
    />
  );
}

function DayRow({ forecast: { cache, nowMillis, format }, day, getFraction }: RowProps) {
  const { t } = useTranslation();
  const isToday = day.date === getLocalDate(cache, nowMillis);
  const currentC = isToday && hasRecentConditions(cache, nowMillis) ? cache.current.tempC : null;
  const low = format.formatTemperature(day.minC);
  const high = format.formatTemperature(day.maxC);
  const chance = format.formatChance(day.precipProb);
  // A blank means a low chance, so an unknown one shows its dash.
  const showsChance = day.precipProb === null || day.precipProb >= MIN_SHOWN_PRECIP_PROB;
  const summary = t('weather.daily.summary', {
    day: isToday ? t('weather.daily.today') : format.formatDay(day.date, { weekday: 'long' }),
    condition: describeWeatherCode(day.code),
    low,
    high,
    chance,
  });
  return (
    <View accessible aria-label={summary} style={styles.row}>
      <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.name}>
        {isToday ? t('weather.daily.today') : format.formatDay(day.date, { weekday: 'short' })}
      </AppText>
      <View style={styles.condition}>
        <ConditionIcon code={day.code} isDay size={30} />
        {showsChance && (
          <Readout
            value={chance}
            size={14}
            color={day.precipProb === null ? colors.textMuted : colors.rain}
          />
        )}
      </View>
      <Readout value={low} size={18} color={colors.textSecondary} style={styles.temperature} />
      <View style={styles.bar}>
        <RangeBar day={day} currentC={currentC} getFraction={getFraction} />
      </View>
      <Readout value={high} size={18} style={styles.temperature} />
    </View>
  );
}

export function DailyCard({ forecast }: { forecast: Forecast }) {
  const { t } = useTranslation();
  const { cache, nowMillis, format } = forecast;
  const days = listUpcomingDays(cache, nowMillis);
  if (days.length === 0) {
    return null;
  }
  const tempsC = days.flatMap(day => [day.minC, day.maxC]).filter(tempC => tempC !== null);
  const getFraction = scaleLinear([Math.min(...tempsC), Math.max(...tempsC)], [0, 1]);
  return (
    <Card style={styles.card}>
      <CardHeading
        title={t('weather.daily.title', { count: days.length })}
        note={format.formatDay(getLocalDate(cache, nowMillis), FULL_DATE)}
      />
      {days.map((day, index) => (
        <Fragment key={day.date}>
          {index > 0 && <Divider />}
          <DayRow forecast={forecast} day={day} getFraction={getFraction} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.md + 2, paddingBottom: spacing.xs },
  row: { minHeight: 40, flexDirection: 'row', alignItems: 'center' },
  name: { width: 54 },
  condition: { width: 64, flexDirection: 'row', alignItems: 'center', gap: 2 },
  temperature: { width: 36, textAlign: 'right' },
  bar: { flex: 1, marginLeft: spacing.sm, marginRight: spacing.xs },
});
