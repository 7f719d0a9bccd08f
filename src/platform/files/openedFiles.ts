import { Linking } from 'react-native';

import type { AppLifecycle } from '../../shared/services/device';
import type { Files } from '../../shared/services/files';
import { logFailure } from '../logFailure';
import NativeTrigpoint from '../specs/NativeTrigpoint';

/** A content URI often ends in an encoded document ID, such as `primary%3ADownload%2Fwalk.gpx`. */
function readFileName(uri: string): string {
  const encodedName = uri.replace(/[?#].*/, '').replace(/.*(\/|%2F|%3A)/i, '');
  try {
    return decodeURIComponent(encodedName);
  } catch {
    // Another app built the URI, and may have left a literal % in it.
    return encodedName;
  }
}

export function createOpenedFilesSubscriber(
  appLifecycle: AppLifecycle,
): Files['subscribeToOpenedFiles'] {
  return listener => {
    async function reportQueuedFiles(): Promise<void> {
      const uris = await NativeTrigpoint.takeOpenedFileUris();
      uris
        .filter(uri => /^(content|file):/.test(uri))
        .forEach(uri => listener({ uri, name: readFileName(uri), sizeBytes: null }));
    }

    function checkQueue(): void {
      reportQueuedFiles().catch(logFailure('Reading the opened files'));
    }

    const subscription = Linking.addEventListener('url', checkQueue);
    // A file that launches the app, or a new Android activity in a running process, emits no `url` event.
    const unsubscribeFromLifecycle = appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        checkQueue();
      }
    });
    return () => {
      subscription.remove();
      unsubscribeFromLifecycle();
    };
  };
}
