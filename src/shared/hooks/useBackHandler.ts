import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useLatestRef } from './useLatestRef';

/** While `isEnabled`, Android's back button calls `onBack` and does not leave the screen. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const onBackRef = useLatestRef(onBack);
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBackRef.current();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onBackRef]),
  );
}
