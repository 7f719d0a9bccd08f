import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { useKeepAwake } from '../../../core/runtime/useKeepAwake';
import { useAlignmentTick } from '../../../core/sensors/useAlignmentTick';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Chip, HEADER_CHIP_STYLE } from '../../../shared/components/Chip';
import { DialFrame } from '../../../shared/components/DialFrame';
import { DialHeadline } from '../../../shared/components/DialHeadline';
import { FullState } from '../../../shared/components/FullState';
import { Readout } from '../../../shared/components/Readout';
import { Screen } from '../../../shared/components/Screen';
import { colors, spacing } from '../../../shared/constants/theme';
import { MISSING_VALUE } from '../../../shared/utils/formatter';
import { AxisCard } from '../components/AxisCard';
import { DIAL_SIZE } from '../components/DialFace';
import { EdgeDial } from '../components/EdgeDial';
import { FlatDial } from '../components/FlatDial';
import { useCalibration } from '../hooks/useCalibration';
import { useTilt } from '../hooks/useTilt';
import { getLevelStore } from '../store';
import { EDGE_ROTATIONS_DEG, isEdgePose, LEVEL_TOLERANCE_DEG } from '../utils/tilt';

const SENSOR_INTERVAL_MILLIS = 16;
const TICK_THRESHOLDS = { alignedDeg: LEVEL_TOLERANCE_DEG, rearmDeg: 0.6 };

const STATUS_CHIPS = {
  level: { tone: 'success', icon: 'check' },
  tilted: { tone: 'warning', icon: 'angle-acute' },
  measuring: { tone: 'accent', icon: 'timer-sand' },
} as const;

export function LevelScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const calibration = useCalibration();
  const { status, bubbleTilt, reading } = useTilt(SENSOR_INTERVAL_MILLIS, calibration.addSample);
  const pose = reading?.pose ?? 'faceUp';
  const isCalibrated = useStore(getLevelStore(useRuntime()), state => Boolean(state.offsets[pose]));
  useKeepAwake();
  useAlignmentTick(reading?.slopeDeg ?? null, TICK_THRESHOLDS);

  if (status === 'unavailable') {
    return (
      <Screen title={t('level.name')}>
        <FullState
          icon="spirit-level"
          color={colors.warning}
          title={t('level.missing.title')}
          message={t('level.missing.message')}
        />
      </Screen>
    );
  }

  const isLevel = reading !== null && reading.slopeDeg <= LEVEL_TOLERANCE_DEG;
  const bubbleColor = isLevel ? colors.success : colors.accent;
  const slopeText = reading ? `${formatNumber(reading.slopeDeg, 1)}°` : MISSING_VALUE;
  const levelStatus = isLevel ? 'level' : 'tilted';
  const chipStatus = calibration.isMeasuring ? 'measuring' : levelStatus;
  const chip = reading && (
    <Chip
      {...STATUS_CHIPS[chipStatus]}
      label={t(`level.status.${chipStatus}`)}
      style={HEADER_CHIP_STYLE}
    />
  );
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="crosshairs"
        label={t('level.calibration.start')}
        isBusy={calibration.isMeasuring}
        isDisabled={reading === null}
        onPress={calibration.calibrateZero}
      />
      {isCalibrated && (
        <Button
          variant="secondary"
          icon="restore"
          label={t('level.calibration.reset')}
          isDisabled={calibration.isMeasuring}
          onPress={() => calibration.resetZero(pose)}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen title={t('level.name')} headerTrailing={chip} footer={footer}>
      {!isEdgePose(pose) && <DialHeadline value={slopeText} caption={reading && t('level.tilt')} />}
      <DialFrame size={DIAL_SIZE} minSize={200}>
        {isEdgePose(pose) ? (
          <EdgeDial tilt={bubbleTilt} rotationDeg={EDGE_ROTATIONS_DEG[pose]} color={bubbleColor}>
            <Readout value={slopeText} size={72} />
          </EdgeDial>
        ) : (
          <FlatDial tilt={bubbleTilt} bubbleColor={reading && bubbleColor} />
        )}
      </DialFrame>
      <View style={styles.axes}>
        <AxisCard axis="xDeg" tilt={bubbleTilt} reading={reading} />
        <AxisCard axis="yDeg" tilt={bubbleTilt} reading={reading} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ axes: { flexDirection: 'row', gap: spacing.md } });
