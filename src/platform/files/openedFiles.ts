import { Linking } from 'react-native';

import type { AppLifecycle } from '../../shared/services/device';
import type { Files } from '../../shared/services/files';
import { logFailure } from '../logFailure';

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
  const reportedUris = new Set<string>();

  return listener => {
    let isSubscribed = true;

    function reportUri(uri: string): void {
      if (isSubscribed && /^(content|file):/.test(uri)) {
        reportedUris.add(uri);
        listener({ uri, name: readFileName(uri), sizeBytes: null });
      }
    }

    async function reportLaunchUri(): Promise<void> {
      const uri = await Linking.getInitialURL();
      if (uri && !reportedUris.has(uri)) {
        reportUri(uri);
      }
    }

    const subscription = Linking.addEventListener('url', ({ url }) => reportUri(url));
    // Android can launch a new activity in a running process, which emits no `url` event.
    const unsubscribeFromLifecycle = appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        reportLaunchUri().catch(logFailure('Reading the launch URL'));
      }
    });
    return () => {
      isSubscribed = false;
      subscription.remove();
      unsubscribeFromLifecycle();
    };
  };
}
