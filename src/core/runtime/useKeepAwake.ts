import { useCallback } from 'react';

import { useServices } from './RuntimeContext';
import { useActiveEffect } from './useActiveEffect';

/** Keeps the display on while the screen is active. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useActiveEffect(useCallback(() => keepAwake.acquire(), [keepAwake]));
}
