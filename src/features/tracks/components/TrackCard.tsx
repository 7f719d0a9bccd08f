import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Readout } from '../../../shared/components/Readout';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import { formatDuration } from '../../../shared/utils/formatter';
import { hasLines, type TrackSummary } from '../library/trackSummary';
import { describeOrigin } from '../utils/describeTrack';
import { TrackThumbnail } from './TrackThumbnail';

const READOUT_SIZE = 20;
/** In a narrower window the three figures are smaller, so that they share a line. */
const MIN_WIDE_WINDOW_WIDTH = 380;

type Props = { track: TrackSummary; onOpen(trackId: string): void };

function TrackFigures({ track }: { track: TrackSummary }) {
  const { formatDistance, formatQuantity } = useFormatter();
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const size = isWide ? READOUT_SIZE : 18;
  const columnStyle = isWide && styles.column;
  return (
    <View style={styles.figures}>
      <Readout {...formatDistance(track.distanceM)} size={size} style={columnStyle} />
      <Readout value={formatDuration(track.durationS)} size={size} style={columnStyle} />
      {track.gainM !== null && (
        <View style={styles.gain}>
          <Icon name="arrow-top-right" size={15} color={colors.tintOutdoor} />
          <Readout {...formatQuantity('length', track.gainM)} size={size} />
        </View>
      )}
    </View>
  );
}

export const TrackCard = memo(function TrackCardView({ track, onOpen }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Touchable onPress={() => onOpen(track.id)}>
      <Card variant="list" style={styles.card}>
        <TrackThumbnail track={track} />
        <View style={styles.text}>
          <View style={styles.titles}>
            <AppText variant="heading" numberOfLines={1}>
              {track.name}
            </AppText>
            <AppText variant="detail" color={colors.textSecondary} numberOfLines={1}>
              {describeOrigin(track, formatter)}
            </AppText>
          </View>
          {hasLines(track) ? (
            <TrackFigures track={track} />
          ) : (
            <Readout
              value={t('tracks.waypointCount', { count: track.waypointCount })}
              size={READOUT_SIZE}
            />
          )}
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-right" color={colors.textMuted} />
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm + 3 },
  text: { flex: 1, gap: spacing.sm },
  chevron: { position: 'absolute', right: spacing.sm },
  titles: { gap: 2, paddingRight: spacing.xl },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  column: { minWidth: 62 },
  gain: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
