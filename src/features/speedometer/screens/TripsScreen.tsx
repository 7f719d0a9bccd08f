import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { Button } from '../../../shared/components/Button';
import { FullState } from '../../../shared/components/FullState';
import { InlineState } from '../../../shared/components/InlineState';
import { Screen } from '../../../shared/components/Screen';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { colors, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import type { ScreenProps } from '../../../shared/types/navigation';
import { joinQuantity } from '../../../shared/utils/formatter';
import { TripCard } from '../components/TripCard';
import { useTrips } from '../hooks/useTrips';
import { getTripsStore } from '../store';
import type { Trip } from '../utils/trip';

export function TripsScreen({ navigation }: ScreenProps<'Trips'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { formatDistance } = useFormatter();
  const { trips, status, reload } = useTrips();
  const bottomPadding = useBottomPadding();
  const title = t('speedometer.trips.title');

  const deleteTrip = useCallback(
    async (trip: Trip) => {
      const store = getTripsStore(runtime);
      if (await store.remove(trip.id)) {
        runtime.stores.toasts.show({
          message: t('speedometer.trips.deleted'),
          action: { label: t('common.undo'), onPress: () => store.put(trip) },
        });
      }
    },
    [runtime, t],
  );

  if (trips.length > 0) {
    const totalM = trips.reduce((sum, trip) => sum + trip.distanceM, 0);
    const summary = t('speedometer.trips.summary', {
      count: trips.length,
      distance: joinQuantity(formatDistance(totalM)),
    });
    return (
      <Screen title={title} isScrollable={false}>
        <FlatList
          data={trips}
          initialNumToRender={5}
          renderItem={({ item }) => <TripCard trip={item} onDelete={deleteTrip} />}
          ListHeaderComponent={<SectionHeader title={summary} style={styles.summary} />}
          contentContainerStyle={[styles.list, { paddingBottom: bottomPadding }]}
        />
      </Screen>
    );
  }
  if (status === 'loading') {
    return (
      <Screen title={title}>
        <InlineState title={t('common.loading')} />
      </Screen>
    );
  }
  if (status === 'failed') {
    return (
      <Screen title={title} footer={<Button label={t('common.retry')} onPress={reload} />}>
        <FullState
          icon="database-alert-outline"
          color={colors.warning}
          title={t('speedometer.trips.failedTitle')}
          message={t('speedometer.trips.failedMessage')}
        />
      </Screen>
    );
  }
  const footer = (
    <Button
      icon="speedometer"
      label={t('speedometer.trips.openSpeedometer')}
      onPress={() => navigation.popTo('Speedometer')}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <FullState
        icon="road-variant"
        title={t('speedometer.trips.emptyTitle')}
        message={t('speedometer.trips.emptyMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  summary: { paddingLeft: spacing.xs },
});
