import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Readout } from '../../../shared/components/Readout';
import { colors, spacing } from '../../../shared/constants/theme';
import type { ForecastHour } from '../../../shared/services/weatherSource';
import { describeWeatherCode } from '../../../shared/utils/weatherCondition';
import type { Forecast } from '../hooks/useForecast';
import {
  isPrecipitationLikely,
  listUpcomingHours,
  mergeCurrentConditions,
} from '../utils/forecast';
import { CardHeading } from './CardHeading';
import { ConditionIcon } from './ConditionIcon';

const HOUR_COUNT = 24;
const COLUMN_WIDTH = 49;
const EDGE_WIDTH = 6;
const TIME_HEIGHT = 20;
const ICON_SIZE = 32;
const CHART_HEIGHT = 80;
const TEMPERATURE_LABEL_OFFSET = 27;
/** The curve's lowest and highest y. The space above it is for the labels. */
const CURVE_RANGE = [CHART_HEIGHT - 14, TEMPERATURE_LABEL_OFFSET + 6];
/** A smaller spread is not stretched to the full height. */
const MIN_SPREAD_C = 4;

/** The y of each hour's temperature, or null without one. */
function computeCurve(hours: ForecastHour[]): (number | null)[] {
  const tempsC = hours.flatMap(hour => hour.tempC ?? []);
  const maxC = Math.max(...tempsC);
  const getY = scaleLinear([Math.min(...tempsC, maxC - MIN_SPREAD_C), maxC], CURVE_RANGE);
  return hours.map(({ tempC }) => (tempC === null ? null : getY(tempC)));
}

function TemperatureCurve({ curve }: { curve: (number | null)[] }) {
  const gradientId = useId();
  const getX = (index: number): number => EDGE_WIDTH + (index + 0.5) * COLUMN_WIDTH;
  // The first and last values are repeated, so that the curve reaches the card's edges.
  const paddedCurve = [curve[0] ?? null, ...curve, curve[curve.length - 1] ?? null];
  const fill = area<number | null>(
    (_, index) => getX(index - 1),
    CHART_HEIGHT,
    y => y ?? 0,
  )
    .defined(y => y !== null)
    .curve(curveMonotoneX);
  return (
    <Svg
      width={2 * EDGE_WIDTH + curve.length * COLUMN_WIDTH}
      height={CHART_HEIGHT}
      style={styles.curve}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.tintSky} stopOpacity={0.32} />
          <Stop offset={1} stopColor={colors.tintSky} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={fill(paddedCurve) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={fill.lineY1()(paddedCurve) ?? ''}
        fill="none"
        stroke={colors.tintSky}
        strokeWidth={2}
      />
      {curve.map(
        (y, index) =>
          y !== null && (
            <Circle
              key={index}
              cx={getX(index)}
              cy={y}
              r={index === 0 ? 4.5 : 2.5}
              fill={index === 0 ? colors.white : colors.tintSky}
            />
          ),
      )}
    </Svg>
  );
}

type ColumnProps = {
  forecast: Forecast;
  hour: ForecastHour;
  curveY: number | null;
  isCurrent: boolean;
};

function HourColumn({ forecast: { format }, hour, curveY, isCurrent }: ColumnProps) {
  const { t } = useTranslation();
  // In another time zone than the phone's, the hour tells more than "Now" does.
  const time =
    isCurrent && format.isPhoneTimeZone ? t('weather.hourly.now') : format.formatHour(hour.time);
  const temperature = format.formatTemperature(hour.tempC);
  const chance = format.formatChance(hour.precipProb);
  return (
    <View
      accessible
      aria-label={t('weather.hourly.summary', {
        time,
        condition: describeWeatherCode(hour.code),
        temperature,
        chance,
      })}
      style={styles.column}
    >
      <AppText
        variant={isCurrent ? 'detailStrong' : 'detail'}
        color={isCurrent ? colors.text : colors.textSecondary}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.time}
      >
        {time}
      </AppText>
      <ConditionIcon code={hour.code} isDay={hour.isDay} size={ICON_SIZE} />
      <View
        style={[
          styles.chartCell,
          { paddingTop: (curveY ?? CHART_HEIGHT / 2) - TEMPERATURE_LABEL_OFFSET },
        ]}
      >
        <Readout value={temperature} size={18} />
      </View>
      <Readout
        value={chance}
        size={14}
        color={isPrecipitationLikely(hour.precipProb) ? colors.rain : colors.textMuted}
      />
    </View>
  );
}

export function HourlyCard({ forecast }: { forecast: Forecast }) {
  const { t } = useTranslation();
  const { cache, nowMillis, format } = forecast;
  const isCurrent = (hour: ForecastHour): boolean => Date.parse(hour.time) <= nowMillis;
  const hours = listUpcomingHours(cache, nowMillis)
    .slice(0, HOUR_COUNT)
    .map(hour => mergeCurrentConditions(cache, hour));
  if (hours.length === 0) {
    return null;
  }
  const curve = computeCurve(hours);
  return (
    <Card variant="list">
      <CardHeading
        title={t(format.isPhoneTimeZone ? 'weather.hourly.title' : 'weather.hourly.localTitle')}
        note={format.describeOutlook(cache)}
        noteColor={colors.rain}
        style={styles.heading}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.columns}
      >
        <TemperatureCurve curve={curve} />
        {hours.map((hour, index) => (
          <HourColumn
            key={hour.time}
            forecast={forecast}
            hour={hour}
            curveY={curve[index] ?? null}
            isCurrent={isCurrent(hour)}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md + 2, paddingBottom: spacing.sm },
  columns: { paddingHorizontal: EDGE_WIDTH, paddingBottom: spacing.md },
  curve: { position: 'absolute', left: 0, top: TIME_HEIGHT + ICON_SIZE },
  column: { width: COLUMN_WIDTH, alignItems: 'center' },
  time: { height: TIME_HEIGHT, fontSize: 12 },
  chartCell: { height: CHART_HEIGHT },
});
