import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import type { SensorStatus } from '../../../core/sensors/useSensor';
import { colors } from '../../../shared/constants/theme';
import { useRecording } from '../hooks/useSensorRecorder';
import { selectSteppedRange } from '../utils/chartScale';
import type { ScalarSensorName, SensorRecorder } from '../utils/sensorRecorder';
import { GaugeReadout } from './GaugeReadout';
import { ScalarGauge } from './Gauges';
import { SensorCard } from './SensorCard';
import { Trace, TRACE_DURATION_S } from './Trace';

const TRACE_HEIGHT = 44;

/** In hPa from 4,000 m of altitude to the highest sea-level pressure, and in lux from dusk to full sun. */
const FORMATS = {
  barometer: { gauge: { min: 600, max: 1100 }, traceStep: 0.05, lineColors: [colors.accent] },
  light: {
    gauge: { min: 1, max: 100_000, isLogarithmic: true },
    traceStep: 20,
    lineColors: [colors.tintSky],
  },
} satisfies Record<ScalarSensorName, { gauge: object; traceStep: number; lineColors: [string] }>;

type Props = { name: ScalarSensorName; status: SensorStatus; recorder: SensorRecorder };

export function ScalarCard({ name, status, recorder }: Props) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity, units } = useFormatter();
  const { history, summary } = useRecording(recorder, name);
  const { gauge, traceStep, lineColors } = FORMATS[name];
  const value = summary?.latest[0] ?? null;
  const quantity =
    name === 'barometer'
      ? formatQuantity('pressure', value, units === 'metric' ? 2 : 3)
      : { value: formatNumber(value), unit: t('sensors.light.unit') };
  return (
    <SensorCard name={name} status={status} style={styles.card}>
      <GaugeReadout {...quantity} size={22}>
        <ScalarGauge history={history} color={lineColors[0]} {...gauge} />
      </GaugeReadout>
      <Trace
        history={history}
        lineColors={lineColors}
        {...(summary ? selectSteppedRange(summary, traceStep) : { min: 0, max: 1 })}
        height={TRACE_HEIGHT}
        accessibilityLabel={t('sensors.chart', {
          sensor: t(`sensors.${name}.title`),
          seconds: TRACE_DURATION_S,
        })}
      />
    </SensorCard>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
