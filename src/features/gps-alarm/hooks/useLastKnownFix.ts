import { useStore } from 'zustand';

import { useLocation } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import type { Fix } from '../../../shared/types/geo';
import { selectLocationStatus } from '../../../store/locationStore';
import { getAlarmStores } from '../store';

export type LastKnownFix = { fix: Fix | null; isLive: boolean };

/** The latest fix of this process, or else the one that an armed alarm stored before it. */
export function useLastKnownFix(): LastKnownFix {
  const storedFix = useStore(getAlarmStores(useRuntime()).path, path => path.start?.fix ?? null);
  return useLocation(state => ({
    fix: state.fix ?? storedFix,
    isLive: selectLocationStatus(state) === 'live',
  }));
}
