import { type Ref, useCallback, useImperativeHandle, useLayoutEffect, useRef } from 'react';

import { useLatestRef } from '../hooks/useLatestRef';
import type { MapCamera, MapHandle } from '../services/map';
import type { LatLon } from '../types/geo';
import { clamp } from '../utils/clamp';
import { fitCamera, type MapFrame, MAX_ZOOM, MIN_ZOOM } from './geometry/camera';

/** What a map implementation provides. */
export type MapDriver = {
  frame: MapFrame;
  /** The camera at rest, or the target of the running animation. */
  getCamera(): MapCamera;
  setCamera(camera: MapCamera): void;
  takeSnapshot(): Promise<string>;
};

/**
 * Exposes a `MapHandle` on `ref`. A fit is repeated whenever the frame changes, because screens
 * measure their sheets after the first render. Call the returned function when the user takes over.
 */
export function useMapHandle(ref: Ref<MapHandle> | undefined, driver: MapDriver): () => void {
  const driverRef = useLatestRef(driver);
  const activeFit = useRef<{ points: LatLon[]; maxZoom?: number } | null>(null);

  const applyFit = useCallback(() => {
    const { frame, setCamera } = driverRef.current;
    if (activeFit.current) {
      setCamera(fitCamera(activeFit.current.points, frame.innerSize, activeFit.current.maxZoom));
    }
  }, [driverRef]);

  const releaseFit = useCallback(() => {
    activeFit.current = null;
  }, []);

  useLayoutEffect(applyFit, [applyFit, driver.frame]);

  useImperativeHandle(ref, () => {
    function moveTo(center: LatLon, zoom = driverRef.current.getCamera().zoom): void {
      releaseFit();
      driverRef.current.setCamera({
        center: { lat: center.lat, lon: center.lon },
        zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
      });
    }
    return {
      moveTo,
      fitTo(points, options) {
        activeFit.current = points.length > 0 ? { points, maxZoom: options?.maxZoom } : null;
        applyFit();
      },
      zoomBy(zoomDelta) {
        const { center, zoom } = driverRef.current.getCamera();
        moveTo(center, zoom + zoomDelta);
      },
      takeSnapshot: () => driverRef.current.takeSnapshot(),
    };
  }, [applyFit, driverRef, releaseFit]);

  return releaseFit;
}
