import { createStore } from 'zustand';

import type { DeviceInfo } from '../shared/services/device';
import type { Heading } from '../shared/services/sensors';
import { createMemoryStore } from '../shared/storage/createMemoryStore';
import type { Persistence } from '../shared/storage/persistence';
import { createCompassTargetStore } from './compassTargetStore';
import { INITIAL_LOCATION_STATE } from './locationStore';
import { createPlacesStore } from './placesStore';
import type { RecordingsState } from './recordingsStore';
import { createSettingsStore } from './settingsStore';
import { createSpeedSettingsStore } from './speedSettingsStore';
import type { ToastStore } from './toastStore';
import { createWeatherStore } from './weatherStore';

export type HeadingState = { heading: (Heading & { timestampMillis: number }) | null };

export type Stores = ReturnType<typeof createStores>;

/** The stores that more than one feature reads. */
export function createStores(persistence: Persistence, deviceInfo: DeviceInfo, toasts: ToastStore) {
  return {
    settings: createSettingsStore(persistence, deviceInfo),
    places: createPlacesStore(persistence),
    compassTarget: createCompassTargetStore(persistence),
    speedSettings: createSpeedSettingsStore(persistence),
    weather: createWeatherStore(persistence),
    recordings: createMemoryStore<RecordingsState>(persistence, { trip: null, trek: null }),
    heading: createMemoryStore<HeadingState>(persistence, { heading: null }),
    /** Tools whose provider refuses the user's country. */
    unavailableTools: createMemoryStore<{ toolIds: string[] }>(persistence, { toolIds: [] }),
    location: createStore(() => INITIAL_LOCATION_STATE),
    device: createStore(() => ({ isOnline: true, isForeground: false })),
    toasts,
  };
}
