import { NavigationContext } from '@react-navigation/native';
import { type EffectCallback, useContext, useEffect } from 'react';

import { useRuntime } from './RuntimeContext';

/**
 * Runs `effect` while the screen is focused and the app is in the foreground, without re-rendering on either change.
 * Memoise `effect` with `useCallback`.
 */
export function useActiveEffect(effect: EffectCallback): void {
  const navigation = useContext(NavigationContext);
  const { device } = useRuntime().stores;

  useEffect(() => {
    let isRunning = false;
    let cleanUp: ReturnType<EffectCallback>;

    function setRunning(shouldRun: boolean): void {
      if (shouldRun !== isRunning) {
        isRunning = shouldRun;
        cleanUp?.();
        cleanUp = shouldRun ? effect() : undefined;
      }
    }

    const update = (): void =>
      setRunning(device.getState().isForeground && (navigation?.isFocused() ?? true));
    const subscriptions = [
      device.subscribe(update),
      navigation?.addListener('focus', update),
      navigation?.addListener('blur', update),
    ];
    update();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe?.());
      setRunning(false);
    };
  }, [device, effect, navigation]);
}
