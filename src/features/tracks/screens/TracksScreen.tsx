import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { ActionSheet } from '../../../shared/components/ActionSheet';
import { Button } from '../../../shared/components/Button';
import { FullState } from '../../../shared/components/FullState';
import { IconButton } from '../../../shared/components/IconButton';
import { InlineState } from '../../../shared/components/InlineState';
import { Screen } from '../../../shared/components/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { colors, spacing } from '../../../shared/constants/theme';
import type { IconName } from '../../../shared/types/icon';
import type { ScreenProps } from '../../../shared/types/navigation';
import { ImportPanel } from '../components/ImportPanel';
import { LibraryLoadState } from '../components/LibraryLoadState';
import { TrackCard } from '../components/TrackCard';
import { useTrackSummaries } from '../hooks/useTrackSummaries';
import { sortTracks, type TrackOrder } from '../library/sortTracks';
import { getTrackImporter } from '../library/trackImporter';
import type { TrackSummary } from '../library/trackSummary';

const FILTERS = ['all', 'recorded', 'gpx'] as const;
const ORDERS: [TrackOrder, IconName][] = [
  ['added', 'history'],
  ['date', 'calendar-outline'],
  ['name', 'sort-alphabetical-variant'],
  ['distance', 'map-marker-distance'],
  ['gain', 'arrow-top-right'],
];

type Filter = (typeof FILTERS)[number];

function filterTracks(tracks: TrackSummary[], filter: Filter): TrackSummary[] {
  return tracks.filter(track => filter === 'all' || track.source === filter);
}

export function TracksScreen({ navigation }: ScreenProps<'Tracks'>) {
  const { t } = useTranslation();
  const importer = getTrackImporter(useRuntime());
  const { tracks, status, retry } = useTrackSummaries();
  const [filter, setFilter] = useState<Filter>('all');
  const [order, setOrder] = useState<TrackOrder>('added');
  const [isSorting, setIsSorting] = useState(false);
  const visibleTracks = useMemo(
    () => sortTracks(filterTracks(tracks, filter), order),
    [filter, order, tracks],
  );
  const openTrack = useCallback(
    (trackId: string) => navigation.navigate('TrackDetail', { trackId }),
    [navigation],
  );
  const title = t('tracks.library.name');

  // The filter must not hide a track that is being imported.
  useEffect(
    () => importer.store.subscribe(({ progress }) => progress && setFilter('all')),
    [importer],
  );
  useEffect(() => importer.dismissFailure, [importer]);

  if (status !== 'loaded') {
    return <LibraryLoadState title={title} status={status} onRetry={retry} />;
  }
  if (tracks.length === 0) {
    const footer = (
      <>
        <ImportPanel />
        <Button
          variant="secondary"
          icon="hiking"
          label={t('tracks.library.record')}
          onPress={() => navigation.navigate('Trekking', undefined, { pop: true })}
        />
      </>
    );
    return (
      <Screen title={title} footer={footer}>
        <FullState
          icon="map-marker-path"
          color={colors.tintOutdoor}
          title={t('tracks.library.emptyTitle')}
          message={t('tracks.library.emptyMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      headerTrailing={
        <IconButton
          icon="sort-variant"
          label={t('tracks.library.sort')}
          onPress={() => setIsSorting(true)}
        />
      }
      footer={<ImportPanel />}
    >
      <View style={styles.filter}>
        <SegmentedControl<Filter>
          label={t('tracks.library.filterLabel')}
          options={FILTERS.map(value => ({
            value,
            label: t(`tracks.library.filter.${value}`, {
              count: filterTracks(tracks, value).length,
            }),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <FlatList
        key={`${filter}/${order}`}
        data={visibleTracks}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <TrackCard track={item} onOpen={openTrack} />}
        ListEmptyComponent={
          filter === 'all' ? undefined : (
            <InlineState
              icon={filter === 'gpx' ? 'file-download-outline' : 'hiking'}
              title={t(`tracks.library.none.${filter}Title`)}
              message={t(`tracks.library.none.${filter}Message`)}
            />
          )
        }
      />
      {isSorting && (
        <ActionSheet
          title={t('tracks.library.sort')}
          actions={ORDERS.map(([value, icon]) => ({
            icon,
            label: t(`tracks.library.order.${value}`),
            isSelected: value === order,
            onPress: () => setOrder(value),
          }))}
          onClose={() => setIsSorting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  list: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
