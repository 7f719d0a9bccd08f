import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { useNow } from '../../../core/runtime/useNow';
import { AppText } from '../../../shared/components/AppText';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Readout } from '../../../shared/components/Readout';
import { StatusDot } from '../../../shared/components/StatusDot';
import { Touchable } from '../../../shared/components/Touchable';
import { applyOpacity, colors, radii, sizes, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { formatDuration } from '../../../shared/utils/formatter';
import { type ActiveRecording, computeRecordingDurationS } from '../../../store/recordingsStore';

export const RECORDING_STRIP_HEIGHT = 56;

export function RecordingStrip({
  recording,
  onStop,
}: {
  recording: ActiveRecording;
  onStop(): void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatter();
  const nowMillis = useNow(1000);
  const isRunning = recording.runningSinceMillis !== null;
  const color = isRunning ? colors.danger : colors.warning;
  return (
    <View style={[styles.strip, { borderColor: applyOpacity(color, 0.55) }]}>
      <Touchable onPress={() => navigation.navigate(recording.route)} style={styles.summary}>
        <StatusDot color={color} isPulsing={isRunning} />
        <AppText variant="label" numberOfLines={1} style={styles.label}>
          {recording.label}
        </AppText>
        <Readout {...formatDistance(recording.distanceM)} size={20} />
        <Readout
          value={formatDuration(computeRecordingDurationS(recording, nowMillis))}
          size={20}
        />
      </Touchable>
      <Touchable
        aria-label={t('home.stopRecording', { label: recording.label })}
        onPress={() => onStop()}
      >
        <IconCircle icon="stop" color={colors.danger} size={sizes.touchTarget} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: RECORDING_STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs + 1,
    borderRadius: radii.full,
    borderWidth: 1,
    backgroundColor: colors.surfaceRaised,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingLeft: spacing.lg + 2,
    paddingRight: spacing.sm + 2,
  },
  label: { flex: 1 },
});
