import { useCallback, useState } from 'react';

import { useCanReadGnss } from '../location/useCanReadGnss';
import { useServices } from '../runtime/RuntimeContext';
import { useActiveEffect } from '../runtime/useActiveEffect';
import { type Sky, summarizeSky } from './summarizeSky';

/** The receiver reports about once a second. */
const STATUS_TIMEOUT_MILLIS = 10_000;

/** The receiver's current satellites, or null without a recent report. It keeps the receiver on while `isEnabled`. */
export function useSky(isEnabled: boolean): Sky | null {
  const { gnss } = useServices();
  const isListening = useCanReadGnss() && isEnabled;
  const [sky, setSky] = useState<Sky | null>(null);

  useActiveEffect(
    useCallback(() => {
      if (!isListening) {
        return undefined;
      }
      let expiryTimer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = gnss.subscribeToSignals(signals => {
        setSky(signals.length > 0 ? summarizeSky(signals) : null);
        clearTimeout(expiryTimer);
        expiryTimer = setTimeout(() => setSky(null), STATUS_TIMEOUT_MILLIS);
      });
      return () => {
        unsubscribe();
        clearTimeout(expiryTimer);
        setSky(null);
      };
    }, [gnss, isListening]),
  );
  return sky;
}
