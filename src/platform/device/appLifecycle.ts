import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../../shared/services/device';

// iOS is `inactive` while the app is visible beneath a system prompt or Control Centre.
function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    let isForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      if (isForegroundState(state) !== isForeground) {
        isForeground = !isForeground;
        listener(isForeground);
      }
    });
    listener(isForeground);
    return () => subscription.remove();
  },
};
