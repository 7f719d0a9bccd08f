import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, {
  type Details,
  type MapType,
  type Point,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import { colors, mapColors } from '../../shared/constants/theme';
import { computeMetersPerPoint } from '../../shared/map/geometry/mercator';
import { ScaleBar } from '../../shared/map/ScaleBar';
import { useMapFrame } from '../../shared/map/useMapFrame';
import { useMapHandle } from '../../shared/map/useMapHandle';
import type { MapCamera, MapLayer, MapViewProps } from '../../shared/services/map';
import { convertToPath } from '../files/filePaths';
import { logFailure } from '../logFailure';
import { confirmTilesLoaded } from './confirmTilesLoaded';
import { toGoogleCamera, toLatLon } from './coordinates';
import { DARK_MAP_STYLE } from './darkMapStyle';
import { GoogleMarkers } from './GoogleMarkers';
import { GoogleShapes } from './GoogleShapes';
import { GoogleTiles } from './GoogleTiles';

const MAP_TYPES: Record<MapLayer, MapType> = {
  standard: 'standard',
  terrain: 'terrain',
  satellite: 'hybrid',
  grid: 'none',
};
const ANIMATION_MILLIS = 350;
const GOOGLE_LOGO_HEIGHT = 22;

/** Mounting it without a Maps key crashes the app on both platforms. */
export function GoogleMapView({
  ref,
  initialCamera,
  layer,
  units,
  padding,
  position,
  markers,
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
}: MapViewProps) {
  const nativeMap = useRef<NativeMapView>(null);
  const isReady = useRef(false);
  const targetCamera = useRef(initialCamera);
  const lastTouch = useRef<Point>({ x: 0, y: 0 });
  const [nativeInitialCamera] = useState(() => toGoogleCamera(initialCamera));
  const [restingCamera, setRestingCamera] = useState(initialCamera);
  const [frame, handleLayout] = useMapFrame(padding);

  const releaseFit = useMapHandle(ref, {
    frame,
    getCamera: () => targetCamera.current,
    setCamera(camera: MapCamera) {
      targetCamera.current = camera;
      if (isReady.current) {
        nativeMap.current?.animateCamera(toGoogleCamera(camera), { duration: ANIMATION_MILLIS });
      }
    },
    async takeSnapshot() {
      if (!isReady.current || !nativeMap.current) {
        throw new Error('takeSnapshot requires a map that is ready');
      }
      // Android resolves to a file URI and iOS to a path.
      return convertToPath(
        await nativeMap.current.takeSnapshot({ format: 'jpg', quality: 0.9, result: 'file' }),
      );
    },
  });

  function handleReady(): void {
    isReady.current = true;
    nativeMap.current?.setCamera(toGoogleCamera(targetCamera.current));
  }

  async function reportLoad(): Promise<void> {
    if (await confirmTilesLoaded()) {
      onLoad?.();
    }
  }

  function handleMoveStart({ isGesture }: Details): void {
    if (isGesture) {
      releaseFit();
      onGesture?.();
    }
  }

  async function reportCamera(): Promise<void> {
    const targetBefore = targetCamera.current;
    const nativeCamera = await nativeMap.current?.getCamera();
    // A camera that was requested in the meantime reports itself when it comes to rest.
    if (nativeCamera && isReady.current && targetCamera.current === targetBefore) {
      const camera = {
        center: toLatLon(nativeCamera.center),
        zoom: nativeCamera.zoom ?? targetBefore.zoom,
      };
      targetCamera.current = camera;
      setRestingCamera(camera);
      onCameraChange?.(camera);
    }
  }

  async function reportLastTouch(): Promise<void> {
    const coordinate = await nativeMap.current?.coordinateForPoint(lastTouch.current);
    if (coordinate) {
      onPress?.(toLatLon(coordinate));
    }
  }

  return (
    <View
      onLayout={handleLayout}
      onTouchStart={({ nativeEvent }) => {
        lastTouch.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
      }}
      style={[styles.root, !isInteractive && styles.untouchable]}
    >
      <NativeMapView
        ref={nativeMap}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialCamera={nativeInitialCamera}
        mapType={MAP_TYPES[layer]}
        customMapStyle={DARK_MAP_STYLE}
        userInterfaceStyle="dark"
        loadingBackgroundColor={mapColors.land}
        loadingIndicatorColor={colors.accent}
        mapPadding={frame.padding}
        // The screens' padding already includes the safe area.
        paddingAdjustmentBehavior="never"
        rotateEnabled={false}
        pitchEnabled={false}
        showsCompass={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleReady}
        onMapLoaded={() => reportLoad().catch(logFailure('confirmTilesLoaded'))}
        onPress={({ nativeEvent }) =>
          nativeEvent.action !== 'marker-press' && onPress?.(toLatLon(nativeEvent.coordinate))
        }
        onPoiClick={({ nativeEvent }) => onPress?.(toLatLon(nativeEvent.coordinate))}
        onLongPress={({ nativeEvent }) => onLongPress?.(toLatLon(nativeEvent.coordinate))}
        onRegionChangeStart={(_region, details) => handleMoveStart(details)}
        onRegionChangeComplete={() => reportCamera().catch(logFailure('getCamera'))}
      >
        {tileOverlay && <GoogleTiles {...tileOverlay} />}
        <GoogleShapes
          position={position}
          lines={lines}
          circles={circles}
          polygons={polygons}
          metersPerPoint={computeMetersPerPoint(restingCamera)}
        />
        <GoogleMarkers
          position={position}
          markers={markers}
          onPressThrough={() => reportLastTouch().catch(logFailure('coordinateForPoint'))}
        />
      </NativeMapView>
      {isInteractive && (
        <ScaleBar
          camera={restingCamera}
          units={units}
          inset={{ left: frame.padding.left, bottom: frame.padding.bottom + GOOGLE_LOGO_HEIGHT }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: mapColors.land },
  untouchable: { pointerEvents: 'none' },
});
