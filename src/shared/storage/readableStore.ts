import type { StoreApi } from 'zustand';

/** The part of a zustand store that `useStore` needs. */
export type ReadableStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;
