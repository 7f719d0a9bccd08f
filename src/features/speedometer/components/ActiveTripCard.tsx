import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { useNow } from '../../../core/runtime/useNow';
import { AppText } from '../../../shared/components/AppText';
import { Readout } from '../../../shared/components/Readout';
import { StatusDot } from '../../../shared/components/StatusDot';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/constants/theme';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { formatDuration } from '../../../shared/utils/formatter';
import { computeRecordingDurationS } from '../../../store/recordingsStore';
import { getMeterStore } from '../store';
import type { Palette } from './palette';
import { PaletteCard } from './PaletteCard';
import { SpeedChart } from './SpeedChart';

const READOUT_SIZE = 22;

type Props = { limit: number | null; palette: Palette; onPress(): void };

export function ActiveTripCard({ limit, palette, onPress }: Props) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { formatDistance } = useFormatter();
  const nowMillis = useNow(1000);
  const recording = useStore(runtime.stores.recordings, state => state.trip);
  const profile = useStore(getMeterStore(runtime), state => state.trip?.profile);
  // In a short window the chart would push the limit off the screen.
  const hasChart = !useIsShortWindow();
  if (!recording || !profile) {
    return null;
  }
  return (
    <Touchable accessibilityHint={t('speedometer.trips.openHint')} onPress={onPress}>
      <PaletteCard palette={palette} style={hasChart && styles.cardWithChart}>
        <View style={styles.header}>
          <StatusDot color={palette.limit} isPulsing />
          <AppText
            variant="overline"
            color={palette.textSecondary}
            numberOfLines={1}
            style={styles.label}
          >
            {recording.label}
          </AppText>
          <Readout
            {...formatDistance(recording.distanceM)}
            size={READOUT_SIZE}
            unitColor={palette.textSecondary}
          />
          <Readout
            value={formatDuration(computeRecordingDurationS(recording, nowMillis))}
            size={READOUT_SIZE}
            style={styles.duration}
          />
        </View>
        {hasChart && <SpeedChart profile={profile} limit={limit} palette={palette} isLive />}
      </PaletteCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cardWithChart: { paddingVertical: spacing.md, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  duration: { marginLeft: spacing.sm },
});
