import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../../shared/services/device';

export function createConnectivity(): Connectivity {
  // The default reachability test polls a Google address. The app's own requests detect a dead network.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | null = null;
      return NetInfo.addEventListener(({ isConnected }) => {
        // An unknown state counts as online, so that requests are attempted.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
