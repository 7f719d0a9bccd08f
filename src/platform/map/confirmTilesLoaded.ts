import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

let hasLoadedOnline = false;

/**
 * Checks an `onMapLoaded` event, which iOS also emits when every tile has failed. Offline, the event
 * counts there only if a map has loaded online since launch, because the SDK then has cached tiles.
 */
export async function confirmTilesLoaded(): Promise<boolean> {
  if (Platform.OS !== 'ios') {
    return true;
  }
  if ((await NetInfo.fetch()).isConnected !== false) {
    hasLoadedOnline = true;
  }
  return hasLoadedOnline;
}
