import {
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import type { Watch } from '../../shared/services/device';

export function createWatch(): Watch {
  let latestSnapshotJson: string | null = null;

  function sendLatestSnapshot(isWatchAppInstalled: boolean): void {
    if (isWatchAppInstalled && latestSnapshotJson !== null) {
      // An application context cannot hold null, so the snapshot travels as one JSON string.
      updateApplicationContext({ snapshot: latestSnapshotJson });
    }
  }

  // The session activates asynchronously after launch, and reports no watch app until then.
  watchEvents.addListener('installed', sendLatestSnapshot);

  return {
    async sendSnapshot(snapshotJson) {
      latestSnapshotJson = snapshotJson;
      sendLatestSnapshot(await getIsWatchAppInstalled());
    },
  };
}
