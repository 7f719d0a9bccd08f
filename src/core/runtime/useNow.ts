import { useCallback, useState } from 'react';

import { useActiveEffect } from './useActiveEffect';

/** The current time in milliseconds, refreshed every `intervalMillis` while the screen is active. */
export function useNow(intervalMillis: number): number {
  const [nowMillis, setNowMillis] = useState(Date.now);
  useActiveEffect(
    useCallback(() => {
      setNowMillis(Date.now());
      const timer = setInterval(() => setNowMillis(Date.now()), intervalMillis);
      return () => clearInterval(timer);
    }, [intervalMillis]),
  );
  return nowMillis;
}
