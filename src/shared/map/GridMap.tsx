import { type ReactNode, type RefObject, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { mapColors } from '../constants/theme';
import { useLatestRef } from '../hooks/useLatestRef';
import type { MapViewProps } from '../services/map';
import { toMapCamera } from './geometry/mercator';
import { createScene, type MapScene } from './geometry/scene';
import { AnchoredMark } from './grid/AnchoredMark';
import { Graticule } from './grid/Graticule';
import { GridMarker } from './grid/GridMarker';
import { SceneLayer } from './grid/SceneLayer';
import { selectVisibleMarkers } from './grid/selectVisibleMarkers';
import { Shapes } from './grid/Shapes';
import { TileLayer } from './grid/TileLayer';
import { useGridCamera } from './grid/useGridCamera';
import { useGridGestures } from './grid/useGridGestures';
import { createCenteredBox, POSITION_Z_INDEX } from './marks/markerLayout';
import { DOT_SIZE } from './marks/MarkerSymbol';
import { listPositionParts } from './marks/markParts';
import { ScaleBar } from './ScaleBar';
import { useMapFrame } from './useMapFrame';
import { useMapHandle } from './useMapHandle';

export type GridMapProps = MapViewProps & {
  /** Renders a view to an image file, and resolves to its path. */
  captureView(view: RefObject<View | null>): Promise<string>;
  /** SVG elements that replace the graticule. A new function redraws them. */
  renderBaseLayer?(scene: MapScene): ReactNode;
  /** SVG elements above the tile overlay. A new function redraws them. */
  renderLabelLayer?(scene: MapScene): ReactNode;
};

function renderGraticule(scene: MapScene): ReactNode {
  return <Graticule scene={scene} />;
}

/** A map that needs no tiles, key or connection: a graticule beneath the app's own overlays. */
export function GridMap({
  ref,
  initialCamera,
  units,
  padding,
  position,
  markers = [],
  lines,
  circles,
  polygons,
  tileOverlay,
  isInteractive = true,
  onPress,
  onLongPress,
  onGesture,
  onCameraChange,
  onLoad,
  captureView,
  renderBaseLayer = renderGraticule,
  renderLabelLayer,
}: GridMapProps) {
  const rootRef = useRef<View>(null);
  const [frame, handleLayout] = useMapFrame(padding);
  const { camera, drawnCamera, restingCamera } = useGridCamera(initialCamera, onCameraChange);
  const releaseFit = useMapHandle(ref, {
    ...camera,
    frame,
    takeSnapshot: () => captureView(rootRef),
  });
  const gestures = useGridGestures(camera, frame.center, {
    onPress,
    onLongPress,
    onGesture() {
      releaseFit();
      onGesture?.();
    },
  });

  const onLoadRef = useLatestRef(onLoad);
  useEffect(() => onLoadRef.current?.(), [onLoadRef]);

  const projection = { live: camera.live, center: frame.center };
  const scene = useMemo(() => createScene(drawnCamera, frame), [drawnCamera, frame]);
  const restingScene = useMemo(() => createScene(restingCamera, frame), [restingCamera, frame]);
  const layerProps = { projection, restingScene, scene };
  const baseLayer = useMemo(() => renderBaseLayer(scene), [renderBaseLayer, scene]);
  const labelLayer = useMemo(() => renderLabelLayer?.(scene), [renderLabelLayer, scene]);

  return (
    <View
      ref={rootRef}
      collapsable={false}
      onLayout={handleLayout}
      style={[styles.root, !isInteractive && styles.untouchable]}
      testID="grid-map"
    >
      <GestureDetector gesture={gestures.movement}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <GestureDetector gesture={gestures.touches}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
          {tileOverlay && (
            <>
              <SceneLayer {...layerProps}>{baseLayer}</SceneLayer>
              <TileLayer projection={projection} scene={scene} overlay={tileOverlay} />
            </>
          )}
          {/* Each canvas is a bitmap of about 28 MB on a phone, so the layers share one where they can. */}
          <SceneLayer {...layerProps}>
            {!tileOverlay && baseLayer}
            {labelLayer}
            <Shapes
              scene={scene}
              position={position}
              lines={lines}
              circles={circles}
              polygons={polygons}
            />
          </SceneLayer>
          {selectVisibleMarkers(markers, scene).map(marker => (
            <GridMarker
              key={marker.id}
              marker={marker}
              projection={projection}
              mapPan={gestures.pan}
            />
          ))}
          {position && (
            <AnchoredMark
              projection={projection}
              position={position}
              box={createCenteredBox(DOT_SIZE)}
              zIndex={POSITION_Z_INDEX}
              parts={listPositionParts(position, markers)}
            />
          )}
        </View>
      </GestureDetector>
      {isInteractive && (
        <ScaleBar camera={toMapCamera(drawnCamera)} units={units} inset={frame.padding} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
  untouchable: { pointerEvents: 'none' },
});
