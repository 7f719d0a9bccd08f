import { useLocation } from './useLocation';

/** True while location is allowed and switched on. A fix may still be missing. */
export function useCanLocate(): boolean {
  return useLocation(state => state.permission === 'granted' && state.isLocationEnabled);
}
