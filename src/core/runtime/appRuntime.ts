import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { AppServices } from '../../shared/services/appServices';
import type { Persistence } from '../../shared/storage/persistence';
import type { RootStackParamList, RouteName } from '../../shared/types/navigation';
import type { Stores } from '../../store/createStores';
import type { LocationManager } from '../location/LocationManager';
import type { Tool } from './featureModule';

export type RouteRequest = {
  [Name in RouteName]: undefined extends RootStackParamList[Name]
    ? { name: Name; params?: RootStackParamList[Name] }
    : { name: Name; params: RootStackParamList[Name] };
}[RouteName];

export type RuntimeState = {
  status: 'starting' | 'ready' | 'storageFailed';
  /** A route that the navigator opens as soon as it can. */
  pendingRoute: RouteRequest | null;
};

/** Everything that the screens and the headless tasks of one process share. */
export type AppRuntime = {
  services: AppServices;
  persistence: Persistence;
  stores: Stores;
  location: LocationManager;
  queryClient: QueryClient;
  tools: Tool[];
  state: StoreApi<RuntimeState>;
  /** Resolves when stored data has been read and every feature has started. */
  ready: Promise<void>;
  /** Tries again after `storageFailed`. */
  retryStart(): void;
  /** Navigates from outside React, such as from a notification. */
  openRoute(route: RouteRequest): void;
  deleteAllData(): Promise<void>;
};

/** Returns a getter that calls `create` once per runtime: a feature's own stores and controllers. */
export function definePerRuntime<Value>(
  create: (runtime: AppRuntime) => Value,
): (runtime: AppRuntime) => Value {
  const values = new WeakMap<AppRuntime, Value>();
  return runtime => {
    const value = values.get(runtime) ?? create(runtime);
    values.set(runtime, value);
    return value;
  };
}
