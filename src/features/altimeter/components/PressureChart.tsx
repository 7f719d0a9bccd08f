import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { type ChartPoint, LineChart } from '../../../shared/components/LineChart';
import { colors, spacing } from '../../../shared/constants/theme';
import { describeAge } from '../../../shared/utils/describe';
import {
  HISTORY_MILLIS,
  correctSamplesForAltitude,
  type PressureSample,
} from '../utils/pressureHistory';

const HEIGHT = 112;
const AXIS_WIDTH = 40;
const MIN_RANGE_HPA = 3;
/** Nothing was recorded during a longer interval, so the line does not cross it. */
const MAX_LINE_GAP_MILLIS = 20 * 60_000;

type Props = { samples: PressureSample[]; nowMillis: number };

export const PressureChart = memo(function PressureChartContent({ samples, nowMillis }: Props) {
  const { t } = useTranslation();
  const { units, displayUnits, formatNumber } = useFormatter();
  const { fromStored } = displayUnits.pressure;
  const points = correctSamplesForAltitude(samples, nowMillis).flatMap(
    (sample, index, all): ChartPoint[] => {
      const x = sample.timestampMillis;
      const point = { x, y: fromStored(sample.pressureHpa) };
      const gapMillis = x - (all[index - 1] ?? sample).timestampMillis;
      return gapMillis > MAX_LINE_GAP_MILLIS ? [{ x, y: null }, point] : [point];
    },
  );
  const isGap = (index: number): boolean => (points[index]?.y ?? null) === null;
  const isolatedPoints = points
    .slice(0, -1)
    .filter((_, index) => !isGap(index) && isGap(index - 1) && isGap(index + 1));
  const timeLabels = [
    describeAge(HISTORY_MILLIS),
    describeAge(HISTORY_MILLIS / 2),
    t('altimeter.pressure.now'),
  ];

  if (points.length < 2) {
    return (
      <View style={styles.empty}>
        <AppText variant="detail" color={colors.textSecondary} isCentered>
          {t('altimeter.pressure.empty')}
        </AppText>
      </View>
    );
  }
  return (
    <View>
      <LineChart
        points={points}
        height={HEIGHT}
        color={colors.accent}
        accessibilityLabel={t('altimeter.pressure.chart')}
        xDomain={[nowMillis - HISTORY_MILLIS, nowMillis]}
        minRange={fromStored(MIN_RANGE_HPA)}
        rightMargin={AXIS_WIDTH}
        formatTick={value => formatNumber(value, units === 'metric' ? 0 : 2, false)}
        hasEndDot
        renderOverlay={({ scaleX, scaleY }) =>
          isolatedPoints.map(({ x, y }) => (
            <Circle key={x} cx={scaleX(x)} cy={scaleY(y ?? 0)} r={3} fill={colors.accent} />
          ))
        }
      />
      <View aria-hidden style={styles.timeAxis}>
        {timeLabels.map(label => (
          <AppText key={label} variant="small" color={colors.textMuted}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  empty: { minHeight: 72, justifyContent: 'center', paddingHorizontal: spacing.sm },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', marginRight: AXIS_WIDTH },
});
