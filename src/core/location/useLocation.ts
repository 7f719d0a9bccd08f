import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LocationState } from '../../store/locationStore';
import { useRuntime, useSetting } from '../runtime/RuntimeContext';
import { useActiveEffect } from '../runtime/useActiveEffect';
import { BALANCED_RATE, HIGH_RATE } from './locationPlan';

/** Requests fixes while the screen is active: at the battery mode's rate, or every second when `isRecording`. */
export function useLocationUpdates({ isRecording = false } = {}): void {
  const { location } = useRuntime();
  const rate = useSetting('batteryMode') === 'high' || isRecording ? HIGH_RATE : BALANCED_RATE;
  useActiveEffect(useCallback(() => location.register(rate).release, [location, rate]));
}

/** Reads the location state without starting GPS. It re-renders only when the selection changes, compared shallowly. */
export function useLocation<Selection>(selector: (state: LocationState) => Selection): Selection {
  return useStore(useRuntime().stores.location, useShallow(selector));
}
