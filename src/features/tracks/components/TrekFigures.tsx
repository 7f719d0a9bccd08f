import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AccuracyChip } from '../../../core/location/AccuracyChip';
import { useLocation } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { useNow } from '../../../core/runtime/useNow';
import { AppText } from '../../../shared/components/AppText';
import { Chip } from '../../../shared/components/Chip';
import { type ChartPoint, LineChart } from '../../../shared/components/LineChart';
import { Readout } from '../../../shared/components/Readout';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { colors, spacing } from '../../../shared/constants/theme';
import { formatDuration } from '../../../shared/utils/formatter';
import { selectLiveFix } from '../../../store/locationStore';
import { computeRecordingDurationS } from '../../../store/recordingsStore';
import type { Trek } from '../trek/trek';

const STAT_SIZE = 32;
const PROFILE_HEIGHT = 56;
const MIN_PROFILE_RANGE_M = 20;

function StatusChip({ trek }: { trek: Trek | null }) {
  const { t } = useTranslation();
  const isRunning = useStore(
    useRuntime().stores.recordings,
    state => state.trek?.runningSinceMillis !== null,
  );
  if (trek === null) {
    return <AccuracyChip />;
  }
  if (trek.status === 'paused') {
    return <Chip tone="warning" icon="pause" label={t('tracks.trekking.status.paused')} />;
  }
  return isRunning ? (
    <Chip tone="danger" isPulsing label={t('tracks.trekking.status.recording')} />
  ) : (
    <Chip tone="warning" icon="crosshairs" label={t('tracks.trekking.status.waiting')} />
  );
}

function DurationStat() {
  const { t } = useTranslation();
  const recording = useStore(useRuntime().stores.recordings, state => state.trek);
  // The tick only re-renders. Its time can be older than the recording's last point.
  useNow(1000);
  const durationS = recording ? computeRecordingDurationS(recording, Date.now()) : 0;
  return (
    <Stat label={t('tracks.stats.duration')} size={STAT_SIZE} value={formatDuration(durationS)} />
  );
}

function SpeedStat() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const speed = useLocation(state =>
    formatQuantity('speed', selectLiveFix(state)?.speedMs ?? null, 1),
  );
  return <Stat label={t('tracks.stats.speed')} size={STAT_SIZE} {...speed} />;
}

function AltitudeRow({ elevations }: { elevations: ChartPoint[] }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const altitude = useLocation(state =>
    formatQuantity('length', selectLiveFix(state)?.altitudeM ?? null),
  );
  const isDrawable = useMemo(
    () => elevations.filter(point => point.y !== null).length > 1,
    [elevations],
  );
  return (
    <View style={styles.altitudeRow}>
      <View style={styles.profile}>
        {isDrawable ? (
          <LineChart
            points={elevations}
            height={PROFILE_HEIGHT}
            color={colors.tintOutdoor}
            accessibilityLabel={t('tracks.trekking.profile')}
            minRange={MIN_PROFILE_RANGE_M}
            hasEndDot
          />
        ) : (
          <AppText variant="detail" color={colors.textMuted}>
            {t('tracks.trekking.profileEmpty')}
          </AppText>
        )}
      </View>
      <View accessible style={styles.altitude}>
        <AppText variant="overline" color={colors.textMuted}>
          {t('tracks.stats.altitude')}
        </AppText>
        <Readout {...altitude} size={24} />
      </View>
    </View>
  );
}

type Props = { trek: Trek | null; elevations: ChartPoint[] | undefined; isCompact: boolean };

export function TrekFigures({ trek, elevations = [], isCompact }: Props) {
  const { t } = useTranslation();
  const { formatDistance, formatQuantity } = useFormatter();
  return (
    <>
      <View style={styles.headline}>
        <Stat
          label={t('tracks.stats.distance')}
          size={isCompact ? 40 : 56}
          {...formatDistance(trek?.totals.distanceM ?? 0)}
        />
        <StatusChip trek={trek} />
      </View>
      <StatRow weights={[1.15, 1, 1]}>
        <DurationStat />
        <Stat
          label={t('tracks.stats.gain')}
          size={STAT_SIZE}
          {...formatQuantity('length', trek?.totals.gainM ?? 0)}
        />
        <SpeedStat />
      </StatRow>
      {!isCompact && <AltitudeRow elevations={elevations} />}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  altitudeRow: {
    minHeight: PROFILE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  profile: { flex: 1 },
  altitude: { alignItems: 'flex-end', gap: 2 },
});
