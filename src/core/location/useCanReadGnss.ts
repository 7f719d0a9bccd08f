import { useServices } from '../runtime/RuntimeContext';
import { useLocation } from './useLocation';

/** The receiver does not start without precise location access, so subscribe only while this is true. */
export function useCanReadGnss(): boolean {
  const { gnss } = useServices();
  const hasAccess = useLocation(
    state => state.permission === 'granted' && state.isPrecise && state.isLocationEnabled,
  );
  return gnss.isSupported && hasAccess;
}
