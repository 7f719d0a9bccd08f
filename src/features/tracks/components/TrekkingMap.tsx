import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useLocationUpdates } from '../../../core/location/useLocation';
import { AppMap } from '../../../core/map/AppMap';
import { MapLayerButton } from '../../../core/map/MapLayerButton';
import { MapScreen, useMapHeaderHeight } from '../../../core/map/MapScreen';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { MapButton } from '../../../shared/components/IconButton';
import { MapSheet } from '../../../shared/components/MapSheet';
import { spacing } from '../../../shared/constants/theme';
import type { MapHandle, MapLayer } from '../../../shared/services/map';
import { useTrackSummaries } from '../hooks/useTrackSummaries';
import { useTrackView } from '../hooks/useTrackView';
import { useTrekCamera } from '../hooks/useTrekCamera';
import { useTrekPath } from '../hooks/useTrekPath';
import { useWaypointMarkers } from '../hooks/useWaypointMarkers';
import { findTrack } from '../library/trackLibrary';
import { getTrekStore } from '../trek/trekStorage';
import { createGuideLines, createStartMarkers, listExtent } from '../utils/trackOverlays';
import { FollowTrackButton } from './FollowTrackButton';
import { TrekControls } from './TrekControls';
import { TrekFigures } from './TrekFigures';
import { TrekNotice } from './TrekNotice';

/** A longer trek is not framed as a whole, because the terrain around the walker would be too small to read. */
const MAX_OVERVIEW_DISTANCE_M = 10_000;
/** In a lower window the sheet leaves out the elevation profile, so that the map and the controls both fit. */
const MIN_FULL_WINDOW_HEIGHT = 700;

export function TrekkingMap() {
  const { t } = useTranslation();
  const store = getTrekStore(useRuntime());
  const { trek, followedTrackId } = useStore(store);
  const headerHeight = useMapHeaderHeight();
  const isCompact = useWindowDimensions().height < MIN_FULL_WINDOW_HEIGHT;
  const map = useRef<MapHandle>(null);
  const [layer, setLayer] = useState<MapLayer>('terrain');
  const [sheetHeight, setSheetHeight] = useState(0);
  useLocationUpdates();

  const path = useTrekPath(trek);
  const { tracks } = useTrackSummaries();
  const followedTrack = findTrack(tracks, followedTrackId);
  const { data: guide } = useTrackView(followedTrack);
  const waypoints = useWaypointMarkers(guide);
  const lines = useMemo(
    () => [...(guide ? createGuideLines(guide) : []), ...(path?.lines ?? [])],
    [guide, path],
  );

  // Before a trek, the map shows the track to follow, wherever the user is.
  const previewedGuide = trek === null ? guide : undefined;
  const isLongTrek = (trek?.totals.distanceM ?? 0) > MAX_OVERVIEW_DISTANCE_M;
  const extent = useMemo(() => {
    const pathPoints = isLongTrek ? [] : (path?.lines.flatMap(line => line.points) ?? []);
    return previewedGuide ? listExtent(previewedGuide) : pathPoints;
  }, [isLongTrek, path, previewedGuide]);
  const [cameraMode, setCameraMode] = useTrekCamera(map, extent, previewedGuide === undefined);

  return (
    <MapScreen
      title={t('tracks.trekking.name')}
      map={
        <AppMap
          ref={map}
          layer={layer}
          padding={{ top: headerHeight, right: spacing.xxl, bottom: sheetHeight }}
          lines={lines}
          markers={[...createStartMarkers(path?.lines[0]?.points[0]), ...waypoints.markers]}
          onGesture={() => setCameraMode('free')}
          onCameraChange={waypoints.handleCameraChange}
        />
      }
      buttons={
        <>
          <MapLayerButton layer={layer} onChange={setLayer} />
          <FollowTrackButton
            tracks={tracks}
            followedTrack={followedTrack}
            onChange={trackId => store.update({ followedTrackId: trackId })}
          />
          <MapButton
            icon={cameraMode === 'position' ? 'fit-to-screen-outline' : 'crosshairs-gps'}
            label={t(cameraMode === 'position' ? 'tracks.detail.showAll' : 'common.map.locate')}
            isActive={cameraMode !== 'free'}
            onPress={() => setCameraMode(cameraMode === 'position' ? 'overview' : 'position')}
          />
        </>
      }
    >
      <MapSheet onHeightChange={setSheetHeight}>
        <TrekFigures trek={trek} elevations={path?.elevations} isCompact={isCompact} />
        <TrekNotice />
        <TrekControls trek={trek} />
      </MapSheet>
    </MapScreen>
  );
}
