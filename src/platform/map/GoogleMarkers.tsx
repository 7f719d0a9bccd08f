import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { type MapMarkerProps, Marker } from 'react-native-maps';

import {
  getMarkerZIndex,
  getSymbolBox,
  isInteractiveMarker,
  type MarkBox,
  POSITION_Z_INDEX,
} from '../../shared/map/marks/markerLayout';
import { MarkerSymbol } from '../../shared/map/marks/MarkerSymbol';
import {
  listMarkerDecorations,
  listPositionParts,
  type MarkPart,
} from '../../shared/map/marks/markParts';
import type { MapMarker, MapViewProps } from '../../shared/services/map';
import type { LatLon } from '../../shared/types/geo';
import { toLatLng, toLatLon } from './coordinates';

/** Long enough for a marker's text and SVG to be laid out and drawn. */
const VIEW_TRACKING_MILLIS = 500;
/** Each stacking level holds a marker's parts and its symbol. */
const Z_INDEXES_PER_LEVEL = 4;

type BitmapMarkerProps = Omit<MapMarkerProps, 'coordinate'> & {
  position: LatLon;
  box: MarkBox;
  appearance: string;
  graphic: ReactElement;
};

/** Google Maps shows a bitmap of the view. It is refreshed only after a change, since tracking costs every frame. */
function BitmapMarker({ position, box, appearance, graphic, ...markerProps }: BitmapMarkerProps) {
  const [drawnAppearance, setDrawnAppearance] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearance(appearance), VIEW_TRACKING_MILLIS);
    return () => clearTimeout(timer);
  }, [appearance]);

  const { width, height, anchorX, anchorY } = box;
  return (
    <Marker
      {...markerProps}
      coordinate={toLatLng(position)}
      anchor={{ x: anchorX / width, y: anchorY / height }}
      tracksViewChanges={drawnAppearance !== appearance}
      stopPropagation
    >
      {/* Android sizes the bitmap from the first native child, and redraws it when a child is added. */}
      <View collapsable={false} style={{ width, height }}>
        <View key={appearance} collapsable={false}>
          {graphic}
        </View>
      </View>
    </Marker>
  );
}

type PartsProps = { position: LatLon; parts: MarkPart[]; level: number; onPressThrough(): void };

function Parts({ position, parts, level, onPressThrough }: PartsProps) {
  return parts.map(({ name, ...part }, index) => (
    <BitmapMarker
      key={name}
      {...part}
      position={position}
      zIndex={level * Z_INDEXES_PER_LEVEL + index}
      tappable={false}
      onPress={onPressThrough}
    />
  ));
}

function GoogleMarker({ marker, onPressThrough }: { marker: MapMarker; onPressThrough(): void }) {
  const { id, position, onPress, onDrag, onDragEnd, accessibilityLabel, ...appearance } = marker;
  // The SDK moves a dragged marker itself, and a new coordinate would pull it away from the finger.
  const [dragOrigin, setDragOrigin] = useState<LatLon | null>(null);
  const [dropCount, setDropCount] = useState(0);
  const isInteractive = isInteractiveMarker(marker);
  const level = getMarkerZIndex(marker);
  return (
    <>
      <Parts
        position={position}
        parts={listMarkerDecorations(marker)}
        level={level}
        onPressThrough={onPressThrough}
      />
      <BitmapMarker
        // A remount returns the marker to `position` even when the drop has not changed it.
        key={dropCount}
        identifier={id}
        position={dragOrigin ?? position}
        box={getSymbolBox(marker)}
        appearance={JSON.stringify([appearance, isInteractive])}
        graphic={<MarkerSymbol marker={marker} />}
        zIndex={(level + 1) * Z_INDEXES_PER_LEVEL - 1}
        accessibilityLabel={accessibilityLabel ?? marker.caption}
        tappable={isInteractive}
        draggable={onDragEnd !== undefined}
        onPress={() => (isInteractive ? onPress?.() : onPressThrough())}
        onDragStart={() => setDragOrigin(position)}
        onDrag={({ nativeEvent }) => onDrag?.(toLatLon(nativeEvent.coordinate))}
        onDragEnd={({ nativeEvent }) => {
          onDragEnd?.(toLatLon(nativeEvent.coordinate));
          setDragOrigin(null);
          setDropCount(dropCount + 1);
        }}
      />
    </>
  );
}

type Props = Pick<MapViewProps, 'position' | 'markers'> & {
  /** Android ignores `tappable`, so a tap on a passive mark has to be passed on to the map. */
  onPressThrough(): void;
};

export function GoogleMarkers({ position, markers = [], onPressThrough }: Props) {
  return (
    <>
      {markers.map(marker => (
        <GoogleMarker key={marker.id} marker={marker} onPressThrough={onPressThrough} />
      ))}
      {position && (
        <Parts
          position={position}
          parts={listPositionParts(position, markers)}
          level={POSITION_Z_INDEX}
          onPressThrough={onPressThrough}
        />
      )}
    </>
  );
}
