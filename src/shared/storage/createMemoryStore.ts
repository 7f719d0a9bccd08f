import { createStore, type StoreApi } from 'zustand';

import type { Persistence } from './persistence';

/** A zustand store that is not stored, but holds the user's data, so "Delete all data" resets it. */
export function createMemoryStore<State extends object>(
  persistence: Persistence,
  initialState: State,
): StoreApi<State> {
  const store = createStore<State>(() => initialState);
  persistence.addEraseListener(() => store.setState(initialState, true));
  return store;
}
