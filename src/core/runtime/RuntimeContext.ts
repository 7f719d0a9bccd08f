import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '../../shared/services/appServices';
import type { Settings } from '../../store/settingsStore';
import type { AppRuntime } from './appRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime must be called inside a RuntimeContext provider');
  }
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().stores.settings, settings => settings[key]);
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().stores.device, device => device.isOnline);
}
