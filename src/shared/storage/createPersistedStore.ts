import { createStore } from 'zustand';

import { createLoader } from './loader';
import type { Persistence, StoredFormat } from './persistence';
import type { ReadableStore } from './readableStore';

type StateChange<State> = Partial<State> | ((state: State) => Partial<State>);

export type PersistedStore<State> = ReadableStore<State> & {
  /** Resolves to true when the stored state has been read, and to false when storage failed. */
  load(): Promise<boolean>;
  /**
   * Merges a change into the state and writes it. Once the store has loaded, the state changes synchronously.
   * Resolves to false when the change was not stored; the user has then been told.
   */
  update(change: StateChange<State>): Promise<boolean>;
};

/** A zustand store kept under one key. It starts loading at once, and writes nothing before it has read. */
export function createPersistedStore<State extends object>(
  persistence: Persistence,
  { key, initialState, ...format }: StoredFormat<State> & { key: string; initialState: State },
): PersistedStore<State> {
  const { getState, getInitialState, setState, subscribe } = createStore<State>(() => initialState);

  const { load, isLoaded } = createLoader(async () => {
    const values = await persistence.readValues([key], format);
    setState(values.get(key) ?? initialState, true);
  });

  async function update(change: StateChange<State>): Promise<boolean> {
    if (!isLoaded() && !(await load())) {
      return false;
    }
    setState(change);
    return persistence.writeValues({ [key]: getState() }, format);
  }

  persistence.addEraseListener(() => setState(initialState, true));
  load();
  return { getState, getInitialState, subscribe, load, update };
}
