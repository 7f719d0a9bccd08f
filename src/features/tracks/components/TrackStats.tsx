import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { Card, Divider } from '../../../shared/components/Card';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { spacing } from '../../../shared/constants/theme';
import { formatDuration } from '../../../shared/utils/formatter';
import type { TrackSummary } from '../library/trackSummary';

const SIZE = 24;
/** The duration of a week's trek is the longest figure. */
const COLUMN_WEIGHTS = [1, 1.12, 1];

export function TrackStats({ track }: { track: TrackSummary }) {
  const { t } = useTranslation();
  const { formatDistance, formatQuantity } = useFormatter();
  return (
    <Card variant="inset" style={styles.card}>
      <StatRow weights={COLUMN_WEIGHTS}>
        <Stat label={t('tracks.stats.distance')} size={SIZE} {...formatDistance(track.distanceM)} />
        <Stat
          label={t('tracks.stats.duration')}
          size={SIZE}
          value={formatDuration(track.durationS)}
        />
        <Stat
          label={t('tracks.stats.average')}
          size={SIZE}
          {...formatQuantity('speed', track.averageSpeedMs, 1)}
        />
      </StatRow>
      <Divider />
      <StatRow weights={COLUMN_WEIGHTS}>
        <Stat
          label={t('tracks.stats.gain')}
          size={SIZE}
          {...formatQuantity('length', track.gainM)}
        />
        <Stat
          label={t('tracks.stats.loss')}
          size={SIZE}
          {...formatQuantity('length', track.lossM)}
        />
        <Stat
          label={t('tracks.stats.highest')}
          size={SIZE}
          {...formatQuantity('length', track.highestM)}
        />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm + 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm + 2,
    paddingRight: spacing.sm,
  },
});
