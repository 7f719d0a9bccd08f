import { useEffect, useState } from 'react';

import type { MapLayer, MapView } from '../../shared/services/map';
import { useIsOnline, useServices } from '../runtime/RuntimeContext';

/** How long the street map may take to draw its cached tiles while the phone is offline. */
const OFFLINE_LOAD_TIMEOUT_MILLIS = 2000;

/** Returns the street map, or null when the grid replaces it. */
export function useStreetMap(layer: MapLayer): {
  StreetMap: MapView | null;
  handleStreetMapLoad(): void;
} {
  const { MapView: StreetMap } = useServices();
  const isOnline = useIsOnline();
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isRequested = StreetMap !== null && layer !== 'grid';

  if (hasLoaded && !isRequested) {
    setHasLoaded(false);
  }

  useEffect(() => {
    if (!isRequested || isOnline || hasLoaded) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), OFFLINE_LOAD_TIMEOUT_MILLIS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [hasLoaded, isOnline, isRequested]);

  return {
    StreetMap: isRequested && !hasTimedOut ? StreetMap : null,
    handleStreetMapLoad: () => setHasLoaded(true),
  };
}
