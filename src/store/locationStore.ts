import type { PermissionStatus } from '../shared/services/permissions';
import type { Fix } from '../shared/types/geo';

export type LocationAccess = {
  permission: PermissionStatus;
  backgroundPermission: PermissionStatus;
  isPrecise: boolean;
  isLocationEnabled: boolean;
};

export type LocationState = LocationAccess & {
  /** The latest fix. A missing speed has been computed from distance and time where that is reliable. */
  fix: Fix | null;
  isStale: boolean;
  /** The background tracker refused to start, although it has permission. */
  hasTrackerFailed: boolean;
};

export type LocationStatus = 'denied' | 'disabled' | 'waiting' | 'stale' | 'live';

export const INITIAL_LOCATION_STATE: LocationState = {
  permission: 'requestable',
  backgroundPermission: 'requestable',
  isPrecise: true,
  isLocationEnabled: true,
  fix: null,
  isStale: false,
  hasTrackerFailed: false,
};

export function selectLocationStatus(state: LocationState): LocationStatus {
  if (state.permission !== 'granted') {
    return 'denied';
  }
  if (!state.isLocationEnabled) {
    return 'disabled';
  }
  if (state.fix === null) {
    return 'waiting';
  }
  return state.isStale ? 'stale' : 'live';
}

/** False when fixes arrive only while the app is open. */
export function selectCanTrackInBackground(state: LocationState): boolean {
  return state.backgroundPermission === 'granted' && !state.hasTrackerFailed;
}

export function selectLiveFix(state: LocationState): Fix | null {
  return selectLocationStatus(state) === 'live' ? state.fix : null;
}
