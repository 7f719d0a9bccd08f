import { useState } from 'react';

import type { MapCamera, MapViewProps } from '../../shared/services/map';
import { useLocation } from '../location/useLocation';
import { useRuntime } from '../runtime/RuntimeContext';

export const STREET_ZOOM = 16;

const WORLD_CAMERA: MapCamera = { center: { lat: 30, lon: 10 }, zoom: 2 };

export type AppMapProps = Omit<MapViewProps, 'initialCamera' | 'position'> & {
  /** Defaults to the user's position, or to the whole world without one. */
  initialCamera?: MapCamera;
  /** Draws the user's marker. Defaults to true. */
  showsPosition?: boolean;
};

/** The map that screens use. */
export function AppMap({ initialCamera, showsPosition = true, ...mapProps }: AppMapProps) {
  const { services, stores } = useRuntime();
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
  const [camera] = useState(() => {
    const { fix } = stores.location.getState();
    return (
      initialCamera ??
      (fix ? { center: { lat: fix.lat, lon: fix.lon }, zoom: STREET_ZOOM } : WORLD_CAMERA)
    );
  });
  const { MapView } = services;
  return MapView && <MapView {...mapProps} initialCamera={camera} position={position} />;
}
