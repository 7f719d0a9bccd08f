import { type ReactElement, type RefObject, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MapButton } from '../../shared/components/IconButton';
import type { MapHandle } from '../../shared/services/map';
import type { Fix } from '../../shared/types/geo';
import { selectLocationStatus } from '../../store/locationStore';
import { useLocation } from '../location/useLocation';
import { useRuntime } from '../runtime/RuntimeContext';
import { useActiveEffect } from '../runtime/useActiveEffect';
import { STREET_ZOOM } from './AppMap';

type Following = {
  /** Pass it to the map's `onGesture`, and call it before moving the camera elsewhere. */
  stopFollowing(): void;
  /** The map button that resumes following, or leads to the missing permission. */
  locateButton: ReactElement;
};

/** Keeps the map centred on the user's position while the screen is active, until the user moves it. */
export function useFollowPosition(
  map: RefObject<MapHandle | null>,
  { isInitiallyOn = true, zoom = STREET_ZOOM } = {},
): Following {
  const { t } = useTranslation();
  const { stores, location, services } = useRuntime();
  const [isFollowing, setIsFollowing] = useState(isInitiallyOn);
  const hasZoomed = useRef(false);
  // A fix can arrive between `stopFollowing` and the render that ends the subscription.
  const isStopped = useRef(!isInitiallyOn);
  const canLocate = useLocation(state => state.permission === 'granted' && state.isLocationEnabled);

  useActiveEffect(
    useCallback(() => {
      if (!isFollowing) {
        return undefined;
      }
      function moveToFix(fix: Fix | null): void {
        if (fix && map.current && !isStopped.current) {
          map.current.moveTo({ lat: fix.lat, lon: fix.lon }, hasZoomed.current ? undefined : zoom);
          hasZoomed.current = true;
        }
      }
      moveToFix(stores.location.getState().fix);
      return stores.location.subscribe(
        (state, previous) => state.fix !== previous.fix && moveToFix(state.fix),
      );
    }, [isFollowing, map, stores, zoom]),
  );

  function handleLocate(): void {
    const state = stores.location.getState();
    isStopped.current = false;
    setIsFollowing(true);
    if (state.permission === 'requestable') {
      location.requestPermission('location');
    } else if (state.permission === 'blocked') {
      services.permissions.openAppSettings();
    } else if (selectLocationStatus(state) === 'disabled') {
      services.permissions.openLocationSettings();
    }
  }

  return {
    stopFollowing() {
      isStopped.current = true;
      hasZoomed.current = false;
      setIsFollowing(false);
    },
    locateButton: (
      <MapButton
        icon="crosshairs-gps"
        label={t('common.map.locate')}
        isActive={isFollowing && canLocate}
        onPress={handleLocate}
      />
    ),
  };
}
