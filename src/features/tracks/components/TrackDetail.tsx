import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppMap, STREET_ZOOM } from '../../../core/map/AppMap';
import { MapLayerButton } from '../../../core/map/MapLayerButton';
import { MapScreen, useMapHeaderHeight } from '../../../core/map/MapScreen';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { MapButton } from '../../../shared/components/IconButton';
import { InlineState } from '../../../shared/components/InlineState';
import { MapSheet } from '../../../shared/components/MapSheet';
import { colors, spacing } from '../../../shared/constants/theme';
import type { MapHandle, MapLayer, MapMarker } from '../../../shared/services/map';
import { joinQuantity } from '../../../shared/utils/formatter';
import type { GpxPoint } from '../gpx/gpxDocument';
import { useTrackView } from '../hooks/useTrackView';
import { useWaypointMarkers } from '../hooks/useWaypointMarkers';
import { hasLines, type TrackSummary } from '../library/trackSummary';
import { describeContents } from '../utils/describeTrack';
import { createStartMarkers, createTrackLines, listExtent } from '../utils/trackOverlays';
import { findPeakDistanceM, findSample } from '../utils/trackProfile';
import { ExportButton } from './ExportButton';
import { TrackCharts } from './TrackCharts';
import { TrackOptionsButton } from './TrackOptionsButton';
import { TrackStats } from './TrackStats';
import { WaypointList } from './WaypointList';

const LOADING_ZOOM = 13;
const LINE_PADDING = { top: -spacing.sm, right: spacing.lg };
/** Keeps a name above a waypoint clear of the map's buttons. */
const WAYPOINT_PADDING = { top: spacing.md, right: 72 };

export function TrackDetail({ track }: { track: TrackSummary }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const headerHeight = useMapHeaderHeight();
  const map = useRef<MapHandle>(null);
  const [layer, setLayer] = useState<MapLayer>('terrain');
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isFitted, setIsFitted] = useState(true);
  const [scrubbedM, setScrubbedM] = useState<number | null>(null);
  const { data: view, isLoading, isError, refetch } = useTrackView(track);
  const waypoints = useWaypointMarkers(view);
  const padding = hasLines(track) ? LINE_PADDING : WAYPOINT_PADDING;
  const lines = useMemo(() => view && createTrackLines(view), [view]);

  useEffect(() => {
    if (view && isFitted) {
      map.current?.fitTo(listExtent(view), { maxZoom: STREET_ZOOM });
    }
  }, [isFitted, view]);

  function showWaypoint(waypoint: GpxPoint): void {
    setIsFitted(false);
    waypoints.select(waypoint);
    map.current?.moveTo(waypoint, STREET_ZOOM);
  }

  const profile = view?.profile.elevationSeries || view?.profile.speedSeries ? view.profile : null;
  const cursorM = scrubbedM ?? (profile ? findPeakDistanceM(profile) : 0);
  const sample = profile && findSample(profile, cursorM);
  const cursorMarkers: MapMarker[] = sample
    ? [
        {
          id: 'cursor',
          kind: 'dot',
          position: sample.point,
          caption: joinQuantity(formatter.formatDistance(sample.distanceM)),
          captionSide: 'top',
          isGlowing: true,
        },
      ]
    : [];

  return (
    <MapScreen
      map={
        <AppMap
          ref={map}
          initialCamera={{ center: track.origin, zoom: LOADING_ZOOM }}
          layer={layer}
          showsPosition={false}
          padding={{ top: headerHeight + padding.top, right: padding.right, bottom: sheetHeight }}
          lines={lines}
          markers={[
            ...createStartMarkers(view?.profile.points[0]),
            ...waypoints.markers,
            ...cursorMarkers,
          ]}
          onGesture={() => setIsFitted(false)}
          onCameraChange={waypoints.handleCameraChange}
        />
      }
      headerButton={<ExportButton track={track} />}
      buttons={
        <>
          <TrackOptionsButton track={track} />
          <MapLayerButton layer={layer} onChange={setLayer} />
          {!isFitted && (
            <MapButton
              icon="fit-to-screen-outline"
              label={t('tracks.detail.showAll')}
              onPress={() => setIsFitted(true)}
            />
          )}
        </>
      }
    >
      <MapSheet onHeightChange={setSheetHeight}>
        <View>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {track.name}
          </AppText>
          <AppText variant="detail" color={colors.textSecondary}>
            {describeContents(track, formatter)}
          </AppText>
        </View>
        {view?.isComplete === false && (
          <Banner
            tone="warning"
            icon="database-alert-outline"
            title={t('tracks.detail.incompleteTitle')}
            message={t('tracks.detail.incompleteMessage')}
          />
        )}
        {hasLines(track) && <TrackStats track={track} />}
        {isLoading && <InlineState title={t('tracks.detail.loading')} />}
        {isError && (
          <Banner
            tone="danger"
            icon="database-alert-outline"
            title={t('tracks.detail.loadFailed')}
            message={t('common.retry')}
            onPress={refetch}
          />
        )}
        {profile && sample && (
          <TrackCharts profile={profile} cursorM={cursorM} sample={sample} onScrub={setScrubbedM} />
        )}
        {view && !hasLines(track) && (
          <WaypointList waypoints={view.waypoints} onSelect={showWaypoint} />
        )}
      </MapSheet>
    </MapScreen>
  );
}
