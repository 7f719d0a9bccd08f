import { createStore } from 'zustand';

import type { Tone } from '../shared/constants/theme';
import type { ReadableStore } from '../shared/storage/readableStore';

export type Toast = { message: string; tone?: Tone; action?: { label: string; onPress(): void } };

export type ToastStore = ReadableStore<{ toast: Toast | null }> & {
  /** Replaces the visible toast. */
  show(toast: Toast): void;
  hide(): void;
};

export function createToastStore(): ToastStore {
  const { setState, ...store } = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return { ...store, show: toast => setState({ toast }), hide: () => setState({ toast: null }) };
}
