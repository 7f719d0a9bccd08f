import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useLocationUpdates } from '../../../core/location/useLocation';
import { AppMap, type AppMapProps, STREET_ZOOM } from '../../../core/map/AppMap';
import { MapLayerButton } from '../../../core/map/MapLayerButton';
import { MapScreen, useMapHeaderHeight } from '../../../core/map/MapScreen';
import { useFollowPosition } from '../../../core/map/useFollowPosition';
import { MapButton } from '../../../shared/components/IconButton';
import { MapSheet } from '../../../shared/components/MapSheet';
import { spacing } from '../../../shared/constants/theme';
import { computeMetersPerPoint } from '../../../shared/map/geometry/mercator';
import { computePillWidth } from '../../../shared/map/marks/markerLayout';
import type { MapHandle, MapLayer, MapMarker } from '../../../shared/services/map';
import type { LatLon } from '../../../shared/types/geo';
import type { Quantity } from '../../../shared/types/units';
import { joinQuantity } from '../../../shared/utils/formatter';
import type { DraftStore } from '../createDraftStore';
import type { Leg } from '../utils/legs';

/** In pt. A label needs this much of its leg free, to stay clear of the points at the ends. */
const LABEL_CLEARANCE = 24;
const MAX_FIT_ZOOM = 19;

export type MeasureScreenHandle = { showAllPoints(): void };

type Props<Point extends LatLon> = Pick<AppMapProps, 'lines' | 'polygons'> & {
  ref: Ref<MeasureScreenHandle>;
  title: string;
  draft: DraftStore<Point>;
  legs: Leg[];
  formatLength(lengthM: number): Quantity;
  markers: MapMarker[];
  headerButton?: ReactNode;
  onMapPress(position: LatLon): void;
  /** The content of the sheet. */
  children: ReactNode;
};

function showPoints(map: MapHandle | null, points: LatLon[]): void {
  map?.fitTo(points, { maxZoom: points.length > 1 ? MAX_FIT_ZOOM : STREET_ZOOM });
}

/** What Distance and Area Finder share: the map with its leg labels, undo and clear, and the sheet. */
export function MeasureScreen<Point extends LatLon>({
  ref,
  title,
  draft,
  legs,
  formatLength,
  markers,
  lines,
  polygons,
  headerButton,
  onMapPress,
  children,
}: Props<Point>) {
  const { t } = useTranslation();
  const { points, canUndo } = useStore(draft);
  const map = useRef<MapHandle>(null);
  const [layer, setLayer] = useState<MapLayer>('standard');
  const [sheetHeight, setSheetHeight] = useState(0);
  const [metersPerPoint, setMetersPerPoint] = useState(0);
  const headerHeight = useMapHeaderHeight();
  const { stopFollowing, locateButton } = useFollowPosition(map, {
    isInitiallyOn: points.length === 0,
  });
  useLocationUpdates();

  useEffect(() => showPoints(map.current, draft.getState().points), [draft]);

  useImperativeHandle(ref, () => ({
    showAllPoints() {
      stopFollowing();
      showPoints(map.current, draft.getState().points);
    },
  }));

  const legLabels = legs.flatMap(({ lengthM, midpoint }, index): MapMarker[] => {
    const text = joinQuantity(formatLength(lengthM));
    const hasRoom = lengthM > (computePillWidth(text) + LABEL_CLEARANCE) * metersPerPoint;
    return hasRoom ? [{ id: `leg-${index}`, kind: 'label', position: midpoint, text }] : [];
  });

  return (
    <MapScreen
      title={title}
      headerButton={headerButton}
      map={
        <AppMap
          ref={map}
          layer={layer}
          padding={{ top: headerHeight, right: spacing.xxl, bottom: sheetHeight }}
          markers={[...legLabels, ...markers]}
          lines={lines}
          polygons={polygons}
          onGesture={stopFollowing}
          onCameraChange={camera => setMetersPerPoint(computeMetersPerPoint(camera))}
          onPress={position => {
            stopFollowing();
            onMapPress(position);
          }}
        />
      }
      buttons={
        <>
          <MapLayerButton layer={layer} onChange={setLayer} />
          {locateButton}
          {canUndo && (
            <MapButton icon="undo-variant" label={t('common.undo')} onPress={draft.undo} />
          )}
          {points.length > 0 && (
            <MapButton icon="trash-can-outline" label={t('common.clear')} onPress={draft.clear} />
          )}
        </>
      }
    >
      <MapSheet onHeightChange={setSheetHeight}>{children}</MapSheet>
    </MapScreen>
  );
}
