import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';

import { GridMap } from '../../shared/map/GridMap';
import type { MapCamera, MapHandle, MapViewProps } from '../../shared/services/map';
import { useLocation } from '../location/useLocation';
import { useRuntime, useSetting } from '../runtime/RuntimeContext';
import { useStreetMap } from './useStreetMap';

export const STREET_ZOOM = 16;

const WORLD_CAMERA: MapCamera = { center: { lat: 30, lon: 10 }, zoom: 2 };

export type AppMapProps = Omit<MapViewProps, 'initialCamera' | 'position' | 'units'> & {
  /** Defaults to the user's position, or to the whole world without one. */
  initialCamera?: MapCamera;
  /** Draws the user's marker. Defaults to true. */
  showsPosition?: boolean;
};

/** The map that screens use: the street map where possible, and otherwise the grid, with one camera for both. */
export function AppMap({
  ref,
  initialCamera,
  showsPosition = true,
  onGesture,
  onCameraChange,
  onLoad,
  ...mapProps
}: AppMapProps) {
  const { services, stores } = useRuntime();
  const units = useSetting('units');
  const position = useLocation(({ fix, isStale }) =>
    showsPosition && fix
      ? {
          lat: fix.lat,
          lon: fix.lon,
          accuracyM: fix.accuracyM,
          headingDeg: fix.headingDeg,
          isStale,
        }
      : null,
  );
  const [firstCamera] = useState(() => {
    const { fix } = stores.location.getState();
    return (
      initialCamera ??
      (fix ? { center: { lat: fix.lat, lon: fix.lon }, zoom: STREET_ZOOM } : WORLD_CAMERA)
    );
  });
  const { StreetMap, handleStreetMapLoad } = useStreetMap(mapProps.layer);

  const map = useRef<MapHandle>(null);
  // A street map that never loads reports no camera, so the requests are recorded too.
  const camera = useRef(firstCamera);
  const activeFit = useRef<Parameters<MapHandle['fitTo']> | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveTo(center, zoom) {
        activeFit.current = null;
        camera.current = { center, zoom: zoom ?? camera.current.zoom };
        map.current?.moveTo(center, zoom);
      },
      fitTo(...fit) {
        activeFit.current = fit;
        map.current?.fitTo(...fit);
      },
      zoomBy(zoomDelta) {
        activeFit.current = null;
        map.current?.zoomBy(zoomDelta);
      },
      takeSnapshot: () =>
        map.current?.takeSnapshot() ??
        Promise.reject(new Error('takeSnapshot requires a mounted map')),
    }),
    [],
  );

  useLayoutEffect(() => {
    if (activeFit.current) {
      map.current?.fitTo(...activeFit.current);
    }
  }, [StreetMap]);

  const sharedProps: MapViewProps = {
    ...mapProps,
    ref: map,
    initialCamera: camera.current,
    units,
    position,
    onGesture() {
      activeFit.current = null;
      onGesture?.();
    },
    onCameraChange(restingCamera) {
      camera.current = restingCamera;
      onCameraChange?.(restingCamera);
    },
  };

  if (StreetMap === null) {
    return (
      <GridMap
        {...sharedProps}
        onLoad={onLoad}
        captureView={view => services.viewCapture.captureView(view)}
      />
    );
  }
  return (
    <StreetMap
      {...sharedProps}
      onLoad={() => {
        handleStreetMapLoad();
        onLoad?.();
      }}
    />
  );
}
