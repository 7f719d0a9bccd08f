import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import type { SensorStatus } from '../../../core/sensors/useSensor';
import { AppText } from '../../../shared/components/AppText';
import { Readout } from '../../../shared/components/Readout';
import { StatRow } from '../../../shared/components/Stat';
import { colors, fonts, spacing } from '../../../shared/constants/theme';
import { formatSignedNumber } from '../../../shared/utils/formatSignedNumber';
import { useRecording } from '../hooks/useSensorRecorder';
import { selectFullScale } from '../utils/chartScale';
import type { SensorRecorder, VectorSensorName } from '../utils/sensorRecorder';
import { GaugeReadout } from './GaugeReadout';
import { VectorGauge } from './Gauges';
import { AXES } from './sensorAppearance';
import { SensorCard } from './SensorCard';
import { Trace, TRACE_DURATION_S } from './Trace';

const TRACE_HEIGHT = 104;
const AXIS_COLORS = AXES.map(axis => axis.color);

/** Each `baseScale` holds the readings of a phone at rest, without magnifying its noise. */
const FORMATS: Record<VectorSensorName, { baseScale: number; fractionDigits: number }> = {
  accelerometer: { baseScale: 12, fractionDigits: 2 },
  gyroscope: { baseScale: 0.25, fractionDigits: 2 },
  magnetometer: { baseScale: 70, fractionDigits: 1 },
};

type Props = { name: VectorSensorName; status: SensorStatus; recorder: SensorRecorder };

/** A three-axis sensor: its magnitude inside a ring per axis, a chart, and the three values. */
export function VectorCard({ name, status, recorder }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatNumber } = formatter;
  const isRaw = useServices().deviceInfo.platform === 'ios' && name === 'magnetometer';
  const { history, summary } = useRecording(recorder, name);
  const { baseScale, fractionDigits } = FORMATS[name];
  const fullScale = summary ? selectFullScale(summary, baseScale) : baseScale;
  const magnitude = summary && Math.hypot(...summary.latest);
  const unit = t(`sensors.${name}.unit`);
  const caption = t('sensors.scale', {
    scale: formatNumber(fullScale, fullScale < 1 ? 2 : 0),
    unit,
    seconds: TRACE_DURATION_S,
  });
  return (
    <SensorCard name={name} status={status} caption={caption}>
      <View style={styles.instruments}>
        <GaugeReadout value={formatNumber(magnitude, fractionDigits)} unit={unit} size={22}>
          <VectorGauge history={history} fullScale={fullScale} />
        </GaugeReadout>
        <View style={styles.trace}>
          <Trace
            history={history}
            lineColors={AXIS_COLORS}
            min={-fullScale}
            max={fullScale}
            height={TRACE_HEIGHT}
            accessibilityLabel={t('sensors.chart', {
              sensor: t(`sensors.${name}.title`),
              seconds: TRACE_DURATION_S,
            })}
          />
        </View>
      </View>
      <StatRow>
        {AXES.map((axis, channel) => (
          <View key={axis.name} accessible style={styles.axis}>
            <AppText
              variant="detailStrong"
              color={axis.color}
              maxFontSizeMultiplier={1.2}
              style={styles.axisName}
            >
              {t(`sensors.axes.${axis.name}`)}
            </AppText>
            <Readout
              value={formatSignedNumber(
                formatter,
                summary?.latest[channel] ?? null,
                fractionDigits,
              )}
              size={22}
              style={styles.axisValue}
            />
          </View>
        ))}
      </StatRow>
      {isRaw && (
        <AppText variant="detail" color={colors.textSecondary}>
          {t('sensors.magnetometer.rawOnIos')}
        </AppText>
      )}
    </SensorCard>
  );
}

const styles = StyleSheet.create({
  instruments: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  trace: { flex: 1 },
  axis: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  axisName: { fontFamily: fonts.bold },
  axisValue: { flex: 1 },
});
