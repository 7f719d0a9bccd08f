import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { Readout } from '../../../shared/components/Readout';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { colors, spacing } from '../../../shared/constants/theme';
import { formatDuration } from '../../../shared/utils/formatter';
import type { Trip } from '../utils/trip';
import { getPalette } from './palette';
import { SpeedChart } from './SpeedChart';

const STAT_SIZE = 22;

type Props = { trip: Trip; onDelete(trip: Trip): void };

export const TripCard = memo(function TripCardContent({ trip, onDelete }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatDistance, formatQuantity } = useFormatter();
  const startMillis = Date.parse(trip.startedAt);
  const endMillis = Date.parse(trip.endedAt);
  const date = formatDate(startMillis);
  const endDate = formatDate(endMillis);
  const start = formatTime(startMillis);
  const end = endDate === date ? formatTime(endMillis) : `${endDate} ${formatTime(endMillis)}`;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="label">{date}</AppText>
          <AppText variant="detail" color={colors.textSecondary}>
            {t('speedometer.trips.timeRange', { start, end })}
          </AppText>
        </View>
        <Readout {...formatDistance(trip.distanceM)} />
        <IconButton
          icon="trash-can-outline"
          color={colors.textMuted}
          label={t('speedometer.trips.delete', { date, start })}
          onPress={() => onDelete(trip)}
        />
      </View>
      {trip.profile.samples.length > 1 && (
        <SpeedChart profile={trip.profile} palette={getPalette(false)} />
      )}
      <StatRow>
        <Stat
          label={t('speedometer.duration')}
          value={formatDuration(trip.durationS)}
          size={STAT_SIZE}
        />
        <Stat
          label={t('speedometer.average')}
          {...formatQuantity('speed', trip.avgSpeedMs)}
          size={STAT_SIZE}
        />
        <Stat
          label={t('speedometer.maximum')}
          {...formatQuantity('speed', trip.maxSpeedMs)}
          size={STAT_SIZE}
        />
      </StatRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.md },
  title: { flex: 1 },
});
